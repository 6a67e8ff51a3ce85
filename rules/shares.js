import { splitByLargestRemainder } from "./split.js";
import { sum } from "./money.js";

export const ANIMALS = ["ox", "goat", "sheep"];
export const MIN_SHARES = 2;
export const MAX_SHARES = 40;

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
export function settlementOf({ shareCount, sharePriceCents, actualPriceCents, costs }) {
  const shareMoneyCents = shareCount * sharePriceCents;
  const costsCents = sum(costs, (cost) => cost.amountCents);
  return {
    shareMoneyCents,
    actualPriceCents,
    costs,
    costsCents,
    differenceCents: shareMoneyCents - actualPriceCents - costsCents,
  };
}

/** What each member, in joining order, adds to their bill: a top-up, or a negative credit. */
export const settlementCharges = (group, shares) =>
  splitByLargestRemainder(0 - settlementOf(group).differenceCents, shares);
