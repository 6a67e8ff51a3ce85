import assert from "node:assert/strict";
import { e2e } from "./support/index.js";

const bookingPath = ({ id }) => `/app/membership/${id}/fulfilment`;
const slotsPath = ({ id }) => `/app/group/${id}/slots`;
const bookingOf = (member, { id }) => member.get(`/memberships/${id}/fulfilment`);

const book = (member, { id }, slot, more) =>
  member.post("/fulfilments", { membershipId: id, kind: slot.kind, slotId: slot.id, ...more });

async function handOver(app, name, code) {
  await app.tap(new RegExp(`^${name}`));
  await app.fill("Handover code", code);
  await app.tap("Hand over");
}

e2e("acceptance check 8: a third member is refused a slot for two", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await server.groupAt("ready");
  const slot = await server.addSlot(organizer, group, { capacity: 2 });
  const later = { start: "2027-01-05T11:00:00Z", end: "2027-01-05T13:00:00Z" };
  const spare = await server.addSlot(organizer, group, later);
  await book(members[0], memberships[0], slot);
  await book(members[1], memberships[1], slot);

  const app = await open(members[2], { path: bookingPath(memberships[2]) });
  await app.tap(/^9:00–11:00/);
  await app.see("Slot full");
  const answer = app.page.waitForResponse((reply) => reply.url().endsWith("/fulfilments"));
  await app.tap("Book pickup");
  assert.equal((await answer).status(), 409);
  await app.see("Slot full");
  await app.shot("slot-full");
  await app.checkAccess();
  assert.equal((await bookingOf(members[2], memberships[2])).fulfilment, null);

  await app.tap(/^2:00–4:00/);
  await app.gone("Slot full");
  await app.tap("Book pickup");
  await app.enabled("Change booking");
  assert.equal((await bookingOf(members[2], memberships[2])).fulfilment.slotId, spare.id);
});

e2e("acceptance check 12: codes hand over and complete the group", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await server.groupAt("ready");
  const slot = await server.addSlot(organizer, group);
  for (const [index, member] of members.entries()) await book(member, memberships[index], slot);
  const phone = await open(members[1], { path: bookingPath(memberships[1]) });
  const shown = await phone.testId("handover-code").textContent();

  const app = await open(organizer, { path: slotsPath(group) });
  await handOver(app, "Sample Member 2", shown === "000000" ? "000001" : "000000");
  await app.see("That is not this member's code. Tries left: 4.");
  await app.shot("wrong-code");
  await app.fill("Handover code", shown);
  await app.tap("Hand over");
  await app.see("Handed over to Sample Member 2");
  const first = await bookingOf(members[1], memberships[1]);
  assert.equal(first.fulfilment.status, "handed_over");
  assert.equal(first.group.status, "ready");

  for (const index of [0, 2]) {
    const { confirmationCode } = await bookingOf(members[index], memberships[index]);
    await handOver(app, `Sample Member ${index + 1}`, confirmationCode);
    await app.page.getByRole("dialog").waitFor({ state: "detached" });
  }
  await app.see(/^Completed$/);
  assert.equal((await organizer.get(`/groups/${group.id}`)).status, "completed");
  await phone.restart();
  await phone.see("Your meat was handed over");
  await phone.shot("received");
});

e2e("the organizer adds and removes slots in Addis Ababa time", async ({ server, open }) => {
  const { group, organizer } = await server.groupAt("purchased");
  const app = await open(organizer, { path: slotsPath(group), timezoneId: "America/Los_Angeles" });
  await app.see("No slots yet");
  await app.tap("Add a slot");
  await app.tap("Delivery");
  await app.tap(/^Day/);
  await app.testId("day-2027-01-07").click();
  await app.tap(/^From/);
  await app.testId("time-10:00").click();
  await app.enabled(/^Until: 12:00/);
  await app.tap(/^Until/);
  await app.testId("time-09:00").click();
  await app.fill("Places", "4");
  await app.tap("Save slot");
  await app.see("The end must come after the start.");
  await app.shot("add-slot");
  await app.tap(/^Until/);
  await app.testId("time-11:30").click();
  await app.tap("Save slot");
  await app.see("0 of 4 booked");
  const [slot] = (await organizer.get(`/groups/${group.id}/roster`)).slots;
  assert.deepEqual(
    [slot.kind, slot.start, slot.end],
    ["delivery", "2027-01-07T07:00:00.000Z", "2027-01-07T08:30:00.000Z"],
  );

  await app.tap(/^Remove slot/);
  await app.tap("Remove slot");
  await app.see("No slots yet");
});

e2e("a booking moves the fee, and its code shows offline", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await server.groupAt("ready", {
    terms: { deliveryFeeCents: 15_000 },
  });
  await server.addSlot(organizer, group);
  await server.addSlot(organizer, group, { kind: "delivery" });
  const app = await open(members[1], { path: bookingPath(memberships[1]) });
  await app.tap("Pickup");
  await app.see("Pickup takes the 150.00 ETB delivery fee off");
  await app.tap(/^9:00–11:00/);
  await app.tap("Book pickup");
  await app.tap("Confirm");
  await app.see("150.00 ETB is due back to you");

  await app.tap("Change booking");
  await app.tap("Delivery");
  await app.see("Delivery adds a fee of 150.00 ETB");
  await app.fill("Phone", "0911");
  await app.tap("Book delivery");
  await app.see("Choose a time.");
  await app.see("Enter a phone number of 9 to 13 digits.");
  await app.tap(/^9:00–11:00/);
  await app.fill("Delivery address", "Sample street 12, Bole");
  await app.fill("Phone", "0911 00 00 01");
  await app.shot("delivery");
  await app.tap("Book delivery");
  await app.shot("fee-summary");
  await app.tap("Confirm");
  await app.see("+251 911 000 001");
  await app.gone("due back to you");

  await app.goOffline();
  await app.restart();
  await app.see("Offline — showing saved data");
  const { confirmationCode } = await bookingOf(members[1], memberships[1]);
  assert.equal(await app.testId("handover-code").textContent(), confirmationCode);
  await app.disabled("Change booking");
  await app.shot("code-offline");
  await app.checkAccess();
});

e2e("a member who never booked is marked missed and collects later", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await server.groupAt("ready", {
    purchase: { costs: [{ label: "Butcher", amountCents: 90_000 }] },
  });
  const slot = await server.addSlot(organizer, group, { kind: "delivery" });
  await book(members[1], memberships[1], slot, { address: "Sample street", phone: "0911000001" });
  const codeOf = async (n) => (await bookingOf(members[n], memberships[n])).confirmationCode;

  const app = await open(organizer, { path: slotsPath(group) });
  await app.see(/Heap \d · 33.33 kg\sSample street\s\+251 911 000 001/);
  await app.see("Still owes 300.00 ETB");
  await app.shot("roster");
  await app.checkAccess();
  for (const index of [0, 1]) {
    await handOver(app, `Sample Member ${index + 1}`, await codeOf(index));
    await app.see(`Handed over to Sample Member ${index + 1}`);
  }
  await app.tap(/^Sample Member 3/);
  await app.shot("handover");
  await app.tap("They did not come");
  await app.tap("Mark as missed");
  await app.see(/^Completed$/);

  const phone = await open(members[2], { path: bookingPath(memberships[2]) });
  await phone.see("You can still collect with your code.");
  await phone.see("You still owe 300.00 ETB");
  await phone.shot("missed");
  await handOver(app, "Sample Member 3", await codeOf(2));
  await app.see("Handed over to Sample Member 3");
  assert.equal((await bookingOf(members[2], memberships[2])).fulfilment.status, "handed_over");
});
