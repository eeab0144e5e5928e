module.exports = require("./with-canvaskit")(require("jest-environment-node").TestEnvironment);
