import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { asSystem, command } from "../db/command.js";
import { isUnavailable } from "../db/failures.js";
import { prepare, prepareWrite } from "../db/prepare.js";
import { findRow } from "../db/rows.js";
import { notFound } from "../http/refusal.js";
import { cancelLockedGroup } from "./cancel.js";
import { closedUntold, tellClosing, whereClosedUntold } from "./closing.js";
import { decodeGroup, selectMembers } from "./store.js";

const isOverdue = (group, now) => group.expiresAt !== null && group.expiresAt <= now;

const groupIdOf = (db, membershipId) =>
  db.selectFrom("memberships").select("groupId").where("id", "=", membershipId);
const locking = (db, id) =>
  db
    .updateTable("groups")
    .set({ version: sql`version + 1` })
    .where("id", "=", id);

const lockById = prepare((db, $) => locking(db, $.id).returningAll());
const lockByMembership = prepareWrite((db, $) =>
  locking(db, groupIdOf(db, $.id)).set({ lockStamp: $.stamp }),
);
const selectHeld = prepare(
  (db, $, { jsonObjectFrom }) =>
    db
      .selectFrom("groups")
      .selectAll()
      .select(jsonObjectFrom(selectMembers(db).where("memberships.id", "=", $.id)).as("held"))
      .where("id", "=", groupIdOf(db, $.id)),
  { nested: ["held"] },
);

async function findHeld(db, id) {
  const [row] = await selectHeld(db, { id });
  const membership = row?.held ?? notFound();
  delete row.held;
  return [row, membership];
}

// A group past its deadline is cancelled here, so that no command can act on it in the moments
// before housekeeping comes by.
async function lockedGroup(tx, [row]) {
  const group = decodeGroup(row ?? notFound());
  if (isOverdue(group, tx.now)) await cancelLockedGroup(asSystem(tx), group, "deadline");
  if (closedUntold(group, tx.now)) await tellClosing(asSystem(tx), group);
  return group;
}

/** Takes the group's row lock, which every command on a group does first. */
export const lockGroup = async (tx, id) => lockedGroup(tx, await lockById(tx.db, { id }));

/** The lock alone, for setting a deadline right before it is judged. */
export const lockGroupRow = async (tx, id) => decodeGroup((await lockById(tx.db, { id }))[0]);

/** Locks a membership's group, and only then reads both. */
export async function lockMembership(tx, id) {
  const stamp = randomUUID();
  await lockByMembership(tx.db, { id, stamp });
  const [row, membership] = await findHeld(tx.db, id);
  // The lock's answer is not waited for, and it took nothing if the membership was made after it.
  if (row.lockStamp !== stamp) notFound();
  return { group: await lockedGroup(tx, [row]), membership };
}

/** Judges a group's deadlines and gives the group, or nothing if it cannot be written just now. */
const keepDeadlines = (ctx, id) =>
  command(ctx, (tx) => lockGroup(tx, id)).catch((error) => {
    if (!isUnavailable(error)) throw error;
  });

/** A group's row as a reader must see it: cancelled, if its deadline has passed. */
export async function currentGroup(ctx, row) {
  if (!isOverdue(row, ctx.now) && !closedUntold(row, ctx.now)) return decodeGroup(row);
  return { ...decodeGroup(row), ...(await keepDeadlines(ctx, row.id)) };
}

/** For reading, outside a command. */
export const readGroup = async (ctx, id) => currentGroup(ctx, await findRow(ctx.db, "groups", id));

/** For reading, outside a command. */
export async function readMembership(ctx, id) {
  const [row, membership] = await findHeld(ctx.db, id);
  return { group: await currentGroup(ctx, row), membership };
}

export async function expireOverdueGroups(ctx) {
  const overdue = await ctx.db
    .selectFrom("groups")
    .select("id")
    .where((eb) => eb.or([eb("expiresAt", "<=", ctx.now), whereClosedUntold(eb, ctx.now)]))
    .execute();
  for (const { id } of overdue) await keepDeadlines(ctx, id);
}
