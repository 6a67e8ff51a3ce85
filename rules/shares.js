import { LIMITS } from "./limits.js";
import { splitByLargestRemainder } from "./split.js";
import { sum } from "./money.js";

export const ANIMALS = ["ox", "goat", "sheep"];
export const MIN_SHARES = 2;
export const MAX_SHARES = LIMITS.shares;

export const sharePrice = (targetPriceCents, shareCount) =>
  Math.ceil(targetPriceCents / shareCount);

/** What rounding the share price up collects beyond the target. */
export const roundingSurplus = (targetPriceCents, shareCount) =>
  sharePrice(targetPriceCents, shareCount) * shareCount - targetPriceCents;

/** The most shares that one member may hold. */
export const shareCap = (shareCount) => Math.floor(shareCount / 2);

/** Why a member who holds `held` shares cannot hold `shares`, as `{ code, params }`; or null. */
export function sharesProblem({ shareCount, sharesTaken }, shares, held = 0) {
  const max = shareCap(shareCount);
  const left = shareCount - sharesTaken;
  if (shares > max) return { code: "over_share_cap", params: { max } };
  if (shares - held <= left) return null;
  return left === 0 ? { code: "group_full" } : { code: "not_enough_shares", params: { left } };
}

/** The group's statement. A positive difference is a surplus, a negative one a shortfall. */
export function settlementOf({
  shareCount,
  sharePriceCents,
  actualPriceCents,
  costs,
  income = [],
}) {
  const shareMoneyCents = shareCount * sharePriceCents;
  const [costsCents, incomeCents] = [costs, income].map((lines) =>
    sum(lines, (line) => line.amountCents),
  );
  return {
    shareMoneyCents,
    actualPriceCents,
    costs,
    costsCents,
    income,
    incomeCents,
    differenceCents: shareMoneyCents + incomeCents - actualPriceCents - costsCents,
  };
}

/** Income lowers what the members pay, but never to below nothing. */
export function incomeFits(group) {
  const { differenceCents, shareMoneyCents } = settlementOf(group);
  return differenceCents <= shareMoneyCents;
}

/** What an expected price asks of all members together. A lower one than they paid asks nothing. */
export const expectedTopUp = ({ expectedPriceCents, shareCount, sharePriceCents }) =>
  Math.max(0, (expectedPriceCents ?? 0) - shareCount * sharePriceCents);

function toSettle(group) {
  if (group.actualPriceCents !== null) return 0 - settlementOf(group).differenceCents;
  return group.status === "funded" ? expectedTopUp(group) : 0;
}

/** What each member, in joining order, adds to their bill: a top-up, or a negative credit. */
export const settlementCharges = (group, shares) =>
  splitByLargestRemainder(toSettle(group), shares);
