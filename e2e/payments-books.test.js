import assert from "node:assert/strict";
import { e2e } from "./support/index.js";
import { paymentsPath } from "./support/payments.js";

const billOf = (client, { id }) => client.get(`/memberships/${id}`);
const minePath = ({ id }) => `/app/membership/${id}/payments`;
const REASON = { reason: "Not in my messages" };

async function family(server, stage, options) {
  const members = [];
  for (const name of ["Abel", "Dawit", "Hana"]) members.push(await server.signIn(`Sample ${name}`));
  return server.groupAt(stage, {
    members: [...members, "እማማ አልማዝ"],
    shares: [1, 1, 1, 1],
    terms: { targetPriceCents: 4_800_000 },
    ...options,
  });
}

/** Looks at screens in Amharic, which must be as accessible as in English. */
async function lookInAmharic(open, client, paths) {
  const app = await open(client, { language: "am" });
  for (const [name, path] of Object.entries(paths)) {
    await app.goto(path);
    await app.loaded();
    await app.checkAccess();
    await app.shot(`am-${name}`);
  }
  return app;
}

e2e(
  "a son's transfer pays for his mother, is voided, and is moved by him",
  async ({ server, open }) => {
    const { group, organizer, members, memberships } = await family(server, "open");
    const [, his, hanas, hers] = memberships;
    await server.pay(members[1], his, { amountCents: 2_400_000 });
    const app = await open(organizer, { path: paymentsPath(group) });
    await app.tap("Confirm");
    await app.tap("Confirm payment");
    await app.see("Is the rest for someone else?");
    await app.tap(/^For whom/);
    assert.equal(await app.control(/Sample Abel/).count(), 0);
    await app.tap(/እማማ አልማዝ/);
    await app.shot("move-offer");
    await app.checkAccess();
    await app.loseNextReply("POST", `/memberships/${his.id}/move`);
    await app.tap("Move the money");
    await app.tap("Retry");
    await app.tap(/^Members/);
    await app.control(/እማማ አልማዝ.*Added by the organizer.*Paid/).waitFor();
    await app.shot("members");
    assert.equal((await billOf(organizer, hers)).moves.length, 1);

    await app.tap(/^Refunds/);
    await app.tap("Void this move");
    await app.tap("Recorded by mistake");
    await app.shot("move-void");
    await app.tap("Void move");
    await app.see("12,000.00 ETB to 1 person");
    await app.shot("refunds");

    const son = await open(members[1], { path: minePath(his) });
    await son.tap(/^Pay for another share/);
    await son.tap(/^For whom/);
    await son.tap(/Sample Hana/);
    await son.fill("Amount", "12,000.01");
    await son.tap("Move the money");
    await son.see(/more than the 12,000\.00/);
    await son.fill("Amount", "5000");
    await son.tap("Move the money");
    await son.see(/Moved to other shares: 5,000\.00/);
    await son.shot("moved");
    assert.equal((await billOf(organizer, hanas)).remainingCents, 700_000);

    const hana = await open(members[2], { path: "/app/notices", unread: true });
    await hana.tap(/5,000\.00 ETB from Sample Dawit was moved to your share/);
    await hana.see("Sample Dawit to Sample Hana");

    const amharic = await lookInAmharic(open, organizer, {
      named: minePath(hers),
      refunds: `${paymentsPath(group)}?tab=refunds`,
    });
    await amharic.tap("ለሌላ ድርሻ ክፈል");
    await amharic.shot("am-move");
  },
);

