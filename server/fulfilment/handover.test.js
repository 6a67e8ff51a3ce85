import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR } from "#rules";
import { issueEarlyCodes } from "../db/migrations/008-bookings.js";
import { newNotices, useHandoverScene } from "../testing/handover.js";
import { startTestServer } from "../testing/server.js";
import { has, refused } from "../testing/suite.js";

const { server, scene } = useHandoverScene();
const SON = { collectedBy: "Sample Son" };
const otherThan = (code) => (code === "000000" ? "000001" : "000000");
const newest = async (client) => (await client.get("/notices")).items[0];
const historyOf = async ({ organizer, group }) =>
  (await organizer.get(`/groups/${group.id}/statement`)).items;

/** The time of a step that then waits an hour to be sent. */
function anHourAgo() {
  const happenedAt = new Date(server.clock.now()).toISOString();
  server.clock.advance(HOUR);
  return happenedAt;
}

for (const stage of ["funded", "purchased", "butchered"]) {
  test(`nothing is handed over or missed at ${stage}, even with the right code`, async () => {
    const { act, codeOf, own } = await scene(stage);
    await refused(act(1, "handover", { code: await codeOf(1) }), 409, "wrong_stage");
    await refused(act(1, "handover", SON), 409, "wrong_stage");
    await refused(act(1, "missed"), 409, "wrong_stage");
    await refused(act(1, "pickup"), 409, "wrong_stage");
    assert.equal((await own(1)).fulfilment, null);
  });
}

test("a handover by the collector's name is told to the member, and is in the history", async () => {
  const made = await scene("ready");
  const { members, act, codeOf } = made;
  assert.ok((await refused(act(1, "handover", {}), 400, "invalid")).fields.code);
  await refused(act(1, "handover", { ...SON, code: await codeOf(1) }), 400, "invalid");
  const news = await newNotices(members[1]);
  for (let tries = 0; tries < 2; tries += 1)
    has((await act(1, "handover", SON)).body, { status: "handed_over", ...SON });
  await refused(act(1, "handover", { collectedBy: "Sample Aunt" }), 409, "already_handed_over");
  assert.deepEqual(await news(), [["handed_over"]]);
  has((await newest(members[1])).data, SON);
  has((await historyOf(made))[0], { type: "handed_over", data: SON });
});

test("a co-organizer books and hands over for a named member, and nobody gets their code", async () => {
  const helper = await server.signIn();
  const { group, organizer, memberships } = await server.groupAt("ready", {
    organizer: await server.signIn(),
    members: [helper, "Sample Elder"],
    shares: [1, 1],
  });
  await organizer.put(`/memberships/${memberships[0].id}/co-organizer`);
  const membershipId = memberships[1].id;
  const slot = await server.addSlot(helper, group);
  await helper.post("/fulfilments", { membershipId, kind: "pickup", slotId: slot.id });

  const [{ confirmationCode }] = await server.db
    .selectFrom("allocations")
    .selectAll()
    .where("membershipId", "=", membershipId)
    .execute();
  const share = `/memberships/${membershipId}`;
  const lists = ["roster", "allocations", "portions"].map((list) => `/groups/${group.id}/${list}`);
  for (const runner of [organizer, helper])
    for (const address of [share, `${share}/fulfilment`, ...lists])
      assert.ok(!JSON.stringify(await runner.get(address)).includes(`"${confirmationCode}"`));
  has(await helper.post(`${share}/handover`, SON), { status: "handed_over", slotId: slot.id });
});

test("each wrong code gives the tries left, and a name still works when none are", async () => {
  const { act, codeOf } = await scene("ready");
  const code = otherThan(await codeOf(1));
  for (const left of [4, 3, 2, 1, 0])
    has(await refused(act(1, "handover", { code }), 400, "wrong_handover_code"), {
      params: { left },
    });
  has(await act(1, "handover", SON), { status: 200 });
});

test("undoing missed gives the booking back, and a Completed group is Ready again", async () => {
  const { group, organizer, members, memberships, slot, book, act, own } = await scene("ready");
  const undo = (index) => organizer.try.delete(`/memberships/${memberships[index].id}/missed`);
  const booked = await slot();
  await book(1, booked);
  await act(0, "handover", SON);
  for (const index of [1, 2]) await act(index, "missed");
  const news = await newNotices(members[1]);

  for (const index of [1, 1, 2]) has(await undo(index), { status: 204 });
  await refused(undo(0), 409, "already_handed_over");
  has(await organizer.get(`/groups/${group.id}`), { status: "ready", completedAt: null });
  has((await own(1)).fulfilment, { status: "scheduled", slotId: booked.id, settledAt: null });
  assert.equal((await own(2)).fulfilment, null);
  assert.deepEqual(await news(), [["missed_undone"]]);
  for (const index of [1, 2]) await act(index, "handover", SON);
  assert.equal((await own(1)).group.status, "completed");
});

