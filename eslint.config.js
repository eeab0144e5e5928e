const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-plugin-prettier/recommended");

/** Imports point one way: app → mobile, ui, csv → geology. */
function mayNotImport(folder, group) {
  return {
    files: [`${folder}/**`],
    ignores: ["**/__tests__/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [{ group }] }] },
  };
}

const DEVICE = ["/react*", "/expo", "/expo-*", "@outcrop/mobile/*", "@outcrop/ui/*"];

module.exports = defineConfig([
  globalIgnores([
    "apps/mobile/{dist,dist-native,ios,android,.expo}",
    "apps/mobile/{uniwind-types,expo-env}.d.ts",
    "bench/out",
    "test-results",
  ]),
  expo,
  prettier,
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/consistent-type-imports": "error" },
  },
  { files: ["apps/**", "packages/**"], rules: { "no-console": "error" } },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", jest: "readonly" } },
  },
  mayNotImport("packages/geology", [...DEVICE, "@outcrop/csv"]),
  mayNotImport("packages/csv", DEVICE),
  mayNotImport("packages/mobile", ["@outcrop/ui/*", "@outcrop/csv"]),
  mayNotImport("packages/ui", ["@outcrop/mobile/*", "@outcrop/csv"]),
]);
