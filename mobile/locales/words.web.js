// A browser starts with one language, and fetches the other with the later screens.
const FILES = { en: () => import("./en"), am: () => import("./am") };

export const BUNDLED = {};

export const fetchWords = async (language) => (await FILES[language]()).default;
