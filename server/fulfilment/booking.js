import { command } from "../db/command.js";
import { lockMembership } from "../groups/lock.js";
import { permit } from "../groups/permit.js";
import { changeCollection } from "../groups/standing.js";
import { conflict, forbidden } from "../http/refusal.js";
import { lockOrder } from "../orders/store.js";
import { leavePlace, movePlace } from "./slots.js";
import { fulfilmentOf, fulfilmentView, saveFulfilment } from "./store.js";

/** Books, or changes the booking of, a locked membership or order. */
export async function book(tx, keys, request, status = "scheduled") {
  const existing = await fulfilmentOf(tx.db, keys);
  if (existing?.status === "handed_over") conflict("already_handed_over");
  await movePlace(tx, keys.groupId ?? null, request, existing?.slotId);
  const { kind, slotId } = request;
  const { address = null, phone = null } = kind === "delivery" ? request : {};
  await saveFulfilment(tx, keys, existing, { kind, slotId, address, phone, status }, request.id);
}

async function bookForMember(tx, request) {
  const held = await lockMembership(tx, request.membershipId);
  const { group, membership } = held;
  permit(tx, "book", held);
  // In a completed group only a member who missed is left, and the group stays completed.
  const status = group.status === "completed" ? "missed" : "scheduled";
  await book(tx, { groupId: group.id, membershipId: membership.id }, request, status);
  await changeCollection(tx, held, request.kind);
}

async function bookForOrder(tx, request) {
  const order = await lockOrder(tx, request.orderId);
  if (order.userId !== tx.userId) forbidden();
  if (order.status === "delivered") conflict("already_handed_over");
  if (order.status === "cancelled") conflict("wrong_stage");
  await book(tx, { orderId: order.id }, request);
}

export const bookFulfilment = (ctx, request) =>
  command(ctx, async (tx) => {
    await (request.membershipId ? bookForMember : bookForOrder)(tx, request);
    return fulfilmentView(await fulfilmentOf(tx.db, request));
  });

/** Gives up the booking of a locked membership or order, if it has one. */
export async function releaseBooking(tx, keys) {
  const booking = await fulfilmentOf(tx.db, keys);
  if (!booking) return;
  await tx.db.deleteFrom("fulfilments").where("id", "=", booking.id).execute();
  await leavePlace(tx, booking.slotId);
}

/** An address and a phone are their giver's own, and do not go with the share. */
export const clearAddress = (tx, membership) =>
  tx.db
    .updateTable("fulfilments")
    .set({ address: null, phone: null })
    .where("membershipId", "=", membership.id)
    .execute();
