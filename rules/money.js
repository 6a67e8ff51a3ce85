import { LIMITS } from "./limits.js";
import { plainLine } from "./text.js";

/** 100 million birr. Any product of an amount and a share count stays an exact integer. */
export const MAX_CENTS = LIMITS.birr * 100;
/** 5,000 kg, in hundredths. */
export const MAX_WEIGHT = LIMITS.kg * 100;

const unitPattern = (names) =>
  new RegExp(`^(?:${names})(?:\\.(?!\\d))? ?| ?(?:${names})[.።]?$`, "gi");
const BIRR = unitPattern("etb|birr|br|ብር|qarshii");
const KG = unitPattern("kilograms?|kilos?|kgs?|ኪሎ ?ግራም|ኪሎ|ኪ[./]?ግ");

const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;
// Thousands are marked one way throughout, and the decimal mark is another sign.
const GROUPED = /^([1-9]\d{0,2}([, '’.])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/;

function readHundredths(typed, unit, limit, threeDecimals = "ambiguous_number") {
  const line = plainLine(typed);
  // In "Br.45" the full stop could belong to the unit or to the number.
  if (/^br\.\d{1,2}$/i.test(line)) return { error: "ambiguous_number" };
  const text = line.replace(/^br\.(?=\d)/i, "").replace(unit, "");
  if (text === "") return { error: "required" };
  if (text.length > 24) return { error: "not_a_number" };
  if (/^[-−–] ?[\d.,]/.test(text)) return { error: "negative" };
  // "30.000" is thirty thousand to some people and thirty to others.
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text)) return { error: threeDecimals };

  const plain = /\d/.test(text) && PLAIN.exec(text);
  const grouped = GROUPED.exec(text);
  if (!plain && !grouped) {
    return { error: /^[\d, ]*[.,]\d{3,}$/.test(text) ? "too_many_decimals" : "not_a_number" };
  }
  const [whole, fraction = ""] = plain ? [plain[1], plain[2]] : [grouped[1], grouped[3]];
  const value = Number(whole.replace(/\D/g, "") + fraction.padEnd(2, "0"));
  return value > limit ? { error: "number_too_large" } : { value };
}

/** Typed birr as `{ value }` in santim, or `{ error }` with a code that says why not. */
export const readBirr = (text) => readHundredths(text, BIRR, MAX_CENTS);
/** Typed kg as `{ value }` in hundredths, or `{ error }`. "12.250" comes from a scale with grams. */
export const readKg = (text) => readHundredths(text, KG, MAX_WEIGHT, "too_many_decimals");

/** A typed count of shares, heads or places as `{ value }`, or `{ error }`. */
export function readCount(text) {
  const { value, error } = readHundredths(text, /^$/, MAX_CENTS);
  if (error) return { error };
  return value % 100 === 0 ? { value: value / 100 } : { error: "not_whole" };
}

export const parseBirr = (text) => readBirr(text).value ?? null;
export const parseKg = (text) => readKg(text).value ?? null;

/** Hundredths as a bare decimal, "4285.72": for spreadsheets and for filling a field. */
export function toDecimal(hundredths) {
  const digits = String(Math.abs(hundredths)).padStart(3, "0");
  return `${hundredths < 0 ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

const formatHundredths = (hundredths) => toDecimal(hundredths).replace(/\B(?=(\d{3})+\.)/g, ",");
/** Santim as "4,285.72". */
export const formatBirr = formatHundredths;
/** Hundredths of a kg as "33.34". */
export const formatKg = formatHundredths;

/** The API's kg, a number with at most two decimals, as whole hundredths; and back. */
export const toHundredths = (kg) => Math.round(kg * 100);
export const toKg = (hundredths) => hundredths / 100;

export const sum = (items, pick = (item) => item) =>
  items.reduce((total, item) => total + pick(item), 0);
