import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { eventually } from "./support/eventually.js";
import { e2e } from "./support/index.js";
import { openGroup, paymentsPath } from "./support/payments.js";
import { wasToasted } from "./support/toasts.js";

const balance = (client, { id }) => client.get(`/memberships/${id}`);

e2e(
  "acceptance check 6: Confirm makes the member Paid and the group Funded, and members are told",
  async ({ server, open }) => {
    const { group, organizer, members, memberships } = await openGroup(server, 3);
    for (const n of [0, 1])
      await server.confirm(organizer, await server.pay(members[n], memberships[n]));
    await server.pay(members[2], memberships[2]);
    const member = await open(members[1], { path: "/app/notices", notices: true });
    await member.see("was confirmed");

    const app = await open(organizer, { path: paymentsPath(group) });
    await app.see("Paid in full; funds the group");
    await app.checkAccess();
    await app.tap("Confirm");
    await app.tap("Confirm payment");
    await eventually(async () => assert.ok(await wasToasted(member.page, /funded/i)));
    await member
      .role("button", /Sample Genna ox/)
      .filter({ hasText: /funded/i })
      .first()
      .waitFor();

    await app.see("Nothing to confirm");
    await app.tap(/^Members/);
    await app.control(/Sample Chaltu.*Paid/).waitFor();
    assert.equal((await balance(members[2], memberships[2])).status, "paid");
    assert.equal((await organizer.get(`/groups/${group.id}`)).status, "funded");
  },
);

e2e("5,000 is claimed and 4,985 arrived; another claim is rejected", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await openGroup(server, 3);
  await server.pay(members[1], memberships[1]);
  const app = await open(organizer, { path: paymentsPath(group) });
  await app.tap("Confirm");
  await app.tap("A different amount arrived");
  await app.fill("Amount that arrived", "4,985");
  await app.see("15.00 ETB still owed");
  await app.tap("Confirm payment");
  await app.see("Say why the amount differs.");
  await app.tap("A fee was taken");
  await app.checkAccess();
  await app.tap("Confirm payment");
  await app.see("Nothing to confirm");
  const { remainingCents, contributions } = await balance(members[1], memberships[1]);
  const [{ amountCents, receivedCents, note }] = contributions;
  assert.deepEqual(
    [remainingCents, amountCents, receivedCents, note],
    [1500, 500_000, 498_500, "A fee was taken"],
  );

  const claim = await server.pay(members[2], memberships[2]);
  await app.tap("Reject");
  await app.tap("Reject payment");
  await app.see("Fill this in.");
  assert.equal((await organizer.get(`/contributions/${claim.id}`)).status, "pending");
  await app.tap("Nothing arrived");
  await app.tap("Reject payment");
  await app.see("Nothing to confirm");
  assert.equal((await organizer.get(`/contributions/${claim.id}`)).rejectReason, "Nothing arrived");
});

e2e(
  "a claim corrected while its sheet is open is not confirmed unseen",
  async ({ server, open }) => {
    const { group, organizer, members, memberships } = await openGroup(server, 3);
    const claim = await server.pay(members[1], memberships[1], { amountCents: 100_000 });
    const app = await open(organizer, { path: paymentsPath(group) });
    await app.tap("Confirm");
    // The correction lands between the tap and the server, where no notice can give warning.
    const correctFirst = async (route) => {
      await members[1].post(`/contributions/${claim.id}/resubmit`, { amountCents: 500_000 });
      await route.fallback();
    };
    await app.page.route("**/confirm", correctFirst, { times: 1 });
    await app.tap("Confirm payment");
    await app.see("Sample Bekele has changed this payment");
    await app.see("It is now 5,000.00 ETB");
    await app.disabled("Confirm payment");
    await app.shot("payments-changed");
    assert.equal((await balance(members[1], memberships[1])).paidCents, 0);

    await app.tap("Review the change");
    await app.tap("Confirm payment");
    await app.see("Nothing to confirm");
    assert.equal((await balance(members[1], memberships[1])).paidCents, 500_000);
  },
);

e2e("an overpayment is refunded in two parts, and one is voided", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await openGroup(server, 3);
  await server.pay(members[1], memberships[1], { amountCents: 550_000 });
  const app = await open(organizer, { path: paymentsPath(group) });
  await app.see("Paid in full; 500.00 ETB too much, to refund");
  await app.tap("Confirm");
  await app.tap("Confirm payment");
  await app.tap("No, it is due back");
  await app.tap("See refunds due");
  await app.see("Paid too much");

  await app.tap("Record refund");
  await app.fill("Amount", "500.01");
  await app.fill("Reference", "RFD0000001");
  await app.tap("Mark as refunded");
  await app.see(/more than the 500\.00/);
  await app.fill("Amount", "200");
  await app.see("300.00 ETB will still be due.");
  await app.loseNextReply("POST", "/refunds");
  await app.tap("Mark as refunded");
  await app.tap("Retry");
  await app.see("300.00 ETB to 1 person");

  await app.tap("Record refund");
  await app.fill("Reference", "RFD0000002");
  await app.tap("Mark as refunded");
  await app.see("Nothing more is due.");
  const { status, refundDueCents, refunds } = await balance(members[1], memberships[1]);
  assert.deepEqual([status, refundDueCents, refunds.length], ["paid", 0, 2]);

  await app.tap(/Sample Bekele.*200\.00/);
  await app.see("RFD0000001");
  await app.tap("Void this refund");
  await app.tap("The transfer failed");
  await app.tap("Void refund");
  await app.see("200.00 ETB to 1 person");
});

