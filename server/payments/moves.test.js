import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { assertBooksBalance } from "../testing/books.js";
import { has, noticeTypes, refused, statusesOf, useServer } from "../testing/suite.js";

const server = useServer();
const SHARE = 1_200_000;
const REASON = { reason: "Sample reason" };

/** The organizer's, a son's, his mother's and a named elder's share. The son has paid for two. */
async function sonPaysTwice() {
  const people = ["Sample Abel", "Sample Son", "Sample Mother"].map((name) => server.signIn(name));
  const [organizer, son, mother] = await Promise.all(people);
  const { group, memberships } = await server.groupAt("open", {
    members: [organizer, son, mother, "Sample Elder"],
    shares: [1, 1, 1, 1],
    terms: { targetPriceCents: 4 * SHARE },
  });
  const [own, his, hers, elders] = memberships;
  const reported = await server.pay(son, his, { amountCents: 2 * SHARE });
  const payment = await server.confirm(organizer, reported);
  const move = (by, to, more, from = his) =>
    by.try.post(`/memberships/${from.id}/move`, {
      toMembershipId: to.id,
      amountCents: SHARE,
      ...more,
    });
  const bill = ({ id }) => organizer.get(`/memberships/${id}`);
  return { group, organizer, son, mother, own, his, hers, elders, payment, move, bill };
}

test("a son's transfer pays for his mother too, once, and everyone concerned sees it", async () => {
  const { group, organizer, son, mother, his, hers, move, bill } = await sonPaysTwice();
  const id = randomUUID();
  const [first, retry] = [await move(son, hers, { id }), await move(son, hers, { id })];
  assert.deepEqual([first.status, retry.body], [201, first.body]);
  for (const share of [his, hers])
    has(await bill(share), {
      status: "paid",
      paidCents: SHARE,
      refundDueCents: 0,
      moves: [first.body],
    });

  const [notice] = (await mother.get("/notices")).items;
  assert.equal(notice.type, "money_received");
  has(notice.data, { membershipId: hers.id, name: "Sample Son", amountCents: SHARE });
  assert.equal((await noticeTypes(organizer))[0], "money_moved");
  const { items, totals } = await mother.get(`/groups/${group.id}/statement`);
  has(items[0], { type: "money_moved", actorName: "Sample Son", subjectName: "Sample Son" });
  has(totals, { confirmedCents: 2 * SHARE, refundedCents: 0, heldCents: 2 * SHARE });
  const csv = await organizer.get(`/groups/${group.id}/ledger.csv`);
  assert.match(csv, /Sample Son,move out,,,12000.00,moved,,to Sample Mother/);
  assert.match(csv, /Sample Mother,move in,,,12000.00,moved,,from Sample Son/);
});

test("only what is due back moves, to another current share that owes it", async () => {
  const { group, organizer, son, mother, own, his, hers, elders, move } = await sonPaysTwice();
  const elsewhere = (await server.groupAt("open")).memberships[0];
  await refused(move(mother, hers), 403, "forbidden");
  await refused(move(organizer, own), 409, "move_to_own_share");
  await refused(move(son, his), 409, "cannot_move_there");
  await refused(move(son, elsewhere), 409, "cannot_move_there");
  await refused(move(son, hers, { amountCents: SHARE + 1 }), 409, "refund_too_large");
  await server.confirm(organizer, await server.pay(mother, hers, { amountCents: 1 }));
  await refused(move(son, hers), 409, "move_too_large");
  await organizer.post(`/memberships/${elders.id}/withdraw`);
  await refused(move(son, elders), 409, "cannot_move_there");
  await organizer.post(`/groups/${group.id}/cancel`, REASON);
  await refused(move(son, hers, { amountCents: 1 }), 409, "wrong_stage");
});

test("the organizer acts for a named member, but never takes their money", async () => {
  const { organizer, own, hers, elders, move } = await sonPaysTwice();
  await server.pay(organizer, elders, { method: "cash", amountCents: 2 * SHARE });
  await refused(move(organizer, own, {}, elders), 409, "move_to_own_share");
  assert.equal((await move(organizer, hers, {}, elders)).status, 201);
});

test("the same money moved twice at once goes to one share", async () => {
  const { group, organizer, son, hers, elders, move } = await sonPaysTwice();
  assert.deepEqual(await statusesOf([move(son, hers), move(organizer, elders)]), [201, 409]);
  await assertBooksBalance(server.db, group.id);
});

test("voiding a move gives the money back, and tells both", async () => {
  const { organizer, son, mother, his, hers, move, bill } = await sonPaysTwice();
  const url = `/moves/${(await move(son, hers)).body.id}/void`;
  await refused(son.try.post(url, REASON), 403, "forbidden");
  await organizer.post(url, REASON);
  has(await organizer.post(url, REASON), { voidReason: REASON.reason });
  has(await bill(his), { refundDueCents: SHARE });
  has(await bill(hers), { status: "joined", remainingCents: SHARE });
  assert.equal((await noticeTypes(son))[0], "move_voided");
  assert.equal((await noticeTypes(mother))[0], "received_money_voided");
});

test("those who have since passed their shares on hear of a voided move, and can read it", async () => {
  const { organizer, son, mother, his, hers, move } = await sonPaysTwice();
  const { id } = (await move(son, hers)).body;
  const heirs = [await server.signIn(), await server.signIn()];
  await server.passOn(son, his, heirs[0]);
  await server.passOn(mother, hers, heirs[1]);
  await organizer.post(`/moves/${id}/void`, REASON);

  const latest = async (person) => (await person.get("/notices")).items[0];
  const earlier = (person, share) => person.get(`/memberships/${share.id}/earlier-payments`);
  for (const [person, share] of [
    [son, his],
    [mother, hers],
  ]) {
    const { type, data } = await latest(person);
    assert.equal(type, "move_voided");
    has(data, { membershipId: share.id, name: "Sample Son", toName: "Sample Mother", ...REASON });
    has((await earlier(person, share)).moves[0], { id, voidReason: REASON.reason });
  }
  has(await latest(heirs[0]), { type: "move_voided" });
  has(await latest(heirs[1]), { type: "received_money_voided" });
  assert.deepEqual((await earlier(heirs[0], his)).moves, []);
});

test("reversing the first payment leaves its payer owing for both", async () => {
  const { organizer, son, his, hers, payment, move, bill } = await sonPaysTwice();
  await move(son, hers);
  await organizer.post(`/contributions/${payment.id}/reverse`, REASON);
  has(await bill(his), { status: "joined", remainingCents: 2 * SHARE });
  has(await bill(hers), { status: "paid", remainingCents: 0 });
});

test("someone who has left can move their money, without learning what others owe", async () => {
  const { son, his, hers, move } = await sonPaysTwice();
  const targets = async () => (await son.get(`/memberships/${his.id}`)).moveTargets;
  has((await targets())[1], { id: hers.id, remainingCents: SHARE });
  await son.post(`/memberships/${his.id}/withdraw`);
  assert.deepEqual((await targets())[1], { id: hers.id, displayName: "Sample Mother" });
  assert.equal((await move(son, hers)).status, 201);
});
