import { sum } from "./money.js";
import { isCollecting } from "./stages.js";

/** A payment's `status`, with the ways of being "rejected" told apart. */
export function paymentState({ status, retractedAt, reversedAt, freedReason }) {
  if (retractedAt) return freedReason ? "freed" : "retracted";
  return reversedAt ? "reversed" : status;
}

/**
 * Whether a payment was turned down, and correcting it is still the way to pay. It is superseded
 * once its bill has been paid in full without it.
 */
export const needsFixing = (payment) =>
  payment.status === "rejected" &&
  !(payment.retractedAt || payment.freedReason || payment.supersededAt || payment.formerHolder);

/** What a membership's or an order's payment records add up to. */
export function totalsOf(contributions, refunds) {
  const withStatus = (status) => contributions.filter((payment) => payment.status === status);
  const pending = withStatus("pending");
  return {
    confirmedCents: sum(withStatus("confirmed"), (payment) => payment.receivedCents),
    pendingCents: sum(pending, (payment) => payment.amountCents),
    pendingCount: pending.length,
    rejectedCount: withStatus("rejected").filter((payment) => !payment.retractedAt).length,
    toFixCount: contributions.filter(needsFixing).length,
    reportedCount: contributions.filter((payment) => payment.createdBy === payment.userId).length,
    refundedCents: sum(refunds, (refund) => (refund.voidedAt ? 0 : refund.amountCents)),
  };
}

/** `movedCents` is what a share got from other shares, less what it gave to them. */
export const paidOf = ({ confirmedCents, movedCents = 0, refundedCents }) =>
  confirmedCents + movedCents - refundedCents;

/**
 * The one balance. Charges and credits net against each other, and always
 * `owed - paid = remaining - refundDue` with at most one of those above zero.
 */
export function balanceOf(charges, totals) {
  const owedCents = sum(charges, (charge) => charge.amountCents);
  const paidCents = paidOf(totals);
  return {
    owedCents,
    paidCents,
    pendingCents: totals.pendingCents,
    remainingCents: Math.max(0, owedCents - paidCents),
    refundDueCents: Math.max(0, paidCents - owedCents),
  };
}

/** What Pay is prefilled with: remaining, less what already waits for confirmation. */
export const amountToPay = ({ remainingCents, pendingCents }) =>
  Math.max(0, remainingCents - pendingCents);

export const deliveryFeeFor = (group, collection) =>
  collection === "pickup" ? 0 : group.deliveryFeeCents;

/** Why a member owes what they owe. Leaving or cancellation voids every charge. */
export function membershipCharges(group, membership) {
  if (membership.leftAt || group.status === "cancelled") return [];
  const { shares, collection, settlementCents } = membership;
  return [
    { kind: "shares", amountCents: shares * group.sharePriceCents },
    { kind: "delivery", amountCents: deliveryFeeFor(group, collection) },
    { kind: settlementCents > 0 ? "top_up" : "credit", amountCents: settlementCents },
  ].filter((charge) => charge.amountCents !== 0);
}

export const orderCharges = (order) =>
  order.status === "cancelled" ? [] : [{ kind: "order", amountCents: order.totalCents }];

/** `requiredFeeCents` leaves out a delivery fee taken on after Funded, which is only a charge. */
export const neededForPaid = (group, { shares, requiredFeeCents }) =>
  shares * group.sharePriceCents + requiredFeeCents;

/**
 * Whether the membership counts as Paid. From the purchase on the answer is fixed, and money
 * confirmed after a cancellation revives nothing.
 */
export function isCovered(group, membership) {
  if (membership.leftAt) return false;
  const needed = neededForPaid(group, membership);
  if (isCollecting(group.status)) return paidOf(membership) >= needed;
  if (!membership.covered || membership.status === "refunded") return false;
  return group.actualPriceCents !== null || paidOf({ ...membership, refundedCents: 0 }) >= needed;
}

/** `justRefunded` tells that a refund is what has changed. */
export function membershipStatus(group, membership, justRefunded = false) {
  const isOut = membership.leftAt || group.status === "cancelled";
  const nothingDue = paidOf(membership) <= 0;
  if (isOut && nothingDue && (justRefunded || membership.status === "refunded")) return "refunded";
  if (membership.leftAt) return "withdrawn";
  return membership.covered ? "paid" : "joined";
}

/**
 * What confirming `receivedCents` will do to a balance, for the confirmer to read first. Where the
 * balance is a member's, `group` has `status`, `shareCount` and `sharesPaid`.
 */
export function confirmationEffect(balance, receivedCents, group) {
  const gap = balance.owedCents - balance.paidCents - receivedCents;
  const becomesPaid = gap <= 0 && balance.status === "joined" && group?.status === "open";
  return {
    remainingCents: Math.max(0, gap),
    refundDueCents: Math.max(0, -gap),
    paidInFull: gap <= 0 && balance.owedCents > 0,
    fundsGroup: becomesPaid && group.sharesPaid + balance.shares === group.shareCount,
  };
}

/** Whether the payer has left, or the group or order is cancelled, so that nothing is owed. */
export const isClosed = ({ charges }) => charges.length === 0;

/** Whether the meat was handed over before the group was cancelled, so that no full refund is certain. */
export const collectedAnyway = (bill) =>
  Boolean(bill.hasCollected) || (bill.fulfilmentStatus === "handed_over" && isClosed(bill));
