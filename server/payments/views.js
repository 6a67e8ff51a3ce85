import { balanceOf } from "#rules";
import { expose } from "../db/rows.js";

const TRANSFER = [
  "id",
  "membershipId",
  "orderId",
  "amountCents",
  "method",
  "reference",
  "createdAt",
  "formerHolder",
];
const CONTRIBUTION = [
  ...TRANSFER,
  "version",
  "status",
  "receivedCents",
  "note",
  "rejectReason",
  "decidedAt",
  "reversedAt",
  "retractedAt",
  "supersededAt",
  "freedReason",
];

/** Whether the charges are void, so that what was confirmed has to go back. */
export const isBeingRefunded = (charges, totals) =>
  charges.length === 0 && balanceOf(charges, totals).refundDueCents > 0;

/** A contribution as its payer and its confirmer see it. */
export const contributionView = (payment, beingRefunded = false) => ({
  // The time makes a replaced photo a new address, for image caches.
  receiptUrl: payment.receiptAt
    ? `/contributions/${payment.id}/receipt?at=${payment.receiptAt}`
    : null,
  recordedByConfirmer: payment.createdBy !== payment.userId,
  selfConfirmed: payment.status === "confirmed" && payment.decidedBy === payment.userId,
  refundDue: payment.status === "confirmed" && beingRefunded,
  ...expose(payment, CONTRIBUTION, { absent: null }),
  // Only the confirmer's query selects these.
  ...("underOtherMethod" in payment && {
    messageKey: payment.messageKey,
    flags: [payment.underOtherMethod && "other_method", payment.usedBefore && "reused"].filter(
      Boolean,
    ),
  }),
});

export const refundView = (refund) => expose(refund, [...TRANSFER, "voidedAt", "voidReason"]);

export const moveView = (move) =>
  expose(move, [
    "id",
    "fromMembershipId",
    "toMembershipId",
    "fromName",
    "toName",
    "amountCents",
    "createdAt",
    "voidedAt",
    "voidReason",
  ]);
