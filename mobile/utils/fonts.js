import { FontDisplay, useFonts } from "expo-font";
import { Platform } from "react-native";

export const ICON_FONT = "Kircha-Icons";

const textFont = (uri) => ({ uri, display: FontDisplay.SWAP });

const FILES = {
  "Inter-Regular": textFont(require("../assets/fonts/Inter-Regular.ttf")),
  "Inter-SemiBold": textFont(require("../assets/fonts/Inter-SemiBold.ttf")),
  "Inter-Bold": textFont(require("../assets/fonts/Inter-Bold.ttf")),
  "Ethiopic-Regular": textFont(require("../assets/fonts/Ethiopic-Regular.ttf")),
  "Ethiopic-SemiBold": textFont(require("../assets/fonts/Ethiopic-SemiBold.ttf")),
  [ICON_FONT]: require("../assets/fonts/Icons.ttf"),
};

const LATIN = { regular: "Inter-Regular", semibold: "Inter-SemiBold", bold: "Inter-Bold" };
// Each Ethiopic weight is a large file, so one heavy weight serves for both.
const ETHIOPIC = {
  regular: "Ethiopic-Regular",
  semibold: "Ethiopic-SemiBold",
  bold: "Ethiopic-SemiBold",
};

const ETHIOPIC_LETTER = /[\u1200-\u139f]/;
const IS_WEB = Platform.OS === "web";

/** Chooses by the text and not by the language: people type Amharic names in the English app. */
export function fontFor(text, weight = "regular") {
  const family = (ETHIOPIC_LETTER.test(text) ? ETHIOPIC : LATIN)[weight];
  return IS_WEB ? `${family}, sans-serif` : family;
}

/** A browser swaps fonts in as they arrive; a phone must have them before it draws any text. */
export function useAppFonts() {
  const [loaded, error] = useFonts(FILES);
  return IS_WEB || loaded || Boolean(error);
}
