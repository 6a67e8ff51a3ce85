// Fills the Pay form from the message that the payer's bank sent them.

import { LIMITS } from "../limits.js";
import { WALLETS } from "../methods.js";
import { findAmounts } from "./amounts.js";
import { readMessages } from "./read.js";
import {
  isCbeToken,
  normalizeReference,
  readReceiptLink,
  referenceLooksRight,
} from "./references.js";
import { tidy } from "./split.js";

const BARE_REFERENCE = /^(?:v2-[\w-]{20}|(?=.{0,15}\d)(?=.{0,15}[A-Z])[A-Z0-9]{10,16}|\d{15})$/;

export const PASTE_PROBLEMS = [
  "empty",
  "too_long",
  "not_a_payment",
  "received",
  "several",
  "method_not_accepted",
];

const NOTHING = {
  problem: null,
  method: null,
  reference: null,
  amountCents: null,
  mayIncludeFees: false,
  toOtherAccount: false,
};

const refuse = (problem, method = null) => ({ ...NOTHING, problem, method });

/** A group that takes "other bank" may have its account at any bank that it does not list. */
function acceptedAs(method, acceptedMethods) {
  if (acceptedMethods.includes(method)) return method;
  return !WALLETS.includes(method) && acceptedMethods.includes("other_bank") ? "other_bank" : null;
}

/** Compares the ends only: fronts are masked, or differ as 09… and 2519… do. */
function couldBe(shown, account) {
  const end = /\d{1,8}$/.exec(shown)[0];
  return account.replace(/\D/g, "").endsWith(end);
}

function fill({ payment, otherMethod, otherAccounts = [] }, payee) {
  const { acceptedMethods, receivingAccounts } = payee;
  // The organizer looks for the money where it arrived, under the reference it has there.
  const arrivedAt = otherMethod ?? payment.method;
  const method = arrivedAt && acceptedAs(arrivedAt, acceptedMethods);
  if (arrivedAt && !method) return refuse("method_not_accepted", arrivedAt);

  const leftProvider = otherMethod !== null || WALLETS.includes(payment.method);
  const usesAlt = leftProvider && payment.altReference;
  const account = receivingAccounts?.[method];
  return {
    ...NOTHING,
    // A wallet's second reference means a bank, and the message has not said which.
    method: usesAlt && !otherMethod ? null : method,
    reference: usesAlt ? payment.altReference : payment.reference,
    amountCents: payment.amountCents,
    mayIncludeFees: payment.mayIncludeFees ?? false,
    toOtherAccount:
      Boolean(account) &&
      otherAccounts.length > 0 &&
      !otherAccounts.some((shown) => couldBe(shown, account)),
  };
}

/** A receipt link or a reference copied without its message. */
function fillFromReference(text, payee) {
  const isAlone = text.length <= 200 && !/[ \n]/.test(text) && findAmounts(text).length === 0;
  if (!isAlone) return refuse("not_a_payment");
  const link = readReceiptLink(text);
  if (link && referenceLooksRight(link.method, link.reference)) {
    return fill({ payment: { ...link, amountCents: null }, otherMethod: null }, payee);
  }
  const token = /\d/.test(text) && normalizeReference("cbe", text);
  const isToken = token && !token.startsWith("v2-") && isCbeToken(token);
  const reference = isToken ? token : normalizeReference(null, text);
  return !link && (isToken || BARE_REFERENCE.test(reference))
    ? { ...NOTHING, reference }
    : refuse("not_a_payment");
}

/**
 * What to fill in for a payment to `payee`, `{ acceptedMethods, receivingAccounts }`. The method,
 * reference and amount are each null when uncertain; `problem` is null or one of PASTE_PROBLEMS.
 */
export function paymentFromMessage(text, payee) {
  if (String(text ?? "").length > LIMITS.pastedMessageLength) return refuse("too_long");
  const pasted = tidy(text);
  if (pasted === "") return refuse("empty");

  const { transfers } = readMessages(pasted);
  if (transfers.length === 0) return fillFromReference(pasted, payee);
  const sent = transfers.filter(({ payment }) => payment.direction === "sent");
  if (sent.length === 0) return refuse("received");
  const distinct = new Set(
    sent.map(({ payment, fingerprint }) => payment.reference ?? fingerprint),
  );
  return distinct.size > 1 ? refuse("several") : fill(sent[0], payee);
}
