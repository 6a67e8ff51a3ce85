import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setTimeout as delay } from "node:timers/promises";
import { startTestServer } from "../testing/server.js";

const server = await startTestServer();
after(() => server.close());

async function scene(stage, options) {
  const made = await server.groupAt(stage, options);
  const urlOf = (index) => `/memberships/${made.memberships[index].id}/portions`;
  const groupUrl = `/groups/${made.group.id}`;
  return {
    ...made,
    urlOf,
    groupUrl,
    ask: (index, body) => made.members[index].try.put(urlOf(index), body),
    read: (index) => made.members[index].get(urlOf(index)),
    butcher: () => made.organizer.post(`${groupUrl}/advance`, { to: "butchered", meatKg: 100 }),
    mark: (marks, who = made.organizer) =>
      who.try.post(`${groupUrl}/portions/marks`, {
        marks: marks.map(([at, met, reason]) => ({
          membershipId: made.memberships[at].id,
          met,
          reason,
        })),
      }),
  };
}

const noticesOf = async (member, type) =>
  (await member.get("/notices")).items.filter((notice) => notice.type === type);

test("cuts keep their rank, and a note alone or nothing at all is a request too", async () => {
  const { ask, read } = await scene("open");
  const first = await ask(1, { cuts: ["ribs", "hump", "offal"], note: " For tibs " });
  assert.equal(first.status, 200);
  assert.deepEqual(first.body.cuts, ["ribs", "hump", "offal"]);
  assert.equal(first.body.note, "For tibs");
  assert.deepEqual((await read(1)).request, first.body);

  const second = await ask(1, { cuts: [], note: "Lean, please" });
  assert.deepEqual([second.body.id, second.body.cuts], [first.body.id, []]);
  assert.equal((await ask(1, { cuts: [] })).body.note, "");
});

test("a bad request names its field and keeps the saved one", async () => {
  const { ask, read } = await scene("open", { terms: { animal: "sheep" } });
  await ask(1, { cuts: ["leg"] });
  for (const [body, field, code] of [
    [{ cuts: ["ribs", "leg", "loin", "offal"] }, "cuts", "too_many"],
    [{ cuts: ["ribs", "ribs"] }, "cuts", "repeated"],
    [{ cuts: ["wing"] }, "cuts", "unknown_cut"],
    [{ cuts: ["ribs", "hump"] }, "cuts", "unknown_cut"],
    [{ note: "No cuts field" }, "cuts", "required"],
    [{ cuts: [], note: "ሥ".repeat(201) }, "note", "too_long"],
    [{ cuts: [], met: true }, "met", "unknown_field"],
  ]) {
    const reply = await ask(1, body);
    assert.deepEqual([reply.status, reply.body.fields[field].code], [400, code]);
  }
  assert.deepEqual((await read(1)).request.cuts, ["leg"]);
});

test("200 Amharic letters fit in a note", async () => {
  const { ask } = await scene("open");
  assert.equal((await ask(1, { cuts: [], note: "ሥ".repeat(200) })).body.note, "ሥ".repeat(200));
});

test("nobody reads or writes another's request, not even the organizer", async () => {
  const { members, urlOf, groupUrl, mark, ask } = await scene("open");
  await ask(1, { cuts: ["ribs"] });
  for (const other of [members[0], members[2], await server.signIn()]) {
    assert.equal((await other.try.put(urlOf(1), { cuts: ["bones"] })).status, 403);
    assert.equal((await other.try.get(urlOf(1))).status, 403);
  }
  assert.equal((await members[1].try.get(`${groupUrl}/portions`)).status, 403);
  assert.equal((await mark([[1, true]], members[1])).status, 403);
});

test("before butchering a member sees only counts of the others", async () => {
  const { ask, read, members, groupUrl } = await scene("purchased");
  await ask(0, { cuts: ["tenderloin", "ribs"], note: "A private note" });
  await ask(1, { cuts: ["tenderloin"] });
  const seen = await read(1);
  assert.deepEqual([seen.demand.counts.tenderloin, seen.demand.counts.leg], [1, 0]);
  assert.doesNotMatch(JSON.stringify(seen), /private note|Sample Member/);
  assert.deepEqual((await members[1].get(`${groupUrl}/allocations`)).items, []);
});

test("the organizer sees demand against supply, and who has not chosen", async () => {
  const { ask, organizer, groupUrl } = await scene("open", { shares: [1, 2, 1] });
  await ask(0, { cuts: ["ribs", "tenderloin"] });
  await ask(1, { cuts: ["tenderloin"], note: "For kitfo" });
  const { demand, members } = await organizer.get(`${groupUrl}/portions`);
  assert.deepEqual(demand[0], {
    id: "tenderloin",
    grade: "prime",
    askers: 2,
    firstChoices: 1,
    typicalKg: 3,
    neededKg: 4.88,
  });
  assert.deepEqual(
    members.map((member) => member.request?.note),
    ["", "For kitfo", undefined],
  );
});

