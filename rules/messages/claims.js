// Sets the claims on an organizer's desk beside the messages in their own inbox.

import { readMessages } from "./read.js";
import { normalizeReference } from "./references.js";

const LONGEST_PASTE = 200_000;

const referencesOf = ({ reference, altReference }) => [reference, altReference].filter(Boolean);
const arrived = (claim) => claim.receivedCents ?? claim.amountCents;
const sameAmount = (claim, message) => arrived(claim) === message.amountCents;
const sameMethod = (claim, message) => message.method === null || message.method === claim.method;
const sameReference = (claim, message) => referencesOf(message).includes(claim.reference);

const LOOKALIKES = { O: "0", I: "1", L: "1", S: "5", B: "8", Z: "2" };
const blur = (reference) => reference.toUpperCase().replace(/[OILSBZ]/g, (c) => LOOKALIKES[c]);

/** One character wrong, missing or added, or two neighbours swapped. */
function isOneSlip(a, b) {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  const restAgrees = (skipA, skipB) => a.slice(at + skipA) === b.slice(at + skipB);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at] && restAgrees(2, 2);
  return restAgrees(1, 1) || restAgrees(1, 0) || restAgrees(0, 1) || isSwap;
}

/** References issued in a row can be one character apart, so a slip needs the amount too. */
function nearReference(claim, message) {
  return referencesOf(message)
    .map(blur)
    .some(
      (real) =>
        real === claim.blurred || (sameAmount(claim, message) && isOneSlip(real, claim.blurred)),
    );
}

const checksum = (text) =>
  [...text].reduce((sum, letter) => (sum * 31 + letter.codePointAt(0)) >>> 0, 0).toString(36);

/** `key` names a message again in a later paste, and gives none of its words away. */
function distinctMessages(transfers) {
  const seen = new Map();
  for (const { payment, excerpt, fingerprint } of transfers) {
    const key = payment.reference ?? `#${checksum(excerpt)}`;
    const identity = `${payment.reference ?? fingerprint} ${payment.amountCents}`;
    // Of two copies, one may have lost the footer that names the provider.
    if (!seen.get(identity)?.method) seen.set(identity, { ...payment, excerpt, key });
  }
  return [...seen.values()];
}

/** Pairs claims with messages one to one. Each call takes from what the calls before it left. */
function createPairing(messages) {
  const free = new Set(messages);
  const pairs = new Map();
  function pairUp(claims, reason, fits, rivals = []) {
    const open = claims.filter((claim) => !pairs.has(claim));
    const contenders = [...open, ...rivals.filter((claim) => !pairs.has(claim))];
    const offered = [...free];
    for (const claim of open) {
      const fitting = offered.filter((message) => fits(claim, message));
      const message = fitting.find((each) => free.has(each));
      if (!message) continue;
      const isContested = contenders.some((other) => other !== claim && fits(other, message));
      pairs.set(claim, { message, reason, ambiguous: fitting.length > 1 || isContested });
      free.delete(message);
    }
  }
  return { free, pairs, pairUp };
}

const all =
  (...tests) =>
  (claim, message) =>
    tests.every((test) => test(claim, message));

function pairClaims(messages, { pending, confirmed, rejected }) {
  const { free, pairs, pairUp } = createPairing(messages);
  // Confirmed claims choose first, so that money already counted is not offered again.
  pairUp(confirmed, "reference", (claim, message) => claim.messageKey === message.key);
  for (const claims of [confirmed, pending]) {
    pairUp(claims, "reference", all(sameReference, sameMethod, sameAmount));
    pairUp(claims, "reference", all(sameReference, sameMethod));
    pairUp(claims, "reference", sameReference);
  }
  // A message that carries some claim's reference is no guess for another claim.
  const everyClaim = [...pending, ...confirmed, ...rejected];
  const named = new Set(messages.filter((m) => everyClaim.some((c) => sameReference(c, m))));
  const unnamed = (_, message) => !named.has(message);
  const unanswered = pending.filter((claim) => !messages.some((m) => sameReference(claim, m)));

  pairUp(unanswered, "near_reference", all(unnamed, nearReference), confirmed);
  pairUp(confirmed, "near_reference", all(unnamed, sameAmount, nearReference));
  pairUp(unanswered, "amount", all(unnamed, sameAmount, sameMethod), confirmed);
  pairUp(unanswered, "amount", all(unnamed, sameAmount), confirmed);
  pairUp(
    confirmed,
    "amount",
    all(sameAmount, sameMethod, (_, m) => m.reference === null),
  );
  return { free, pairs };
}

