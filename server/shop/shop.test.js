import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY, HOUR } from "#rules";
import { newNotices } from "../testing/handover.js";
import { has, noticeTypes, refused, statusesOf, useServer } from "../testing/suite.js";

const server = useServer();
const ACCOUNTS = {
  acceptedMethods: ["telebirr"],
  receivingAccountName: "Sample Shop",
  receivingAccounts: { telebirr: "0900000000" },
};

async function scene(capacity = 5) {
  const [operator, buyer] = [await server.signInOperator(), await server.signIn()];
  await operator.put("/shop", ACCOUNTS);
  const item = await operator.post("/catalog-items", {
    category: "processed",
    name: "Quanta",
    unit: "kg",
    priceCents: 240_001,
  });
  const slot = await server.addSlot(operator, null, { capacity });
  return {
    operator,
    buyer,
    item,
    order: (qty, more) =>
      buyer.try.post("/orders", {
        items: [{ itemId: item.id, qty }],
        fulfilment: { kind: "pickup", slotId: slot.id },
        ...more,
      }),
    isQueued: async ({ id }) =>
      (await operator.get("/orders?queue=open&limit=100")).items.some((order) => order.id === id),
  };
}

test("quantities, and prices that are fixed when the order is placed", async () => {
  const { operator, buyer, item, order } = await scene();
  assert.ok((await refused(order(0.3), 400, "quantity_step")).fields["items.0.qty"]);
  const { body } = await order(0.5);
  await operator.patch(`/catalog-items/${item.id}`, { priceCents: 300_000 });
  has(await buyer.get(`/orders/${body.id}`), { totalCents: 120_001, status: "placed" });
  await refused(order(0.5, { expectedTotalCents: 120_001 }), 409, "price_changed");
  await operator.patch(`/catalog-items/${item.id}`, { active: false });
  await refused(order(0.5), 409, "item_unavailable");
  assert.ok(!(await buyer.get("/catalog-items")).items.some(({ id }) => id === item.id));
});

test("Place order sent twice at once makes one order, and a full slot makes none", async () => {
  const { buyer, order } = await scene(1);
  const id = randomUUID();
  assert.deepEqual(await statusesOf([order(1, { id }), order(1, { id })]), [201, 201]);
  await refused(order(1), 409, "slot_full");
  assert.equal((await buyer.get("/orders")).items.length, 1);
});

test("an order is paid in parts, prepared and delivered", async () => {
  const { operator, buyer, order, isQueued } = await scene();
  const placed = (await order(1)).body;
  const advance = (to) => operator.try.post(`/orders/${placed.id}/advance`, { to });
  await server.confirm(operator, await server.pay(buyer, placed, { amountCents: 240_000 }));
  assert.equal((await noticeTypes(operator))[0], "payment_submitted");
  await refused(advance("preparing"), 409, "wrong_stage");
  await server.pay(operator, placed, { amountCents: 1, method: "cash" });
  await refused(advance("ready"), 409, "wrong_stage");
  for (const to of ["preparing", "preparing", "ready"])
    has((await advance(to)).body, { status: to });
  assert.equal(await isQueued(placed), true);
  has((await advance("delivered")).body.fulfilment, { status: "handed_over" });
  assert.equal(await isQueued(placed), false);
});

test("a cancelled order frees its place, and waits in the queue until it is refunded", async () => {
  const { operator, buyer, order, isQueued } = await scene(1);
  const placed = (await order(1)).body;
  await server.confirm(operator, await server.pay(buyer, placed));
  const cancel = (client) => client.try.post(`/orders/${placed.id}/cancel`, { reason: "Sold out" });
  await refused(cancel(buyer), 409, "wrong_stage");
  has((await cancel(operator)).body, { status: "cancelled", refundDueCents: 240_001 });
  has(await order(1), { status: 201 });
  assert.equal(await isQueued(placed), true);
  await operator.post("/refunds", server.paymentFor(placed));
  assert.equal(await isQueued(placed), false);
});

