// When a transfer was made. Providers write the day before the month, in Addis Ababa's time.

import { addisInstant } from "../calendar.js";

const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const MONTH = `(${MONTHS.join("|")})[a-z]{0,6}`;
const YEAR = "(20\\d\\d|\\d\\d)(?![\\d:])";

// Each with the places of its year, month and day.
const DATES = [
  ["(20\\d\\d)[-/](\\d\\d?)[-/](\\d\\d?)(?!\\d)", 1, 2, 3],
  [`(\\d\\d?)[-/.](\\d\\d?)[-/.]${YEAR}`, 3, 2, 1],
  [`(\\d\\d?)(?:st|nd|rd|th)?[- /]?${MONTH}[-, /]{0,2}${YEAR}`, 3, 2, 1],
  [`${MONTH}\\.? (\\d\\d?)(?:st|nd|rd|th)?,? (?:[\\d:]{5,8} [a-z]{3} )?(20\\d\\d)`, 3, 1, 2],
].map(([pattern, ...places]) => [new RegExp(`(?<![a-z\\d*])${pattern}`, "i"), places]);
const TIME = /(?<![\d:])([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d))?(?!\d)(?: ?([ap])m\b)?/i;
const ETHIOPIAN_YEAR = /^ ?(?:ዓ[./]? ?ም|e\.?c\b)/i;

const twoDigits = (number) => String(number).padStart(2, "0");

function findDay(text) {
  for (const [pattern, places] of DATES) {
    const match = pattern.exec(text);
    if (!match || ETHIOPIAN_YEAR.test(text.slice(match.index + match[0].length))) continue;
    const [year, ...rest] = places.map(
      (place) => Number(match[place]) || MONTHS.indexOf(match[place].toLowerCase()) + 1,
    );
    const [month, day] = rest[0] > 12 ? rest.reverse() : rest;
    if (month >= 1 && month <= 12 && day >= 1 && day <= 31)
      return `20${twoDigits(year % 100)}-${twoDigits(month)}-${twoDigits(day)}`;
  }
  return null;
}

/** `{ day, at }`: the day as "YYYY-MM-DD" and the instant in milliseconds, each null if untold. */
export function findDate(text) {
  const day = findDay(text);
  const time = day && TIME.exec(text);
  if (!time) return { day, at: null };
  const [, hour, minute, second = 0, half] = time;
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  return { day, at: Date.parse(addisInstant(day, hours, Number(minute))) + second * 1000 };
}
