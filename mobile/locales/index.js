import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { useSettings } from "../store/settings";
import am from "./am";
import en from "./en";

/** Each language under its own name, so that anyone can find theirs. */
export const LANGUAGES = [
  { value: "en", label: "English" },
  { value: "am", label: "አማርኛ" },
];

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, am: { translation: am } },
  lng: useSettings.getState().language,
  fallbackLng: "en",
  initAsync: false,
  showSupportNotice: false,
  // React draws text as text.
  interpolation: { escapeValue: false },
});

// Screen readers in a browser pick their voice by the page's language.
i18n.on("languageChanged", (language) =>
  globalThis.document?.documentElement.setAttribute("lang", language),
);

useSettings.subscribe(({ language }) => {
  if (language !== i18n.language) i18n.changeLanguage(language);
});
