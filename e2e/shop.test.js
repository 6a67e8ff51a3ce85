import assert from "node:assert/strict";
import { e2e } from "./support/index.js";

const QUANTA = { category: "processed", unit: "kg", name: "Dried meat", priceCents: 240_000 };
const ACCOUNTS = {
  acceptedMethods: ["telebirr", "cash"],
  receivingAccountName: "Sample Shop",
  receivingAccounts: { telebirr: "0900000000" },
  pickupPoint: "Sample shop door",
};

async function openShop(server) {
  const operator = await server.signInOperator();
  await operator.put("/shop", ACCOUNTS);
  const item = await operator.post("/catalog-items", QUANTA);
  const buyer = await server.signIn("Sample Buyer");
  const order = () => buyer.post("/orders", { items: [{ itemId: item.id, qty: 1 }] });
  return { operator, item, buyer, order };
}

const seeStatus = (app, status) => app.testId("order-status").getByText(status).waitFor();

e2e("acceptance check 11: 0.3 kg of dried meat is refused", async ({ server, open }) => {
  const { buyer } = await openShop(server);
  const app = await open(buyer);
  await app.tap("Shop");
  await app.tap("Processed");
  await app.tap(/^Dried meat/);
  for (const typed of ["0.3", "0.25", "0,6"]) {
    await app.fill("Quantity in kg", typed);
    await app.tap("Review order");
    await app.see("Order at least 0.5 kg, in steps of 0.25 kg.");
    assert.equal(await app.control("Place order").count(), 0);
  }
  await app.shot("bad-quantity");
  assert.deepEqual((await buyer.get("/orders")).items, []);

  await app.fill("Quantity in kg", "0,75 kg");
  await app.gone("Order at least 0.5 kg");
  await app.see("1,800.00 ETB");
});

e2e("an order goes from a new catalogue item to delivered", async ({ server, open }) => {
  const staff = await open(await server.signInOperator(), { path: "/app/operator" });
  await staff.tap("Catalogue");
  await staff.tap("Add an item");
  await staff.fill("Name", "Sample highland sheep");
  await staff.tap("Sheep");
  await staff.fill("Weight range", "25–30 kg");
  await staff.fill("Price per animal", "12,500");
  await staff.shot("item-form");
  await staff.tap("Save");
  await staff.see("12,500.00 ETB");
  await staff.shot("catalogue");
  await staff.tap("Setup");
  await staff.tap("Edit");
  await staff.tap(/^telebirr$/i);
  await staff.fill(/^telebirr/i, "0900000000");
  await staff.fill(/name/i, "Sample Shop");
  await staff.fill("Pickup point", "Sample shop door");
  await staff.tap("Save");
  await staff.see("Check every digit");
  await staff.shot("accounts-review");
  await staff.tap("Change the accounts");
  await staff.see("Shop details saved");
  await staff.tap("Add a slot");
  await staff.tap("Delivery");
  await staff.tap("Save slot");
  await staff.see("0 of 10 booked");
  await staff.shot("setup");
  await staff.checkAccess();

  const buyer = await server.signIn("Sample Buyer");
  const app = await open(buyer, { path: "/app/shop" });
  await app.see("25–30 kg");
  await app.checkAccess();
  await app.tap(/^Sample highland sheep/);
  await app.tap("Increase");
  await app.tap("Delivery");
  await app.tap(/^7:00–9:00/);
  await app.shot("checkout");
  await app.fill("Delivery address", "Sample street 12, Bole");
  await app.tap(/^Pay by/);
  await app.tap(/telebirr/i);
  await app.checkAccess();
  await app.tap("Review order");
  await app.shot("review");
  await app.tap("Place order");
  await app.fill("Reference", "DA41SAMPLE");
  await app.tap("Submit payment");
  await app.tap("Confirm");
  await seeStatus(app, "Placed");
  await app.shot("order");
  await app.checkAccess();

  await staff.tap("Orders");
  await staff.see("25,000.00 ETB waiting for confirmation");
  await staff.shot("queue");
  await staff.tap(/^Sample highland sheep/);
  await staff.see("Sample street 12, Bole");
  await staff.shot("managed");
  const topOf = async (name) => (await staff.control(name).boundingBox()).y;
  assert.ok((await topOf("Confirm")) < (await topOf("Record a payment")));
  await staff.checkAccess();
  await staff.tap("Confirm");
  await staff.tap("Confirm payment");
  for (const [action, status] of [
    ["Start preparing", "Preparing"],
    ["Mark as ready", "Ready"],
    ["Mark as delivered", "Delivered"],
  ]) {
    await staff.tap(action);
    await staff.tap("Confirm");
    await seeStatus(staff, status);
  }
  await staff.back();
  await staff.see("Nothing is waiting");

  await app.restart();
  await seeStatus(app, "Delivered");
  const order = await buyer.get(`/orders/${(await buyer.get("/orders")).items[0].id}`);
  assert.deepEqual(
    [order.paidCents, order.contributions[0].method, order.fulfilment.status],
    [2_500_000, "telebirr", "handed_over"],
  );
});

