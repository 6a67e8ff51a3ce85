import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { LIMITS } from "#rules";
import { assertBooksBalance } from "../testing/books.js";
import { has, refused, statusesOf, useServer } from "../testing/suite.js";
import { multipart, picture } from "../testing/uploads.js";

const server = useServer();
const REASON = { reason: "A private reason" };
const photo = async () => multipart(await picture().jpeg().toBuffer());
const act = (client, verb, { id }, body) => client.try.post(`/contributions/${id}/${verb}`, body);
const lastNotice = async (client) => (await client.get("/notices")).items[0];

/** An open group of three shares of 10,000 birr. `member` holds the second. */
async function scene(options) {
  const { group, organizer, members, memberships } = await server.groupAt("open", options);
  const [member, share] = [members[1], memberships[1]];
  return {
    group,
    organizer,
    members,
    memberships,
    member,
    share,
    pay: (more) => server.pay(member, share, { amountCents: 100, ...more }),
    tryPay: (more) => member.try.post("/contributions", server.paymentFor(share, more)),
    bill: () => organizer.get(`/memberships/${share.id}`),
    csv: () => organizer.get(`/groups/${group.id}/ledger.csv`),
  };
}

test("ten payments can wait at once, however they get there; recorded ones are exempt", async () => {
  const { organizer, member, share, pay, tryPay, bill } = await scene();
  const rejected = await pay();
  await act(organizer, "reject", rejected, REASON);
  const body = server.paymentFor(share, { id: randomUUID() });
  await member.post("/contributions", body);
  const statuses = await statusesOf(Array.from({ length: 11 }, () => tryPay()));
  assert.deepEqual(statuses, [...Array(9).fill(201), 409, 409]);
  await refused(tryPay(), 409, "too_many_pending");
  await refused(act(member, "resubmit", rejected, {}), 409, "too_many_pending");
  await member.post("/contributions", body);
  has(await server.pay(organizer, share, { method: "cash" }), { status: "confirmed" });
  has(await bill(), { pendingCount: 10 });
});

test("a bill takes 200 reports in all, which cannot push real ones off the first page", async () => {
  const { group, organizer, members, memberships, member, share, pay, tryPay } = await scene();
  const confirmed = await server.confirm(organizer, await server.pay(organizer, memberships[0]));
  const waiting = await server.pay(members[2], memberships[2]);
  server.clock.advance(1000);
  await organizer.post(`/memberships/${share.id}/release`, REASON);
  for (let made = 1; made < LIMITS.paymentsPerBill; made += 1)
    await act(member, "retract", await pay());
  const last = await pay();
  await refused(tryPay(), 409, "too_many_payments");
  await server.pay(organizer, share, { method: "cash" });
  const { items } = await organizer.get(`/groups/${group.id}/payments?limit=3`);
  assert.deepEqual(
    items.map(({ id }) => id),
    [waiting.id, last.id, confirmed.id],
  );
});

test("a bill that is already over its quota opens, comes last, and can be worked down", async () => {
  const { group, organizer, members, memberships, member, share, pay, tryPay } = await scene();
  const real = await server.confirm(organizer, await server.pay(members[2], memberships[2]));
  server.clock.advance(1000);
  const { id } = await pay();
  const row = await server.db
    .selectFrom("contributions")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  const flood = Array.from({ length: 19 }, (_, n) => ({
    ...row,
    id: randomUUID(),
    reference: `FLOOD${n}`,
  }));
  await server.db.insertInto("contributions").values(flood).execute();
  const sums = { pendingCount: 20, pendingCents: 2000, reportedCount: 20 };
  await server.db.updateTable("memberships").set(sums).where("id", "=", share.id).execute();

  assert.equal((await organizer.get(`/groups/${group.id}/payments`)).items[0].id, real.id);
  await refused(tryPay(), 409, "too_many_pending");
  assert.equal((await act(organizer, "reject", flood[0], REASON)).status, 200);
  assert.equal((await act(member, "retract", flood[1])).status, 200);
  await assertBooksBalance(server.db, group.id);
});

