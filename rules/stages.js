import { DAY, HOUR } from "./calendar.js";

/** The stages in order. A cancelled group is in none of them. */
export const STAGES = ["open", "funded", "purchased", "butchered", "ready", "completed"];
export const GROUP_STATUSES = [...STAGES, "cancelled"];

export const GRACE = 48 * HOUR;
export const MAX_EXTENSION_DAYS = 14;

const time = (instant) => new Date(instant).getTime();

export const hasReached = (status, stage) => STAGES.indexOf(status) >= STAGES.indexOf(stage);

/** Until the purchase, a reversed payment still undoes Paid and Funded. */
export const isCollecting = (status) => status === "open" || status === "funded";

export const isOver = (status) => status === "completed" || status === "cancelled";

/** Why nobody can join or add shares now, as an error code; or null. */
export function joiningProblem({ status, closesAt }, now) {
  if (status !== "open") return "group_not_open";
  return now > time(closesAt) ? "group_closed" : null;
}

const graceEnd = ({ closesAt, lastFullAt }) =>
  Math.max(time(closesAt), time(lastFullAt ?? 0)) + GRACE;

/**
 * When the group cancels itself, or null if it will not: 48 hours after closing, or after it
 * stopped being full if that came later, or later still by what outages took of them.
 */
export function expiryOf(group) {
  if (group.status !== "open" || group.sharesTaken >= group.shareCount) return null;
  return Math.max(graceEnd(group), group.graceUntil ?? 0);
}

/**
 * When the 48 hours end if they stand still during the `outages`, which are `{ from, to }` in
 * order; or null if none of them touches those hours.
 */
export function graceAfterOutages(group, outages) {
  let end = graceEnd(group);
  for (const { from, to } of outages) {
    if (from < end && to > end - GRACE) end = to + Math.min(GRACE, end - from);
  }
  return end > graceEnd(group) ? end : null;
}

/**
 * The latest closing time that the one extension may set, or null once it cannot be used. A group
 * that outlived its 48 hours by being full counts the 14 days from now.
 */
export function extensionLimit({ status, closesAt, extendedAt }, now) {
  if (status !== "open" || extendedAt) return null;
  return (now > time(closesAt) + GRACE ? now : time(closesAt)) + MAX_EXTENSION_DAYS * DAY;
}

/** Until someone joins or the date passes, the closing date moves without using the extension. */
export const closingIsFree = ({ firstJoinAt, extendedAt, closesAt }, now) =>
  !firstJoinAt && !extendedAt && now <= time(closesAt);
