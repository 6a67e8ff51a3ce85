// Finds every sum of money in a message, says what each is, and works out the transfer from them.

import { parseBirr, sum } from "../money.js";
import {
  BALANCE,
  CURRENCY,
  DEBITED,
  FEE,
  FEES_INCLUDED,
  INCLUDING,
  RECEIVED,
  SENT,
  TOTAL,
} from "./words.js";

// Dashen leaves out the zero of a sum under one birr: "ETB .45".
const NUMBER = /(?<= )\.\d\d?(?![\d,]|\.\d)|\d(?:[\d,.]{0,30}\d)?/g;
const CURRENCY_BEFORE = new RegExp(`(?<![a-z]|cbe |[ሀ-ፚ])${CURRENCY}[.:]? ?-? ?$`, "i");
const CURRENCY_AFTER = new RegExp(`^ ?${CURRENCY}(?![a-zሀ-ፚ])`, "i");
// "500.00Br. 2 days ago": this currency word closes the figure before it.
const CLOSES_A_SUM = /\d\.\d\d ?(?:birr|br|ብር)\.? ?$/i;
const OPENS_A_SUM = new RegExp(`^ ?${CURRENCY}\\.? ?[1-9][\\d,]{0,11}(?![\\d/:%*-]|,\\d)`, "i");
const PART_OF_SOMETHING = /^(?: ?%|[/*]|[:-]\d|[a-z])/i;
const SPACED_THOUSANDS = /^(?: \d{3}){1,2}(?:[.,]\d\d?)?(?![\d/:*-])/;
const NAMES_A_SUM = /\b(?:amount|transfer of|sent|transferr?ed|received|with)[ :]{1,3}$/i;
const JOINS_LABEL = /^(?: ?\(\d\d?%\))?(?: (?:of|is|now)){0,2}[ :-]{0,3}$/i;
const PURPOSE = /^[ .]{0,2}(?:for |as |is |in )?(?:an? |the |\d\d?% )?(?:service |transaction )?/i;
const ONLY_CURRENCY = new RegExp(`^ ?${CURRENCY} ?$`, "i");
const NEXT_IN_LIST = new RegExp(`(?:,| and) (?:${CURRENCY} ?)?$`, "i");
export const SENTENCE_END = /[!።]|፡፡|\n\n|(?<!\b(?:S|bal|avail|acc|no|incl))\. (?!\d|$|to:|from:)/i;

const LABELS = [
  ["balance", BALANCE],
  ["fee", FEE],
  ["total", TOTAL],
  ["main", SENT],
  ["main", RECEIVED],
  ["main", DEBITED],
].map(([role, pattern]) => [role, new RegExp(pattern, "gi")]);

/** The label that ends nearest to the figure, as `{ role, rest }`; `rest` lies between the two. */
function nearestLabel(before) {
  const clause = before.split(SENTENCE_END).pop().replace(/\n/g, " ");
  let nearest = { role: null, end: 0 };
  for (const [role, pattern] of LABELS) {
    for (const match of clause.matchAll(pattern)) {
      const end = match.index + match[0].length;
      if (end > nearest.end) nearest = { role, end };
    }
  }
  // "Your balance after this fee is …" is still the balance, and likewise for the total.
  const subject = /\b(balance|total) (?:after|including|before)\b/i.exec(clause)?.[1];
  const role = subject && nearest.role !== "main" ? subject.toLowerCase() : nearest.role;
  return { role, rest: clause.slice(nearest.end) };
}

function currencyAround(before, after) {
  if (CURRENCY_BEFORE.test(before) && !CLOSES_A_SUM.test(before)) return "before";
  return CURRENCY_AFTER.test(after) ? "after" : null;
}

function readFigure(text, flat, match, previousEnd) {
  const start = match.index;
  let digits = match[0];
  const before = flat.slice(Math.max(0, start - 24), start);
  const isMarked = CURRENCY_BEFORE.test(before) || NAMES_A_SUM.test(before);
  if (isMarked && digits.length <= 3) {
    digits += SPACED_THOUSANDS.exec(flat.slice(start + digits.length, start + 20))?.[0] ?? "";
  }
  const end = start + digits.length;
  const after = flat.slice(end, end + 48);
  const currency = currencyAround(before, after);

  // CBE's app writes an account as its holder, its currency and its last digits: "NAME-ETB-7731".
  if (/^(?:0\d|\d{9})/.test(digits) || /[a-z]-ETB-$/i.test(before)) return null;
  if (!CURRENCY_AFTER.test(after) && PART_OF_SOMETHING.test(after) && !isGlued(digits, after)) {
    return null;
  }
  if (currency !== "before" && /(?:[a-z*/]|\d[:-])$/i.test(before)) return null;
  if (currency === "after" && !/\.\d\d$/.test(digits) && OPENS_A_SUM.test(after)) return null;
  if (!currency && !/[a-zሀ-ፚ%)][ :-]{0,3}$/i.test(before)) return null;

  const label = nearestLabel(text.slice(Math.max(previousEnd, start - 90), start));
  if (!currency) {
    const isLabelled = label.role && label.role !== "main" && JOINS_LABEL.test(label.rest);
    if (!isLabelled && !(isMarked && /\.\d\d$/.test(digits))) return null;
  }
  // "Shop 12 500.00 birr" is 500 or 12,500, and a text that stops at "ETB 4,28" was cut short.
  const isUnclear =
    (currency === "after" && /^\d{3}\b/.test(digits) && /(?:^| )[1-9]\d{0,2} $/.test(before)) ||
    (/^[., ]{0,2}$/.test(after) && !/\.\d\d$/.test(digits)) ||
    /^(?:\.\.|…|['’]\d|[.,] \d{2,3}\b(?![/:%-])| ,\d| \d{1,2}$)/.test(after);
  return { start, end, role: label.role, cents: isUnclear ? null : parseBirr(digits) };
}

// Banks drop the space after a figure: "ETB 500.00from".
const isGlued = (digits, after) => /\.\d\d$/.test(digits) && /^[a-z]/i.test(after);

/** "0.15 Br. for VAT": the label follows, and is not the label of the next figure. */
function isFeeByWhatFollows(flat, figure, next) {
  const after = flat.slice(figure.end, figure.end + 60).replace(CURRENCY_AFTER, "");
  const purpose = PURPOSE.exec(after)[0];
  const rest = after.slice(purpose.length);
  if (rest.search(FEE) !== 0) return false;
  if (/for|as|is/i.test(purpose)) return true;
  const between = flat.slice(figure.end, next?.start);
  const isNextLabelled = next?.role === "fee" && between.length < 45 && !NEXT_IN_LIST.test(between);
  return !purpose.includes(".") && !isNextLabelled;
}

/**
 * Each sum as `{ start, end, role, cents }`. The role is `balance`, `fee`, `total` or, for
 * anything else, `main`. `cents` is null when the figure cannot be read with certainty.
 */
export function findAmounts(text) {
  const flat = text.replace(/\n/g, " ");
  const figures = [];
  let previousEnd = 0;
  for (const match of flat.matchAll(NUMBER)) {
    const figure = match.index >= previousEnd && readFigure(text, flat, match, previousEnd);
    if (!figure) continue;
    figures.push(figure);
    previousEnd = figure.end;
  }
  return figures.map((figure, index) => {
    const previous = figures[index - 1];
    // CBE prints two charges with nothing between them: "Service charge ETB3.50ETB0.18".
    const continuesFee =
      previous?.role === "fee" && ONLY_CURRENCY.test(flat.slice(previous.end, figure.start));
    const isOpen = figure.role === null || figure.role === "main";
    const isFee = isOpen && (continuesFee || isFeeByWhatFollows(flat, figure, figures[index + 1]));
    return { ...figure, role: isFee ? "fee" : (figure.role ?? "main") };
  });
}

const isRound = (cents) => cents % 500 === 0;

/** Whether `gross` could be `net` with its fees, taken as at most 50 birr or a twentieth. */
export const couldBeWithFees = (gross, net) =>
  gross >= net && gross - net <= Math.max(5000, net / 20);

/** Counts no fee twice: a list may give its own sum, or the tax inside a fee. */
function addFees(text, fees) {
  const all = sum(fees, (fee) => fee.cents);
  if (fees.length < 2) return all;
  const largest = Math.max(...fees.map((fee) => fee.cents));
  const isSummed = fees.length > 2 && largest * 2 === all;
  return isSummed || INCLUDING.test(text.slice(fees[0].end, fees[1].start)) ? largest : all;
}

function sentAmount(text, { main, total, fees, feeCents }, isDebit) {
  if (!main) return { amountCents: total.cents - feeCents, mayIncludeFees: fees.length === 0 };
  const net = main.cents - feeCents;
  if (total) {
    if (!couldBeWithFees(total.cents, main.cents)) return null;
    return { amountCents: total.cents === main.cents ? net : main.cents };
  }
  const including = text.slice(0, fees[0]?.start ?? main.end + 40).search(INCLUDING);
  // In "the fee (including VAT) is …" it is the fee that includes something.
  if (including >= 0 && text.search(FEE) > including) {
    // A fee named without its figure, or a list that is cut short, leaves some fee inside.
    const rest = fees.length > 0 ? text.slice(fees.at(-1).end) : "";
    const isWholeList = /[.።]/.test(rest) && !/^ (?:and|&) /.test(rest);
    return { amountCents: net, mayIncludeFees: feeCents === 0 || !isWholeList };
  }
  if (!isDebit || (fees.length > 0 && feeCents === 0)) return { amountCents: main.cents };
  if (fees.length === 0) return { amountCents: main.cents, mayIncludeFees: true };
  // Dashen words a debit the same with its fees inside it or beside it. People send round sums
  // and fees are not round, so a round reading decides; without one the member is warned.
  if (isRound(net) && !isRound(main.cents)) return { amountCents: net };
  return { amountCents: main.cents, mayIncludeFees: isRound(net) || !isRound(main.cents) };
}

/** The transfer without its fees, as `{ amountCents, mayIncludeFees? }`, or null when unsure. */
export function transferAmount(text, amounts, kind) {
  const withRole = (role) => amounts.filter((amount) => amount.role === role);
  const [main, ...later] = withRole("main");
  // Only the transfer's own sentence can cast doubt; later ones hold fees and balances by any name.
  const others = later.filter((other) => !SENTENCE_END.test(text.slice(main.end, other.start)));
  const fees = withRole("fee");
  const feeCents = addFees(text, fees);
  // A second figure is fine as a repeat or as the debit with its fees, and a puzzle otherwise.
  const isExplained = ({ cents }) =>
    kind === "received" ? cents === main.cents : couldBeWithFees(cents, main.cents);
  const [total] = withRole("total");
  const first = main ?? total;
  if (!first?.cents || !others.every(isExplained)) return null;

  if (kind === "received") return main || fees.length === 0 ? { amountCents: first.cents } : null;
  const dependsOnFees = !main || kind === "debited" || INCLUDING.test(text);
  if (dependsOnFees && [...fees, total].some((amount) => amount?.cents === null)) return null;
  const figures = { main, total: total?.cents ? total : undefined, fees, feeCents };
  const isDebit = kind === "debited" || FEES_INCLUDED.test(text);
  const result = sentAmount(text, figures, isDebit && others.length === 0);
  return result?.amountCents > 0 ? result : null;
}
