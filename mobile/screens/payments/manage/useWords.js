import { useTranslation } from "react-i18next";

import { useFormat } from "../../../utils/format";

/** The translator and the formats together, as the functions that write sentences take them. */
export function useWords() {
  const { t } = useTranslation();
  return { t, format: useFormat() };
}