e2e("an order is placed once, at the price seen, and booked later", async ({ server, open }) => {
  const { operator, item, buyer } = await openShop(server);
  const app = await open(buyer, { path: `/app/item/${item.id}` });
  await app.see("You can order now, and book a time from your order later.");
  await app.tap("Review order");
  await operator.patch(`/catalog-items/${item.id}`, { priceCents: 250_000 });
  await app.tap("Place order");
  await app.see("A price has changed. Check the new total.");
  await app.see("2,500.00 ETB");

  await app.loseNextReply("POST", "/orders");
  await app.tap("Review order");
  await app.tap("Place order");
  await app.tap("Retry");
  await app.enabled("Submit payment");
  const { items } = await buyer.get("/orders");
  assert.deepEqual(
    items.map((order) => order.totalCents),
    [250_000],
  );

  const slot = await server.addSlot(operator);
  await app.back();
  await app.tap(/Book pickup or delivery/);
  await app.tap(/^9:00–11:00/);
  await app.tap("Book pickup");
  await app.enabled("Change booking");
  assert.equal((await buyer.get(`/orders/${items[0].id}`)).fulfilment.slotId, slot.id);

  await app.tap("Cancel order");
  await app.tap("I changed my mind");
  await app.tap("Cancel order");
  await seeStatus(app, "Cancelled");
  assert.equal((await buyer.get("/shop")).slots[0].booked, 0);
});

e2e("the operator cancels a paid order and refunds it", async ({ server, open }) => {
  const { operator, buyer, order } = await openShop(server);
  const placed = await order();
  await server.confirm(operator, await server.pay(buyer, placed));
  const path = `/app/order/${placed.id}`;

  const staff = await open(operator, { path });
  await staff.tap("Cancel order");
  await staff.see("To be refunded");
  await staff.tap("Out of stock");
  await staff.tap("Cancel order");
  await seeStatus(staff, "Cancelled");
  const app = await open(buyer, { path: "/app/orders" });
  await app.see("2,400.00 ETB to be refunded");

  await staff.tap("Record refund");
  await staff.fill("Reference", "DA41REFUND");
  await staff.tap("Mark as refunded");
  await staff.control("Mark as refunded").waitFor({ state: "detached" });
  await app.goto(path);
  await app.see("Cancelled: Out of stock");
  await app.see("DA41REFUND");
  await app.shot("cancelled");
  const { paidCents, refundDueCents } = await buyer.get(`/orders/${placed.id}`);
  assert.deepEqual([paidCents, refundDueCents], [0, 0]);
});

e2e("saved orders show offline after a cold start", async ({ server, open }) => {
  const { buyer, order } = await openShop(server);
  await order();
  const app = await open(buyer, { path: "/app/orders" });
  await app.tap(/^Dried meat/);
  await app.enabled("Pay 2,400.00 ETB");

  await app.goOffline();
  await app.goto("/app/orders");
  await app.see("Offline — showing saved data");
  await app.tap(/^Dried meat/);
  await app.see("1.00 kg × 2,400.00 ETB");
  await app.disabled("Pay 2,400.00 ETB");
  await app.disabled("Cancel order");
});

e2e("the operator edits, archives and restores an item", async ({ server, open }) => {
  const { operator, buyer } = await openShop(server);
  const prices = async () => (await buyer.get("/catalog-items")).items.map((i) => i.priceCents);
  const staff = await open(operator, { path: "/app/operator?tab=catalog" });
  await staff.tap(/^Dried meat/);
  await staff.fill("Price per kg", "2 650,50");
  await staff.tap("Save");
  await staff.see("2,650.50 ETB");

  await staff.tap(/^Dried meat/);
  await staff.tap("Archive item");
  await staff.see("Nothing is on sale");
  assert.deepEqual(await prices(), []);
  await staff.tap("Archived");
  await staff.tap(/^Dried meat/);
  await staff.fill("Price per kg", "2,700");
  await staff.tap("Put back on sale");
  await staff.see("Nothing is archived");
  assert.deepEqual(await prices(), [270_000]);
});

e2e("the operator frees a reference and cancels a group", async ({ server, open }) => {
  const { operator, buyer, order } = await openShop(server);
  const { group, members, memberships } = await server.groupAt("open");
  await server.pay(members[1], memberships[1], { reference: "DA41SAMPLE" });
  const payment = server.paymentFor(await order(), { reference: "DA41SAMPLE" });
  assert.equal((await buyer.try.post("/contributions", payment)).status, 409);

  const staff = await open(operator, { path: "/app/operator" });
  await staff.tap("References");
  await staff.fill("Reference", " da41 sample ");
  await staff.tap("Find");
  await staff.see("Sample Member 2");
  await staff.shot("reference");
  await staff.tap("Free the reference");
  await staff.tap("It is another person's transfer");
  await staff.tap("Free the reference");
  await staff.see("Nobody holds this reference");
  assert.equal((await buyer.post("/contributions", payment)).status, "pending");

  await staff.tap("Groups");
  await staff.see(group.title);
  await staff.shot("groups");
  await staff.checkAccess();
  await staff.tap(/^Cancel.*Sample Genna ox/);
  await staff.fill("Reason", "Sample breach of the rules");
  await staff.tap(/^Cancel (the )?group$/);
  await staff.see(/^Cancelled$/);
  const { cancelReason } = await members[1].get(`/groups/${group.id}`);
  assert.equal(cancelReason, "Sample breach of the rules");
});

e2e("a member who opens the operator's addresses is refused", async ({ server, open }) => {
  const app = await open(await server.signIn());
  for (const path of ["", "/item", "/accounts", "/slots/new"]) {
    await app.goto(`/app/operator${path}`);
    await app.see("This is for Kircha staff only");
  }
});
