import { sql } from "kysely";
import { command } from "../db/command.js";
import { prepare } from "../db/prepare.js";
import { findRow } from "../db/rows.js";
import { notFound } from "../http/refusal.js";
import { cancelLockedGroup } from "./cancel.js";
import { decodeGroup, selectMembers } from "./store.js";

const isOverdue = (group, now) => group.expiresAt !== null && group.expiresAt <= now;

const locking = (idOf) =>
  prepare((db, $) =>
    db
      .updateTable("groups")
      .set({ version: sql`version + 1` })
      .where("id", "=", idOf(db, $))
      .returningAll(),
  );
const lockById = locking((db, $) => $.id);
const lockByMembership = locking((db, $) =>
  db.selectFrom("memberships").select("groupId").where("id", "=", $.id),
);
const selectMembership = prepare((db, $) => selectMembers(db).where("memberships.id", "=", $.id));

const findMembership = async (db, id) => (await selectMembership(db, { id }))[0] ?? notFound();

// A group past its deadline is cancelled here, so that no command can act on it in the moments
// before housekeeping comes by.
async function lockedGroup(tx, [row]) {
  const group = decodeGroup(row ?? notFound());
  if (isOverdue(group, tx.now)) await cancelLockedGroup({ ...tx, userId: null }, group, "deadline");
  return group;
}

/** Takes the group's row lock, which every command on a group does first. */
export const lockGroup = async (tx, id) => lockedGroup(tx, await lockById(tx.db, { id }));

/** Locks a membership's group, and only then reads the membership. */
export async function lockMembership(tx, id) {
  const group = await lockedGroup(tx, await lockByMembership(tx.db, { id }));
  return { group, membership: await findMembership(tx.db, id) };
}

/** A group's row as a reader must see it: cancelled, if its deadline has passed. */
export async function currentGroup(ctx, row) {
  if (!isOverdue(row, ctx.now)) return decodeGroup(row);
  return { ...row, ...(await command(ctx, (tx) => lockGroup(tx, row.id))) };
}

/** For reading, outside a command. */
export const readGroup = async (ctx, id) => currentGroup(ctx, await findRow(ctx.db, "groups", id));

/** For reading, outside a command. */
export async function readMembership(ctx, id) {
  const membership = await findMembership(ctx.db, id);
  return { group: await readGroup(ctx, membership.groupId), membership };
}

export async function expireOverdueGroups(ctx) {
  const overdue = await ctx.db
    .selectFrom("groups")
    .select("id")
    .where("expiresAt", "<=", ctx.now)
    .execute();
  for (const { id } of overdue) await command(ctx, (tx) => lockGroup(tx, id));
}
