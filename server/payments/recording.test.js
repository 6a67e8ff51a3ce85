import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { keyDigest } from "#rules";
import { holdKeys } from "../db/migrations/006-message-keys.js";
import { assertBooksBalance } from "../testing/books.js";
import { has, noticeTypes, refused, statusesOf, useServer } from "../testing/suite.js";

const server = useServer();
const newKey = () => `KEY${randomUUID().slice(0, 8).toUpperCase()}`;

/** An open group of the organizer, a member, a co-organizer and a named member, owing 10,000 each. */
async function scene(organizer) {
  const people = [
    organizer ?? (await server.signIn()),
    await server.signIn(),
    await server.signIn(),
  ];
  const made = await server.groupAt("open", {
    shares: [1, 1, 1, 1],
    terms: { targetPriceCents: 4_000_000 },
    members: [...people, "Sample Elder"],
  });
  const [own, share, helpersShare, named] = made.memberships;
  await made.organizer.put(`/memberships/${helpersShare.id}/co-organizer`);
  const send = (who, membership, more) =>
    who.try.post("/contributions", server.paymentFor(membership, { amountCents: 100, ...more }));
  const decide = (payment, verb, body) =>
    made.organizer.try.post(`/contributions/${payment.id}/${verb}`, body);
  return { ...made, member: people[1], helper: people[2], own, share, named, send, decide };
}
const fromMessage = (messageKey) => ({ messageKey, reference: undefined });

test("a payment by any method is recorded for any member, and labelled", async () => {
  const { group, organizer, helper, member, share, named } = await scene();
  const recorded = { status: "confirmed", recordedByConfirmer: true, receivedCents: 1_000_000 };
  has(await server.pay(organizer, share), recorded);
  has(await server.pay(helper, named, { method: "awash", ...fromMessage(newKey()) }), recorded);
  assert.equal((await noticeTypes(member))[0], "payment_confirmed");
  const { items } = await member.get(`/groups/${group.id}/statement`);
  assert.deepEqual(
    items.slice(0, 2).map(({ type, data }) => [type, data.method]),
    [
      ["payment_recorded", "awash"],
      ["payment_recorded", "telebirr"],
    ],
  );
  await assertBooksBalance(server.db, group.id);
});

test("only a confirmer's key stands in for a reference", async () => {
  const { organizer, member, own, share, send } = await scene();
  assert.ok((await send(organizer, share, { reference: undefined })).body.fields.reference);
  await refused(send(member, share, fromMessage(newKey())), 403, "forbidden");
  has((await send(organizer, own, fromMessage(newKey()))).body, { selfConfirmed: true });
});

test("a key counts once in all of an organizer's groups, whoever acts and however", async () => {
  const first = await scene();
  const { organizer, helper, member, share, named, send, decide } = await scene(first.organizer);
  const messageKey = newKey();
  const { body: counted } = await first.send(first.helper, first.named, fromMessage(messageKey));

  const report = await server.pay(member, share);
  await refused(send(helper, named, fromMessage(messageKey)), 409, "message_counted");
  await refused(decide(report, "confirm", { messageKey }), 409, "message_counted");
  const many = await organizer.post("/contributions/confirm", {
    items: [{ id: report.id, messageKey }],
  });
  assert.equal(many.items[0].error.code, "message_counted");
  has(await helper.get(`/groups/${share.groupId}/payments`), {
    countedElsewhere: [keyDigest(messageKey)],
  });
  const other = await scene();
  assert.equal(
    (await other.send(other.organizer, other.named, fromMessage(messageKey))).status,
    201,
  );

  await first.decide(counted, "reverse", { reason: "Wrong group" });
  assert.equal((await decide(report, "confirm", { messageKey })).status, 200);
});

test("of two groups that record one message at once, one does", async () => {
  const first = await scene();
  const groups = [first, await scene(first.organizer)];
  const body = fromMessage(newKey());
  assert.deepEqual(
    await statusesOf(groups.map(({ send, helper, named }) => send(helper, named, body))),
    [201, 409],
  );
});

test("a payment confirmed without its message still stands for its reference", async () => {
  const { organizer, member, share, named, send } = await scene();
  const { reference } = await server.confirm(organizer, await server.pay(member, share));
  await refused(send(organizer, named, fromMessage(reference)), 409, "message_counted");
});

test("a reference that is another payment's key does not count again without its message", async () => {
  const first = await scene();
  const second = await scene(first.organizer);
  const reference = newKey();
  const early = await server.pay(first.helper, first.memberships[2], { reference });
  const { body: counted } = await first.send(first.helper, first.named, fromMessage(reference));
  const late = await server.pay(second.member, second.share, { reference, method: "cbe" });

  for (const report of [early, late])
    await refused(first.decide(report, "confirm"), 409, "message_counted");
  const recorded = second.send(second.helper, second.named, { reference, method: "awash" });
  await refused(recorded, 409, "message_counted");
  has(await second.member.get(`/memberships/${second.share.id}`), { paidCents: 0 });

  assert.equal((await first.decide(early, "confirm", { messageKey: newKey() })).status, 200);
  await first.decide(counted, "reverse", { reason: "Wrong member" });
  assert.equal((await first.decide(late, "confirm")).status, 200);
});

