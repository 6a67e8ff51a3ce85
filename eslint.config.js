import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import esX from "eslint-plugin-es-x";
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
  "catchup",
];
const APP_FEATURES = [
  "outbox",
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
const BELOW_SCREENS = ["api", "components", "hooks", "locales", "outbox", "store", "utils"];

// Hermes has few of the built-ins that came after ES2022, and Node and Chromium would hide that.
const MISSING_IN_HERMES = {
  ...esX.configs["flat/restrict-to-es2022"].rules,
  ...esX.configs["flat/no-new-in-esnext"].rules,
  "es-x/no-array-prototype-findlast-findlastindex": "off",
  // These names are refused on any object, since the plugin cannot tell that it is an array or a set.
  ...Object.fromEntries(
    [
      ...["tosorted", "toreversed", "tospliced", "with"].map((name) => `array-prototype-${name}`),
      ...["intersection", "difference", "symmetricdifference", "issubsetof", "issupersetof"].map(
        (name) => `set-prototype-${name}`,
      ),
      "iterator-prototype-toarray",
      "string-prototype-iswellformed",
      "string-prototype-towellformed",
    ].map((name) => [`es-x/no-${name}`, ["error", { aggressive: true }]]),
  ),
};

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
    // The rules also run on Hermes, so they get nothing of Node's.
    files: ["rules/**/*.js"],
    ignores: ["**/*.test.js"],
    rules: {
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
  {
    files: ["mobile/**/*.js", "rules/**/*.js"],
    ignores: ["**/*.test.js", "**/*.web.js", "mobile/testing/**", "mobile/*.config.js"],
    plugins: { "es-x": esX },
    rules: { ...MISSING_IN_HERMES, "no-restricted-globals": ["error", "Intl"] },
  },
  {
    // In a browser, code that loads later needs the code that screens share to have loaded first.
    files: ["mobile/**/*.js"],
    ignores: ["**/*.test.js", "mobile/screens/**", "mobile/locales/words.web.js"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "ImportExpression:not(CallExpression[callee.name=/^(loadCode|lazyScreen)$/] *)",
          message: "Write loadCode(() => import(…)).",
        },
      ],
    },
  },
  ...inOrder("server", SERVER_FEATURES),
  ...inOrder("mobile/screens", APP_FEATURES),
  forbidImports(
    BELOW_SCREENS.map((folder) => `mobile/${folder}/**/*.js`),
    "/screens/",
    "Nothing below screens/ imports from it.",
  ),
]);
