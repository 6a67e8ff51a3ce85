import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { has, noticeTypes, refused, statusesOf, useServer } from "../testing/suite.js";

const server = useServer();
const REASON = { reason: "Not in my account" };

/** A group, seen from its second member. */
async function scene(stage = "open", options) {
  const made = await server.groupAt(stage, options);
  const [member, membership] = [made.members[1], made.memberships[1]];
  const pay = (more) => server.pay(member, membership, more);
  return {
    ...made,
    member,
    membership,
    pay,
    tryPay: (more) => member.try.post("/contributions", server.paymentFor(membership, more)),
    paid: async (amountCents) => server.confirm(made.organizer, await pay({ amountCents })),
    decide: (claim, verb, body) =>
      made.organizer.try.post(`/contributions/${claim.id}/${verb}`, body),
    amend: (claim, verb, body) => member.try.post(`/contributions/${claim.id}/${verb}`, body),
    refund: (amountCents, more) =>
      made.organizer.try.post("/refunds", server.paymentFor(membership, { amountCents, ...more })),
    balance: () => member.get(`/memberships/${membership.id}`),
    status: async () => (await made.organizer.get(`/groups/${made.group.id}`)).status,
  };
}

test("one santim short is not Paid", async () => {
  const { paid, balance } = await scene("open", { terms: { shareCount: 7 } });
  await paid(428_571);
  has(await balance(), { status: "joined", owedCents: 428_572, remainingCents: 1 });
  await paid(1);
  has(await balance(), { status: "paid", remainingCents: 0 });
});

test("5,000 claimed and 4,985 arrived", async () => {
  const { pay, decide, balance } = await scene("open", { terms: { targetPriceCents: 1_500_000 } });
  const { body } = await decide(await pay(), "confirm", {
    receivedCents: 498_500,
    note: "Bank fee",
  });
  has(body, { amountCents: 500_000, receivedCents: 498_500, note: "Bank fee" });
  has(await balance(), { status: "joined", remainingCents: 1500, pendingCents: 0 });
});

test("simultaneous confirmations of the last payments fund the group once", async () => {
  for (let round = 0; round < 5; round += 1) {
    const { organizer, members, memberships, status } = await scene("open", {
      shares: [1, 1, 1, 1, 1],
    });
    const claims = await Promise.all(
      members.map((member, index) => server.pay(member, memberships[index])),
    );
    await Promise.all(claims.map((claim) => server.confirm(organizer, claim)));
    assert.equal(await status(), "funded");
    for (const member of members)
      assert.equal((await noticeTypes(member)).filter((type) => type === "group_funded").length, 1);
  }
});

test("Pay, Confirm and Refund sent twice at once have one effect", async () => {
  const { tryPay, decide, refund, balance } = await scene();
  const twice = (send) => statusesOf([send(), send()]);
  const claim = { id: randomUUID(), amountCents: 1_200_000, reference: "TWICE00001" };
  assert.deepEqual(await twice(() => tryPay(claim)), [201, 201]);
  assert.deepEqual(await twice(() => decide(claim, "confirm")), [200, 200]);
  const back = { id: randomUUID(), reference: "BACK000001" };
  assert.deepEqual(await twice(() => refund(50_000, back)), [201, 201]);
  has(await balance(), { status: "paid", paidCents: 1_150_000, refundDueCents: 150_000 });
  await refused(refund(150_001), 409, "refund_too_large");
  await refused(tryPay({ ...claim, amountCents: 5 }), 409, "id_reused");
});

test("a reference is one reference in any spelling and any group", async () => {
  const [first, second] = [await scene(), await scene()];
  await first.pay({ method: "cbe", reference: "FT26083DVCLV" });
  for (const reference of [
    " ft26083 dvclv ",
    "https://apps.cbe.com.et:100/?id=FT26083DVCLV46661136",
  ]) {
    const { message } = await refused(
      second.tryPay({ method: "cbe", reference }),
      409,
      "duplicate_reference",
    );
    assert.equal(message, "This reference was already submitted.");
  }
  assert.deepEqual((await second.balance()).contributions, []);

  const elsewhere = await second.pay({ method: "telebirr", reference: "FT26083DVCLV" });
  assert.deepEqual((await second.organizer.get(`/contributions/${elsewhere.id}`)).flags, [
    "other_method",
  ]);
  assert.equal((await second.member.get(`/contributions/${elsewhere.id}`)).flags, undefined);
});

test("references are measured after normalising, and cash needs none", async () => {
  const { pay, tryPay } = await scene();
  for (const reference of ["a b c", "x".repeat(41), undefined]) {
    assert.ok((await refused(tryPay({ reference }), 400, "invalid")).fields.reference);
  }
  await refused(tryPay({ method: "mpesa" }), 400, "method_not_accepted");
  assert.match((await pay({ method: "cash", reference: undefined })).reference, /^CASH-/);
});

