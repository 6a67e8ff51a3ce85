import assert from "node:assert/strict";
import { cuttingPlan } from "#rules";
import { noticeTypes } from "../server/testing/suite.js";
import { eventually } from "./support/eventually.js";
import { e2e } from "./support/index.js";
import { reveal } from "./support/reveal.js";
import { allSent, saved } from "./support/saved.js";
import { shows, TWELVE, twelveAtPurchase } from "./support/twelve.js";

const groupPath = ({ id }, more = "") => `/app/group/${id}${more}`;

async function tapAll(app, ...names) {
  for (const name of names) await app.tap(name);
}

/** Opens a purchased group, and loses the signal once the phone has saved what it needs by itself. */
async function openThenLoseSignal(open, { organizer, group }, options) {
  const app = await open(organizer, { path: groupPath(group), installs: true, ...options });
  await app.installed();
  for (const ending of ["/roster", `${group.id}/portions`, "/allocations"])
    await saved(app, ending);
  await app.goOffline();
  return app;
}

async function recordButchering(app, meatKg) {
  await app.tap("Record the butchering");
  await app.fill("Meat weight", meatKg);
  await tapAll(app, "Record the butchering", "Confirm");
  await app.see(/^Lay out \d+ heaps/);
}

async function drawTheLots(app) {
  for (let page = 0; page < 10; page += 1) await app.tap("Next");
  await app.tap("Draw the lots");
  await app.see("Whose is whose");
}

/** The amount that the open page gives each of the heaps 1 to 12. */
async function amountsShown(app) {
  const rows = await app
    .testId("cutting-rows")
    .getByRole("group")
    .evaluateAll((all) => all.map((row) => row.getAttribute("aria-label").split(": ")));
  const namesHeap = (number) => (row) => row[0].match(/\d+/g)?.includes(String(number));
  return TWELVE.map((_, at) => (rows.find(namesHeap(at + 1)) ?? rows.at(-1))[1]);
}

e2e("twelve members go from Purchased to Completed with no signal", async ({ server, open }) => {
  const scene = await twelveAtPurchase(server);
  const { group, organizer, members, memberships } = scene;
  const users = members.slice(0, -1);
  const codes = [];
  for (const [at, user] of users.entries())
    codes.push((await user.get(`/memberships/${memberships[at].id}/fulfilment`)).confirmationCode);
  const app = await openThenLoseSignal(open, scene);
  await recordButchering(app, "193.25");
  await app.shot("cutting-start");

  // The cutting, with a restart in the middle of it.
  const CUTS = ["Tenderloin", "Loin", "Hump", "Ribs", "Shoulder", "Brisket", "Liver", "Bones"];
  const [piecesSeen, scrolledBy] = [[], []];
  for (const cut of CUTS) {
    await app.tap("Next");
    if (cut === "Ribs") {
      await app.role("heading", "Ribs").waitFor();
      await app.restart();
    }
    await app.role("heading", new RegExp(`^${cut}`)).waitFor();
    await app.see("Cut into 24 equal pieces.");
    const list = app.testId("page-content").locator("> div");
    await eventually(async () => assert.equal(await list.evaluate((node) => node.scrollTop), 0));
    piecesSeen.push(await amountsShown(app));
    assert.doesNotMatch(await list.innerText(), /Almaz|Dawit|Lemma/);
    if (cut === "Tenderloin") await app.shot("cutting-tenderloin");
    await list.evaluate((scroller) => (scroller.scrollTop = scroller.scrollHeight));
    scrolledBy.push(await list.evaluate((scroller) => scroller.scrollTop));
  }
  assert.ok(scrolledBy[0] > 0, `No page was long enough to scroll: ${scrolledBy}`);
  await app.checkAccess();
  await app.tap("Next");
  await app.see("Add it until each heap weighs this much.");
  assert.deepEqual(new Set(await amountsShown(app)), new Set(["16.10 kg"]));
  await app.shot("cutting-level");
  await app.tap("Next");
  await app.shot("cutting-lots");
  await app.tap("Draw the lots");
  await app.see("Whose is whose");
  await app.shot("cutting-whose");
  const numbersSeen = [];
  for (const { id } of memberships)
    numbersSeen.push(parseInt(await (await reveal(app, app.testId(`heap-${id}`))).innerText(), 10));

  await app.goto(groupPath(group, "/allocation"));
  await tapAll(app, /^Requests/, "Accept 8 suggestions", "Accept");
  await app.gone("Suggested:");
  await app.shot("cutting-marks");
  await app.goto(groupPath(group));
  await tapAll(app, "Mark as ready", "Mark as ready", "Confirm");
  await app.see("Organizer console");

  await app.tap(/^Slots/);
  for (const [at, [name]] of TWELVE.entries()) {
    const row = await reveal(app, app.control(new RegExp(`^${name}`)));
    await shows(row, new RegExp(`Heap ${numbersSeen[at]} · 16\\.1[05] kg`));
    await row.click();
    if (at === 1) await tapAll(app, "They did not come", "Mark as missed");
    else {
      if (codes[at]) await app.fill("Handover code", codes[at]);
      await app.tap("Hand over");
    }
    await app.page.getByRole("dialog").waitFor({ state: "detached" });
  }
  await app.see("Waiting to be sent: 16");
  await app.goto(groupPath(group));
  await app.see(/^Completed$/);
  assert.equal((await organizer.get(`/groups/${group.id}`)).status, "purchased");

  await app.goOnline();
  await app.gone("Waiting to be sent");
  assert.equal(await app.text("Not accepted").count(), 0);
  assert.equal((await organizer.get(`/groups/${group.id}`)).status, "completed");
  for (const user of users) {
    const { items } = await user.get(`/groups/${group.id}/allocations`);
    assert.deepEqual(
      items.map(({ heap, pieces }) => [heap, Object.values(pieces).map(String)]),
      numbersSeen.map((heap) => [heap, piecesSeen.map((amounts) => amounts[heap - 1])]),
    );
  }

  const dawit = await open(members[3], { path: groupPath(group, "/my-allocation") });
  await dawit.see(`Heap ${numbersSeen[3]}`);
  await dawit.see(`${piecesSeen[0][numbersSeen[3] - 1]} pieces`);
  await dawit.see(/^The organizer marked it as/);
  await dawit.shot("mine-pieces");
  await dawit.tap("Every cut in your heap");
  await dawit.shot("mine-table");
  await dawit.checkAccess();
});

