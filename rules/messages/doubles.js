// Whether two records, or a record and a message, may be one transfer.

import { isFtAndToken, isMadeUpReference, isSameReference } from "./references.js";

export const arrived = (payment) => payment.receivedCents ?? payment.amountCents;

const LOOKALIKES = { O: "0", I: "1", L: "1", S: "5", B: "8", Z: "2" };

/** A reference without the difference between letters and the digits they are read for. */
export const blur = (reference) =>
  reference.toUpperCase().replace(/[OILSBZ]/g, (c) => LOOKALIKES[c]);

/** Whether two blurred references are equal but for one character wrong, missing or added, or two neighbours swapped. */
export function isOneSlip(a, b) {
  let at = 0;
  let endA = a.length;
  let endB = b.length;
  while (at < endA && a[at] === b[at]) at += 1;
  while (endA > at && endB > at && a[endA - 1] === b[endB - 1]) {
    endA -= 1;
    endB -= 1;
  }
  if (endA - at <= 1 && endB - at <= 1) return true;
  return endA === endB && endA - at === 2 && a[at] === b[at + 1] && a[at + 1] === b[at];
}

/** Two references show two transfers only if one provider gave both, and in one form. */
const areTwoTransfers = (a, b) =>
  a.method === b.method &&
  ![a, b].some(({ reference }) => !reference || isMadeUpReference(reference)) &&
  !isFtAndToken(a.reference, b.reference) &&
  blur(a.reference) !== blur(b.reference);

/** Another of `payments` that may be the same money as the pending `payment`, or undefined. */
export function likelyDouble(payment, payments) {
  const others = payments.filter(({ id, status }) => id !== payment.id && status !== "rejected");
  const isCounted = ({ status, messageKey }) =>
    status === "confirmed" && messageKey && isSameReference(messageKey, payment.reference);
  const isTwin = (other) =>
    (other.membershipId ?? other.orderId) === (payment.membershipId ?? payment.orderId) &&
    [other.amountCents, arrived(other)].includes(payment.amountCents) &&
    !areTwoTransfers(payment, other);
  return (
    others.find(isCounted) ??
    others.find((other) => other.status === "confirmed" && isTwin(other)) ??
    others.find(isTwin)
  );
}