test("editing one payment over and over does not defeat its rejection", async () => {
  const { organizer, member, pay } = await scene();
  const payment = await pay();
  for (let edit = 1; edit <= LIMITS.editsPerPayment; edit += 1)
    assert.equal((await act(member, "resubmit", payment, { amountCents: edit })).status, 200);
  await refused(act(member, "resubmit", payment, { amountCents: 99 }), 409, "too_many_edits");
  await act(organizer, "reject", payment, { ...REASON, version: LIMITS.editsPerPayment + 1 });
  await refused(act(member, "resubmit", payment, {}), 409, "too_many_edits");
});

test("a payment taken back loses its photo, unless it was ever confirmed", async () => {
  const { organizer, member, pay, csv } = await scene();
  const [never, once, reversed] = [await pay(), await pay(), await pay()];
  for (const { id } of [never, once])
    await member.post(`/contributions/${id}/receipt`, ...(await photo()));
  for (const payment of [once, reversed])
    await act(organizer, "reverse", await server.confirm(organizer, payment), REASON);
  await act(member, "resubmit", once, {});
  has((await act(member, "retract", never)).body, { receiptUrl: null, status: "rejected" });
  await act(member, "retract", once);

  const receipts = [never, once].map(({ id }) => member.try.get(`/contributions/${id}/receipt`));
  assert.deepEqual(
    (await Promise.all(receipts)).map(({ status }) => status),
    [404, 200],
  );
  const again = member.try.post(`/contributions/${never.id}/receipt`, ...(await photo()));
  await refused(again, 409, "claim_retracted");
  assert.match(await csv(), new RegExp(`${never.reference},1.00,taken back,`));
  assert.match(await csv(), new RegExp(`${reversed.reference},1.00,reversed,`));
  has(await member.get(`/contributions/${reversed.id}`), { status: "rejected" });
});

test("a rejected payment needs fixing only until the bill is paid without it", async () => {
  const { group, organizer, members, memberships, member, pay, bill } = await scene();
  const old = await pay({ amountCents: 1_000_000 });
  await act(organizer, "reject", old, REASON);
  has(await bill(), { toFixCount: 1 });
  for (const [index, share] of memberships.entries())
    await server.confirm(organizer, await server.pay(members[index], share));
  await organizer.patch(`/groups/${group.id}`, { expectedPriceCents: 3_300_000 });
  has(await bill(), { toFixCount: 0, rejectedCount: 1, remainingCents: 100_000 });

  await act(organizer, "reject", await pay(), REASON);
  await act(member, "retract", old);
  has(await bill(), { toFixCount: 1 });
});

for (const wasConfirmed of [false, true]) {
  test(`a freed reference of a ${wasConfirmed ? "confirmed" : "pending"} payment is told, shown, and stays freed`, async () => {
    const { organizer, members, memberships, member, pay, tryPay, bill, csv } = await scene();
    const [payment, other] = [await pay(), await pay()];
    const { reference } = payment;
    if (wasConfirmed) await server.confirm(organizer, payment);
    await act(await server.signInOperator(), "free", payment, REASON);
    for (const told of [member, organizer]) {
      const { type, data } = await lastNotice(told);
      has({ type, ...data }, { type: "reference_freed", stillCounts: wasConfirmed, ...REASON });
    }
    has(await member.get(`/contributions/${payment.id}`), { freedReason: REASON.reason });
    has(await bill(), { paidCents: wasConfirmed ? 100 : 0 });
    assert.match(await csv(), /freed by staff/);

    if (wasConfirmed) await act(organizer, "reverse", payment, REASON);
    has(await bill(), { toFixCount: 0 });
    await refused(act(member, "resubmit", payment, {}), 409, "reference_freed");
    await refused(act(member, "resubmit", other, { reference }), 409, "reference_freed");
    for (const method of ["telebirr", "cbe"])
      await refused(tryPay({ reference, method }), 409, "reference_freed");
    has(await server.pay(members[2], memberships[2], { reference }), { status: "pending" });
  });
}