test("collecting in person makes the delivery fee due back, at the handover or after it", async () => {
  const { members, slot, book, act, own, codeOf, roster } = await scene("ready", {
    terms: { deliveryFeeCents: 5000 },
  });
  await book(1, await slot({ kind: "delivery" }), { address: "Bole 03", phone: "0911000001" });
  const news = await newNotices(members[1], members[2]);
  const handed = await act(1, "handover", { code: await codeOf(1), asPickup: true });
  has(handed.body, { kind: "pickup", slotId: null, address: null });
  await act(2, "handover", SON);
  has((await own(2)).membership, { refundDueCents: 0 });
  for (let tries = 0; tries < 2; tries += 1) await act(2, "pickup");

  for (const index of [1, 2]) has((await own(index)).membership, { refundDueCents: 5000 });
  assert.equal((await roster()).slots[0].booked, 0);
  const told = ["handed_over", "pickup_recorded"];
  assert.deepEqual(await news(), [told, told]);
});

test("a wrong code sent afterwards is told to all concerned, once", async () => {
  const { organizer, members, act, codeOf, own } = await scene("ready");
  const news = await newNotices(organizer, members[1], members[2]);
  const code = otherThan(await codeOf(1));
  await refused(act(1, "handover", { code }), 400, "wrong_handover_code");
  assert.deepEqual(await news(), [[], [], []]);

  const happenedAt = anHourAgo();
  for (let tries = 0; tries < 2; tries += 1)
    await refused(act(1, "handover", { code, happenedAt }), 400, "wrong_handover_code");
  assert.deepEqual(await news(), [["handover_doubted"], ["handover_doubted"], []]);
  assert.equal((await own(1)).fulfilment, null);
  has((await act(1, "handover", { ...SON, happenedAt })).body, { settledAt: happenedAt });
});

test("a step for a share that has changed hands is refused, and both holders are told", async () => {
  const { organizer, members, memberships, slot, book, act, codeOf, roster } = await scene("ready");
  await book(1, await slot({ kind: "delivery" }), { address: "Bole 03", phone: "0911000001" });
  const lineOf = async () => (await roster()).members.find(({ id }) => id === memberships[1].id);
  const [code, { timesPassed }] = [await codeOf(1), await lineOf()];
  const taker = await server.signIn();
  await server.passOn(members[1], memberships[1], taker);
  has((await lineOf()).fulfilment, { kind: "delivery", address: null, phone: null });
  const news = await newNotices(organizer, members[1], taker);

  const step = { timesPassed, happenedAt: anHourAgo() };
  await refused(act(1, "missed", step), 409, "share_changed_hands");
  for (const proof of [{ code }, SON])
    await refused(act(1, "handover", { ...proof, ...step }), 409, "share_changed_hands");
  assert.deepEqual(await news(), Array(3).fill(["handover_doubted"]));
  has((await newest(members[1])).data, { why: "passed" });
  has(await act(1, "handover", { ...SON, timesPassed: (await lineOf()).timesPassed }), {
    status: 200,
  });
});

test("a step sent afterwards may be repeated, but is refused if a co-organizer was first", async () => {
  const { organizer, members, memberships, act, codeOf } = await scene("ready");
  await organizer.put(`/memberships/${memberships[2].id}/co-organizer`);
  const happenedAt = anHourAgo();
  const [own, other] = [await codeOf(0), await codeOf(1)];
  for (let tries = 0; tries < 2; tries += 1)
    has(await act(0, "handover", { code: own, happenedAt }), { status: 200 });
  await members[2].post(`/memberships/${memberships[1].id}/handover`, { code: other });
  await refused(act(1, "handover", { code: other, happenedAt }), 409, "already_handed_over");
  const { settledAt } = (await act(2, "missed", { happenedAt: "2099-01-01T00:00:00Z" })).body;
  assert.equal(Date.parse(settledAt), server.clock.now());
});

test("groups that an earlier release left Funded or Purchased get their codes", async (t) => {
  const old = await startTestServer();
  t.after(() => old.close());
  const made = [];
  for (const stage of ["open", "funded", "purchased"]) made.push(await old.groupAt(stage));
  await old.db.deleteFrom("allocations").execute();
  await issueEarlyCodes(old.db);
  const codes = [];
  for (const { members, memberships } of made)
    codes.push(
      (await members[1].get(`/memberships/${memberships[1].id}/fulfilment`)).confirmationCode,
    );
  assert.match(codes.join(), /^,\d{6},\d{6}$/);
});
