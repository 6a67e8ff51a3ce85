import assert from "node:assert/strict";
import { LIMITS } from "#rules";
import { e2e } from "./support/index.js";
import { joined, send } from "./support/paying.js";

e2e("a refused report says what the payer can do", async ({ server, open }) => {
  const { organizer, member, group, membership, payPath } = await joined(server);
  const other = await server.signIn("Sample Other");
  await server.pay(other, await server.join(other, group), { reference: "EA47CKG7T1" });
  await server.pay(organizer, membership, { amountCents: 100, reference: "EA47CKG7T2" });
  const app = await open(member, { path: payPath, notices: false });
  const report = async (reference) => {
    await app.fill("Reference", reference);
    await send(app);
  };

  await report("EA47CKG7T1");
  await app.see(/^This reference was already submitted\.$/);
  await app.see("If this transfer is yours, do not pay again.");
  await app.shot("reference-taken");
  await report("EA47CKG7T2");
  await app.see("This transfer is already counted for you.");

  for (let count = 0; count < LIMITS.pendingPaymentsPerBill; count += 1)
    await server.pay(member, membership, { amountCents: 100 });
  await report("EA47CKG7T3");
  await app.see("10 payments are already waiting.");
  await app.shot("too-many");
  await app.tap("See the payments");
  await app.see("EA47CKG7T2");
});

e2e("the agreement and Paid are brought up only where they hold", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await server.groupAt("open");
  const [, member] = members;
  const payPath = ({ id }) => `/app/pay?membershipId=${id}`;
  await server.confirm(organizer, await server.pay(member, memberships[1]));
  await organizer.patch(`/groups/${group.id}`, {
    agreementText: `${group.agreementText} Changed.`,
  });
  const app = await open(member, { path: payPath(memberships[1]) });
  await app.enabled("Done");
  assert.equal(await app.text("The agreement has changed").count(), 0);
  await app.tap("Report another payment");
  await app.enabled("Read the new agreement");

  const dearer = await server.groupAt("purchased", {
    members: [organizer, member],
    purchase: { actualPriceCents: 3_300_000 },
  });
  await app.goto(payPath(dearer.memberships[1]));
  await app.fill("Amount", "400");
  await app.see(/^This leaves 600\.00 ETB to pay\.$/);
  await app.goto(`/app/group/${dearer.group.id}`);
  await app.see("Sample Member 3");
  await app.reads(app.testId("page-content"), /Sample Member 3((?!Paid)[^])*Owes more/);
});
