import { hash, randomUUID } from "node:crypto";
import { HISTORY_TYPES } from "#rules";
import { Refusal, conflict } from "../http/refusal.js";
import { prepare, prepareByShape, prepareWrite } from "./prepare.js";
import { encode, selectRow } from "./rows.js";

const insertRow = prepareByShape(prepareWrite, (db, $, table, slots) =>
  db.insertInto(table).values(slots),
);
const insertUnlessTaken = prepareByShape(prepare, (db, $, table, slots) =>
  db
    .insertInto(table)
    .values(slots)
    .onConflict((clash) => clash.doNothing())
    .returningAll(),
);

async function insertRows(db, table, rows) {
  if (rows.length === 1) await insertRow(db, table, rows[0]);
  if (rows.length > 1) await db.insertInto(table).values(rows).execute();
}

/**
 * Runs `work(tx)` as one transaction. `tx` is the request's context with `db` swapped for the
 * transaction; the history entries and notices that the work adds to it commit along with it.
 * The work must begin by locking the group or order that it is about.
 */
export function command({ db, now, userId }, work) {
  return db.transaction().execute(async (trx) => {
    const tx = { db: trx, now, userId, history: [], notices: [] };
    const result = await work(tx);
    await insertRows(trx, "history", tx.history);
    await insertRows(trx, "notices", tx.notices);
    return result;
  });
}

/**
 * Appends to the history of `about`, which has `groupId` or `orderId`, and `userId` when the entry
 * concerns one person. Only that person and whoever handles their money read `privateData`.
 */
export function record(tx, about, type, data = {}, privateData = null) {
  if (!HISTORY_TYPES.includes(type)) throw new Error(`Unlisted history type: ${type}`);
  const { groupId = null, orderId = null, userId: subjectId = null } = about;
  const entry = { groupId, orderId, actorId: tx.userId, subjectId, type, data, privateData };
  tx.history.push(encode({ createdAt: tx.now, ...entry }));
}

export function notify(tx, userIds, { groupId = null, orderId = null }, type, data) {
  for (const userId of new Set(userIds)) {
    tx.notices.push(encode({ userId, groupId, orderId, type, data, createdAt: tx.now }));
  }
}

/** People need no notice of what they did themselves. */
export const others = (tx, userIds) => userIds.filter((userId) => userId !== tx.userId);

/**
 * A command that makes a row of `table` under the client's own id, so that a retry is harmless:
 * the same id and content from the same user gives the first row again. `work(tx, insert)` calls
 * `insert(values, conflictCode?)` and returns the row.
 */
export async function createOnce(ctx, table, request, work) {
  const id = request.id ?? randomUUID();
  const fingerprint = hash("sha1", JSON.stringify([ctx.userId, request]), "base64");
  const insert =
    (tx) =>
    async (values, conflictCode = "id_reused") =>
      (
        await insertUnlessTaken(tx.db, table, Object.assign(encode(values), { id, fingerprint }))
      )[0] ?? conflict(conflictCode);

  try {
    return await command(ctx, (tx) => work(tx, insert(tx)));
  } catch (error) {
    // A retry is refused by the very state that its first attempt made, so look only then.
    const first = error instanceof Refusal && request.id && (await selectRow(ctx.db, table, id));
    if (!first) throw error;
    return first.fingerprint === fingerprint ? first : conflict("id_reused");
  }
}