test("money sent by a method that was then dropped can still be reported", async () => {
  const { group, organizer, pay, balance } = await scene();
  await organizer.patch(`/groups/${group.id}`, { acceptedMethods: ["cbe"] });
  has((await balance()).payee, { acceptedMethods: ["cbe"], formerMethods: ["telebirr", "cash"] });
  has(await pay({ method: "telebirr" }), { status: "pending" });
});

test("late money does not make a refunded member of a cancelled group Paid again", async () => {
  const { group, organizer, paid, refund, balance } = await scene("funded");
  await organizer.post(`/groups/${group.id}/cancel`, REASON);
  await refund(1_000_000);
  await paid(500);
  has(await balance(), { status: "joined", refundDueCents: 500 });
});

test("a rejected claim is corrected, and a decision on the old figures is refused", async () => {
  const { pay, tryPay, decide, amend, member } = await scene();
  const [claim, other] = [await pay(), await pay()];
  await refused(decide(claim, "reject", { reason: " " }), 400, "invalid");
  await decide(claim, "reject", REASON);
  assert.equal((await noticeTypes(member))[0], "payment_rejected");
  await refused(decide(claim, "confirm"), 409, "already_decided");
  await refused(tryPay({ reference: claim.reference }), 409, "duplicate_reference");
  await refused(
    amend(claim, "resubmit", { reference: other.reference }),
    409,
    "duplicate_reference",
  );

  await amend(claim, "resubmit", { amountCents: 900_000 });
  has((await amend(claim, "resubmit", { amountCents: 900_000 })).body, {
    id: claim.id,
    status: "pending",
    version: 2,
  });
  for (const body of [{}, { version: 1 }])
    await refused(decide(claim, "confirm", body), 409, "claim_changed");
  has((await decide(claim, "confirm", { version: 2 })).body, { receivedCents: 900_000 });
});

test("retracting frees the reference, and its reuse is flagged", async () => {
  const { pay, decide, amend, organizer } = await scene();
  const claim = await pay();
  const { body } = await amend(claim, "retract");
  assert.ok(body.status === "rejected" && body.retractedAt);
  await refused(decide(claim, "confirm"), 409, "claim_retracted");
  await refused(amend(claim, "resubmit"), 409, "claim_retracted");
  const again = await pay({ reference: claim.reference });
  assert.deepEqual((await organizer.get(`/contributions/${again.id}`)).flags, ["reused"]);
});

test("an operator frees a reference that someone else claimed", async () => {
  const [wrong, right, operator] = [await scene(), await scene(), await server.signInOperator()];
  const { reference } = await wrong.pay();
  const [claim] = (await operator.get(`/references?reference=${reference.toLowerCase()}`)).items;
  await operator.post(`/contributions/${claim.id}/free`, { reason: "It is another member's" });
  has(await wrong.balance(), { pendingCents: 0 });
  has(await right.pay({ reference }), { status: "pending" });
});

test("a reversal undoes Funded before the purchase, and is a debt after it", async () => {
  for (const [stage, groupStatus, status] of [
    ["funded", "open", "joined"],
    ["completed", "completed", "paid"],
  ]) {
    const made = await scene(stage);
    await made.decide((await made.balance()).contributions[0], "reverse", REASON);
    has(await made.balance(), { status, remainingCents: 1_000_000 });
    await made.paid(1);
    assert.equal(await made.status(), groupStatus);
  }
});

test("a payment confirmed after cancellation is a refund due", async () => {
  const { group, organizer, pay, decide, refund, balance, status } = await scene();
  const claim = await pay();
  await organizer.post(`/groups/${group.id}/cancel`, REASON);
  has((await decide(claim, "confirm")).body, { refundDue: true });
  has(await balance(), { status: "joined", refundDueCents: 1_000_000 });
  assert.equal(await status(), "cancelled");

  const { body } = await refund(1_000_000);
  has(await balance(), { status: "refunded" });
  await organizer.post(`/refunds/${body.id}/void`, { reason: "It bounced" });
  has(await balance(), { status: "joined", refundDueCents: 1_000_000 });
});

test("one refund transfer is recorded once, whatever ids it comes with", async () => {
  const { group, organizer, pay, decide, refund, balance } = await scene();
  await decide(await pay(), "confirm");
  await organizer.post(`/groups/${group.id}/cancel`, REASON);
  const send = (reference) => refund(300_000, { reference });
  const replies = await Promise.all([send("RFD0000001"), send(" rfd 0000001")]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);
  has(await balance(), { refundDueCents: 700_000 });

  const { body } = replies.find(({ status }) => status === 201);
  await organizer.post(`/refunds/${body.id}/void`, REASON);
  has(await send("RFD0000001"), { status: 201 });
});

test("cancelling lists exactly what full, partial and over-payers are owed", async () => {
  const { group, organizer, members, memberships } = await scene("open", {
    terms: { deliveryFeeCents: 5000 },
  });
  const amounts = [1_005_000, 200_000, 1_500_000];
  for (const [index, amountCents] of amounts.entries()) {
    await server.confirm(
      organizer,
      await server.pay(members[index], memberships[index], { amountCents }),
    );
  }
  await organizer.post(`/groups/${group.id}/cancel`, REASON);
  const owed = (await organizer.get(`/groups/${group.id}/payments`)).members;
  assert.deepEqual(
    owed.map((member) => member.refundDueCents),
    amounts,
  );
});

