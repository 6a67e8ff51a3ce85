import { addisDay } from "@kircha/rules";

/** A slot's hours. The day is written apart from them, so an end on a later day names its own. */
export const hoursOf = ({ start, end }, format) =>
  addisDay(start) === addisDay(end)
    ? format.timeRange(start, end)
    : `${format.time(start)} – ${format.dateTime(end)}`;
