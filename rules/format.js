// Hermes has no Ethiopian calendar in Intl, and the phone's zone must not matter, so dates are
// written here from a table of words.
import { addisClock, addisDay, toEthiopian } from "./calendar.js";
import WORDS from "./calendarWords.js";
import { canonicalCity, CITIES } from "./cities.js";
import { formatBirr, formatKg, toHundredths } from "./money.js";

export const HOURS_IN_DAY_PART = 6;

const dayOf = (when) => (/^\d{4}-\d\d-\d\d$/.test(when) ? when : addisDay(when));
const dayPartOf = (hour) => Math.floor(hour / HOURS_IN_DAY_PART);

/** A "YYYY-MM-DD" day as `{ year, month, day }` in the "ethiopian" or "gregorian" calendar. */
export function inCalendar(calendar, isoDay) {
  if (calendar === "ethiopian") return toEthiopian(isoDay);
  const [year, month, day] = isoDay.split("-").map(Number);
  return { year, month, day };
}

/** 0 for Monday to 6 for Sunday. */
export const weekdayOf = (isoDay) => (new Date(`${isoDay}T00:00:00Z`).getUTCDay() + 6) % 7;

function dateFormats(words) {
  const [own, other] = words.calendars;

  function written(calendar, when, withYear) {
    const { year, month, day } = inCalendar(calendar, dayOf(when));
    const name = words.months[calendar][month - 1];
    if (words.dayFirst[calendar]) return withYear ? `${day} ${name} ${year}` : `${day} ${name}`;
    return withYear ? `${name} ${day}, ${year}` : `${name} ${day}`;
  }

  return {
    date: (when) => `${written(own, when, true)} (${written(other, when, true)})`,
    shortDate: (when) => written(own, when),
    dayDate: (when) =>
      `${words.weekdays[weekdayOf(dayOf(when))]} ${written(own, when)} (${written(other, when)})`,
  };
}

function timeFormats(words) {
  const clockFace = (hour, minute = 0) =>
    `${(hour + words.firstHour) % 12 || 12}:${String(minute).padStart(2, "0")}`;
  const inDayPart = (text, hour) => words.withDayPart(text, words.dayParts[dayPartOf(hour)]);
  const clock = (hour, minute) => inDayPart(clockFace(hour, minute), hour);

  function time(instant) {
    const { hour, minute } = addisClock(instant);
    return clock(hour, minute);
  }

  function timeRange(start, end) {
    const [from, to] = [addisClock(start), addisClock(end)];
    if (dayPartOf(from.hour) !== dayPartOf(to.hour)) return `${time(start)} – ${time(end)}`;
    const faces = `${clockFace(from.hour, from.minute)}–${clockFace(to.hour, to.minute)}`;
    return inDayPart(faces, from.hour);
  }

  return { clockFace, clock, time, timeRange };
}

/** Groups a number for reading aloud: phones as they are printed, accounts in fours. */
function spaced(value) {
  if (!/^\+?\d+$/.test(value)) return value;
  const phone = /^(\+251)?(0?\d{3})(\d{3})(\d{3})$/.exec(value);
  return phone ? phone.slice(1).join(" ").trim() : value.replace(/(\S{4})(?=\S{2})/g, "$1 ");
}

function createFormat(language) {
  const words = WORDS[language];
  const dates = dateFormats(words);
  const times = timeFormats(words);
  const birr = (cents) => `${formatBirr(cents).replace("-", "−")} ${words.currency}`;
  const kg = (hundredths) => `${formatKg(hundredths).replace("-", "−")} ${words.kg}`;
  const dateTime = (instant) => dates.shortDate(instant) + words.comma + times.time(instant);

  function window(start, end) {
    const hours =
      addisDay(start) === addisDay(end)
        ? times.timeRange(start, end)
        : `${times.time(start)} – ${dateTime(end)}`;
    return dates.dayDate(start) + words.comma + hours;
  }

  function city(text) {
    const name = canonicalCity(text ?? "");
    return CITIES.find((known) => known.name === name)?.[language] ?? name;
  }

  return {
    language,
    words,
    currency: words.currency,
    birr,
    signedBirr: (cents) => (cents > 0 ? `+${birr(cents)}` : birr(cents)),
    kg,
    apiKg: (amount, estimated) => `${estimated ? "≈ " : ""}${kg(toHundredths(amount))}`,
    ...dates,
    ...times,
    dateTime,
    window,
    city,
    spaced,
  };
}

const FORMATS = { en: createFormat("en"), am: createFormat("am") };

/** Money, weights, dates, times and cities in a language, and in Addis Ababa time. */
export const formatFor = (language) => FORMATS[language] ?? FORMATS.en;
