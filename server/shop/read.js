import { orderCharges } from "#rules";
import { requireOperator } from "../auth/operators.js";
import { expose, iso, readPage } from "../db/rows.js";
import { slotsOf } from "../fulfilment/slots.js";
import { fulfilmentOf, fulfilmentView } from "../fulfilment/store.js";
import { requireParty } from "../payments/bills.js";
import { historyPage } from "../history/read.js";
import { recordsOf } from "../payments/read.js";
import { orderBill } from "../orders/bill.js";
import { orderBalance, readOrder, selectOrders, shopSettings } from "../orders/store.js";

const FIELDS = [
  "id",
  "userId",
  "displayName",
  "phone",
  "totalCents",
  "status",
  "pendingCount",
  "rejectedCount",
  "toFixCount",
  "cancelReason",
  "createdAt",
  "version",
];

const orderSummary = (order) => ({
  ...expose(order, FIELDS),
  ...orderBalance(order),
  items: JSON.parse(order.items),
});

export const shopDetail = async ({ db, now }) => ({
  ...(await shopSettings(db)),
  slots: await slotsOf(db, null, now),
});

export async function orderDetail(ctx, id) {
  const order = await readOrder(ctx, id);
  const bill = orderBill(ctx, order);
  await requireParty(ctx, bill);
  const { pickupPoint, slots, ...payee } = await shopDetail(ctx);
  return {
    ...orderSummary(order),
    charges: orderCharges(order),
    payee,
    ...(await recordsOf(ctx, bill)),
    fulfilment: fulfilmentView(await fulfilmentOf(ctx.db, bill.keys)),
    slotHeldUntil: iso(order.slotHeldUntil),
    pickupPoint,
    slots,
    history: (await historyPage(ctx, { orderId: id }, true, { limit: 100 })).items,
  };
}

/** The caller's orders, newest first; or for an operator `queue`, open ones oldest first. */
export async function listOrders(ctx, { queue, status, ...page }) {
  if (queue) await requireOperator(ctx);
  const orders = selectOrders(ctx.db)
    .leftJoin("fulfilments", "fulfilments.orderId", "orders.id")
    .leftJoin("slots", "slots.id", "fulfilments.slotId")
    .select(["slots.kind", "slots.start", "slots.end"])
    .$if(!queue, (query) => query.where("userId", "=", ctx.userId))
    .$if(queue === "open", (query) => query.where("needsOperator", "=", 1))
    .$if(Boolean(status), (query) => query.where("orders.status", "=", status));
  const order = {
    by: "orders.createdAt",
    id: "orders.id",
    direction: queue === "open" ? "asc" : "desc",
  };
  const { rows, nextCursor } = await readPage(orders, order, page);
  const items = rows.map(({ kind, start, end, ...row }) => ({
    ...orderSummary(row),
    booking: kind && { kind, start: iso(start), end: iso(end) },
  }));
  return { items, nextCursor, ...(queue && { shop: await shopDetail(ctx) }) };
}
