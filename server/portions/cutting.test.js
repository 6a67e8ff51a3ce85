import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { CUT_BY, LIMITS, drawLots, layOut, sheetView, sum, toCutFor } from "#rules";
import { startTestServer } from "../testing/server.js";

const server = await startTestServer();
after(() => server.close());

const refusal = ({ status, body }) => [status, body.code];
const noticesOf = async (client, type) =>
  (await client.get("/notices")).items.filter((notice) => notice.type === type);

/** A purchased group whose members have asked for `wishLists`. The first is the organizer. */
async function purchased(wishLists, options) {
  const made = await server.groupAt("purchased", { shares: wishLists.map(() => 1), ...options });
  const { group, organizer, members, memberships } = made;
  const at = (path) => `/groups/${group.id}${path}`;
  const actorOf = (index) => (typeof members[index] === "string" ? organizer : members[index]);
  const ask = (index, cuts, note) =>
    actorOf(index).put(`/memberships/${memberships[index].id}/portions`, { cuts, note });
  for (const [index, cuts] of wishLists.entries()) if (cuts) await ask(index, cuts);
  return {
    ...made,
    at,
    ask,
    butcher: (more, client = organizer) =>
      client.try.post(at("/advance"), { to: "butchered", meatKg: 100.03, ...more }),
    portions: () => organizer.get(at("/portions")),
    sheetOf: (client = organizer) => client.get(at("/allocations")),
  };
}

/** What a phone works out from its saved reply, and the request that it then sends. */
function onThePhone({ members, requestsVersion }, cutBy = "pieces") {
  const chance = randomUUID();
  const figures = { animal: "ox", meat: 10003, cutWeights: {} };
  const { layout } = layOut(figures, members.map(toCutFor), { cutBy, chance });
  return { layout, body: { cutBy, chance, requestsVersion } };
}

const CLASHING = [["tenderloin", "ribs"], ["tenderloin"], ["tenderloin"], null, null];

for (const cutBy of CUT_BY) {
  test(`by ${cutBy}, the sheet and the lots on record are those of the phone`, async () => {
    const { butcher, portions, organizer, at } = await purchased(CLASHING);
    const saved = await portions();
    const { layout, body } = onThePhone(saved, cutBy);
    await butcher(body);
    const chance = randomUUID();
    const { sheet } = await organizer.post(at("/lots"), { chance });
    assert.deepEqual(sheet, sheetView(drawLots(layout, chance), saved.members, { marks: true }));
  });
}

test("in pieces a member sees their contents at once, and a number after the lots", async () => {
  const { butcher, sheetOf, members, memberships, organizer, at } = await purchased(CLASHING);
  await butcher({ cutBy: "pieces" });
  const before = await sheetOf(members[1]);
  assert.equal(before.levellingCut, "leg");
  assert.equal(
    sum(before.items, (item) => item.pieces.tenderloin),
    10,
  );
  assert.ok(before.items.every((item) => item.heap === null));
  assert.doesNotMatch(JSON.stringify(before), /"number"|"chance"/);

  await organizer.post(at("/lots"), {});
  const { items } = await sheetOf(members[1]);
  assert.deepEqual(items.map((item) => item.heap).sort(), [1, 2, 3, 4, 5]);
  assert.deepEqual(
    items.map((item) => ({ ...item, heap: null })),
    before.items,
  );
  const { membership } = await members[1].get(`/memberships/${memberships[1].id}/fulfilment`);
  assert.deepEqual([membership.heap, membership.kg], [items[1].heap, 20]);
  assert.equal((await noticesOf(members[1], "lots_drawn")).length, 1);
});

test("lots are drawn once: a retry is harmless and another draw is refused", async () => {
  const { butcher, organizer, at, members } = await purchased(CLASHING);
  const draw = (chance) => organizer.try.post(at("/lots"), { chance });
  assert.deepEqual(refusal(await draw()), [409, "wrong_stage"]);
  await butcher();
  const chance = randomUUID();
  const first = await draw(chance);
  assert.deepEqual((await draw(chance)).body.sheet, first.body.sheet);
  assert.deepEqual(refusal(await draw(randomUUID())), [409, "lots_already_drawn"]);
  await organizer.post(at("/advance"), { to: "ready" });
  assert.deepEqual((await draw()).body.sheet, first.body.sheet);
  assert.equal((await noticesOf(members[1], "lots_drawn")).length, 1);
});

