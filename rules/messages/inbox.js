// The distinct transfers that an organizer's pasted messages tell of.

import { MINUTE } from "../calendar.js";
import { compareNames, readName } from "../names.js";
import { firstKeyOf, isShortenedKey, keyOf } from "./keys.js";
import { readMessages } from "./read.js";
import { isFtAndToken } from "./references.js";
import { LONGEST_PASTE } from "./split.js";

const ALERT_DELAY = 5 * MINUTE;
// A message is compared with at most this many others, which keeps the work linear.
const NEIGHBOURS = 50;

function problemOf(text, transfers, found) {
  if (text.length > LONGEST_PASTE) return "too_long";
  if (text.trim() === "") return "empty";
  if (found > 0) return null;
  return transfers.length === 0 ? "no_messages" : "only_sent";
}

/** One paste, read once: `{ problem, received, reversals }`. */
export function readPaste(pasted) {
  const text = String(pasted ?? "");
  const { transfers, reversals } = readMessages(text);
  const received = transfers
    .filter(({ payment }) => payment.direction === "received")
    .map(({ payment: { method, reference, altReference, amountCents }, excerpt, details }) => {
      const message = { method, reference, amountCents, excerpt, ...details };
      const references = [reference, altReference].filter(Boolean);
      const key = keyOf(message);
      const keys = [...new Set([key, ...references])];
      return {
        ...message,
        sender: readName(message.name),
        references,
        key,
        keys,
        firstKeys: [firstKeyOf(message)],
      };
    });
  const problem = problemOf(text, transfers, received.length + reversals.length);
  return { problem, received, reversals };
}

const union = (a, b) => [...new Set([...a, ...b])].slice(0, NEIGHBOURS);

/** Two messages about one transfer as one. That with the name leads, and the other fills gaps. */
function combine(first, second) {
  const [lead, other] = !first.name && second.name ? [second, first] : [first, second];
  const known = Object.entries(lead).filter(([, value]) => value !== null);
  const transfer = { ...other, ...Object.fromEntries(known) };
  for (const list of ["references", "keys", "firstKeys"])
    transfer[list] = union(lead[list], other[list]);
  return { ...transfer, key: transfer.reference ?? lead.key };
}

const agree = (a, b) => a === null || b === null || a === b;
const isOnePerson = (a, b) => Boolean(compareNames(a, b));

/** How far apart two unlike messages are in time if they tell of one transfer; otherwise null. */
function distance(a, b) {
  if (!["method", "day", "balanceCents"].every((fact) => agree(a[fact], b[fact]))) return null;
  if (isShortenedKey(a.key, b.key)) return 0;
  const gap = a.at === null || b.at === null ? null : Math.abs(a.at - b.at);
  if (gap > ALERT_DELAY) return null;
  if (a.reference && b.reference) {
    const isTwice = isFtAndToken(a.reference, b.reference) && a.balanceCents && b.balanceCents;
    return isTwice && isOnePerson(a.sender, b.sender) ? 0 : null;
  }
  // An alert gives the balance and no more; its notice gives the sender or the reference.
  const [alert, notice] = a.name || (a.reference && !b.name) ? [b, a] : [a, b];
  if (alert.name || alert.phone || alert.balanceCents === null) return null;
  if (!notice.name && !notice.reference) return null;
  return gap ?? (a.method !== null && a.method === b.method ? ALERT_DELAY : null);
}

/** Joins messages in pairs, the nearest in time first, so that two equal transfers stay two. */
function joinPairs(messages) {
  const byAmount = new Map();
  const pairs = messages.flatMap((message, later) => {
    const equal = byAmount.get(message.amountCents) ?? [];
    byAmount.set(message.amountCents, [later, ...equal].slice(0, NEIGHBOURS));
    return equal
      .map((earlier) => ({ earlier, later, gap: distance(messages[earlier], message) }))
      .filter(({ gap }) => gap !== null);
  });
  const transfers = [...messages];
  const taken = new Set();
  pairs.sort((a, b) => a.gap - b.gap || a.later - a.earlier - (b.later - b.earlier));
  for (const { earlier, later } of pairs) {
    if (taken.has(earlier) || taken.has(later)) continue;
    taken.add(earlier).add(later);
    transfers[earlier] = combine(messages[earlier], messages[later]);
    transfers[later] = null;
  }
  return transfers.filter(Boolean);
}

/** The transfers under each of the values that `valuesOf` gives for them. */
function indexBy(transfers, valuesOf) {
  const index = new Map();
  for (const transfer of transfers)
    for (const value of valuesOf(transfer))
      index.set(value, [transfer, ...(index.get(value) ?? [])].slice(0, NEIGHBOURS));
  return (value) => index.get(value) ?? [];
}

/** A reversal is about the transfer with its reference or, failing that, its sum and sender. */
function markReversed(transfers, reversals) {
  const withReference = indexBy(transfers, ({ references }) => references);
  const withAmount = indexBy(transfers, ({ amountCents }) => [amountCents]);
  for (const { references, amountCents, name } of reversals) {
    const sender = readName(name);
    const fits = (transfer) =>
      (references.length === 0 || (name && !transfer.reference)) &&
      (!name || !transfer.name || isOnePerson(sender, transfer.sender));
    const named = new Set(references.flatMap(withReference));
    const undone = named.size > 0 ? [...named] : withAmount(amountCents).filter(fits);
    for (const transfer of undone)
      transfer.reversal = undone.length === 1 ? "certain" : (transfer.reversal ?? "possible");
  }
}

/**
 * Each transfer in the `pastes` once, in their order. `reversal` is `certain`, `possible` when a
 * reversal fits several, or null. The owner's balance is left behind.
 */
export function transfersIn(pastes) {
  const distinct = new Map();
  for (const message of pastes.flatMap(({ received }) => received)) {
    const id = `${message.key} ${message.amountCents}`;
    distinct.set(id, distinct.has(id) ? combine(distinct.get(id), message) : message);
  }
  const transfers = joinPairs([...distinct.values()]).map(({ balanceCents, ...transfer }) => ({
    ...transfer,
    reversal: null,
  }));
  markReversed(
    transfers,
    pastes.flatMap(({ reversals }) => reversals),
  );
  return transfers;
}