test("a buyer holds ten unpaid orders, also when placing them at once", async () => {
  const { operator, buyer, order } = await scene(20);
  const replies = await Promise.all(Array.from({ length: 12 }, () => order(1)));
  assert.deepEqual(await statusesOf(replies), [...Array(10).fill(201), 409, 409]);
  const id = randomUUID();
  await refused(order(1, { id }), 409, "too_many_unpaid_orders");
  const first = replies.find(({ status }) => status === 201).body;
  await server.confirm(operator, await server.pay(buyer, first));
  assert.deepEqual(await statusesOf([order(1, { id }), order(1, { id })]), [201, 201]);
});

test("an order with nothing paid or pending gives up its slot after a day", async () => {
  const { operator, buyer, order } = await scene();
  const after = (span) => new Date(server.clock.now() + span).toISOString();
  const times = { start: after(5 * DAY), end: after(6 * DAY), capacity: 3 };
  const slot = await server.addSlot(operator, null, times);
  const fulfilment = { kind: "pickup", slotId: slot.id };
  const place = async () => (await order(1, { fulfilment })).body;
  const [idle, pending, partly] = [await place(), await place(), await place()];
  const waiting = await server.pay(buyer, pending);
  await server.confirm(operator, await server.pay(buyer, partly, { amountCents: 100 }));
  const booked = async ({ id }) => Boolean((await buyer.get(`/orders/${id}`)).fulfilment);
  const news = await newNotices(buyer);

  server.clock.advance(DAY - 1);
  await buyer.post("/fulfilments", { orderId: idle.id, ...fulfilment });
  await refused(order(1, { fulfilment }), 409, "slot_full");
  server.clock.advance(1);
  assert.deepEqual(await Promise.all([idle, pending, partly].map(booked)), [false, true, true]);
  assert.deepEqual(await news(), [["booking_lapsed"]]);
  has(await buyer.get(`/orders/${idle.id}`), { status: "placed" });

  // A new booking and a rejected payment each start a new day.
  await buyer.post("/fulfilments", { orderId: idle.id, ...fulfilment });
  await operator.post(`/contributions/${waiting.id}/reject`, { reason: "Not received" });
  assert.deepEqual(await Promise.all([idle, pending].map(booked)), [true, true]);
  server.clock.advance(DAY);
  assert.deepEqual(await Promise.all([idle, pending, partly].map(booked)), [false, false, true]);
});

test("the operator hears of a buyer's change of booking and cancellation", async () => {
  const { operator, buyer, order } = await scene();
  const placed = (await order(1)).body;
  const other = await server.addSlot(operator);
  const news = await newNotices(operator, buyer);
  await buyer.post("/fulfilments", { orderId: placed.id, kind: "pickup", slotId: other.id });
  await buyer.post(`/orders/${placed.id}/cancel`, { reason: "Changed my mind" });
  assert.deepEqual(await news(), [["booking_changed", "order_cancelled"], []]);
});

test("an open order hears of a new account, pickup point or time, and its version rises", async () => {
  const { operator, buyer, order } = await scene();
  const [open, cancelled] = [(await order(1)).body, (await order(1)).body];
  await buyer.post(`/orders/${cancelled.id}/cancel`, { reason: "A mistake" });
  const news = await newNotices(buyer);
  const moved = { ...ACCOUNTS, pickupPoint: "Sample gate" };
  const { slotId, end } = open.fulfilment;
  const laterEnd = new Date(Date.parse(end) + HOUR).toISOString();
  let { version } = open;
  for (const [change, told] of [
    [() => operator.put("/shop", ACCOUNTS), []],
    [() => operator.put("/shop", moved), ["shop_pickup_changed"]],
    [
      () => operator.put("/shop", { ...moved, receivingAccounts: { telebirr: "0900000009" } }),
      ["shop_accounts_changed"],
    ],
    [() => operator.patch(`/slots/${slotId}`, { end: laterEnd }), ["booking_moved"]],
  ]) {
    await change();
    assert.deepEqual(await news(), [told]);
    const before = version;
    ({ version } = await buyer.get(`/orders/${open.id}`));
    assert.ok(version > before);
  }
});
