import {
  DAY,
  addDays,
  addisDay,
  endOfAddisDay,
  extensionLimit,
  joiningProblem,
} from "@kircha/rules";

export const sharesLeft = (group) => group.shareCount - group.sharesTaken;

export const takesMembers = (group, now) => !joiningProblem(group, now) && sharesLeft(group) > 0;

/** Still Open, though its closing date has passed. */
export const isPastClosing = (group, now) => joiningProblem(group, now) === "group_closed";

export const daysToClosing = (group, now) =>
  (Date.parse(addisDay(group.closesAt)) - Date.parse(addisDay(now))) / DAY;

/** "Closes tomorrow", or the date when it is further off. */
export function closingText(group, now, t, format) {
  if (now > Date.parse(group.closesAt)) return t("groups.closing.passed");
  const days = daysToClosing(group, now);
  if (days > 1) return t("groups.closing.on", { date: format.shortDate(group.closesAt) });
  return t(days === 0 ? "groups.closing.today" : "groups.closing.tomorrow");
}

/** The first and last day that the one extension may end on, or null once it cannot be used. */
export function extensionDays(group, now) {
  const limit = extensionLimit(group, now);
  if (limit === null) return null;
  const lastDay = addisDay(limit);
  return {
    min: addisDay(Math.max(now, Date.parse(group.closesAt) + 1)),
    max: Date.parse(endOfAddisDay(lastDay)) <= limit ? lastDay : addDays(lastDay, -1),
  };
}

/** The closing date with one calendar on each line, for a narrow column. */
export const closingDateLines = (group, format) => format.date(group.closesAt).replace(" (", "\n(");

export const closingInstant = (day) => (day ? endOfAddisDay(day) : undefined);
