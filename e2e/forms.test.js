import assert from "node:assert/strict";
import fs from "node:fs";
import { eventually } from "./support/eventually.js";
import { e2e } from "./support/index.js";
import { backOnGroup, choosePhoto, joined, send } from "./support/paying.js";
import { saved } from "./support/saved.js";

const QUANTA = { category: "processed", unit: "kg", name: "Dried meat", priceCents: 240_000 };
const UNSAVED = "These changes are not saved yet.";

e2e("Retry sends the sum that was confirmed, though more is owed", async ({ server, open }) => {
  const { organizer, members, memberships } = await server.groupAt("open");
  const [member, { id }] = [members[1], memberships[1]];
  const earlier = await server.pay(member, memberships[1], { amountCents: 400_000 });
  const app = await open(member, { path: `/app/pay?membershipId=${id}`, notices: false });
  await app.holds("Amount", "6000.00");
  await app.fill("Reference", "EA47CKG7T3");
  await app.page.route("**/contributions", (route) => route.abort(), { times: 1 });
  await send(app);
  await app.enabled("Retry");

  await organizer.post(`/contributions/${earlier.id}/reject`, { reason: "Sample reason" });
  await app.see(/was rejected/);
  await app.holds("Amount", "6000.00");
  await app.tap("Retry");
  await backOnGroup(app);
  assert.equal((await member.get(`/memberships/${id}`)).pendingCents, 600_000);
});

e2e("a weight or a mark left unsaved says so, and can be undone", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await server.groupAt("purchased");
  await members[1].put(`/memberships/${memberships[1].id}/portions`, { cuts: ["ribs"] });
  await organizer.post(`/groups/${group.id}/advance`, { to: "butchered", meatKg: 100 });
  const app = await open(organizer, { path: `/app/group/${group.id}/progress` });
  await app.tap(/^Correct weights/);
  await app.fill("Meat weight", "90");
  await app.back();
  await app.tap(/^Correct weights/);
  await app.see(UNSAVED);
  await app.shot("unsaved");
  await app.checkAccess();
  await app.tap("Undo");
  await app.gone(UNSAVED);
  await app.holds("Meat weight", "100.00");

  await app.goto(`/app/group/${group.id}/allocation`);
  await app.tap(/^Requests/);
  await app.tap("Mark: Sample Member 2");
  await app.tap("Not met");
  await app.tap("Cancel");
  await app.tap("Mark: Sample Member 2");
  await app.see(UNSAVED);
  await app.shot("unsaved-mark");
  await app.tap("Undo");
  await app.role("radio", "Not met", { checked: false }).waitFor();
});

e2e("a lost order or group is found, and not confused with the next", async ({ server, open }) => {
  const user = await server.signInOperator();
  const item = await user.post("/catalog-items", QUANTA);
  const app = await open(user, { path: "/app/shop" });
  async function order() {
    await app.tap("Processed");
    await app.tap(/^Dried meat/);
    await app.tap("Review order");
    await app.tap("Place order");
  }
  await app.loseNextReply("POST", "/orders");
  await order();
  await app.enabled("Retry");
  const [lost] = (await user.get("/orders")).items;
  await user.post(`/orders/${lost.id}/cancel`, { reason: "Sample reason" });
  await app.back();
  await app.see("Only the reply was lost.");
  await order();
  await app.page.waitForURL(/\/app\/order\//);
  const orders = (await user.get("/orders")).items;
  assert.deepEqual(orders.map(({ status }) => status).sort(), ["cancelled", "placed"]);
  assert.ok(orders.every(({ items }) => items[0].itemId === item.id));

  await app.goto("/app/create-group");
  await app.fill("Title", "Sample Genna ox");
  await app.fill("Target price", "30,000");
  await app.fill("Pickup point", "Sample pickup point");
  await app.tap(/^Closing date/);
  await app.testId("day-2027-01-07").click();
  await app.tap("Cash");
  await app.tap(/^People with the link/);
  await app.loseNextReply("POST", "/groups");
  await app.tap("Save");
  await app.enabled("Retry");
  await app.fill("Title", "Sample Timket ox");
  await app.tap("Save");
  await app.see("Your earlier attempt was saved.");
  assert.equal(await app.control("Save").count(), 0);
  await app.shot("earlier-saved");
  await app.checkAccess();
  await app.tap("See what was saved");
  await backOnGroup(app);
  await app.see("Sample Genna ox");
  assert.equal((await user.get("/groups?mine=true")).items.length, 1);
  await app.goto("/app/create-group");
  await app.holds("Title", "");
});

e2e("a photo follows its lost report or correction by itself", async ({ server, open }) => {
  const { member, current, payPath, minePath } = await joined(server);
  const payment = async () => (await current()).contributions[0];
  const app = await open(member, { path: payPath });
  async function sendAndRestart(button, pathname) {
    await choosePhoto(app);
    await app.see("Photo attached");
    await app.loseNextReply("POST", pathname);
    await send(app, button);
    await app.enabled("Retry");
    await app.goto("/");
    await app.see("Only the reply was lost.");
  }

  await app.fill("Reference", "EA47CKG7T3");
  await sendAndRestart("Submit payment", "/contributions");
  await app.shot("arrived");
  await eventually(async () => assert.ok((await payment()).receiptUrl));
  const first = await payment();

  server.clock.advance(1000);
  await app.goto(minePath);
  await app.tap("Edit");
  await app.fill("Amount", "4000");
  await sendAndRestart("Resubmit", `/contributions/${first.id}/resubmit`);
  await eventually(async () => assert.notEqual((await payment()).receiptUrl, first.receiptUrl));
  assert.equal((await current()).pendingCents, 400_000);
});

e2e("a full phone says so, and signing out names an unsent photo", async ({ server, open }) => {
  const { member, membership, payPath, minePath } = await joined(server);
  await server.pay(member, membership, { amountCents: 100 });
  const app = await open(member, { path: payPath });
  await app.loaded();
  await app.page.evaluate(() => {
    let filler = "";
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem("filler", filler + "x".repeat(size));
        filler += "x".repeat(size);
      } catch {
        // A smaller piece may still fit.
      }
    }
  });
  await app.fill("Reference", "EA47");
  await app.see("This phone could not store your latest data.");
  await app.shot("storage-full");
  await app.page.evaluate(() => localStorage.removeItem("filler"));
  await app.fill("Reference", "EA47CKG7T3");
  await app.gone("This phone could not store");

  await app.goto(minePath);
  await app.tap("Add receipt");
  await app.page.route("**/receipt", (route) => route.abort());
  await choosePhoto(app);
  await app.tap("Waiting to be sent: 1");
  await app.see("Receipt photo");
  await app.shot("outbox");
  await app.checkAccess();
  await app.goto("/app/profile");
  await app.tap("Sign out");
  await app.see("Not sent yet: 1. Signing out deletes this from the phone.");
  await app.shot("sign-out");
});

