import assert from "node:assert/strict";
import { eventually } from "./support/eventually.js";
import { e2e } from "./support/index.js";

const at = (group, rest = "") => ({ path: `/app/group/${group.id}${rest}` });
const scrollHeight = (app) =>
  app.page
    .getByTestId("page-content")
    .last()
    .evaluate((node) => node.querySelector("[tabindex]").scrollHeight);

e2e("a private group with a day is repeated, named members and all", async ({ server, open }) => {
  const [sara, abel] = [await server.signIn("Sample Sara"), await server.signIn("Sample Abel")];
  const earlier = await server.groupAt("completed", {
    members: [sara, abel, "Sample Elder"],
    shares: [1, 1, 2],
  });
  const app = await open(sara, at(earlier.group));
  await app.tap("Tell the group");
  await app.see("Copied");
  assert.match(await app.clipboard(), /ተጠናቋል[^]*is completed[^]*\/app\/group\//);

  await app.tap("Repeat this group");
  await app.see("Next you add, by name: Sample Elder.");
  await app.shot("repeat");
  await app.fill("Title", "Sample Fasika ox");
  await app.tap(/^People with the link/);
  await app.shot("create-listing");
  await app.tap(/^Closing date/);
  await app.testId("day-2027-01-07").click();
  await app.tap(/^Slaughter day/);
  await app.testId("day-2027-01-09").click();
  await app.tap(/^Slaughter time/);
  await app.testId("time-05:30").click();
  await app.fill(/^Phone to call/, "0911 000 222");
  await app.shot("create-day");
  await app.tap("Save");
  await app.role("checkbox", /heard/).waitFor();
  await app.back();
  await app.tap(/^Add members by name/);
  await app.role("checkbox", /heard/).click();
  await app.tap(/^Add/);
  await app.tap("Confirm");
  await app.enabled("Invite people");
  await app.see("Added by the organizer");

  const [group] = (await sara.get("/groups?mine=true")).items;
  assert.deepEqual(
    [group.slaughterAt, group.sharesTaken, group.targetPriceCents],
    ["2027-01-09T02:30:00.000Z", 2, 3_000_000],
  );
  assert.deepEqual((await abel.get("/groups")).items, []);
  const invited = await open(abel, { path: "/app/notices" });
  await invited.tap(/A new group follows/);
  for (const text of [
    "Slaughter: Sat 9 Jan",
    /911.?000.?222/,
    "Sample pickup point",
    "Sample Organizer",
  ])
    await invited.see(text);
  await invited.enabled("Join");
});

e2e(
  "an edit saves only what was seen, and names what could not change",
  async ({ server, open }) => {
    const [sara, abel] = [await server.signIn("Sample Sara"), await server.signIn("Sample Abel")];
    const group = await server.createGroup(sara, { shareCount: 2 });
    const saved = () => sara.get(`/groups/${group.id}`);
    const app = await open(sara, { ...at(group), notices: false });
    await app.tap("Edit group");
    await app.fill("telebirr phone number", "0900000009");
    await app.back();
    await app.restart();
    await app.tap("Edit group");
    await app.fill("Title", "Sample new title");
    await app.tap("Save");
    await app.see("Organizer console");
    assert.deepEqual((await saved()).receivingAccounts, group.receivingAccounts);

    await app.tap("Edit group");
    await app.fill("Target price", "40,000");
    await app.fill("telebirr phone number", "0900000009");
    await app.tap("Save");
    await app.see("Was: 0900000000");
    await app.shot("edit-accounts");
    const share = await server.join(abel, group);
    await app.tap("Change the accounts");
    await app.enabled("Drop my change to: Target price");
    await app.tap("Save");
    await app.see("Not saved. This could not change: Target price.");
    await app.shot("edit-blocked");
    await app.tap("Drop my change to: Target price");
    await app.tap("Save");
    await app.tap("Change the accounts");
    await app.see("Organizer console");
    assert.equal((await saved()).receivingAccounts.telebirr, "0900000009");

    const named = await server.addNamed(sara, group);
    await app.tap("Edit group");
    await app.fill("Agreement text", "Sample agreement: bring a bag.");
    await app.tap("The members added by name have heard this change");
    await app.shot("edit-heard");
    await app.tap("Save");
    await app.enabled("Publish");
    for (const bill of [share, named])
      await server.pay(sara, bill, { method: "cash", reference: undefined });
    await app.tap("Publish");
    await app.see("The agreement cannot change once the group is funded.");
    await app.enabled("Drop my change to: Agreement text");
    assert.equal((await saved()).agreementVersion, 1);
  },
);

e2e("once funded, the day and the booking lead, whatever went before", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await server.groupAt("open", {
    shares: Array(12).fill(1),
    terms: { slaughterAt: "2027-01-07T03:00:00Z", contactPhone: "0911000222" },
  });
  const [member, share] = [members[1], memberships[1]];
  const { id } = await server.pay(member, share);
  await organizer.post(`/contributions/${id}/reject`, { reason: "It has not arrived" });
  await server.confirm(organizer, await server.pay(member, share));
  const edited = await organizer.patch(`/groups/${group.id}`, { agreementText: "Second." });
  for (const [index, person] of members.entries()) {
    if (person === member) continue;
    const { agreementVersionHash } = edited;
    await person.post(`/memberships/${memberships[index].id}/accept`, { agreementVersionHash });
    await server.confirm(organizer, await server.pay(person, memberships[index]));
  }
  const slot = await server.addSlot(organizer, group);
  await member.post("/fulfilments", { membershipId: share.id, kind: "pickup", slotId: slot.id });

  const app = await open(member, { notices: false });
  for (const text of ["Slaughter: Thu 7 Jan", "Your pickup: Tue 5 Jan", "30,000.00 ETB collected"])
    await app.see(text);
  await app.tap(/Sample Genna ox/);
  await app.role("link", /911.?000.?222/).waitFor();
  await app.enabled("Set preferences");
  await app.gone("Review the new agreement");
  await eventually(async () => {
    const height = await scrollHeight(app);
    assert.ok(height > 740 && height < 1300, `${height} px`);
  });

  const purchase = { to: "purchased", actualPriceCents: 3_600_000, liveWeightKg: 300 };
  await organizer.post(`/groups/${group.id}/advance`, purchase);
  await app.tap("Review the new agreement");
  await app.tap("I accept");
  await app.tap("Accept the new version");
  await app.see("500.00 ETB left to pay");
  await app.gone("Check the rejected payment");
});

