// A key names a transfer again in a later paste. It is all of a message that reaches the server.

const checksum = (text) =>
  [...text].reduce((sum, letter) => (sum * 31 + letter.codePointAt(0)) >>> 0, 0).toString(36);

// Two equal transfers may differ only in the balance. Its remainder by a prime tells them apart,
// and says nothing of how large it is.
const PRIME = 9973;

/** A message's reference; without one, a checksum of what it tells. */
export function keyOf({ reference, amountCents, name, phone, day, at, balanceCents }) {
  if (reference) return reference;
  const facts = checksum([amountCents, name?.toUpperCase(), phone, at ?? day].join(" "));
  return `${name ? "~" : "?"}${facts}.${balanceCents === null ? "" : balanceCents % PRIME}`;
}

/** The key that version 0.1.0 stored for a message without a reference. Equal transfers share it. */
export const firstKeyOf = ({ excerpt }) => `#${checksum(excerpt)}`;

/** Whether the key is of an alert that names no sender, whose notice may be pasted later. */
export const isAlertKey = (key) => key.startsWith("?");

/** Whether two keys differ only in that one message was copied without its balance. */
export const isShortenedKey = (a, b) =>
  a !== b &&
  [a, b].some((key) => /^[~?].{1,7}\.$/.test(key) && a.startsWith(key) && b.startsWith(key));

/** Stands for a key or a reference of another group, without showing it. */
export const keyDigest = (key) => checksum([...key.toUpperCase()].join("key"));