test("pay, withdraw, get it back and rejoin: nothing counts as paid", async () => {
  const { group, member, membership, paid, refund } = await scene();
  await paid(200_000);
  has(await member.post(`/memberships/${membership.id}/withdraw`), {
    status: "withdrawn",
    refundDueCents: 200_000,
  });
  await assert.rejects(server.join(member, group), /refund_first/);
  await refund(200_000);
  has(await server.join(member, group), {
    id: membership.id,
    status: "joined",
    paidCents: 0,
    remainingCents: 1_000_000,
  });
});

test("the delivery fee counts towards Paid while Open, and is only a charge later", async () => {
  const { organizer, member, membership, members, memberships, paid, status } = await scene(
    "open",
    { terms: { deliveryFeeCents: 5000 } },
  );
  for (const index of [0, 2])
    await server.confirm(organizer, await server.pay(members[index], memberships[index]));
  await paid(1_000_000);
  const choose = (collection) => member.patch(`/memberships/${membership.id}`, { collection });
  has(await choose("pickup"), { status: "paid", remainingCents: 0 });
  has(await choose("delivery"), { status: "paid", remainingCents: 5000 });
  assert.equal(await status(), "funded");
});

test("members see recorded cash and self-confirmation as such, but not references", async () => {
  const { group, organizer, members, membership, memberships } = await scene();
  has(await server.pay(organizer, membership, { method: "cash" }), {
    status: "confirmed",
    recordedByConfirmer: true,
  });
  await server.confirm(organizer, await server.pay(organizer, memberships[0]));
  const { items, totals } = await members[2].get(`/groups/${group.id}/statement`);
  assert.deepEqual(
    items.slice(0, 3).map(({ type }) => type),
    ["payment_confirmed", "payment_submitted", "cash_recorded"],
  );
  has(items[0].data, { selfConfirmed: true, reference: undefined });
  has(totals, { confirmedCents: 2_000_000, heldCents: 2_000_000, remainingCents: 1_000_000 });
});

test("confirming many skips a claim that has changed", async () => {
  const { organizer, pay, amend } = await scene();
  const claims = [await pay({ amountCents: 100 }), await pay({ amountCents: 200 })];
  await amend(claims[0], "resubmit", { amountCents: 100_000 });
  const { items } = await organizer.post("/contributions/confirm", {
    items: claims.map(({ id, version }) => ({ id, version })),
  });
  assert.deepEqual(
    items.map(({ confirmed }) => confirmed),
    [false, true],
  );
});

test("the export keeps Amharic, and names and references stay text", async () => {
  const members = [await server.signIn("አበበ"), await server.signIn("=1+1")];
  const { group, organizer, pay, decide, refund } = await scene("open", {
    members,
    terms: { title: "የገና ቅርጫ" },
  });
  await decide(await pay({ amountCents: 1_000_050, reference: "061221114531538" }), "confirm");
  await refund(50, { reference: "CSVBACK001" });
  const { raw, headers } = await organizer.try.get(`/groups/${group.id}/ledger.csv`);
  assert.equal(headers["content-type"], "text/csv; charset=utf-8");
  assert.deepEqual(raw.toString().split("\r\n"), [
    "\ufeffdate,member,kind,method,reference,amount,status,claimed,note,group",
    "2027-01-04 09:00,'=1+1,payment,telebirr,'061221114531538,10000.50,confirmed,10000.50,,የገና ቅርጫ",
    "2027-01-04 09:00,'=1+1,refund,telebirr,CSVBACK001,0.50,refunded,,,የገና ቅርጫ",
    "",
  ]);
});

test("a payer is told when another amount arrived, and only the confirmer sees the message's key", async () => {
  const { organizer, members, memberships } = await server.groupAt("open");
  const claim = await server.pay(members[1], memberships[1], { amountCents: 500_000 });
  const decision = { receivedCents: 498_500, note: "A fee", messageKey: "EA00000001" };
  assert.equal((await server.confirm(organizer, claim, decision)).messageKey, "EA00000001");
  assert.equal((await members[1].get(`/contributions/${claim.id}`)).messageKey, undefined);
  const [{ data }] = (await members[1].get("/notices")).items;
  assert.deepEqual([data.amountCents, data.claimedCents, data.reason], [498_500, 500_000, "A fee"]);
});

test("only the organizer may report cash where none is accepted", async () => {
  const { members, memberships } = await server.groupAt("open", {
    terms: { acceptedMethods: ["telebirr"] },
  });
  const inCash = (seat) =>
    members[seat].try.post(
      "/contributions",
      server.paymentFor(memberships[seat], { method: "cash" }),
    );
  assert.deepEqual([(await inCash(0)).status, (await inCash(1)).status], [201, 400]);
});
