import { requireOperator } from "../auth/operators.js";
import { command, createOnce } from "../db/command.js";
import { changedFrom, expose, findRow, iso } from "../db/rows.js";
import { lockGroup } from "../groups/lock.js";
import { permit } from "../groups/permit.js";
import { conflict, refuseField } from "../http/refusal.js";
import { lockShop } from "../orders/store.js";
import { announceSlot } from "./slot-news.js";

export const slotView = (slot) => ({
  ...expose(slot, ["id", "groupId", "kind", "capacity", "booked"]),
  start: iso(slot.start),
  end: iso(slot.end),
});

/** A group's slots, or the shop's when `groupId` is null, that end after `since`. */
export async function slotsOf(db, groupId, since = 0) {
  const slots = await db
    .selectFrom("slots")
    .selectAll()
    .where("groupId", groupId ? "=" : "is", groupId)
    .where("end", ">", since)
    .orderBy("start")
    .orderBy("id")
    .execute();
  return slots.map(slotView);
}

/** Locks the group whose slots the caller keeps, and returns it; or the shop, and returns null. */
async function lockKeeper(tx, groupId) {
  if (!groupId) {
    await requireOperator(tx);
    await lockShop(tx);
    return null;
  }
  const group = await lockGroup(tx, groupId);
  permit(tx, "keepSlots", { group });
  return group;
}

/** Locks the slot's group or the shop, and only then trusts the slot. */
async function lockSlot(tx, id) {
  const group = await lockKeeper(tx, (await findRow(tx.db, "slots", id)).groupId);
  return { group, slot: await findRow(tx.db, "slots", id) };
}

async function checkRoomForAnother(tx, groupId) {
  const max = tx.limits.comingSlots;
  if ((await slotsOf(tx.db, groupId, tx.now)).length >= max) conflict("limit_reached", { max });
}

export const addSlot = (ctx, body) =>
  createOnce(ctx, "slots", body, async (tx, insert) => {
    const { groupId = null, kind, capacity } = body;
    const group = await lockKeeper(tx, groupId);
    const [start, end] = [body.start, body.end].map(Date.parse);
    if (end <= tx.now) refuseField("end", "time_in_past");
    await checkRoomForAnother(tx, groupId);
    const slot = await insert({ groupId, kind, start, end, capacity });
    await announceSlot(tx, group, "slot_added", slot);
    return slot;
  });

/** Corrects a slot. Its bookings move with it. */
export const editSlot = (ctx, id, { start, end, ...rest }) =>
  command(ctx, async (tx) => {
    const { group, slot } = await lockSlot(tx, id);
    const times = { start: start && Date.parse(start), end: end && Date.parse(end) };
    const changes = changedFrom(slot, { ...rest, ...times });
    if (Object.keys(changes).length === 0) return slot;
    const next = { ...slot, ...changes };
    const moved = Boolean(changes.start || changes.end);
    if (next.end <= next.start) refuseField("end", "end_before_start");
    if (moved && next.end <= tx.now) refuseField("end", "time_in_past");
    if (moved && slot.end <= tx.now) await checkRoomForAnother(tx, slot.groupId);

    // A new order takes its place with no lock, so the bookings are counted by the write itself.
    const saved = await tx.db
      .updateTable("slots")
      .set(changes)
      .where("id", "=", id)
      .where("booked", "<=", changes.kind ? 0 : next.capacity)
      .returningAll()
      .executeTakeFirst();
    if (!saved && changes.kind) refuseField("kind", "slot_in_use", undefined, 409);
    if (!saved) refuseField("capacity", "slot_too_small", undefined, 409);
    if (moved || changes.kind) await announceSlot(tx, group, "slot_moved", saved);
    return saved;
  });

export const removeSlot = (ctx, id) =>
  command(ctx, async (tx) => {
    const { group, slot } = await lockSlot(tx, id);
    const removed = await tx.db
      .deleteFrom("slots")
      .where("id", "=", id)
      .where("booked", "=", 0)
      .returning("id")
      .executeTakeFirst();
    if (!removed) conflict("slot_in_use");
    await announceSlot(tx, group, "slot_removed", slot);
  });