test("Ready draws the lots if nobody has", async () => {
  const { group, organizer } = await server.groupAt("ready");
  const { members } = await organizer.get(`/groups/${group.id}/roster`);
  assert.deepEqual(members.map((member) => member.heap).sort(), [1, 2, 3]);
});

test("a change that missed the cutting is set back, and only its member is told", async () => {
  const { butcher, portions, ask, members, sheetOf } = await purchased(CLASHING);
  const { layout, body } = onThePhone(await portions());
  await ask(1, ["ribs"]);
  await ask(1, ["offal"], "For the dog");
  await ask(2, ["hump"]);
  await ask(2, ["tenderloin"]);
  await ask(3, ["bones"]);
  await butcher(body);

  assert.deepEqual((await portions()).layout, layout);
  const told = [];
  for (const member of members) told.push((await noticesOf(member, "request_missed")).length);
  assert.deepEqual(told, [0, 1, 0, 1, 0]);
  const { cuts, note, tooLate } = (await sheetOf(members[1])).items[1].request;
  assert.deepEqual(
    { cuts, note, tooLate },
    { cuts: ["tenderloin"], note: "", tooLate: { cuts: ["offal"], note: "For the dog" } },
  );
});

test("only requests that were saved, and none from before the purchase, can be cut by", async () => {
  const made = await server.groupAt("funded");
  const { group, organizer, members, memberships } = made;
  await members[1].put(`/memberships/${memberships[1].id}/portions`, { cuts: ["ribs"] });
  const advance = (body) => organizer.try.post(`/groups/${group.id}/advance`, body);
  await advance({ to: "purchased", actualPriceCents: 3_000_000, liveWeightKg: 300 });
  const butchering = { to: "butchered", meatKg: 100 };
  assert.equal((await advance({ ...butchering, requestsVersion: 1 })).status, 400);
  await advance({ ...butchering, requestsVersion: 0 });
  const { layout } = await organizer.get(`/groups/${group.id}/portions`);
  assert.deepEqual(layout.heaps[1].wishes, ["ribs"]);
});

test("a request can change only so often after the purchase", async () => {
  const { ask, members, memberships } = await purchased([null, null]);
  for (let count = 0; count < LIMITS.requestChangesAfterPurchase; count += 1)
    await ask(1, [], `Note ${count}`);
  const oneMore = await members[1].try.put(`/memberships/${memberships[1].id}/portions`, {
    cuts: [],
  });
  assert.deepEqual(refusal(oneMore), [409, "too_many_request_changes"]);
});

test("sending the butchering again is harmless, and a second sheet is refused", async () => {
  const { butcher, portions, organizer, members, memberships, at } = await purchased(CLASHING);
  await organizer.put(`/memberships/${memberships[1].id}/co-organizer`);
  const [first, second] = [onThePhone(await portions()), onThePhone(await portions())];
  await butcher(first.body, members[1]);
  assert.deepEqual(refusal(await butcher(second.body)), [409, "already_butchered"]);
  await organizer.patch(at(""), { meatKg: 90 });
  const retry = await butcher(first.body, members[1]);
  assert.deepEqual([retry.status, retry.body.meatKg], [200, 90]);
  assert.equal((await noticesOf(members[2], "group_butchered")).length, 1);
});

