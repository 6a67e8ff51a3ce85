import assert from "node:assert/strict";
import { e2e } from "./support/index.js";
import { saved } from "./support/saved.js";

async function restartOffline(app, path) {
  await app.goOffline();
  await app.goto(path);
  await app.see("Offline — showing saved data");
}

e2e("a member on another screen holds the corrected kg offline", async ({ server, open }) => {
  const shares = Array(7).fill(1);
  const { group, organizer, members } = await server.groupAt("ready", { shares, meatKg: 187.37 });
  const other = await server.groupAt("funded", { members: [members[1]] });
  const app = await open(members[1]);
  await saved(app, `${other.group.id}/roster`);
  await saved(app, `${other.memberships[0].id}/fulfilment`, "confirmationCode");
  await saved(app, `${other.group.id}/payments`);
  await saved(app, "/allocations", "26.76");
  await app.tap("Profile");

  const asked = [];
  app.page.on("request", (request) => asked.push(request.url()));
  await organizer.patch(`/groups/${group.id}`, { meatKg: 170 });
  await saved(app, "/allocations", "24.28");
  await restartOffline(app, `/app/group/${group.id}/my-allocation`);
  await app.see("24.28");
  assert.deepEqual(
    asked.filter((url) => url.includes(other.group.id)),
    [],
  );
});

e2e("an organizer holds the stage and the bookings offline", async ({ server, open }) => {
  const organizer = await server.signIn("Sample Organizer");
  const { group, members, memberships } = await server.groupAt("purchased", { organizer });
  const slot = await server.addSlot(organizer, group, { kind: "delivery" });
  const app = await open(organizer, { notices: false });
  await app.see("Record the butchering");
  await saved(app, `${group.id}/portions`);
  for (const [index, member] of members.entries()) {
    await member.post("/fulfilments", {
      membershipId: memberships[index].id,
      kind: "delivery",
      slotId: slot.id,
      address: `Sample house ${index + 1}`,
      phone: "0911000001",
    });
  }
  await app.goto(`/app/group/${group.id}/progress`);
  await app.fill("Meat weight", "100");
  await app.tap("Record the butchering");
  await app.tap("Confirm");
  await saved(app, "/groups?mine=true", '"status":"butchered"');
  await saved(app, "/roster", "Sample house 3");

  await restartOffline(app, "/");
  await app.see(/^Butchered$/);
  assert.equal(await app.text("Record the butchering").count(), 0);
  await app.goto(`/app/group/${group.id}/slots`);
  for (const house of [1, 2, 3]) await app.see(`Sample house ${house}`);
});

e2e("a buyer holds a new order and its rejected payment offline", async ({ server, open }) => {
  const [operator, buyer] = [await server.signInOperator(), await server.signIn()];
  await operator.put("/shop", {
    acceptedMethods: ["telebirr"],
    receivingAccountName: "Sample Shop",
    receivingAccounts: { telebirr: "0900000000" },
  });
  const quanta = { category: "processed", unit: "kg", name: "Dried meat", priceCents: 240_000 };
  const item = await operator.post("/catalog-items", quanta);
  const app = await open(buyer, { path: `/app/item/${item.id}`, notices: false });
  await app.tap("Review order");
  await app.tap("Place order");
  await app.fill("Reference", "EA47CKG7T3");
  await app.tap("Submit payment");
  await app.tap("Confirm");
  await saved(app, ":/orders", '"pendingCents":240000');
  await restartOffline(app, "/");
  await app.tap("Orders");
  await app.see("Dried meat");

  await app.goOnline();
  await app.gone("Offline — showing saved data");
  const [{ id }] = (await buyer.get("/orders")).items;
  const [payment] = (await buyer.get(`/orders/${id}`)).contributions;
  await operator.post(`/contributions/${payment.id}/reject`, { reason: "Sample reason" });
  await saved(app, `/orders/${id}`, "Sample reason");
  await app.goOffline();
  await app.tap(/Dried meat/);
  await app.see("Sample reason");
  assert.equal(await app.text(/Do not pay (that )?again/).count(), 0);
});
