import { hasReached } from "#rules";
import { command } from "../db/command.js";
import { lockMembership } from "../groups/lock.js";
import { changeCollection } from "../groups/memberships.js";
import { isActive, requireOwner } from "../groups/store.js";
import { conflict } from "../http/refusal.js";
import { lockOrder } from "../shop/store.js";
import { movePlace } from "./slots.js";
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
  requireOwner(tx, membership);
  if (!isActive(membership)) conflict("not_a_member");
  if (!hasReached(group.status, "butchered")) conflict("wrong_stage");
  // In a completed group only a member who missed is left, and the group stays completed.
  const status = group.status === "completed" ? "missed" : "scheduled";
  await book(tx, { groupId: group.id, membershipId: membership.id }, request, status);
  await changeCollection(tx, held, request.kind);
}

async function bookForOrder(tx, request) {
  const order = await lockOrder(tx, request.orderId);
  requireOwner(tx, order);
  if (order.status === "delivered") conflict("already_handed_over");
  if (order.status === "cancelled") conflict("wrong_stage");
  await book(tx, { orderId: order.id }, request);
}

export const bookFulfilment = (ctx, request) =>
  command(ctx, async (tx) => {
    await (request.membershipId ? bookForMember : bookForOrder)(tx, request);
    return fulfilmentView(await fulfilmentOf(tx.db, request));
  });
