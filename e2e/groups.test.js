import assert from "node:assert/strict";
import { DAY } from "#rules";
import { e2e } from "./support/index.js";

const EMPTY = "No groups yet — create one";
const at = (group, rest = "") => ({ path: `/app/group/${group.id}${rest}` });
const isInView = (locator) =>
  locator.evaluate((node) => {
    const { x, y, width, height } = node.getBoundingClientRect();
    const edges = [y + 1, y + height - 1];
    return edges.every((edge) => node.contains(document.elementFromPoint(x + width / 2, edge)));
  });

async function fillTerms(app) {
  await app.fill("Title", "Sample Genna ox");
  await app.fill("Target price", "30,000");
  await app.tap(/^Anyone, in Discover/);
  await app.fill("Pickup point", "Sample pickup point");
  await app.tap(/^Closing date/);
  await app.testId("day-2027-01-07").click();
  await app.tap("Cash");
}

async function openAgreement({ server, open }, terms) {
  const group = await server.createGroup(await server.signIn("Sample Sara"), terms);
  const member = await server.signIn("Sample Abel");
  const app = await open(member, at(group));
  await app.tap("Join");
  await app.see(group.agreementText);
  return { app, group, member };
}

e2e(
  "acceptance check 1: both of Home's tabs start empty, with Create",
  async ({ server, open }) => {
    // What Android's status and navigation bars leave of a screen of 740 points.
    const height = 740 - 24 - 48;
    const app = await open(await server.signIn("Sample Abel"), { notices: null, height });
    await app.see(EMPTY);
    await app.enabled("Create");
    assert.ok(await isInView(app.control("Create")));
    await app.checkAccess();
    await app.tap("Discover");
    await app.see("open in Addis Ababa");
    await app.see(EMPTY);
    await app.tap("Create");
    await app.field("Title").waitFor();
  },
);

e2e("acceptance check 2: 30,000 ETB over 7 shares is 4,285.72 ETB", async ({ server, open }) => {
  const app = await open(await server.signIn("Sample Abel"), { path: "/app/create-group" });
  await fillTerms(app);
  await app.fill("Number of shares", "7");
  await app.see("4,285.72 ETB");
  await app.see("a surplus of 0.04 ETB");
  await app.see("7 Jan 2027 (Tahsas 29, 2019)");
  await app.checkAccess();

  await app.tap("Save");
  await app.see("Organizer console");
  for (const text of ["4,285.72 ETB", "0.04 ETB", /^Open$/]) await app.see(text);
  await app.checkAccess();
});

e2e("acceptance check 3: Join is disabled until the box is ticked", async (scene) => {
  const { app } = await openAgreement(scene);
  await app.disabled("Join");
  await app.checkAccess();
  await app.tap("I accept");
  await app.enabled("Join");
  await app.tap("I accept");
  await app.disabled("Join");
});

e2e("acceptance check 4: 6 of 10 shares are refused, as the maximum is 5", async (scene) => {
  const { app, group, member } = await openAgreement(scene, { shareCount: 10 });
  for (let shares = 1; shares < 6; shares += 1) await app.tap("Increase");
  await app.see("The maximum is 5 per member");
  await app.tap("I accept");
  await app.tap("Join");
  await app.see("The maximum is 5 per member");
  assert.equal((await member.get(`/groups/${group.id}`)).sharesTaken, 0);

  await app.tap("Decrease");
  await app.tap("Join");
  await app.enabled("Submit payment");
  assert.equal((await member.get(`/groups/${group.id}`)).membership.shares, 5);
});

e2e("acceptance check 9: cancelling flags refunds and tells members", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await server.groupAt("open");
  await server.confirm(organizer, await server.pay(members[1], memberships[1]));
  const member = await open(members[1], at(group));
  await member.see("Paid in full");

  const app = await open(organizer, at(group));
  await app.tap("Cancel the group");
  await app.see("This cannot be undone");
  await app.tap("Cancel the group");
  await app.see("Fill this in.");
  await app.tap("The price rose too much");
  await app.tap("Cancel the group");
  await app.see("Cancelled by the organizer");
  await app.see("1 refund is due");

  await member.see("The group was cancelled");
  for (const text of [/^Cancelled$/, "The price rose too much", "10,000.00 ETB is due back to you"])
    await member.see(text);
  const { contributions } = await members[1].get(`/memberships/${memberships[1].id}`);
  assert.deepEqual(
    contributions.map(({ refundDue }) => refundDue),
    [true],
  );
});