e2e("Cancel counts the refund of someone who withdrew", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await server.groupAt("open");
  await server.confirm(organizer, await server.pay(members[1], memberships[1]));
  const half = await server.pay(members[2], memberships[2], { amountCents: 500_000 });
  await server.confirm(organizer, half);
  await members[2].post(`/memberships/${memberships[2].id}/withdraw`);
  const app = await open(organizer, at(group));
  await app.tap("Cancel the group");
  await app.see("To refund");
  await app.reads(app.page.getByRole("dialog"), /To refund\s+15,000.00 ETB/);
});

e2e(
  "an operator is told what was spent and handed over before cancelling",
  async ({ server, open }) => {
    const { group, organizer, members, memberships } = await server.groupAt("ready");
    const { id } = memberships[1];
    const { confirmationCode } = await members[1].get(`/memberships/${id}/fulfilment`);
    await organizer.post(`/memberships/${id}/handover`, { code: confirmationCode });
    const app = await open(await server.signInOperator(), { path: "/app/operator?tab=groups" });
    await app.tap(/^Cancel the group/);
    await app.see("some members have their meat");
    await app.reads(
      app.page.getByRole("dialog"),
      /Already spent\s+30,000.00 ETB\s+Meat handed over to\s+1 member/,
    );
    await app.shot("cancel-after-handover");
    assert.equal((await organizer.get(`/groups/${group.id}`)).status, "ready");
  },
);

e2e("the city search finds a city by any spelling, in either script", async ({ server, open }) => {
  await server.createGroup(await server.signIn(), { title: "Sample Sebeta ox", city: "Sebeta" });
  const app = await open(await server.signIn(), { path: "/app/discover" });
  const search = (text) => app.page.getByRole("dialog").getByRole("textbox").fill(text);
  await app.tap(/^City/);
  await search("ባህር");
  await app.enabled(/^Bahir Dar/);
  await search("ሃዋ");
  await app.enabled(/^Hawassa/);
  await search("ሰበታ");
  await app.tap(/ሰበታ|Sebeta/);
  await app.see("Sample Sebeta ox");
});
