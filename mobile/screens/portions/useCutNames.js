import { useTranslation } from "react-i18next";

/** A cut's name, and its name in the other language, which may be the one that the butcher uses. */
export function useCutNames() {
  const { t, i18n } = useTranslation();
  const lng = i18n.language === "am" ? "en" : "am";
  return {
    name: (id) => t(`portions.cut.${id}`),
    otherName: (id) => t(`portions.cut.${id}`, { lng }),
  };
}
