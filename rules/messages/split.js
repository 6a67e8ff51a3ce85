// Cuts pasted text into messages. Nothing reliable separates them: a message can hold blank lines,
// and two can share a line. So a message starts at a greeting, or at a second sum of its own.

import { LIMITS } from "../limits.js";
import { plainLine } from "../text.js";
import { couldBeWithFees, findAmounts } from "./amounts.js";
import { receiptLinkIn, referencesIn } from "./identifiers.js";
import { isCbeToken } from "./references.js";
import { DEBITED, FOOTER, GREETING, MOVED, PAID, RECEIVED, SENT, TRANSFER } from "./words.js";

export const LONGEST_PASTE = LIMITS.pastedInboxLength;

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
    "(?:[።!]|፡፡|::) ?",
    "(?<!\\b(?:Mrs?|Dr|No|Ref|ETB)|Br)\\. ",
    "Br\\. (?=[A-Zሀ-ፚ])|\\dBr\\. (?=\\d)",
    "https?://[^ \\n]{1,200} ",
    // Footers that end without a full stop.
    "(?:[Tt]elecom|ቴሌኮም|እናመሰግናለን|for using (?:telebirr|M-PESA|CBE ?Birr)) ",
    " (?=You have|Your [Aa]ccount)",
  ].join("|"),
  "g",
);
const VERBS = [SENT, RECEIVED, DEBITED, MOVED, PAID, TRANSFER];
const hasVerb = (words) => VERBS.some((verb) => verb.test(words));
const isHeading = ({ words, sums }) => Object.keys(sums).length === 0 && hasVerb(words);

/**
 * Plain characters and single spaces, with at most one blank line in a row and no quote marks.
 * Text longer than any paste gives nothing.
 */
export function tidy(text) {
  const raw = String(text ?? "");
  return (raw.length > LONGEST_PASTE ? "" : raw)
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

/** Each sentence with its place, and in `sums` its first amount of each role. */
function sentencesOf(text) {
  const starts = [...text.matchAll(SENTENCE_START)].map((match) => match.index + match[0].length);
  const amounts = findAmounts(text);
  let end = 0;
  let next = 0;
  return cutAt(text, starts).map((whole) => {
    const start = end;
    const words = whole.slice(0, LONGEST_MESSAGE);
    const sums = {};
    end += whole.length;
    for (; amounts[next]?.start < end; next += 1) sums[amounts[next].role] ??= amounts[next];
    return { start, end, words, sums, opensLine: text[start - 1] === "\n" };
  });
}

/** Whether a sentence has a new reference, other than a wallet's "bank transaction number". */
function hasOwnReference([sentence, ...following], earlier) {
  const end = following.findIndex(({ sums }) => sums.main);
  const passage = [sentence, ...(end < 0 ? following : following.slice(0, end))]
    .map(({ words }) => words)
    .join("");
  const known = earlier.flatMap(({ words }) => referencesIn(words));
  if (known.length === 0 || /\bbank (?:trans|ref)/i.test(passage)) return false;
  // CBE's links name the same transfer by another code.
  return [...referencesIn(passage), receiptLinkIn(passage)?.reference].some(
    (reference) => reference && !isCbeToken(reference) && !known.includes(reference),
  );
}

/** Whether the first sentence `ahead` opens a new message. `first` holds the current one's sum. */
function opensMessage({ first, isClosed, references }, ahead) {
  const [{ words, sums, opensLine }] = ahead;
  const sum = sums.main ?? sums.total;
  if (!sum) return isClosed && sums.fee && hasVerb(words);
  if (!first) return isClosed;
  // A message may give its transfer twice: alone, and with its fees as a total or as the debit.
  const isDebit =
    DEBITED.test(words) &&
    hasVerb(first.words) &&
    ![DEBITED, RECEIVED].some((verb) => verb.test(first.words)) &&
    !hasOwnReference(ahead, references.slice(0, 2));
  const isRepeat = first.sums.main
    ? (!sums.main || (isDebit && !isClosed)) && couldBeWithFees(sum.cents, first.sums.main.cents)
    : !isClosed && couldBeWithFees(first.sums.total.cents, sums.main?.cents);
  return !isRepeat && (isClosed || opensLine || hasVerb(words));
}

/**
 * Where to cut between a message and the sentence with the next one's sum. A reference just before
 * that sum may close the one or open the other, and when in doubt it is cut off from both.
 */
function cutsBetween({ gap, isClosed, first, references, heading }, { start, words }) {
  const last = references.at(-1);
  // A message of labelled lines has its verb in a heading above the sum: "Credit alert".
  if (!gap && heading && !hasVerb(words))
    return last?.start > heading.start ? [heading.start, start] : [heading.start];
  if (gap || last?.end !== start || last === first) return [gap ?? start];
  const isSecond = references.length > 1;
  const isLate = isClosed || isSecond;
  if (last.words.endsWith("\n")) return last.opensLine && isLate ? [last.start, start] : [start];
  if (last.opensLine && isSecond) return [last.start];
  return last.opensLine || isLate ? [last.start, start] : [start];
}

/** Where further messages begin in a run of text that has at most one greeting. */
function ungreetedStarts(text) {
  const starts = [];
  let current = { references: [] };
  const sentences = sentencesOf(text);
  for (const [index, sentence] of sentences.entries()) {
    const { start, words, sums, opensLine } = sentence;
    // After the balance or the footer, a blank line may be the top of the next message.
    if (current.isClosed && opensLine && words === "\n") current.gap = start;
    if (opensMessage(current, sentences.slice(index, index + 4))) {
      starts.push(...cutsBetween(current, sentence));
      current = { references: [] };
    }
    if (sums.main || sums.total) current.first ??= sentence;
    if (referencesIn(words).length > 0) current.references.push(sentence);
    else if (current.first && isHeading(sentence)) current.heading = sentence;
    current.hasBegun ||= /\d/.test(words);
    if (current.hasBegun && (sums.balance || FOOTER.test(words))) {
      current.isClosed = true;
      current.gap = current.heading = undefined;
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
