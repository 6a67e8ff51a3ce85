import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { has, noticeTypes, refused, statusesOf, useServer } from "../testing/suite.js";

const server = useServer();

async function scene(capacity = 5) {
  const [operator, buyer] = [await server.signInOperator(), await server.signIn()];
  await operator.put("/shop", {
    acceptedMethods: ["telebirr"],
    receivingAccountName: "Sample Shop",
    receivingAccounts: { telebirr: "0900000000" },
  });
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
