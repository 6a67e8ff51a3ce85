import { amountToPay, isClosed, isMadeUpReference } from "@kircha/rules";

export const STATE_TONES = {
  pending: "warning",
  confirmed: "success",
  rejected: "error",
  reversed: "error",
  retracted: "neutral",
  freed: "neutral",
};

/** Null for a reference that the server made up, which means nothing to anyone, and for a private one. */
export const shownReference = ({ reference }) => (isMadeUpReference(reference) ? null : reference);

/** The route params and request fields that name a membership or an order. */
export const payerOf = ({ id, groupId }) => (groupId ? { membershipId: id } : { orderId: id });

/** i18next's context for sentences that name the shop in place of the organizer. */
export const wordingFor = ({ groupId }) => ({ context: groupId ? undefined : "shop" });

/** A rejected payment is usually a slip in its report, so correcting it comes before paying again. */
export const leadsToPay = (bill) => amountToPay(bill) > 0 && !bill.toFixCount && !isClosed(bill);

/** Why a bill stands as it does, a line for each charge and one for money moved. */
export const billLines = ({ charges, shares, movedCents }, t, format) =>
  [
    ...charges,
    ...(movedCents
      ? [{ kind: movedCents > 0 ? "movedIn" : "movedOut", amountCents: movedCents }]
      : []),
  ].map(({ kind, amountCents }) =>
    t(`payments.charge.${kind}`, {
      count: shares,
      // A sum never parts from its unit at the end of a line.
      amount: format.birr(Math.abs(amountCents)).replace(" ", "\u00a0"),
    }),
  );