e2e("a cancellation lists exactly who is owed what", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await openGroup(server, 5);
  const paid = { 1: 500_000, 2: 200_000, 3: 550_000 };
  for (const [n, amountCents] of Object.entries(paid))
    await server.confirm(organizer, await server.pay(members[n], memberships[n], { amountCents }));
  await server.pay(members[4], memberships[4], { amountCents: 100_000 });
  await organizer.post(`/groups/${group.id}/cancel`, { reason: "The ox was sold" });

  const app = await open(organizer, { path: paymentsPath(group) });
  await app.see("Nothing is owed; 1,000.00 ETB to refund");
  await app.tap("Confirm");
  await app.tap("Confirm payment");
  await app.tap("See refunds due");
  await app.see("13,500.00 ETB to 4 people");
  const owed = { 1: "5,000.00", 2: "2,000.00", 3: "5,500.00", 4: "1,000.00" };
  for (const [n, amount] of Object.entries(owed)) {
    const row = new RegExp(`${members[n].user.displayName}\\s+Group cancelled\\s+${amount} ETB`);
    await app.reads(app.testId(`refund-due-${memberships[n].id}`), row);
  }
  await app.checkAccess();
});

e2e("a reversal says what it undoes, and reopens a funded group", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await server.groupAt("funded");
  const app = await open(organizer, { path: paymentsPath(group) });
  await app.tap("Decided");
  await app.tap(/Sample Member 2/);
  await app.tap("Reverse");
  await app.see("Sample Member 2 will owe 10,000.00 ETB.");
  await app.see("The group goes back from Funded to Open.");
  await app.tap("Confirmed by mistake");
  await app.shot("payments-reverse");
  await app.tap("Reverse payment");
  await app.control(/Sample Member 2.*Reversed/).waitFor();
  const after = await balance(members[1], memberships[1]);
  assert.deepEqual([after.status, after.group.status], ["joined", "open"]);
});

e2e("a member is reminded, pays part in cash, and is released", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await openGroup(server, 3);
  const app = await open(organizer, { path: paymentsPath(group) });
  await app.tap("See who owes");
  await app.tap("Remind 2 members who owe");
  await app.see("Copied");
  const reminder = await app.clipboard();
  for (const part of ["Sample Chaltu: 5,000.00 ETB", "telebirr: 0900000000", `/group/${group.id}`])
    assert.ok(reminder.includes(part), reminder);
  await app.checkAccess();

  await app.tap(/Sample Bekele/);
  await app.tap("Record a payment");
  await app.fill("Amount", "2000");
  await app.see("3,000.00 ETB still owed");
  await app.tap("Record payment");
  await app.control(/Cash.*2,000\.00 ETB/).waitFor();
  await app.checkAccess();

  await app.tap("Manage the share");
  await app.tap("Release from the group");
  await app.see("You will owe them");
  await app.tap("Did not pay in time");
  await app.tap("Release");
  await app.see("Sample Bekele was released");
  await app.goto(`${paymentsPath(group)}/member/${memberships[1].id}`);
  await app.enabled("Record refund");
  const after = await balance(members[1], memberships[1]);
  assert.deepEqual([after.status, after.refundDueCents], ["withdrawn", 200_000]);

  await app.goOffline();
  await app.disabled("Record refund");
});

e2e(
  "the export keeps its byte-order mark, Amharic and formulas as text",
  async ({ server, open }) => {
    const { group, organizer } = await server.groupAt("funded", {
      terms: { title: "የገና ቅርጫ" },
      members: [await server.signIn(), await server.signIn("=1+1")],
    });
    const app = await open(organizer, { path: paymentsPath(group) });
    const [download] = await Promise.all([
      app.page.waitForEvent("download"),
      app.tap("Export CSV"),
    ]);
    const bytes = await readFile(await download.path());
    assert.deepEqual([...bytes.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
    assert.match(bytes.toString(), /,'=1\+1,payment,telebirr,.*,የገና ቅርጫ/);
    assert.match(download.suggestedFilename(), /^kircha-.*\.csv$/);
  },
);