function judge(claim, pair, messages, live) {
  const { id } = claim;
  if (!pair) {
    const isUsed = messages.some((message) => sameReference(claim, message));
    const reason = claim.method === "cash" ? "cash" : isUsed ? "message_used" : null;
    return { id, result: "not_found", reason, ambiguous: false, message: null };
  }
  const { message } = pair;
  const verdict = (result, reason, ambiguous = false) => ({
    id,
    result,
    reason,
    ambiguous,
    message,
  });
  if (pair.reason !== "reference") return verdict("likely", pair.reason, pair.ambiguous);
  const isShared =
    live.some((other) => other !== claim && sameReference(other, message)) ||
    messages.some((other) => other !== message && sameReference(claim, other));
  if (isShared) return verdict("likely", "shared_reference", true);
  if (!sameAmount(claim, message)) return verdict("amount_differs", "reference");
  // A message's second reference is by nature another provider's.
  const isOwnReference = claim.reference === message.reference;
  return isOwnReference && !sameMethod(claim, message)
    ? verdict("likely", "other_method")
    : verdict("exact", "reference");
}

function findProblem(text, transfers, messages) {
  if (text.length > LONGEST_PASTE) return "too_long";
  if (text.trim() === "") return "empty";
  if (transfers.length === 0) return "no_messages";
  return messages.length === 0 ? "only_sent" : null;
}

/**
 * Marks each pending contribution `exact`, `amount_differs`, `likely` or `not_found` against the
 * received messages in `text`. Every distinct received message lands in exactly one place: with
 * one claim, in `alreadyConfirmed` or in `unclaimed`. Only `exact` is safe to confirm unread.
 * A confirmed contribution's `messageKey` is the `key` of the message that it was confirmed against.
 */
export function matchClaims(text, contributions) {
  const pasted = String(text ?? "");
  const transfers = pasted.length > LONGEST_PASTE ? [] : readMessages(pasted).transfers;
  const received = transfers.filter(({ payment }) => payment.direction === "received");
  const messages = distinctMessages(received);

  const claims = contributions.map(({ id, status, method, amountCents, messageKey, ...rest }) => {
    // A cash reference is made up, so it must never meet a bank's.
    const reference = method === "cash" ? "" : normalizeReference(method, rest.reference);
    const receivedCents = status === "confirmed" ? rest.receivedCents : null;
    return {
      id,
      status,
      method,
      amountCents,
      receivedCents,
      messageKey,
      reference,
      blurred: blur(reference),
    };
  });
  const [pending, confirmed, rejected] = ["pending", "confirmed", "rejected"].map((status) =>
    claims.filter((claim) => claim.status === status && claim.method !== "cash"),
  );
  const { free, pairs } = pairClaims(messages, { pending, confirmed, rejected });
  const live = [...pending, ...confirmed];

  return {
    problem: findProblem(pasted, transfers, messages),
    claims: claims
      .filter((claim) => claim.status === "pending")
      .map((claim) => judge(claim, pairs.get(claim), messages, live)),
    alreadyConfirmed: confirmed
      .filter((claim) => pairs.has(claim))
      .map((claim) => {
        const { reason, message } = pairs.get(claim);
        return { id: claim.id, reason, message };
      }),
    unclaimed: [...free].map((message) => ({
      message,
      rejectedId: rejected.find((claim) => sameReference(claim, message))?.id ?? null,
    })),
    receivedCount: messages.length,
    sentCount: transfers.length - received.length,
    repeatCount: received.length - messages.length,
  };
}
