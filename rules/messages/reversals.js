// Messages that take an earlier transfer back.

import { findAmounts } from "./amounts.js";
import { normalizeReference } from "./references.js";
import { findSender } from "./sender.js";
import { NOT_REVERSED, REVERSED } from "./words.js";

const CODE = /(?<![\w*])(?:v2-[\w-]{8,24}|(?=[a-z]{0,20}\d)[a-z\d]{8,30})(?![\w*])/gi;
const ACCOUNT_OR_SUM = /^(?:etb|birr|br)?[\dx]{1,14}(?:etb|birr|br)?$/i;
const SENTENCE_BREAK = /[.!።] |\n|https?:\/\/[^ \n]{1,200}/;
// Money that comes back to the reader was the reader's own transfer.
const COMES_BACK = /credited (?:back |as )|(?:to|into) your|ገቢ/i;

/**
 * What `message` shows as reversed, as `{ references, amountCents, name }`, or null. In a message
 * that is a transfer itself, only a sentence that was pasted on to its end can do so.
 */
export function readReversal(message, isTransfer) {
  if (!REVERSED.test(message)) return null;
  const text = isTransfer
    ? message.split(SENTENCE_BREAK).find((sentence) => REVERSED.test(sentence))
    : message;
  if (!text || NOT_REVERSED.test(text)) return null;
  const amount = findAmounts(text).find(({ role }) => role === "main");
  return {
    references: (text.match(CODE) ?? [])
      .filter((code) => !ACCOUNT_OR_SUM.test(code))
      .map((code) => normalizeReference("cbe", code)),
    amountCents: COMES_BACK.test(text) ? null : (amount?.cents ?? null),
    name: findSender(text).name,
  };
}
