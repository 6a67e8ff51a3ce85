// Cuts pasted text into messages. Nothing reliable separates them: a message can hold blank lines,
// and two can share a line. So a message starts at a greeting, or at a second sum of its own.

import { plainLine } from "../text.js";
import { findAmounts } from "./amounts.js";
import { DEBITED, FOOTER, GREETING, MOVED, PAID, RECEIVED, SENT, TRANSFER } from "./words.js";

/** No bank's message is this long, and the bound keeps the work on any text linear. */
const LONGEST_MESSAGE = 1500;

const CHAT_HEADER = new RegExp(
  [
    // Telegram and WhatsApp on iOS: "[06/01/2027, 10:15] Name:"; WhatsApp on Android drops the [].
    "\\[\\d[\\d/.:, -]{6,24}(?:[AP]M)?\\](?: [^:\\n]{1,30}:(?= ))?",
    "^\\d\\d?/\\d\\d?/\\d{2,4},? \\d\\d?:\\d\\d(?: ?[APap][Mm])? - [^:\\n]{1,30}:",
  ].join("|"),
);
const MESSAGE_START = new RegExp(`${GREETING.source}|${CHAT_HEADER.source}`, "gm");

const SENTENCE_START = new RegExp(
  [
    "\\n",
    "(?:[።!]|፡፡) ?",
    "(?<!\\b(?:Mrs?|Dr|No|Ref))\\. (?=[A-Zሀ-ፚ])",
    "https?://[^ \\n]{1,200} ",
    "[Tt]elecom ",
    " (?=You have|Your [Aa]ccount)",
  ].join("|"),
  "g",
);
// Only English messages go on to repeat a transfer as a debit.
const ENGLISH_TRANSFER = /\b(?:transferr?ed|sent)\b/i;
const VERBS = [SENT, RECEIVED, DEBITED, MOVED, PAID, TRANSFER];

/** Plain characters and single spaces, with at most one blank line in a row and no quote marks. */
export function tidy(text) {
  return String(text ?? "")
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map((line) => plainLine(line).replace(/^(?:> ?){1,5}/, ""))
    .join("\n")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[‘’]/g, "'")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}

function cutAt(text, positions) {
  return [0, ...positions].map((from, index) => text.slice(from, positions[index]));
}

function sentencesOf(text) {
  const starts = [...text.matchAll(SENTENCE_START)].map((match) => match.index + match[0].length);
  const amounts = findAmounts(text);
  let start = 0;
  let next = 0;
  return cutAt(text, starts).map((words) => {
    const sentence = { start, words, roles: [] };
    start += words.length;
    while (amounts[next]?.start < start) sentence.roles.push(amounts[next++].role);
    return sentence;
  });
}

/** Where further messages begin in a run of text that has at most one greeting. */
function ungreetedStarts(text) {
  const starts = [];
  let current = {};
  for (const { start, words, roles } of sentencesOf(text)) {
    // After the balance or the footer, a blank line may be the top of the next message.
    if (current.isClosed && words === "\n") current.gap = start;
    if (roles.includes("main") || (roles.includes("total") && !current.hasSum)) {
      const isDebitOfTransfer = current.isTransfer && DEBITED.test(words);
      const isSecond = current.hasSum && !isDebitOfTransfer && VERBS.some((v) => v.test(words));
      if (current.isClosed || isSecond) {
        starts.push(current.gap ?? start);
        current = {};
      }
      if (!current.hasSum) current = { hasSum: true, isTransfer: ENGLISH_TRANSFER.test(words) };
    }
    current.hasBegun ||= /\d/.test(words);
    if (current.hasBegun && (roles.includes("balance") || FOOTER.test(words))) {
      current.isClosed = true;
      current.gap = undefined;
    }
  }
  return starts;
}

/** The messages in tidied text, in order. Headers and stray lines come out as pieces too. */
export function splitMessages(text) {
  const starts = [...text.matchAll(MESSAGE_START)].map((match) => match.index);
  return cutAt(text, starts)
    .filter((piece) => /\d/.test(piece))
    .map((piece) => piece.replace(CHAT_HEADER, ""))
    .flatMap((piece) => cutAt(piece, ungreetedStarts(piece)))
    .map((message) => message.trim().slice(0, LONGEST_MESSAGE));
}
