import { command } from "../db/command.js";
import { changedFrom } from "../db/rows.js";
import { aboutShare } from "../groups/about.js";
import { lockMembership } from "../groups/lock.js";
import { permit } from "../groups/permit.js";
import { changeCollection } from "../groups/standing.js";
import { announce } from "../history/announce.js";
import { conflict, forbidden } from "../http/refusal.js";
import { aboutOrder } from "../orders/about.js";
import { lockOrder, saveOrder } from "../orders/store.js";
import { leavePlace, movePlace } from "./places.js";
import { slotFacts } from "./slot-news.js";
import { fulfilmentOf, fulfilmentView, saveFulfilment, shareKeys, withStatusOf } from "./store.js";

export const SCHEDULED = { status: "scheduled", settledAt: null, settledBy: null };

/**
 * Books for a locked membership or order, or changes its `existing` booking. With `about`, a
 * change goes into the history.
 */
export async function book(tx, keys, request, { existing, about, standing = SCHEDULED } = {}) {
  const slot = await movePlace(tx, keys.groupId ?? null, request, existing?.slotId);
  const { kind, slotId } = request;
  const { address = null, phone = null } = kind === "delivery" ? request : {};
  const booking = { kind, slotId, address, phone };
  const isNews = Object.keys(changedFrom(existing ?? {}, booking)).length > 0;
  if (about && isNews)
    await announce(
      tx,
      about,
      existing?.slotId ? "booking_changed" : "slot_booked",
      slotFacts(slot),
    );
  await saveFulfilment(tx, keys, existing, { ...booking, ...standing }, request.id);
}

async function bookForMember(tx, request) {
  const held = await lockMembership(tx, request.membershipId);
  const existing = await fulfilmentOf(tx.db, request);
  permit(tx, "book", withStatusOf(held, existing));
  // In a completed group only a member who missed is left, and the group stays completed.
  const standing = held.group.status === "completed" ? {} : SCHEDULED;
  await book(tx, shareKeys(held), request, { existing, about: aboutShare(held), standing });
  await changeCollection(tx, held, request.kind);
}

async function bookForOrder(tx, request) {
  const order = await lockOrder(tx, request.orderId);
  if (order.userId !== tx.userId) forbidden();
  if (order.status === "delivered") conflict("already_handed_over");
  if (order.status === "cancelled") conflict("wrong_stage");
  const existing = await fulfilmentOf(tx.db, request);
  await book(tx, { orderId: order.id }, request, { existing, about: aboutOrder(order) });
  // An unpaid order's day starts when it takes a place. Changing the slot does not lengthen it.
  if (!existing) await saveOrder(tx, order, { slotHeldUntil: null });
}

export const bookFulfilment = (ctx, request) =>
  command(ctx, async (tx) => {
    await (request.membershipId ? bookForMember : bookForOrder)(tx, request);
    return fulfilmentView(await fulfilmentOf(tx.db, request));
  });

/** Gives up the booking of a locked membership or order, and tells whether it had one. */
export async function releaseBooking(tx, keys) {
  const booking = await fulfilmentOf(tx.db, keys);
  if (!booking) return false;
  await tx.db.deleteFrom("fulfilments").where("id", "=", booking.id).execute();
  await leavePlace(tx, booking.slotId);
  return true;
}

/** An address and a phone are their giver's own, and do not go with the share. */
export const clearAddress = (tx, membership) =>
  tx.db
    .updateTable("fulfilments")
    .set({ address: null, phone: null })
    .where("membershipId", "=", membership.id)
    .execute();
