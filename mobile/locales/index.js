import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { useSettings } from "../store/settings";
import { BUNDLED, fetchWords } from "./words";

const RETRY_MS = 2000;

/** Each language under its own name, so that anyone can find theirs. */
export const LANGUAGES = [
  { value: "en", label: "English" },
  { value: "am", label: "አማርኛ" },
];

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: BUNDLED,
  lng: useSettings.getState().language,
  fallbackLng: "en",
  initAsync: false,
  showSupportNotice: false,
  // React draws text as text.
  interpolation: { escapeValue: false },
});

const hasWords = (language) => i18n.hasResourceBundle(language, "translation");

export async function loadWords(language) {
  if (hasWords(language)) return;
  i18n.addResourceBundle(language, "translation", await fetchWords(language));
}

/** Resolves once the app speaks the language of the settings, however long its words take. */
export async function speakChosenLanguage() {
  const chosen = () => useSettings.getState().language;
  while (!hasWords(chosen()))
    await loadWords(chosen()).catch(() => new Promise((retry) => setTimeout(retry, RETRY_MS)));
  if (chosen() !== i18n.language) i18n.changeLanguage(chosen());
  // Screen readers in a browser pick their voice by the page's language.
  globalThis.document?.documentElement.setAttribute("lang", chosen());
}

useSettings.subscribe(speakChosenLanguage);
