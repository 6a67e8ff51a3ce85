import { i18n } from "../../../locales";

const TEMPLATE_LANGUAGES = { en: ["en"], am: ["am"], both: ["am", "en"] };
export const RITES = ["christian", "muslim", "unstated"];

const riteLine = (lng, rite) => i18n.t(`groups.template.rite.${rite}`, { lng });

export const agreementTemplate = (language, rite = "unstated") =>
  TEMPLATE_LANGUAGES[language]
    .map((lng) => i18n.t("groups.template.text", { lng, rite: riteLine(lng, rite) }))
    .join("\n\n");

/** The rite whose stock line is in the text, if the organizer has kept one. */
export const riteIn = (text) =>
  RITES.find((rite) => TEMPLATE_LANGUAGES.both.some((lng) => text.includes(riteLine(lng, rite))));

/** The language of the template that the text still is, word for word; or undefined once edited. */
export const templateLanguageOf = (text) =>
  Object.keys(TEMPLATE_LANGUAGES).find(
    (language) => text === agreementTemplate(language, riteIn(text)),
  );

/** The text with only its rite line changed. */
export const withRite = (text, rite) =>
  TEMPLATE_LANGUAGES.both.reduce(
    (result, lng) => result.replace(riteLine(lng, riteIn(text)), riteLine(lng, rite)),
    text,
  );
