module.exports = require("./with-canvaskit")(
  require("@react-native/jest-preset/jest/react-native-env"),
);
