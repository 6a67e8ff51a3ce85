import { amountToPay } from "@kircha/rules";

export const STATE_TONES = {
  pending: "warning",
  confirmed: "success",
  rejected: "error",
  reversed: "error",
  retracted: "neutral",
};

/** A payment's status, with the three ways of being rejected told apart. */
export function stateOf({ status, retractedAt, reversedAt }) {
  if (retractedAt) return "retracted";
  return reversedAt ? "reversed" : status;
}

/** Null for the reference that the server makes up for cash, which means nothing to anyone. */
export const shownReference = ({ method, reference }) =>
  method === "cash" && reference.startsWith("CASH-") ? null : reference;

/** The route params and request fields that name a membership or an order. */
export const payerOf = ({ id, groupId }) => (groupId ? { membershipId: id } : { orderId: id });

/** i18next's context for sentences that name the shop in place of the organizer. */
export const wordingFor = ({ groupId }) => ({ context: groupId ? undefined : "shop" });

/** Whether the payer has left, or the group or order is cancelled, so that nothing is owed. */
export const isClosed = ({ charges }) => charges.length === 0;

/** A rejected payment is usually a slip in its report, so correcting it comes before paying again. */
export const leadsToPay = (bill) => amountToPay(bill) > 0 && bill.rejectedCount === 0;
