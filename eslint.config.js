import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "data/", "bench/.cache/"]),
  {
    ignores: ["mobile/**"],
    extends: [js.configs.recommended],
    rules: {
      eqeqeq: ["error", "smart"],
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    ignores: ["mobile/**", "rules/**"],
    languageOptions: { globals: globals.node },
  },
  {
    // Functions handed to Playwright run in the page.
    files: ["e2e/**", "bench/**", "scripts/**"],
    languageOptions: { globals: globals.browser },
  },
  {
    // The rules also run on Hermes, so they get no Node globals and no Intl.
    files: ["rules/**/*.js"],
    ignores: ["**/*.test.js"],
    rules: {
      "no-restricted-globals": ["error", "Intl"],
      "no-restricted-imports": ["error", { patterns: ["node:*"] }],
    },
  },
  {
    files: ["rules/**/*.test.js"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["mobile/**/*.js"],
    extends: [expo],
    languageOptions: { ecmaVersion: "latest" },
  },
  {
    files: [
      "mobile/**/*.test.js",
      "mobile/*.{config,setup}.js",
      "mobile/**/{testing,__mocks__}/**",
    ],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