e2e("acceptance check 10: offline, Pay is disabled under the banner", async ({ server, open }) => {
  const { group, members } = await server.groupAt("open");
  const app = await open(members[1], at(group));
  await app.enabled("Pay");
  await app.checkAccess();
  await app.goOffline();
  await app.see("Offline — showing saved data");
  await app.disabled("Pay");

  await app.restart();
  await app.see("Offline — showing saved data");
  await app.disabled("Pay");
  await app.goOnline();
  await app.enabled("Pay");
});

e2e("Discover filters by city and animal, by closing date, in pages", async ({ server, open }) => {
  const people = [await server.signIn(), await server.signIn(), await server.signIn()];
  const inDays = (days) => new Date(server.clock.now() + days * DAY).toISOString();
  for (let day = 55; day > 0; day -= 1)
    await server.createGroup(people[day % 3], {
      title: `Sample ox ${day}.`,
      closesAt: inDays(day),
    });
  await server.createGroup(people[0], { title: "Sample goat", animal: "goat", city: "Nazret" });

  const app = await open(await server.signIn("Sample Abel"), { path: "/app/discover" });
  const cards = app.role("button", /^Sample ox/);
  await app.reads(cards.first(), /Sample ox 1\./);
  await app.checkAccess();
  await cards.first().hover();
  const last = app.text("Sample ox 55.");
  for (let turns = 0; turns < 200 && !(await last.isVisible()); turns += 1) {
    await app.page.mouse.wheel(0, 1000);
    await app.page.waitForTimeout(100);
  }
  await last.waitFor();

  await app.tap(/^Animal/);
  await app.tap("Goat");
  await app.see(EMPTY);
  await app.tap(/^City/);
  await app.tap(/^Adama/);
  await app.see("Sample goat");
});

e2e(
  "bad input is named beside its field, in reach, and nothing is lost",
  async ({ server, open }) => {
    // About what a keyboard leaves of a small phone.
    const size = { width: 320, height: 300 };
    const abel = await server.signIn("Sample Abel");
    const app = await open(abel, { path: "/app/create-group", ...size });
    await fillTerms(app);
    await app.fill("Target price", "30.000");
    await app.tap("telebirr");
    await app.tap("Save");
    const error = app.text("Is the full stop for thousands?");
    // Where the scrolling ends counts, and not what passes on the way.
    for (let tries = 0, still = 0; tries < 100 && still < 5; tries += 1) {
      await app.page.waitForTimeout(100);
      still = (await isInView(error)) ? still + 1 : 0;
    }
    await app.shot("create-error");
    assert.ok(await isInView(error));
    assert.ok(await isInView(app.control("Save")));

    await app.restart();
    await app.holds("Target price", "30.000");
    await app.fill("Target price", "ETB 30 000");
    await app.tap("Save");
    await app.see("Fill this in.");
    await app.fill("telebirr phone number", "0900000000");
    await app.loseNextReply("POST", "/groups");
    await app.tap("Save");
    await app.tap("Retry");
    await app.see("Organizer console");
    const { items } = await abel.get("/groups?mine=true");
    assert.deepEqual(
      items.map((group) => group.targetPriceCents),
      [3_000_000],
    );
  },
);

e2e("a phone in Los Angeles closes its group at 21:00Z", async ({ server, open }) => {
  const zone = { timezoneId: "America/Los_Angeles" };
  const sara = await server.signIn("Sample Sara");
  const organizer = await open(sara, { path: "/app/create-group", ...zone });
  await fillTerms(organizer);
  await organizer.tap("Save");
  await organizer.see("Organizer console");
  const [group] = (await sara.get("/groups?mine=true")).items;

  server.clock.set("2027-01-07T20:58:00Z");
  const early = await open(await server.signIn("Sample Abel"), {
    ...at(group, "/agreement"),
    ...zone,
  });
  const late = await open(await server.signIn("Sample Dawit"), {
    ...at(group, "/agreement"),
    ...zone,
  });
  await late.tap("I accept");
  await early.tap("I accept");
  await early.tap("Join");
  await early.enabled("Submit payment");

  server.clock.set("2027-01-07T21:00:00Z");
  await late.tap("Join");
  await late.see("The closing date has passed.");
});
