import assert from "node:assert/strict";
import { noticeTypes } from "../server/testing/suite.js";
import { e2e } from "./support/index.js";
import { allSent } from "./support/saved.js";

const slotsPath = ({ id }) => `/app/group/${id}/slots`;
const shareOf = (member, { id }) => member.get(`/memberships/${id}/fulfilment`);

async function tapAll(app, ...names) {
  for (const name of names) await app.tap(name);
}

e2e(
  "codes typed with no signal are checked later, and a wrong one is put right",
  async ({ server, open }) => {
    const [organizer, taker] = [
      await server.signIn("Sample Organizer"),
      await server.signIn("Sample Taker"),
    ];
    const people = [];
    for (const name of ["Almaz", "Dawit", "Henok"])
      people.push(await server.signIn(`Sample ${name}`));
    const { group, memberships } = await server.groupAt("ready", {
      organizer,
      members: [...people, "Sample Elder"],
      shares: [1, 1, 1, 1],
    });
    const codes = [];
    for (const [index, person] of people.entries())
      codes.push((await shareOf(person, memberships[index])).confirmationCode);
    codes[1] = codes[1] === "000000" ? "000001" : "000000";

    const app = await open(organizer, { path: slotsPath(group) });
    await app.see("Sample Elder");
    await app.goOffline();
    for (const [index, person] of people.entries()) {
      await app.tap(new RegExp(`^${person.user.displayName}`));
      await app.fill("Handover code", codes[index]);
      if (index === 0) await app.shot("offline-code");
      await app.tap("Hand over");
    }
    await tapAll(app, /^Sample Elder/, "They did not come", "Mark as missed");
    await app.see(/^Completed$/);
    await app.restart();
    await app.see(/^Completed$/);
    await app.see("Waiting to be sent: 4");
    await app.shot("offline-roster");

    await server.passOn(people[2], memberships[2], taker);
    await app.goOnline();
    await app.see("Not accepted: 2");
    await app.see(/^Ready$/);
    await app.shot("refused-roster");
    for (const told of [organizer, people[1], people[2], taker])
      assert.ok((await noticeTypes(told)).includes("handover_doubted"));
    assert.equal((await shareOf(people[0], memberships[0])).fulfilment.status, "handed_over");

    await app.tap(/^Not accepted/);
    await app.see("That is not this member's code.");
    await app.see("passed on to someone else");
    await app.shot("refused-steps");
    await app.tap("Put it right");
    await app.fill("Collected by", "Sample Son");
    await app.shot("by-name");
    await tapAll(app, "Hand over", /^Sample Taker/);
    await app.fill("Collected by", "Sample Henok");
    await app.tap("Hand over");
    await app.see(/^Completed$/);
    await app.gone("Not accepted");
    const { group: saved, fulfilment } = await shareOf(people[1], memberships[1]);
    assert.deepEqual([saved.status, fulfilment.collectedBy], ["completed", "Sample Son"]);
  },
);

e2e("a refused handover ends once a co-organizer has recorded it", async ({ server, open }) => {
  const [helper, dawit] = [
    await server.signIn("Sample Helper"),
    await server.signIn("Sample Dawit"),
  ];
  const { group, organizer, memberships } = await server.groupAt("ready", {
    organizer: await server.signIn(),
    members: [helper, dawit, "Sample Elder", "Sample Widow"],
    shares: [1, 1, 1, 1],
  });
  const [helpers, dawits, elders, widows] = memberships;
  await organizer.put(`/memberships/${helpers.id}/co-organizer`);
  const record = ({ id }, collectedBy) =>
    helper.post(`/memberships/${id}/handover`, { collectedBy });
  const { confirmationCode } = await shareOf(dawit, dawits);
  const { confirmationCode: rightCode } = await shareOf(helper, helpers);

  const app = await open(organizer, { path: slotsPath(group) });
  await app.see("Sample Elder");
  await app.goOffline();
  for (const [name, code] of [
    [/^Sample Helper/, rightCode],
    [/^Sample Dawit/, confirmationCode === "000000" ? "000001" : "000000"],
  ]) {
    await app.tap(name);
    await app.fill("Handover code", code);
    await app.tap("Hand over");
  }
  await tapAll(app, /^Sample Elder/, "Hand over", /^Sample Widow/, "Hand over");
  await app.see("Waiting to be sent: 4");
  await record(helpers, "Sample Helper");
  await record(elders, "sample elder");
  await record(widows, "Sample Nephew");

  await app.goOnline();
  await app.tap(/^Not accepted/);
  await app.testId(`step-handover:${widows.id}`).getByText("already been handed over").waitFor();
  await app.see("That is not this member's code.");
  for (const { id } of [helpers, elders])
    await app.testId(`step-handover:${id}`).waitFor({ state: "detached" });

  await record(dawits, "Sample Dawit");
  await app.gone("That is not this member's code.");
  await app.see("already been handed over");
});

