import assert from "node:assert/strict";
import { abyssinia } from "../rules/messages/samples/inbox.js";
import { assertBooksBalance } from "../server/testing/books.js";
import { e2e } from "./support/index.js";
import { reveal } from "./support/reveal.js";

// Sample people. All but the last pay through the bank.
const NAMES = [
  "Abebech Worku",
  "Girma Tola",
  "Tsehay Mengistu",
  "Kassahun Hagos",
  "Zewditu Assefa",
  "Chaltu Gudeta",
  "Eyob Lemma",
  "Fatuma Ahmed",
  "Natnael Birhanu",
  "Rahel Mamo",
  "Tolosa Dibaba",
  "ወ/ሮ አስቴር መኮንን",
];

async function tapAll(app, ...names) {
  for (const name of names) await app.tap(name);
}

e2e("one organizer takes twelve named members from Create to Completed", async (scene) => {
  const { server, open } = scene;
  const organizer = await server.signIn("Sample Organizer");
  const app = await open(organizer);

  await app.tap("Create");
  await app.fill("Title", "Sample office ox");
  await app.fill("Target price", "108,000");
  await app.fill("Number of shares", "12");
  await app.fill("Pickup point", "Sample office yard");
  await tapAll(app, /^People with the link/, /^Closing date/);
  await app.testId("day-2027-01-06").click();
  await app.tap("telebirr");
  await app.fill("telebirr phone number", "0900000000");
  await tapAll(app, "Christian", "Save", /^Add members by name/);
  await app.fill(
    "People, one on each line",
    NAMES.map((name, n) => `${n + 1}. ${name}`).join("\n"),
  );
  await tapAll(app, /^They have heard/, "Add", "Confirm");
  await app.see("All 12");
  await app.shot("alone-added");

  const banked = NAMES.slice(0, -1).map((name, n) =>
    abyssinia(name.toUpperCase(), { balance: `1${n},000.00` }),
  );
  await app.setClipboard(banked.join("\n\n"));
  await tapAll(app, /^Match my messages/, "Paste messages", "Confirm 11 payments", "Done");
  await app.tap("All 12");
  await app.role("heading", "Members").waitFor();
  await (await reveal(app, app.control(/አስቴር/))).click();
  await tapAll(app, "Portion preferences", "List", /^Ribs/, "Save preferences");
  await tapAll(app, "Payments", "Record a payment", "Record payment");
  await app.see("Payment recorded");

  const [{ id }] = (await organizer.get("/groups?mine=true")).items;
  await app.goto(`/app/group/${id}`);
  await app.tap("Record the purchase");
  await app.fill("Actual price", "108,000");
  await app.fill("Live weight", "360");
  await tapAll(app, "Record the purchase", "Confirm");
  await app.see("Organizer console");
  await app.tap("Record the butchering");
  await app.fill("Meat weight", "162");
  await tapAll(app, "Record the butchering", "Confirm");
  await app.see("Lay out 12 heaps");
  for (let page = 0; page < 10; page += 1) await app.tap("Next");
  await app.tap("Draw the lots");
  await app.see("Whose is whose");

  await app.goto(`/app/group/${id}`);
  await tapAll(app, "Mark as ready", "Mark as ready", "Confirm");
  await app.see("Organizer console");
  await app.tap(/^Slots/);
  for (const name of NAMES) {
    await (await reveal(app, app.control(new RegExp(`^${name}`)))).click();
    await app.tap("Hand over");
    await app.page.getByRole("dialog").waitFor({ state: "detached" });
  }
  await app.goto(`/app/group/${id}`);
  await app.see(/^Completed$/);
  await app.shot("alone-completed");

  const { totals, members } = await organizer.get(`/groups/${id}/statement`);
  assert.deepEqual([totals.confirmedCents, totals.heldCents], [10_800_000, 0]);
  assert.deepEqual(
    members.map(({ displayName }) => displayName),
    NAMES,
  );
  const { items } = await organizer.get(`/groups/${id}/allocations`);
  assert.ok(items.at(-1).pieces.ribs > 2);
  await assertBooksBalance(server.db, id);
});
