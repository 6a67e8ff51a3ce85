import assert from "node:assert/strict";
import { test } from "node:test";
import { has, noticeTypes, refused, useServer } from "../testing/suite.js";

const server = useServer();
const PURCHASE = { to: "purchased", actualPriceCents: 3_000_000, liveWeightKg: 300 };
const advance = ({ organizer, group }, body) =>
  organizer.try.post(`/groups/${group.id}/advance`, body);
const cancel = (client, { group }) =>
  client.try.post(`/groups/${group.id}/cancel`, { reason: "The ox died" });
const balances = ({ organizer, memberships }, field) =>
  Promise.all(
    memberships.map(async ({ id }) => (await organizer.get(`/memberships/${id}`))[field]),
  );

test("stages go in order, need their figures, and a retry skips none", async () => {
  await refused(advance(await server.groupAt("open"), PURCHASE), 409, "wrong_stage");
  const scene = await server.groupAt("funded");
  await refused(advance(scene, { to: "butchered", meatKg: 100 }), 409, "wrong_stage");
  await refused(advance(scene, { to: "purchased" }), 400, "invalid");
  await advance(scene, PURCHASE);
  has((await advance(scene, PURCHASE)).body, { status: "purchased" });
  await refused(advance(scene, { ...PURCHASE, actualPriceCents: 1 }), 409, "wrong_stage");
  for (const meatKg of [0, 1.234])
    await refused(advance(scene, { to: "butchered", meatKg }), 400, "invalid");
  const { message } = await refused(
    advance(scene, { to: "butchered", meatKg: 100, cutWeights: { leg: 101.5 } }),
    400,
    "cuts_exceed_meat",
  );
  assert.match(message, /1\.50 kg/);
  has((await advance(scene, { to: "butchered", meatKg: 193.2 })).body, {
    status: "butchered",
    meatKg: 193.2,
  });
  has((await advance(scene, { to: "ready" })).body, { status: "ready" });
});

test("a shortfall becomes top-ups that leave Paid and the stages alone", async () => {
  const scene = await server.groupAt("ready", {
    purchase: { costs: [{ label: "Butcher", amountCents: 100_000 }] },
  });
  assert.equal(scene.group.settlement.differenceCents, -100_000);
  assert.deepEqual(await balances(scene, "remainingCents"), [33_334, 33_333, 33_333]);
  assert.deepEqual(await balances(scene, "status"), ["paid", "paid", "paid"]);
});

test("a correction settles anew, until the first handover", async () => {
  const scene = await server.groupAt("ready", { shares: [2, 1, 1] });
  const correct = (body) => scene.organizer.try.patch(`/groups/${scene.group.id}`, body);
  await correct({ actualPriceCents: 2_600_000, meatKg: 90 });
  assert.deepEqual(await balances(scene, "refundDueCents"), [200_000, 100_000, 100_000]);
  const [entry] = (await scene.members[1].get(`/groups/${scene.group.id}/statement`)).items;
  assert.deepEqual(
    [entry.type, entry.data.from.meatKg, entry.data.to.meatKg],
    ["group_corrected", 100, 90],
  );

  const { id } = scene.memberships[0];
  const { confirmationCode } = await scene.organizer.get(`/memberships/${id}/fulfilment`);
  await scene.organizer.post(`/memberships/${id}/handover`, { code: confirmationCode });
  await refused(correct({ meatKg: 80 }), 409, "handover_started");
});

test("cancelling after the purchase voids the settlement", async () => {
  const scene = await server.groupAt("purchased", { purchase: { actualPriceCents: 3_600_000 } });
  has((await cancel(scene.organizer, scene)).body, {
    status: "cancelled",
    cancelReason: "The ox died",
    settlement: null,
  });
  assert.deepEqual(await balances(scene, "refundDueCents"), [1_000_000, 1_000_000, 1_000_000]);
  assert.equal((await noticeTypes(scene.members[2]))[0], "group_cancelled");
});

test("a cancellation is told to someone who left, if they are still owed money", async () => {
  const scene = await server.groupAt("open");
  const { organizer, members, memberships } = scene;
  await server.confirm(organizer, await server.pay(members[1], memberships[1]));
  for (const at of [1, 2]) await members[at].post(`/memberships/${memberships[at].id}/withdraw`);
  await cancel(organizer, scene);
  const isTold = async (at) => (await noticeTypes(members[at])).includes("group_cancelled");
  assert.deepEqual([await isTold(1), await isTold(2)], [true, false]);
});

test("from Butchered on only an operator cancels, and nobody once Completed", async () => {
  const operator = await server.signInOperator();
  const scene = await server.groupAt("butchered");
  await refused(cancel(scene.organizer, scene), 409, "wrong_stage");
  has((await cancel(operator, scene)).body, { status: "cancelled", cancelledBy: "operator" });
  await refused(cancel(operator, await server.groupAt("completed")), 409, "wrong_stage");
});

test("a member is told of their top-up, and of the credit that a correction turns it into", async () => {
  const { group, organizer, members } = await server.groupAt("purchased", {
    purchase: { actualPriceCents: 3_000_300 },
  });
  async function newest() {
    const [{ type, data }] = (await members[1].get("/notices")).items;
    return [type, data.amountCents];
  }
  assert.deepEqual(await newest(), ["shortfall_shared", 100]);
  await organizer.patch(`/groups/${group.id}`, { actualPriceCents: 2_999_400 });
  assert.deepEqual(await newest(), ["surplus_shared", 200]);
});
