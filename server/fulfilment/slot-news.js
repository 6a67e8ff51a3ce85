import { MINUTE } from "#rules";
import { iso } from "../db/rows.js";
import { aboutGroup } from "../groups/about.js";
import { activeMembersOf } from "../groups/store.js";
import { announce } from "../history/announce.js";
import { aboutOrder } from "../orders/about.js";
import { lockOrder } from "../orders/store.js";
import { fulfilmentsOf } from "./store.js";

const ONE_SITTING = 10 * MINUTE;

/** What the history and the notices say of a slot. */
export const slotFacts = ({ kind, start, end }) => ({ kind, start: iso(start), end: iso(end) });

/** Whether the same was done to another slot just now, with only bookings in between. */
async function followsAnother(tx, group, type) {
  const last = await tx.db
    .selectFrom("history")
    .select(["type", "createdAt"])
    .where("groupId", "=", group.id)
    .where("type", "not in", ["slot_booked", "booking_changed", "collection_changed"])
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();
  return last?.type === type && tx.now - last.createdAt < ONE_SITTING;
}

async function announceInGroup(tx, group, type, slot) {
  const fulfilments = await fulfilmentsOf(tx.db, group.id);
  const booked = [];
  const waiting = [];
  for (const { id, userId } of await activeMembersOf(tx.db, group.id)) {
    const own = fulfilments.find(({ membershipId }) => membershipId === id);
    if (own?.status === "handed_over") continue;
    // The organizer passes the news on to a named member.
    (userId && own?.slotId === slot.id ? booked : waiting).push(userId ?? group.organizerId);
  }

  const about = aboutGroup(group);
  Object.assign(about.audiences, { booked: () => booked, waiting: () => waiting });
  const again = await followsAnother(tx, group, type);
  await announce(tx, about, type, { ...slotFacts(slot), again });
}

async function announceToBuyers(tx, slot) {
  const booked = await tx.db
    .selectFrom("fulfilments")
    .select("orderId")
    .where("slotId", "=", slot.id)
    .where("status", "=", "scheduled")
    .execute();
  for (const { orderId } of booked)
    await announce(tx, aboutOrder(await lockOrder(tx, orderId)), "booking_moved", slotFacts(slot));
}

/** Records that a slot of a locked `group`, or with none of the shop, was added, moved or removed. */
export async function announceSlot(tx, group, type, slot) {
  if (group) await announceInGroup(tx, group, type, slot);
  else if (type === "slot_moved") await announceToBuyers(tx, slot);
}
