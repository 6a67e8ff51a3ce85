import { hash, randomUUID } from "node:crypto";
import { HISTORY_TYPES } from "#rules";
import { Refusal, conflict } from "../http/refusal.js";
import { Batch } from "./batch.js";
import { isPostgres, prepare, prepareByShape, prepareWrite } from "./prepare.js";
import { encode, selectRow } from "./rows.js";

const insertRow = prepareByShape(prepareWrite, (db, $, table, slots) =>
  db.insertInto(table).values(slots),
);
const unlessTaken = (db, $, table, slots) =>
  db
    .insertInto(table)
    .values(slots)
    .onConflict((clash) => clash.doNothing());
const insertUnlessTaken = prepareByShape(prepareWrite, unlessTaken);
const insertAndRead = prepareByShape(prepare, (...shape) => unlessTaken(...shape).returningAll());

/** The new row, or nothing if a key of it is taken. In a batch that shows only when it is saved. */
async function insertNew(db, table, row) {
  if (!(db instanceof Batch)) return (await insertAndRead(db, table, row))[0];
  insertUnlessTaken(db, table, row);
  return row;
}

async function insertRows(db, table, rows) {
  if (rows.length === 1) await insertRow(db, table, rows[0]);
  if (rows.length > 1) await db.insertInto(table).values(rows).execute();
}

async function perform({ now, userId }, db, work) {
  const tx = { db, now, userId, history: [], notices: [] };
  const result = await work(tx);
  await insertRows(db, "history", tx.history);
  await insertRows(db, "notices", tx.notices);
  return result;
}

/**
 * Runs `work(tx)` as one transaction. `tx` is the request's context with `db` swapped for the
 * transaction; the history entries and notices that the work adds to it commit along with it.
 * The work must begin by locking the group or order that it is about.
 */
export const command = (ctx, work) =>
  ctx.db.transaction().execute((trx) => perform(ctx, trx, work));

/**
 * Tries a command in two round trips to PostgreSQL: a read, and one statement that saves everything
 * if the group is still as it was read. Gives nothing if the command has to be run in full.
 */
async function attempt(ctx, work) {
  if (!isPostgres(ctx.db)) return undefined;
  const batch = new Batch(ctx.db);
  try {
    const result = await perform(ctx, batch, work);
    return (await batch.save()) ? result : undefined;
  } catch (error) {
    // A taken key outranks other refusals, and a batch has not met it yet.
    if (error instanceof Refusal) return undefined;
    throw error;
  }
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
 * `insert(values, conflictCode?)` and returns the row. Work `fitsBatch` if it locks a membership,
 * reads nothing after that, and needs no default that the database gives the row.
 */
export async function createOnce(ctx, table, request, work, { fitsBatch } = {}) {
  const id = request.id ?? randomUUID();
  const fingerprint = hash("sha1", JSON.stringify([ctx.userId, request]), "base64");
  const create = (tx) =>
    work(tx, async (values, conflictCode = "id_reused") => {
      const row = Object.assign(encode(values), { id, fingerprint });
      return (await insertNew(tx.db, table, row)) ?? conflict(conflictCode);
    });

  try {
    return (fitsBatch && (await attempt(ctx, create))) || (await command(ctx, create));
  } catch (error) {
    // A retry is refused by the very state that its first attempt made, so look only then.
    const first = error instanceof Refusal && request.id && (await selectRow(ctx.db, table, id));
    if (!first) throw error;
    return first.fingerprint === fingerprint ? first : conflict("id_reused");
  }
}