e2e("a request changed meanwhile, and a lost reply, leave one sheet", async ({ server, open }) => {
  const scene = await server.groupAt("purchased");
  const { group, organizer, members, memberships } = scene;
  const request = `/memberships/${memberships[1].id}/portions`;
  await members[1].put(request, { cuts: ["ribs"] });
  const app = await openThenLoseSignal(open, scene, { language: "am" });
  await members[1].put(request, { cuts: ["offal"] });

  await tapAll(app, "እርዱን መዝግብ", "ሚዛን የለንም");
  await app.see("135.00 ኪ.ግ ገደማ");
  await app.shot("butchering-am");
  await tapAll(app, "እርዱን መዝግብ", "አረጋግጥ", "ቀጣይ", "ቀጣይ", "ቀጣይ", "ቀጣይ");
  await app.role("heading", "ጎድን").waitFor();
  await app.shot("cutting-am");
  const ribsSeen = await app.testId("cutting-rows").innerText();

  await app.loseNextReply("POST", `/groups/${group.id}/advance`);
  await app.goOnline();
  await allSent(app);
  await app.restart();
  await eventually(async () =>
    assert.equal(await app.testId("cutting-rows").innerText(), ribsSeen),
  );
  const { layout } = await organizer.get(`/groups/${group.id}/portions`);
  assert.deepEqual(cuttingPlan(layout)[3].named[0], {
    amount: 4,
    numbers: [layout.heaps[1].number],
  });
  const told = await noticeTypes(members[1]);
  for (const type of ["group_butchered", "request_missed"])
    assert.equal(told.filter((each) => each === type).length, 1, type);

  const member = await open(members[1], { path: groupPath(group, "/my-allocation") });
  await member.see("This change came after the cutting began");
  await member.see("4 pieces");
  await member.see("≈ 45.00");
  await member.see("Number by lot");
  await member.shot("mine-too-late");
});

e2e("a refused butchering says why, and holds back what needs it", async ({ server, open }) => {
  const scene = await server.groupAt("purchased");
  const { group, organizer, members, memberships } = scene;
  await organizer.put(`/memberships/${memberships[1].id}/co-organizer`);
  const app = await openThenLoseSignal(open, scene);
  await recordButchering(app, "100");
  await drawTheLots(app);
  await members[1].post(`/groups/${group.id}/advance`, { to: "butchered", meatKg: 90 });

  await app.goOnline();
  await app.tap(/^Not accepted: 1/);
  await shows(app.testId(`step-butchered:${group.id}`), "Someone else recorded the butchering");
  await shows(app.testId(`step-lots:${group.id}`), "Waits for a step above");
  await app.shot("cutting-refused");
  await app.goto(groupPath(group, "/allocation"));
  await shows(app.testId(`heap-${memberships[0].id}`), "30.00 kg");
  assert.equal((await organizer.get(`/groups/${group.id}/allocations`)).lotsDrawn, false);

  const other = await server.groupAt("purchased");
  const phone = await openThenLoseSignal(open, other);
  await recordButchering(phone, "100");
  const operator = await server.signInOperator();
  await operator.post(`/groups/${other.group.id}/cancel`, { reason: "Sample reason" });
  await phone.goOnline();
  await phone.tap(/^Not accepted: 1/);
  await shows(phone.testId(`step-butchered:${other.group.id}`), "This group was cancelled");
});
