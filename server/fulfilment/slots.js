import { sql } from "kysely";
import { LIMITS } from "#rules";
import { requireOperator } from "../auth/operators.js";
import { command, createOnce } from "../db/command.js";
import { expose, findRow, iso, selectRow } from "../db/rows.js";
import { lockGroup } from "../groups/lock.js";
import { permit } from "../groups/permit.js";
import { conflict, refuseField } from "../http/refusal.js";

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

async function requireSlotKeeper(tx, groupId) {
  if (!groupId) return requireOperator(tx);
  permit(tx, "keepSlots", { group: await lockGroup(tx, groupId) });
}

export const addSlot = (ctx, body) =>
  createOnce(ctx, "slots", body, async (tx, insert) => {
    const { groupId = null, kind, capacity } = body;
    await requireSlotKeeper(tx, groupId);
    const [start, end] = [body.start, body.end].map(Date.parse);
    if (end <= tx.now) refuseField("end", "time_in_past");
    const coming = await slotsOf(tx.db, groupId, tx.now);
    if (coming.length >= LIMITS.comingSlots) conflict("limit_reached", { max: LIMITS.comingSlots });
    return insert({ groupId, kind, start, end, capacity });
  });

export const removeSlot = (ctx, id) =>
  command(ctx, async (tx) => {
    await requireSlotKeeper(tx, (await findRow(tx.db, "slots", id)).groupId);
    const removed = await tx.db
      .deleteFrom("slots")
      .where("id", "=", id)
      .where("booked", "=", 0)
      .returning("id")
      .executeTakeFirst();
    if (!removed) conflict("slot_in_use");
  });

export const leavePlace = (tx, slotId) =>
  tx.db
    .updateTable("slots")
    .set({ booked: sql`booked - 1` })
    .where("id", "=", slotId)
    .execute();

async function takePlace(tx, slotId) {
  // Orders share the shop's slots and no lock, so the capacity is checked by the write itself.
  const taken = await tx.db
    .updateTable("slots")
    .set({ booked: sql`booked + 1` })
    .where("id", "=", slotId)
    .whereRef("booked", "<", "capacity")
    .returning("id")
    .executeTakeFirst();
  if (!taken) refuseField("slotId", "slot_full", undefined, 409);
}

/** Takes a place in the slot asked for, and gives up the one in `heldSlotId`. */
export async function movePlace(tx, groupId, { slotId, kind }, heldSlotId) {
  const slot = await selectRow(tx.db, "slots", slotId);
  if (slot?.groupId !== groupId || slot.kind !== kind) refuseField("slotId", "slot_mismatch");
  if (slotId === heldSlotId) return;
  if (slot.end <= tx.now) refuseField("slotId", "slot_passed", undefined, 409);
  // In id order, so that two people who swap slots cannot deadlock.
  for (const id of [slotId, heldSlotId].filter(Boolean).sort()) {
    await (id === slotId ? takePlace(tx, id) : leavePlace(tx, id));
  }
}
