// Runs in Node only: scripts/assets.js builds the icon font from it, and a test checks the result.
const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const IONICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const GLYPHS = require(`${IONICONS}/glyphmaps/Ionicons.json`);
const IONICONS_FONT = require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`);
const NOT_SOURCE = /^(\.|node_modules$|dist|locales$|testing$)|\.test\.js$/;

function sourceFiles(dir) {
  return readdirSync(dir, { withFileTypes: true })
    .filter((entry) => !NOT_SOURCE.test(entry.name))
    .flatMap((entry) => {
      const file = path.join(dir, entry.name);
      if (entry.isDirectory()) return sourceFiles(file);
      return file.endsWith(".js") ? [file] : [];
    });
}

/** Every string literal in the app that is an Ionicons name, with its code point. */
function usedIcons() {
  const names = sourceFiles(path.join(__dirname, ".."))
    .flatMap((file) => [...readFileSync(file, "utf8").matchAll(/"([a-z][a-z0-9-]*)"/g)])
    .map((match) => match[1])
    .filter((name) => Object.hasOwn(GLYPHS, name));
  return Object.fromEntries(names.sort().map((name) => [name, GLYPHS[name]]));
}

module.exports = { IONICONS_FONT, usedIcons };
