import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";

// A feature may import only those before it, so no two import each other.
const SERVER_FEATURES = [
  "auth",
  "history",
  "groups",
  "orders",
  "payments",
  "portions",
  "fulfilment",
  "members",
  "organizing",
  "shop",
  "notices",
];
const APP_FEATURES = [
  "notices",
  "members",
  "payments",
  "portions",
  "fulfilment",
  "groups",
  "shop",
  "operator",
  "profile",
  "auth",
];
const BELOW_SCREENS = ["api", "components", "hooks", "locales", "store", "utils"];

const forbidImports = (files, regex, message) => ({
  files,
  ignores: ["**/*.test.js"],
  rules: { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] },
});

const inOrder = (folder, features) =>
  features
    .slice(0, -1)
    .map((feature, at) =>
      forbidImports(
        [`${folder}/${feature}/**/*.js`],
        `^(\\.\\./)+(screens/)?(${features.slice(at + 1).join("|")})/`,
        `${feature} may import only the features before it in eslint.config.js.`,
      ),
    );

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
  ...inOrder("server", SERVER_FEATURES),
  ...inOrder("mobile/screens", APP_FEATURES),
  forbidImports(
    BELOW_SCREENS.map((folder) => `mobile/${folder}/**/*.js`),
    "/screens/",
    "Nothing below screens/ imports from it.",
  ),
]);
