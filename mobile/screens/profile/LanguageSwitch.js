import { useTranslation } from "react-i18next";

import Chips from "../../components/buttons/Chips";
import { LANGUAGES } from "../../locales";
import { setLanguage } from "../../store/settings";

export default function LanguageSwitch({ labelled }) {
  const { t, i18n } = useTranslation();
  return (
    <Chips
      label={labelled ? t("common.language") : undefined}
      accessibilityLabel={t("common.language")}
      options={LANGUAGES}
      value={i18n.language}
      onChange={setLanguage}
    />
  );
}
