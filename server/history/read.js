import { expose, readPage } from "../db/rows.js";

/**
 * A page of the history of `{ groupId }` or `{ orderId }`, newest first. An entry's private part
 * is for the person it concerns and for whoever handles the money (`seesAll`).
 */
export async function historyPage({ db, userId }, about, seesAll, query) {
  const entries = db
    .selectFrom("history")
    .leftJoin("users as actor", "actor.id", "history.actorId")
    .leftJoin("users as subject", "subject.id", "history.subjectId")
    .selectAll("history")
    .select(["actor.displayName as actorName", "subject.displayName as subjectUserName"])
    .where((eb) => eb.and(about));
  const { rows, nextCursor } = await readPage(entries, { by: "history.id" }, query);
  const items = rows.map((entry) => ({
    ...expose(entry, ["id", "type", "actorName", "createdAt"]),
    subjectName: entry.subjectName ?? entry.subjectUserName,
    data: {
      ...JSON.parse(entry.data),
      ...((seesAll || entry.subjectId === userId) && JSON.parse(entry.privateData)),
    },
  }));
  return { items, nextCursor };
}
