import {
  MAX_CENTS,
  ORDER_STAGES,
  lineTotal,
  nextOrderStage,
  quantityProblem,
  sum,
  toHundredths,
} from "#rules";
import { command, createOnce } from "../db/command.js";
import { countUp } from "../db/counters.js";
import { expose, updateRow } from "../db/rows.js";
import { book, releaseBooking } from "../fulfilment/booking.js";
import { fulfilmentOf } from "../fulfilment/store.js";
import { announce } from "../history/announce.js";
import { conflict, refuseField } from "../http/refusal.js";
import { requireConfirmer, requireParty } from "../payments/bills.js";
import { orderBill } from "../orders/bill.js";
import { lockOrder, readOrder, saveOrder } from "../orders/store.js";

/** The order's lines at today's prices, which it then keeps. */
async function priceLines(db, wanted) {
  const items = await db
    .selectFrom("catalogItems")
    .selectAll()
    .where(
      "id",
      "in",
      wanted.map((line) => line.itemId),
    )
    .execute();
  return wanted.map(({ itemId, qty }, index) => {
    const item = items.find(({ id }) => id === itemId);
    if (!item?.active)
      refuseField(`items.${index}.itemId`, "item_unavailable", undefined, item ? 409 : 400);
    const problem = quantityProblem(item.unit, toHundredths(qty));
    if (problem) refuseField(`items.${index}.qty`, problem);
    const lineCents = lineTotal(item.priceCents, toHundredths(qty));
    return { itemId, qty, ...expose(item, ["name", "animal", "unit", "priceCents"]), lineCents };
  });
}

async function checkUnpaidOrders(tx) {
  // The counter's row stays locked, so one buyer's orders take turns and the count below is true.
  await countUp(tx, `orders:${tx.userId}`);
  const max = tx.limits.unpaidOrdersPerUser;
  const unpaid = await tx.db
    .selectFrom("orders")
    .select("id")
    .where("userId", "=", tx.userId)
    .where("status", "=", "placed")
    .limit(max)
    .execute();
  if (unpaid.length >= max) conflict("too_many_unpaid_orders", { max });
}

export const placeOrder = (ctx, { expectedTotalCents, ...body }) =>
  createOnce(ctx, "orders", body, async (tx, insert) => {
    await checkUnpaidOrders(tx);
    const items = await priceLines(tx.db, body.items);
    const totalCents = sum(items, (line) => line.lineCents);
    if (totalCents > MAX_CENTS) refuseField("items", "number_too_large");
    if (expectedTotalCents !== undefined && expectedTotalCents !== totalCents)
      conflict("price_changed");

    const { id } = await insert({
      userId: tx.userId,
      items,
      totalCents,
      status: "placed",
      slotHeldUntil: tx.now + tx.limits.unpaidSlotHold,
      createdAt: tx.now,
    });
    const bill = orderBill(tx, await readOrder(tx, id));
    if (body.fulfilment) await book(tx, bill.keys, body.fulfilment);
    await announce(tx, bill.about, "order_placed", { totalCents });
    return { id };
  });

async function moveOrder(tx, order, status, reason) {
  const bill = orderBill(tx, order);
  await saveOrder(tx, order, { status, cancelReason: reason ?? null });
  const byBuyer = order.userId === tx.userId;
  await announce(tx, bill.about, "order_updated", { status, reason, byBuyer });
  return fulfilmentOf(tx.db, bill.keys);
}

export const advanceOrder = (ctx, id, { to }) =>
  command(ctx, async (tx) => {
    const order = await lockOrder(tx, id);
    await requireConfirmer(orderBill(tx, order));
    if (ORDER_STAGES.indexOf(order.status) >= ORDER_STAGES.indexOf(to)) return;
    if (nextOrderStage(order.status) !== to) conflict("wrong_stage");
    const fulfilment = await moveOrder(tx, order, to);
    if (to === "delivered" && fulfilment) {
      await updateRow(tx.db, "fulfilments", fulfilment, {
        status: "handed_over",
        settledAt: tx.now,
      });
    }
  });

/** The operator may cancel until delivery, and the buyer until the order is paid. */
export const cancelOrder = (ctx, id, { reason }) =>
  command(ctx, async (tx) => {
    const order = await lockOrder(tx, id);
    const bill = orderBill(tx, order);
    await requireParty(tx, bill);
    if (order.status === "cancelled") return;
    const allowed = (await bill.isConfirmer())
      ? order.status !== "delivered"
      : order.status === "placed";
    if (!allowed) conflict("wrong_stage");
    await moveOrder(tx, order, "cancelled", reason);
    await releaseBooking(tx, bill.keys);
  });