test("a correction keeps the pieces and lots, and clears the marks that it makes untrue", async () => {
  const made = await purchased([["hump"], ["ribs"], ["hump"], ["offal"]]);
  const { butcher, organizer, memberships, at, sheetOf } = made;
  await butcher({ cutBy: "weight" });
  await organizer.post(at("/lots"), {});
  const marks = memberships.map(({ id }, index) => ({ membershipId: id, met: index !== 2 }));
  const { sheet } = await organizer.post(at("/portions/marks"), { marks });
  await organizer.patch(at(""), { cutWeights: { hump: 0 } });
  const { items } = await sheetOf();
  assert.deepEqual(
    items.map((item) => [item.heap, item.request.met]),
    [null, true, false, true].map((met, index) => [sheet.items[index].heap, met]),
  );

  const inPieces = await purchased([["ribs", "shoulder"], ["leg"], null]);
  await inPieces.butcher({ cutBy: "pieces" });
  const pieces = async () => (await inPieces.sheetOf()).items.map((item) => item.pieces);
  const before = await pieces();
  const correct = (body) => inPieces.organizer.try.patch(inPieces.at(""), body);
  await correct({ meatKg: 80, cutWeights: { ribs: 12 } });
  assert.deepEqual(await pieces(), before);
  assert.equal((await correct({ cutWeights: { leg: 0 } })).status, 400);
});

test("an estimated weight is marked, follows the live weight, and ends when it is weighed", async () => {
  const { butcher, organizer, at, sheetOf } = await purchased([null, null, null]);
  const { body: group } = await butcher({ meatKg: 135, meatEstimated: true, cutBy: "pieces" });
  assert.equal(group.meatEstimated, true);
  assert.ok((await organizer.get(at("/roster"))).members.every((member) => member.kgEstimated));

  const weight = async () => {
    const { meatKg, meatEstimated } = await sheetOf();
    return [meatKg, meatEstimated];
  };
  await organizer.patch(at(""), { liveWeightKg: 400 });
  assert.deepEqual(await weight(), [180, true]);
  await organizer.patch(at(""), { meatKg: 180 });
  await organizer.patch(at(""), { liveWeightKg: 410 });
  assert.deepEqual(await weight(), [180, false]);
});

test("a passed-on share keeps its heap, and the remainder stays with the organizer", async () => {
  const { butcher, organizer, members, memberships, at, sheetOf } = await purchased(CLASHING);
  await butcher({ cutBy: "pieces" });
  const { sheet: before } = await organizer.post(at("/lots"), {});
  const heaps = ({ items }) => items.map(({ heap, pieces }) => [heap, pieces]);
  const kgs = ({ items, leftoverKg }) => [...items.map((item) => item.kg), leftoverKg];
  assert.deepEqual(kgs(before), [20.03, 20, 20, 20, 20, 0]);

  await server.passOn(organizer, memberships[0], await server.signIn());
  assert.deepEqual(kgs(await sheetOf()), [20, 20, 20, 20, 20, 0.03]);
  await server.passOn(members[2], memberships[2], organizer);
  assert.deepEqual(kgs(await sheetOf()), [20, 20, 20.03, 20, 20, 0]);
  assert.deepEqual(heaps(await sheetOf()), heaps(before));
});

test("a share passed on while the phone cuts loses its note, and keeps the heap laid for it", async () => {
  const { butcher, portions, ask, members, memberships } = await purchased(CLASHING);
  await ask(1, ["tenderloin"], "A private note");
  const { layout, body } = onThePhone(await portions());
  const taker = await server.signIn();
  await server.passOn(members[1], memberships[1], taker);
  await butcher(body);
  const recorded = await portions();
  assert.deepEqual(recorded.layout, layout);
  assert.doesNotMatch(JSON.stringify(recorded), /private/);
  assert.deepEqual(await noticesOf(taker, "request_missed"), []);
});

test("those who run the group choose for a named member, who is labelled on the sheet", async () => {
  const organizer = await server.signIn();
  const people = { organizer, members: ["Sample Elder"] };
  const { butcher, sheetOf, members } = await purchased([["ribs"], null], people);
  await butcher({ cutBy: "pieces" });
  const [elder] = (await sheetOf(members[1])).items;
  assert.deepEqual([elder.isNamed, elder.request], [true, undefined]);
  assert.ok(elder.pieces.ribs > 2);
  assert.deepEqual((await sheetOf()).items[0].request.cuts, ["ribs"]);
});
