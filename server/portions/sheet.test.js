import assert from "node:assert/strict";
import { after, test } from "node:test";
import { sum, toHundredths } from "#rules";
import { startTestServer } from "../testing/server.js";

const server = await startTestServer();
after(() => server.close());

const allocations = (client, group) => client.get(`/groups/${group.id}/allocations`);
const weigh = (kgs) => sum(kgs, toHundredths);

async function butchered(wishLists, { figures = { meatKg: 100 }, ...options } = {}) {
  const shares = wishLists.map(() => 1);
  const made = await server.groupAt("purchased", { shares, ...options });
  for (const [index, cuts] of wishLists.entries()) {
    const url = `/memberships/${made.memberships[index].id}/portions`;
    await made.members[index].put(url, { cuts, note: `Note ${index}` });
  }
  await made.organizer.post(`/groups/${made.group.id}/advance`, { to: "butchered", ...figures });
  return made;
}

test("the organizer's heap takes the remainder, whatever is requested", async () => {
  const { group, organizer } = await butchered([["bones"], ["tenderloin", "leg"], []]);
  const sheet = await allocations(organizer, group);
  assert.deepEqual(
    sheet.items.map((item) => item.kg),
    [33.34, 33.33, 33.33],
  );
  assert.deepEqual([sheet.remainderKg, sheet.leftoverKg, sheet.leftover], [0.01, 0, null]);
  for (const item of sheet.items) {
    assert.equal(weigh(Object.values(item.cuts)), toHundredths(item.kg));
  }
});

test("with an organizer who holds no share, the leftover completes every cut", async () => {
  const organizer = await server.signIn();
  const { group } = await butchered([["ribs"], ["ribs"], []], { organizer });
  const sheet = await allocations(organizer, group);
  assert.deepEqual([sheet.remainderKg, sheet.leftoverKg, sheet.membershipId], [0, 0.01, null]);
  for (const cut of sheet.cuts) {
    const parts = [...sheet.items, sheet.leftover].map((heap) => heap.cuts[cut.id]);
    assert.equal(weigh(parts), toHundredths(cut.kg));
  }
});

test("a member sees every heap, but only their own request and code", async () => {
  const { group, members, organizer } = await butchered([["offal"], ["offal"], ["ribs"]]);
  const { items } = await allocations(members[1], group);
  assert.ok(items.every((item) => item.cuts.offal > 0));
  assert.deepEqual(items[1].request.outcomes, [{ cut: "offal", askers: 2, reason: "divided" }]);
  assert.match(items[1].confirmationCode, /^\d{6}$/);
  assert.doesNotMatch(JSON.stringify([items[0], items[2]]), /request|confirmationCode/);

  const organizers = JSON.stringify([
    (await allocations(organizer, group)).items.slice(1),
    await organizer.get(`/groups/${group.id}/portions`),
  ]);
  assert.doesNotMatch(organizers, /confirmationCode/);
  const stranger = await server.signIn();
  assert.equal((await stranger.try.get(`/groups/${group.id}/allocations`)).status, 403);
});

test("the sheet follows real weights, and their correction", async () => {
  const figures = { meatKg: 90, cutWeights: { tenderloin: 3, hump: 0 } };
  const { group, organizer } = await butchered([["hump"], [], []], { figures });
  const sheet = await allocations(organizer, group);
  assert.deepEqual(
    sheet.cuts.filter((cut) => !cut.estimated).map((cut) => [cut.id, cut.kg]),
    [
      ["tenderloin", 3],
      ["hump", 0],
    ],
  );
  assert.equal(sheet.items[0].request.outcomes[0].reason, "absent");

  await organizer.patch(`/groups/${group.id}`, { meatKg: 120, cutWeights: { hump: 3 } });
  const { items } = await allocations(organizer, group);
  assert.equal(items[0].kg, 40);
  assert.equal(weigh(items.map((item) => item.cuts.hump)), 300);
});

test("weights that cannot add up are refused with the difference", async () => {
  const { group, organizer } = await server.groupAt("purchased");
  const figures = { to: "butchered", meatKg: 50, cutWeights: { leg: 40, ribs: 12.5 } };
  const { status, body } = await organizer.try.post(`/groups/${group.id}/advance`, figures);
  assert.deepEqual([status, body.message], [400, "The cuts weigh 2.50 kg more than all the meat."]);
  assert.deepEqual((await allocations(organizer, group)).items, []);
});

test("40 members take as many queries as 3", async () => {
  const countFor = async (size) => {
    const { group, organizer, memberships } = await butchered(Array(size).fill(["ribs"]));
    const queries = await server.queriesOf(async () => {
      await allocations(organizer, group);
      await organizer.get(`/groups/${group.id}/portions`);
      await organizer.get(`/memberships/${memberships[0].id}/portions`);
    });
    return queries.filter(({ sql }) => !sql.includes("notices")).length;
  };
  assert.equal(await countFor(40), await countFor(3));
});
