import { EthiopicCalendar, parseDate, toCalendar } from "@internationalized/date";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Ethiopia keeps UTC+3 all year. A "day" here is "YYYY-MM-DD" in Addis Ababa, and an instant is
// epoch milliseconds or ISO 8601, so that the phone's own zone never matters.
const OFFSET = 3 * HOUR;

const wallClock = (instant) => new Date(new Date(instant).getTime() + OFFSET);

export const addisDay = (instant) => wallClock(instant).toISOString().slice(0, 10);

export function addisClock(instant) {
  const clock = wallClock(instant);
  return { hour: clock.getUTCHours(), minute: clock.getUTCMinutes() };
}

/** The ISO instant of a time of day in Addis Ababa. */
export function addisInstant(day, hour = 0, minute = 0) {
  const midnight = Date.parse(`${day}T00:00:00Z`) - OFFSET;
  return new Date(midnight + hour * HOUR + minute * MINUTE).toISOString();
}

/** The last millisecond of the day in Addis Ababa, as an ISO instant. */
export const endOfAddisDay = (day) => new Date(Date.parse(addisInstant(day, 24)) - 1).toISOString();

export const addDays = (day, days) => parseDate(day).add({ days }).toString();

/** The day in the Ethiopian calendar; months count from 1 (Meskerem) to 13 (Pagume). */
export function toEthiopian(day) {
  const date = toCalendar(parseDate(day), new EthiopicCalendar());
  return { year: date.year, month: date.month, day: date.day };
}
