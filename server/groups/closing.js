import { iso } from "../db/rows.js";
import { announce } from "../history/announce.js";
import { aboutGroup } from "./about.js";
import { saveGroup } from "./store.js";

/** Whether the group has closed with shares free, and its members do not know yet. */
export const closedUntold = ({ expiresAt, closesAt, toldClosesAt }, now) =>
  expiresAt !== null && closesAt < now && toldClosesAt !== closesAt;

/** The same, as the condition of a query. */
export const whereClosedUntold = (eb, now) =>
  eb.and([
    eb("status", "=", "open"),
    eb("closesAt", "<", now),
    eb("expiresAt", "is not", null),
    eb("toldClosesAt", "<>", eb.ref("closesAt")),
  ]);

/** Under the group's lock, so that several processes tell it once. */
export async function tellClosing(tx, group) {
  await saveGroup(tx, group, { toldClosesAt: group.closesAt });
  await announce(tx, aboutGroup(group), "closing_passed", { expiresAt: iso(group.expiresAt) });
}