e2e(
  "the books follow the market, from an expected price to a late bill",
  async ({ server, open }) => {
    const { group, organizer, members, memberships } = await family(server, "funded");
    const [url, progress] = [`/groups/${group.id}`, `/app/group/${group.id}/progress`];
    const owed = async () => (await billOf(organizer, memberships[1])).remainingCents;
    const app = await open(organizer, { path: progress });
    await app.tap(/^Ask for more before buying/);
    await app.fill("Expected price", "40,000");
    await app.tap("Tell the members");
    await app.see("Enter more than the 48,000.00 ETB");
    await app.fill("Expected price", "56,000");
    await app.see("Each share adds 2,000.00 ETB.");
    await app.shot("expected");
    await app.checkAccess();
    await app.tap("Tell the members");
    await app.see("Expected: 56,000.00 ETB");
    await app.shot("purchase");
    assert.equal(await owed(), 200_000);
    const statement = `/app/group/${group.id}/statement`;
    await lookInAmharic(open, organizer, { purchase: progress, expected: statement });

    await app.fill("Actual price", "53,000");
    await app.fill("Live weight", "312.250");
    await app.tap("The hide");
    await app.fill("Amount of income 1", "1,000");
    await app.tap("Record the purchase");
    await app.see("Use at most two decimals.");
    await app.fill("Live weight", "312.25");
    await app.tap("Record the purchase");
    await app.see("This replaces the top-up that was asked for.");
    await app.shot("purchase-review");
    await app.tap("Confirm");
    await app.enabled("Record the butchering");
    assert.equal(await owed(), 100_000);

    await app.goto(progress);
    await app.tap("Correct live weight");
    await app.fill("Live weight", "320");
    await app.back();
    await app.tap("Correct live weight");
    await app.see("Not saved yet");
    await app.tap("Save the correction");
    await app.see(/^320\.00 kg$/);

    await organizer.post(`${url}/advance`, { to: "butchered", meatKg: 140 });
    await organizer.post(`${url}/advance`, { to: "ready" });
    for (const { id } of memberships)
      await organizer.post(`/memberships/${id}/handover`, { collectedBy: "Sample Son" });
    await app.goto(progress);
    await app.see("Weights cannot change after the first handover.");
    assert.equal(await app.control(/^Correct (live )?weight/).count(), 0);
    await app.shot("recorded");
    await app.tap("Correct prices");
    await app.field("Actual price").waitFor();
    assert.equal(await app.field("Live weight").count(), 0);
    await app.tap("Butcher");
    await app.fill("Amount of cost 1", "2,000");
    await app.tap("Save the correction");
    await app.tap("Confirm");
    await app.see("Corrected. Members are told.");
    assert.equal(await owed(), 150_000);

    const member = await open(members[1], { path: "/app/notices", unread: true });
    await member.see("You now have 1,500.00 ETB to pay.");
    await member.shot("notices");
    await member.goto(statement);
    await member.see("The hide");
    await member.shot("statement");
    await member.tap("History");
    await member.see("Costs: from nothing to Butcher 2,000.00 ETB");
    await member.shot("history");
    await lookInAmharic(open, organizer, { recorded: progress, statement });
  },
);

e2e(
  "an earlier holder keeps their payments, and a late cancellation promises no refund",
  async ({ server, open }) => {
    const { group, organizer, members, memberships } = await family(server, "ready");
    const [, share] = memberships;
    const waiting = await server.pay(members[1], share, {
      amountCents: 5000,
      reference: "PRIVATEREF",
    });
    const heir = await server.signIn("Sample Heir");
    await server.passOn(members[1], share, heir);

    const app = await open(heir, { path: minePath(share) });
    await app.see("From Sample Dawit, who held the share then.");
    assert.equal(await app.control(/^(Edit|Take back|Add receipt|Copy Reference)$/).count(), 0);
    await app.shot("inherited");
    await organizer.post(`/contributions/${waiting.id}/reject`, REASON);
    const former = await open(members[1], { path: "/app/notices", unread: true });
    await former.tap(/50\.00 ETB was rejected.*Reason/);
    await former.see("This share is not yours now");
    await former.control("Copy Reference").first().waitFor();
    await former.see(REASON.reason);
    await former.see("The organizer's reason");
    await former.checkAccess();
    await former.shot("earlier");

    await organizer.post(`/memberships/${share.id}/handover`, { collectedBy: "Sample Son" });
    await (await server.signInOperator()).post(`/groups/${group.id}/cancel`, REASON);
    await app.see("You collected your meat before that.");
    await app.gone("Refund due to you");
    await app.shot("collected");
    await app.goto(`/app/group/${group.id}`);
    await app.see("Paid before the cancellation");
    await app.gone("due back to you");
    await app.tap(/^My share/);
    await app.role("heading", "My share").waitFor();
    await app.loaded();
    assert.equal(await app.text("Refund due").count(), 0);
    const statement = `/app/group/${group.id}/statement`;
    await app.goto(statement);
    await app.see("Meat handed over to");
    await app.reads(app.testId("page-content"), /Spent\s+48,000\.00/);
    await app.shot("cancelled");
    await lookInAmharic(open, heir, { collected: minePath(share), cancelled: statement });
  },
);