test("a member who withdrew cannot ask, and is no longer counted", async () => {
  const { ask, read, members, memberships } = await scene("open", { terms: { shareCount: 6 } });
  await ask(1, { cuts: ["ribs"] });
  await ask(2, { cuts: ["leg"] });
  await members[1].post(`/memberships/${memberships[1].id}/withdraw`);
  assert.equal((await ask(1, { cuts: ["leg"] })).body.code, "not_a_member");
  assert.equal((await read(2)).demand.counts.ribs, 0);
  assert.equal((await read(1)).demand.counts.leg, 0);
});

test("choices lock at Butchered and in a cancelled group", async () => {
  const { ask, read, butcher } = await scene("purchased");
  assert.equal((await ask(1, { cuts: ["ribs"] })).status, 200);
  await butcher();
  const refused = await ask(1, { cuts: ["leg"] });
  assert.deepEqual([refused.status, refused.body.code], [409, "portions_locked"]);
  assert.equal((await read(1)).lockedBy, "portions_locked");

  const other = await scene("open");
  await other.organizer.post(`${other.groupUrl}/cancel`, { reason: "No ox was found" });
  assert.equal((await other.ask(1, { cuts: ["leg"] })).status, 409);
});

test("an edit racing Butchered is either in the first sheet or refused", async () => {
  for (let round = 0; round < 8; round += 1) {
    const { ask, butcher, organizer, groupUrl } = await scene("purchased");
    const readSheet = () => organizer.get(`${groupUrl}/allocations`);
    // From round to round the head start passes from the edit to the butchering.
    const [firstSheet, edit] = await Promise.all([
      delay(8 - round)
        .then(butcher)
        .then(readSheet),
      delay(round).then(() => ask(1, { cuts: ["offal"] })),
    ]);

    assert.ok([200, 409].includes(edit.status));
    assert.equal(firstSheet.items[1].request !== null, edit.status === 200);
    assert.deepEqual(await readSheet(), firstSheet);
  }
});

test("the purchase reminds only those who have not chosen", async () => {
  const { ask, members, organizer, groupUrl } = await scene("funded");
  await ask(1, { cuts: [] });
  const purchase = { to: "purchased", actualPriceCents: 3_000_000, liveWeightKg: 300 };
  await organizer.post(`${groupUrl}/advance`, purchase);
  assert.equal((await noticesOf(members[1], "portions_reminder")).length, 0);
  assert.equal((await noticesOf(members[2], "portions_reminder")).length, 1);
});

test("an edit clears the mark, and a retry does not", async () => {
  const { ask, mark } = await scene("purchased");
  await ask(1, { cuts: ["ribs", "leg"] });
  await mark([[1, true, "Set aside"]]);
  assert.equal((await ask(1, { cuts: ["ribs", "leg"] })).body.met, true);
  const { met, metReason } = (await ask(1, { cuts: ["leg", "ribs"] })).body;
  assert.deepEqual([met, metReason], [null, null]);
});

test("marks reach their members once, change no kg, and can be taken back", async () => {
  const { ask, mark, read, butcher, members, organizer, groupUrl } = await scene("purchased");
  await ask(1, { cuts: ["ribs"] });
  await ask(2, { cuts: [], note: "Lean, please" });
  await butcher();
  const before = (await organizer.get(`${groupUrl}/portions`)).sheet.items;
  assert.deepEqual([before[1].request.suggestedMet, before[1].request.met], [true, null]);

  const marks = [
    [1, true],
    [2, false, "It was a fat ox"],
  ];
  await mark(marks);
  const { sheet } = (await mark(marks)).body;
  const weights = (items) => items.map(({ kg, cuts }) => [kg, cuts]);
  assert.deepEqual(weights(sheet.items), weights(before));
  assert.equal((await read(2)).request.metReason, "It was a fat ox");
  const notices = await noticesOf(members[2], "portions_marked");
  assert.deepEqual(
    notices.map((notice) => notice.data.met),
    [false],
  );

  await mark([[2, null]]);
  const { met, metReason } = (await read(2)).request;
  assert.deepEqual([met, metReason], [null, null]);
});

test("marks are set together or not at all, and only within the group", async () => {
  const { ask, mark, read, organizer, groupUrl } = await scene("purchased");
  await ask(1, { cuts: ["ribs"] });
  const withNoRequest = await mark([
    [1, true],
    [2, true],
  ]);
  assert.equal(withNoRequest.status, 404);
  assert.equal((await read(1)).request.met, null);

  const other = await scene("open");
  await other.ask(1, { cuts: ["ribs"] });
  const marks = [{ membershipId: other.memberships[1].id, met: true }];
  assert.equal((await organizer.try.post(`${groupUrl}/portions/marks`, { marks })).status, 404);
});
