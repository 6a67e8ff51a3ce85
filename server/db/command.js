import { hash, randomInt, randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { LIMITS } from "#rules";
import { Refusal, conflict } from "../http/refusal.js";
import { isUniqueViolation, lostLock } from "./failures.js";
import { prepareByShape, prepareWrite, together } from "./prepare.js";
import { encode, selectRow } from "./rows.js";

const insertRow = prepareByShape(prepareWrite, (db, $, table, slots) =>
  db.insertInto(table).values(slots),
);

async function insertRows(db, table, rows) {
  if (rows.length === 1) await insertRow(db, table, rows[0]);
  if (rows.length > 1) await db.insertInto(table).values(rows).execute();
}

const attempt = ({ db, now, userId, limits, admit }, work) =>
  db.transaction().execute(async (trx) => {
    const tx = { db: trx, now, userId, limits, history: [], notices: [] };
    const [, result] = await together(admit?.(tx), work(tx));
    await insertRows(trx, "history", tx.history);
    await insertRows(trx, "notices", tx.notices);
    return result;
  });

/**
 * Runs `work(tx)` as one transaction. `tx` is the request's context with `db` swapped for the
 * transaction; the history entries and notices that the work adds to it commit along with it.
 * The work must begin by locking the group or order that it is about. While another holds that
 * lock for long, the work is begun anew, so it must change nothing outside the database.
 * `ctx.admit(tx)`, if there is one, runs beside the work's first queries and may refuse all of it.
 */
export async function command(ctx, work) {
  const giveUpAt = performance.now() + LIMITS.lockWait;
  for (let pause = 100; ; pause *= 2) {
    try {
      return await attempt(ctx, work);
    } catch (error) {
      const timeLeft = giveUpAt - performance.now();
      if (!lostLock(error) || timeLeft <= 0) throw error;
      await sleep(Math.min(timeLeft, randomInt(pause, 2 * pause)));
    }
  }
}

/** The same command, for what follows by the rules and is nobody's own doing. */
export const asSystem = (tx) => ({ ...tx, userId: null });

/**
 * A command that makes a row of `table` under the client's own id, so that a retry is harmless:
 * the same id and content from the same user gives the first row again. `work(tx, insert)` calls
 * `insert(values)`, which gives the row, and returns it. With `readBack: false` the row lacks the
 * table's defaults, and costs no round trip. `conflictCode` is for a taken key other than the id.
 */
export async function createOnce(ctx, table, request, work, options = {}) {
  const { readBack = true, conflictCode = "id_reused" } = options;
  const id = request.id ?? randomUUID();
  const fingerprint = hash("sha1", JSON.stringify([ctx.userId, request]), "base64");
  const create = (tx) =>
    work(tx, async (values) => {
      const row = Object.assign(encode(values), { id, fingerprint });
      await insertRow(tx.db, table, row);
      return readBack ? selectRow(tx.db, table, id) : row;
    });

  try {
    return await command(ctx, create);
  } catch (error) {
    // A retry is refused by the very state that its first attempt made, so look only then.
    const isTaken = isUniqueViolation(error);
    const mayBeRetry = isTaken || (error instanceof Refusal && error.statusCode !== 401);
    const first = mayBeRetry && request.id && (await selectRow(ctx.db, table, id));
    if (first) return first.fingerprint === fingerprint ? first : conflict("id_reused");
    if (isTaken) conflict(conflictCode);
    throw error;
  }
}
