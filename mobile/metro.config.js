const { getDefaultConfig } = require("expo/metro-config");

const address = process.env.EXPO_PUBLIC_API_URL ?? "";
const config = getDefaultConfig(__dirname);

// The address is written into the code, so code that was cached for another must not be used.
config.cacheVersion += address;

// Every bundle starts here, whether Gradle, Xcode or `expo export` asks for it.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, options, ...rest) => {
  if (
    !options.dev &&
    ["android", "ios"].includes(options.platform) &&
    !address.startsWith("https://")
  ) {
    throw new Error(
      "A release reaches its server only over https. Set EXPO_PUBLIC_API_URL to an address like https://kircha.example.org.",
    );
  }
  return getTransformOptions(entries, options, ...rest);
};

module.exports = config;