test("of a message and a report of it that two groups count at once, one does", async () => {
  const first = await scene();
  const second = await scene(first.organizer);
  for (let round = 0; round < 5; round++) {
    const report = await server.pay(second.member, second.share, { amountCents: 100 });
    const replies = await Promise.all([
      first.send(first.helper, first.named, fromMessage(report.reference)),
      second.decide(report, "confirm"),
    ]);
    assert.equal(replies.filter(({ status }) => status < 300).length, 1);
  }
});

test("a member who reports what was recorded hears that it is counted, and nobody else does", async () => {
  const { organizer, helper, member, share, memberships, send } = await scene();
  const [reference, messageKey] = [newKey(), newKey()];
  await send(organizer, share, { reference, messageKey });
  for (const report of [{ reference }, { reference: messageKey, method: "cbe" }]) {
    has(await refused(send(member, share, report), 409, "duplicate_reference"), {
      message: "This reference was already submitted.",
      params: { counted: true },
    });
  }
  const stranger = await refused(
    send(helper, memberships[2], { reference }),
    409,
    "duplicate_reference",
  );
  assert.equal(stranger.params?.counted, undefined);
});

test("a message is tied to a payment that already counts, once", async () => {
  const { organizer, share, named, send, decide } = await scene();
  const { body: cash } = await send(organizer, share, { method: "cash" });
  const [alert, notice] = ["?alert.1", newKey()];
  for (const messageKey of [alert, notice, notice])
    has((await decide(cash, "confirm", { messageKey })).body, { messageKey });
  await refused(decide(cash, "confirm", { messageKey: newKey() }), 409, "already_decided");
  for (const messageKey of [alert, notice])
    await refused(send(organizer, named, fromMessage(messageKey)), 409, "message_counted");
  has(await organizer.get(`/memberships/${share.id}`), { paidCents: 100 });
});

test("a transfer recorded for the wrong member is reversed and recorded for the right one", async () => {
  const { organizer, member, share, named, send, decide } = await scene();
  const transfer = { reference: newKey(), messageKey: newKey() };
  const { body: wrong } = await send(organizer, share, transfer);
  await decide(wrong, "reverse", { reason: "Wrong member" });
  assert.equal((await send(organizer, named, transfer)).status, 201);
  const again = member.try.post(`/contributions/${wrong.id}/resubmit`, {});
  await refused(again, 409, "duplicate_reference");
});

test("several are recorded at once, each on its own, and sending them again changes nothing", async () => {
  const { group, organizer, share, named } = await scene();
  const items = [share, named, named].map((membership) =>
    server.paymentFor(membership, { id: randomUUID(), ...fromMessage(newKey()) }),
  );
  for (const attempt of ["first", "again"]) {
    const reply = await organizer.post("/contributions/record", { items });
    assert.deepEqual(
      reply.items.map(({ confirmed, error }) => confirmed || error.code),
      [true, true, "more_than_owed"],
      attempt,
    );
  }
  assert.equal((await organizer.get(`/groups/${group.id}/payments`)).items.length, 2);
});

test("a CBE token collides with what version 0.1.0 stored for it", async () => {
  const { member, helper, share, memberships, send } = await scene();
  for (const [stored, token] of [
    ["FHCXSAMPLE0002ABCD", "fHCxSample0002aBcD"],
    ["MBRECIEPT.CBE.COM.ET/FHCXSAMPLE0003ABCD", "fHCxSample0003aBcD"],
  ]) {
    const { body } = await send(member, share, { method: "cbe" });
    await server.db
      .updateTable("contributions")
      .set({ reference: stored })
      .where("id", "=", body.id)
      .execute();
    for (const reference of [token, `https://mbreciept.cbe.com.et/${token}`]) {
      const report = send(helper, memberships[2], { method: "cbe", reference });
      await refused(report, 409, "duplicate_reference");
    }
  }
});

test("keys that version 0.1.0 stored are held after the upgrade, also one stored twice", async () => {
  const { organizer, share, named, send } = await scene();
  for (const membership of [share, named]) {
    const { body } = await send(organizer, membership);
    await server.db
      .updateTable("contributions")
      .set({ messageKey: "#gc6a33" })
      .where("id", "=", body.id)
      .execute();
  }
  await server.db.deleteFrom("messageKeys").execute();
  await holdKeys(server.db);
  await refused(send(organizer, named, fromMessage("#gc6a33")), 409, "message_counted");
});
