const { existsSync } = require("node:fs");
const { delimiter, join } = require("node:path");
const { chromium } = require("@playwright/test");

const COMMANDS = ["chromium", "chromium-browser", "google-chrome"];
const INSTALLED_APPS = [
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

/** The Chromium for tests and benchmarks: `CHROMIUM_PATH`, an installed one, or Playwright's. */
exports.findBrowser = function findBrowser() {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => join(folder, command)));
  const candidates = [...onPath, ...INSTALLED_APPS, chromium.executablePath()];
  return process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
};

/** With these flags no name but loopback resolves, so nothing can reach a real tile server. */
exports.LOOPBACK_ONLY = [
  "--no-proxy-server",
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
];
