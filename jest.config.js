const SKIA = "@shopify/react-native-skia";
const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  SKIA,
  "@gluestack-ui",
  "@gorhom",
  "@legendapp",
  "@exodus",
  "uniwind",
];

const common = {
  transform: { "\\.[jt]sx?$": "babel-jest" },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED.join("|")})`,
    "node_modules/react-native-worklets/plugin",
    "node_modules/@react-native/babel-preset",
  ],
  modulePathIgnorePatterns: ["<rootDir>/apps/mobile/dist"],
};

/** Renders the real screens over the real native adapters, with the device faked beneath them. */
function onPlatform(platform) {
  return {
    ...common,
    transform: {},
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{apps,packages}/**/__tests__/*.test.tsx"],
    testEnvironment: "<rootDir>/jest/native-environment.js",
    // Without this resolver, worklets waits for ever for its native half.
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: { "\\.css$": "<rootDir>/jest/empty.js" },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/jest/native-setup.js"],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: "node",
      testMatch: ["<rootDir>/{apps,packages}/**/__tests__/*.test.ts"],
      moduleNameMapper: { [`^${SKIA}$`]: "<rootDir>/jest/headless-skia.js" },
    },
    onPlatform("ios"),
    onPlatform("android"),
  ],
};
