import { formatFor } from "@kircha/rules";
import { useTranslation } from "react-i18next";

export { formatFor, HOURS_IN_DAY_PART, inCalendar, weekdayOf } from "@kircha/rules";

/** Money, weights, dates, times and cities in the current language and in Addis Ababa time. */
export function useFormat() {
  return formatFor(useTranslation().i18n.language);
}
