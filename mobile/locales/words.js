// Hermes has no Intl.PluralRules, without which i18next gives Amharic the plurals of English.
import "intl-pluralrules";

import am from "./am";
import en from "./en";

const WORDS = { en, am };

export const BUNDLED = { en: { translation: en }, am: { translation: am } };

export const fetchWords = async (language) => WORDS[language];