e2e(
  "a co-organizer books, moves a slot, undoes missed and records a pickup",
  async ({ server, open }) => {
    const [helper, dawit, taker] = [
      await server.signIn("Sample Helper"),
      await server.signIn("Sample Dawit"),
      await server.signIn("Sample Taker"),
    ];
    const { group, organizer, memberships } = await server.groupAt("funded", {
      organizer: await server.signIn(),
      members: [helper, dawit, "Sample Elder"],
      terms: { deliveryFeeCents: 15_000 },
    });
    await organizer.put(`/memberships/${memberships[0].id}/co-organizer`);
    const slot = await server.addSlot(helper, group, { kind: "delivery" });
    const delivery = {
      kind: "delivery",
      slotId: slot.id,
      address: "Old road",
      phone: "0911000001",
    };
    await dawit.post("/fulfilments", { membershipId: memberships[1].id, ...delivery });
    await server.passOn(dawit, memberships[1], taker);

    const app = await open(helper, { path: slotsPath(group) });
    await app.see("No address yet");
    await tapAll(app, /^Sample Elder/, "Delivery", /^9:00–11:00/);
    await app.fill("Delivery address", "Sample lane 4");
    await app.fill("Phone", "0911000002");
    await app.shot("named-booking");
    await app.tap("Book delivery");
    await app.see("Booking for Sample Elder");
    await app.back();
    await app.see("2 of 10 booked");
    await tapAll(app, /^Correct slot/, /^Until/);
    await app.testId("time-12:00").click();
    await app.tap("Save slot");
    await app.see("2 bookings move with it");
    await app.shot("move-slot");
    await app.tap("Confirm");
    await app.see("Slot saved");
    await app.shot("roster-funded");
    await app.checkAccess();

    const phone = await open(taker, { path: `/app/membership/${memberships[1].id}/fulfilment` });
    await phone.see("Give the address and phone");
    await phone.see(/^9:00.*12:00/);
    await phone.shot("give-address");
    await phone.fill("Delivery address", "New road");
    await phone.tap("Book delivery");
    await phone.enabled("Change booking");

    const advance = (body) => organizer.post(`/groups/${group.id}/advance`, body);
    await advance({ to: "purchased", actualPriceCents: 3_000_000, liveWeightKg: 300 });
    await advance({ to: "butchered", meatKg: 99 });
    await advance({ to: "ready" });
    await app.restart();
    await app.tap(/^Sample Helper/);
    await app.see("This first handover locks the weights.");
    await app.shot("first-handover");
    await tapAll(
      app,
      "Hand over",
      /^Sample Elder/,
      "Hand over",
      /^Sample Taker/,
      "They did not come",
    );
    await app.see("Their slot has not ended yet");
    await app.shot("missed-early");
    await app.tap("Mark as missed");
    await app.see(/^Completed$/);
    await app.enabled("Add a slot");
    await tapAll(app, /^Sample Taker/, "Undo missed");
    await app.see("goes back from Completed to Ready");
    await app.tap("Undo missed");
    await app.see(/^Ready$/);
    await allSent(app);

    await app.tap(/^Sample Elder/);
    await app.shot("record-pickup");
    await app.tap("Record a pickup");
    await app.see("Pickup recorded");
    assert.equal((await shareOf(helper, memberships[2])).membership.refundDueCents, 15_000);
  },
);
