import { sql } from "kysely";
import { selectRow } from "../db/rows.js";
import { refuseField } from "../http/refusal.js";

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

/** Takes a place in the slot asked for, and gives up the one in `heldSlotId`. Returns the slot. */
export async function movePlace(tx, groupId, { slotId, kind }, heldSlotId) {
  const slot = await selectRow(tx.db, "slots", slotId);
  if (slot?.groupId !== groupId || slot.kind !== kind) refuseField("slotId", "slot_mismatch");
  if (slotId === heldSlotId) return slot;
  if (slot.end <= tx.now) refuseField("slotId", "slot_passed", undefined, 409);
  // In id order, so that two people who swap slots cannot deadlock.
  for (const id of [slotId, heldSlotId].filter(Boolean).sort()) {
    await (id === slotId ? takePlace(tx, id) : leavePlace(tx, id));
  }
  return slot;
}