test("those who run the group act for a named member's payments, and the export labels them", async () => {
  const organizer = await server.signIn("Sample Abel");
  const { group, members, memberships, share, csv } = await scene({
    members: [organizer, "Sample Elder"],
  });
  await organizer.put(`/memberships/${memberships[2].id}/co-organizer`);
  const coOrganizer = members[2];
  const payment = await server.pay(coOrganizer, share, { method: "cash" });
  await act(organizer, "reverse", payment, REASON);
  await refused(act(await server.signIn(), "retract", payment), 403, "forbidden");
  assert.equal((await act(coOrganizer, "retract", payment)).status, 200);
  const { items, members: lines } = await organizer.get(`/groups/${group.id}/statement`);
  has(items[0], { actorName: coOrganizer.user.displayName, subjectName: "Sample Elder" });
  has(lines[1], { isNamed: true });
  assert.match(await csv(), /Sample Elder,payment,cash,.*added by the organizer \| recorded/);
});

test("a share's earlier payments stay their payer's, on every route and in later news", async () => {
  const { group, organizer, member: former, share, pay, csv } = await scene();
  const giver = former.user.displayName;
  const secret = (n) => ({ reference: `PRIVATEREF${n}` });
  const [waiting, doubtful, rejected] = [
    await pay(secret(1)),
    await pay(secret(2)),
    await pay(secret(3)),
  ];
  await former.post(`/contributions/${waiting.id}/receipt`, ...(await photo()));
  await act(organizer, "reject", rejected, REASON);
  await server.confirm(organizer, await pay({ ...secret(4), amountCents: 1_000_500 }));
  const refund = await organizer.post(
    "/refunds",
    server.paymentFor(share, { ...secret(5), amountCents: 500 }),
  );
  const heir = await server.signIn("Sample Heir");
  await server.passOn(former, share, heir);

  for (const holder of [former, heir]) {
    for (const verb of ["resubmit", "retract"])
      await refused(act(holder, verb, waiting, {}), 403, "forbidden");
    await refused(
      holder.try.post(`/contributions/${doubtful.id}/receipt`, ...(await photo())),
      403,
      "forbidden",
    );
  }
  await server.confirm(organizer, waiting, { receivedCents: 99, note: "A private note" });
  await organizer.post(`/refunds/${refund.id}/void`, REASON);
  await act(await server.signInOperator(), "free", waiting, REASON);
  await act(organizer, "reject", doubtful, REASON);
  has((await lastNotice(former)).data, { amountCents: 100, ...REASON });
  const news = (await heir.get("/notices")).items.slice(0, 4);
  assert.deepEqual(
    news.map(({ type, data }) => [type, data.formerHolder]),
    ["payment_rejected", "reference_freed", "refund_voided", "payment_confirmed"].map((type) => [
      type,
      giver,
    ]),
  );

  for (const url of [`/contributions/${waiting.id}`, `/contributions/${waiting.id}/receipt`]) {
    await refused(heir.try.get(url), 403, "forbidden");
    assert.deepEqual(await statusesOf([former.try.get(url), organizer.try.get(url)]), [200, 200]);
  }
  const [bill, statement] = [`/memberships/${share.id}`, `/groups/${group.id}/statement`];
  for (const url of [bill, `${bill}/earlier-payments`, statement, "/notices"])
    assert.doesNotMatch(JSON.stringify(await heir.get(url)), /private/i, url);
  has(await heir.get(bill), { paidCents: 1_000_599, toFixCount: 0 });
  has((await heir.get(statement)).items[0], { type: "payment_rejected", subjectName: giver });
  const passedOn = async (person) => (await person.get("/groups?mine=true&past=true")).passedOn;
  assert.deepEqual(await passedOn(former), [{ membershipId: share.id, title: group.title }]);
  assert.deepEqual(await passedOn(heir), []);
  const kept = await former.get(`${bill}/earlier-payments`);
  assert.equal(JSON.stringify(kept).match(/PRIVATEREF/g).length, 5);
  assert.match(
    await csv(),
    new RegExp(`${giver},payment,telebirr,PRIVATEREF2,.*held by Sample Heir`),
  );
  await assertBooksBalance(server.db, group.id);
});