e2e("a draft and an unsent photo outlast any number of later ones", async ({ server, open }) => {
  const { member, membership, current, payPath, minePath } = await joined(server);
  await server.pay(member, membership, { amountCents: 100 });
  const app = await open(member, { path: payPath });
  await app.fill("Reference", "EA47CKG7T3");
  await saved(app, `:pay:${membership.id}`, "EA47CKG7T3");
  await app.goto(minePath);
  await app.tap("Add receipt");
  await app.page.route("**/receipt", (route) => route.abort());
  const tried = app.page.waitForRequest("**/receipt");
  await choosePhoto(app);
  await tried;

  await app.page.evaluate((userId) => {
    const record = JSON.stringify({ version: 1, savedAt: Date.now() + 1, value: { edits: {} } });
    for (let count = 0; count < 300; count += 1)
      localStorage.setItem(`kircha:draft:${userId}:sample:${count}`, record);
  }, member.user.id);
  await app.goto("/app/create-group");
  await app.fill("Title", "Sample Genna ox");
  await saved(app, ":create-group", "Sample Genna ox");

  await app.page.unroute("**/receipt");
  await app.goto(payPath);
  await app.holds("Reference", "EA47CKG7T3");
  await eventually(async () => assert.ok((await current()).contributions[0].receiptUrl));
});

e2e("drafts and photos that version 0.1.0 saved still open", async ({ server, open }) => {
  const user = await server.signInOperator("Sample Almaz");
  const own = (stage) => server.groupAt(stage, { members: [user] });
  const [early, funded, bought] = [await own("open"), await own("funded"), await own("purchased")];
  const ids = {
    USER: user.user.id,
    OPEN_GROUP: early.group.id,
    OPEN_SHARE: early.memberships[0].id,
    FUNDED_GROUP: funded.group.id,
    PURCHASED_GROUP: bought.group.id,
    PURCHASED_SHARE: bought.memberships[0].id,
    ITEM: (await user.post("/catalog-items", QUANTA)).id,
    PAYMENT: (await server.pay(user, early.memberships[0], { amountCents: 100_000 })).id,
  };
  // What that version's web build left in a browser, with names in place of the ids.
  const records = fs
    .readFileSync(new URL("support/drafts-0.1.0.json", import.meta.url), "utf8")
    .replace(/<(\w+)>/g, (_, name) => ids[name]);
  const app = await open(user, { path: "/openapi.json" });
  await app.page.evaluate((json) => Object.assign(localStorage, JSON.parse(json)), records);

  const forms = {
    "create-group": { Title: "Sample Fasika ox", "telebirr phone number": "0900000001" },
    [`group/${ids.FUNDED_GROUP}/progress`]: { "Live weight": "280", "Amount of cost 1": "600" },
    [`group/${ids.PURCHASED_GROUP}/progress`]: { "Meat weight": "101.5" },
    [`membership/${ids.PURCHASED_SHARE}/portions`]: { "Note to the organizer": "ለጥብስ" },
    [`item/${ids.ITEM}`]: { "Quantity in kg": "1.75" },
    "profile/edit": { "Your name": "Sample Almaz Tesfaye" },
    [`pay?membershipId=${ids.OPEN_SHARE}`]: { Reference: "EA47CKG7T3", Amount: "1,500" },
  };
  for (const [path, values] of Object.entries(forms)) {
    await app.goto(`/app/${path}`);
    for (const [label, value] of Object.entries(values)) await app.holds(label, value);
  }
  await app.see("Photo attached");
  await eventually(async () =>
    assert.ok((await user.get(`/contributions/${ids.PAYMENT}`)).receiptUrl),
  );

  await app.goto(`/app/group/${ids.OPEN_GROUP}/edit`);
  await app.see("You left unsaved changes here.");
  await app.shot("offered");
  await app.tap("Bring them back");
  await app.holds("telebirr phone number", "0900000002");
});
