import {
  isClosed,
  normalizeReference,
  readBirr,
  referenceLooksRight,
  transferSchema,
} from "@kircha/rules";

import { payerOf, shownReference, wordingFor } from "../paymentState";

export const payDraftKey = (bill) => `pay:${bill.id}`;

/** The useForm options that paying and correcting share. */
export const transferForm = (bill) => ({
  read: { amountCents: readBirr },
  schema: transferSchema,
  toInput: ({ amountCents, method, reference }) => ({
    ...payerOf(bill),
    amountCents,
    method: method ?? undefined,
    reference: method === "cash" ? "" : reference,
  }),
});

/** The method last used, or else the first that is accepted. */
export function usualMethod({ contributions, payee: { acceptedMethods } }) {
  const last = contributions.find(
    ({ method, recordedByConfirmer }) => !recordedByConfirmer && acceptedMethods.includes(method),
  );
  return last?.method ?? acceptedMethods[0];
}

export const isSameTransfer = (payment, { method, reference }) =>
  payment.method === method &&
  (method === "cash" || payment.reference === normalizeReference(method, reference));

/** A hint about a reference that lacks its provider's usual shape. */
export function oddReference({ method, reference }, t) {
  if (referenceLooksRight(method, normalizeReference(method, reference))) return undefined;
  return t("payments.reference.odd", { shape: t(`payments.reference.shape.${method}`) });
}

/** What is still unpaid once every other waiting payment is confirmed. */
export function openCents({ remainingCents, pendingCents }, corrected) {
  const own = corrected?.status === "pending" ? corrected.amountCents : 0;
  return Math.max(0, remainingCents - pendingCents + own);
}

/** What a payment of `cents` would do to the balance, as a Banner's `{ tone, message }`. */
export function outcomeOf(bill, cents, corrected, t, format) {
  const gap = openCents(bill, corrected) - cents;
  const say = (key) =>
    t(`payments.outcome.${key}`, { ...wordingFor(bill), amount: format.birr(Math.abs(gap)) });
  if (isClosed(bill) && gap === -cents) return { tone: "info", message: say("refunded") };
  if (gap === 0) return { tone: "success", message: say("exact") };
  if (gap < 0) return { tone: "warning", message: say("over") };
  // A top-up, a later fee and money to pay back have no bearing on being Paid.
  const decidesPaid = bill.status === "joined" || bill.status === "placed";
  return decidesPaid
    ? { tone: "warning", message: say("short") }
    : { tone: "info", message: say("shortTopUp") };
}

/** A transfer as the rows of a summary sheet, with its reference as the server will store it. */
export function transferRows({ method, reference, amountCents }, t, format) {
  const shown = shownReference({ method, reference: normalizeReference(method, reference) });
  return [
    { label: t("payments.field.method"), value: t(`payments.method.${method}`) },
    shown && { label: t("payments.field.reference"), value: shown },
    { label: t("payments.field.amount"), value: format.birr(amountCents), strong: true },
  ];
}
