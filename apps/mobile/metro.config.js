const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

const config = getDefaultConfig(__dirname);
// In a browser, expo-sqlite is WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = withUniwindConfig(config, { cssEntryFile: "./global.css" });
