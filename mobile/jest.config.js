const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  // The preset's own transform, but with React Compiler, as in the app.
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
    ],
  },
  setupFiles: ["<rootDir>/testing/nativeModules.js"],
  setupFilesAfterEnv: ["<rootDir>/testing/setup.js"],
  modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/.expo"],
});

// The first test of a file also pays for compiling React Native.
module.exports = { projects: ["android", "ios"].map(project), testTimeout: 120_000 };
