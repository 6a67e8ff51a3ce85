import assert from "node:assert/strict";
import { e2e } from "./support/index.js";
import { openGroup, paymentsPath, receivedMessage } from "./support/treasury.js";

e2e("ten claims are matched and confirmed in three taps", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await openGroup(server, 10);
  const inbox = [];
  for (const [n, member] of members.entries()) {
    const reference = `DLS${n}CK${n}7T${n}`;
    await server.pay(member, memberships[n], { reference });
    inbox.push(receivedMessage("5,000.00", reference));
  }
  const app = await open(organizer, { path: paymentsPath(group) });
  await app.see("Sample");
  await app.setClipboard(inbox.join("\n"));
  const sent = [];
  app.page.on("request", (request) => sent.push(`${request.url()} ${request.postData()}`));
  await app.page.evaluate(() => {
    window.taps = 0;
    document.addEventListener("pointerdown", () => (window.taps += 1), true);
  });

  await app.tap(/^Match my messages/);
  await app.see("Never use a forwarded message.");
  await app.tap("Paste messages");
  await app.see("50,000.00 ETB · 10 members paid in full · funds the group");
  await app.shot("treasury-ten");
  await app.tap("Confirm 10 exact matches");
  await app.see("Already confirmed (10)");
  await app.shot("treasury-ten-done");

  assert.equal(await app.page.evaluate(() => window.taps), 3);
  assert.equal((await organizer.get(`/groups/${group.id}`)).status, "funded");
  const saved = await app.page.evaluate(() => JSON.stringify({ ...localStorage }));
  assert.match(saved, /DLS0CK07T0/);
  assert.doesNotMatch([saved, ...sent].join(), /23,918|E-Money/);
});

e2e("only exact matches are confirmed together; the rest get a look", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await openGroup(server, 6);
  const claim = (n, reference, amountCents = 500_000) =>
    server.pay(members[n], memberships[n], { reference, amountCents });
  await server.confirm(organizer, await claim(0, "DLA1QW8ZX4"));
  await claim(1, "DLB2ER7CV5");
  await claim(2, "DLC3TY6BN6");
  await claim(3, "DLD4UO5MA7", 300_000);
  await claim(4, "DLE5PA4SD8", 120_000);
  const app = await open(organizer, { path: `${paymentsPath(group)}/match` });
  await app.see("4 claims are waiting");

  await app.page.evaluate(() => {
    const refuse = () => Promise.reject(new DOMException("Denied", "NotAllowedError"));
    Object.assign(navigator.clipboard, { read: refuse, readText: refuse });
  });
  await app.tap("Paste messages");
  await app.see("Nothing could be read from the clipboard.");
  await app.tap("Paste by hand");
  await app.fill("Messages", "See you on Sunday");
  await app.tap("Match");
  await app.see("There is no payment message in that text.");
  const inbox = [
    ["5,000.00", "DLA1QW8ZX4"],
    ["5,000.00", "DLB2ER7CV5"],
    ["4,985.00", "DLC3TY6BN6"],
    ["3,000.00", "DLD4U05MA7"],
    ["777.00", "DLZ9HJ3KF2"],
  ];
  await app.fill("Messages", inbox.map((each) => receivedMessage(...each)).join("\n"));
  await app.tap("Match");
  await app.see("Your message says 4,985.00 ETB arrived.");
  await app.see("almost this reference: DLD4U05MA7");
  await app.see("None of the messages fits this claim.");
  await app.see("Money nobody claimed (1)");
  await app.checkAccess();

  await app.tap("Confirm 1 exact match");
  await app.gone("Exact matches");
  await app.tap("Confirm");
  assert.equal(await app.field("Amount that arrived").inputValue(), "4985.00");
  await app.tap("Confirm payment");
  await app.gone("Amount differs");
  const { members: balances } = await organizer.get(`/groups/${group.id}/payments`);
  const paid = memberships.map(({ id }) => balances.find((each) => each.id === id).paidCents);
  assert.deepEqual(paid, [500_000, 500_000, 498_500, 0, 0, 0]);
});
