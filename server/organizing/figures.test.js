import assert from "node:assert/strict";
import { test } from "node:test";
import { assertBooksBalance } from "../testing/books.js";
import { has, refused, useServer } from "../testing/suite.js";

const server = useServer();
const REASON = { reason: "Sample reason" };
const line = (label, amountCents) => [{ label, amountCents }];

/** Three shares of 10,000 birr. `member` holds the second, and does not run the group. */
async function scene(stage, options) {
  const { group, organizer, members, memberships } = await server.groupAt(stage, options);
  const [member, share] = [members[1], memberships[1]];
  const url = `/groups/${group.id}`;
  return {
    url,
    organizer,
    members,
    memberships,
    edit: (body) => organizer.try.patch(url, body),
    bill: () => member.get(`/memberships/${share.id}`),
    statement: () => member.get(`${url}/statement`),
    async lastNotice() {
      const [{ type, data }] = (await member.get("/notices")).items;
      return { type, ...data };
    },
    async payUp(amountCents) {
      return server.confirm(organizer, await server.pay(member, share, { amountCents }));
    },
  };
}

test("an expected price is a top-up, until the real price replaces it", async () => {
  const { url, organizer, edit, bill, lastNotice, payUp, statement } = await scene("funded");
  has((await edit({ expectedPriceCents: 3_600_000 })).body, { status: "funded", sharesPaid: 3 });
  has(await bill(), { status: "paid", remainingCents: 200_000 });
  has(await lastNotice(), { type: "shortfall_shared", amountCents: 200_000, expected: true });
  has((await statement()).items[0], {
    type: "price_expected",
    data: { expectedPriceCents: 3_600_000 },
  });

  await payUp(200_000);
  const purchase = { to: "purchased", actualPriceCents: 3_000_000, liveWeightKg: 300 };
  await organizer.post(`${url}/advance`, purchase);
  has(await bill(), { owedCents: 1_000_000, refundDueCents: 200_000 });
  has(await lastNotice(), { type: "settlement_cleared", refundDueCents: 200_000 });
  await refused(edit({ expectedPriceCents: 4_000_000 }), 409, "wrong_stage");
});

test("a co-organizer can ask for more, and a member cannot", async () => {
  const { url, organizer, members, memberships, bill } = await scene("funded");
  await organizer.put(`/memberships/${memberships[2].id}/co-organizer`);
  await refused(members[1].try.patch(url, { expectedPriceCents: 3_300_000 }), 403, "forbidden");
  await members[2].patch(url, { expectedPriceCents: 3_300_000 });
  has(await bill(), { remainingCents: 100_000 });
});

test("an expected price makes no credit, can be withdrawn, and waits for Funded", async () => {
  const { edit, bill } = await scene("funded");
  for (const expectedPriceCents of [2_000_000, null]) {
    await edit({ expectedPriceCents: 3_300_000 });
    await edit({ expectedPriceCents });
    has(await bill(), { owedCents: 1_000_000, refundDueCents: 0 });
  }
  await refused((await scene("open")).edit({ expectedPriceCents: 4_000_000 }), 409, "wrong_stage");
});

test("the top-up is suspended while the group is reopened, and a newcomer then owes it too", async () => {
  const { url, organizer, members, memberships, edit, bill, lastNotice } = await scene("funded");
  const group = (await edit({ expectedPriceCents: 3_300_000 })).body;
  const third = `/memberships/${memberships[2].id}`;
  const [payment] = (await organizer.get(third)).contributions;
  await organizer.post(`/contributions/${payment.id}/reverse`, REASON);
  has(await bill(), { remainingCents: 0 });

  await members[2].post(`${third}/withdraw`);
  const elder = await server.addNamed(organizer, group);
  await server.pay(organizer, elder, { method: "cash" });
  has(await organizer.get(url), { status: "funded" });
  has(await organizer.get(`/memberships/${elder.id}`), { remainingCents: 100_000 });
  has(await lastNotice(), { type: "shortfall_shared", remainingCents: 100_000 });
  await assertBooksBalance(server.db, group.id);
});

test("a corrected top-up is told, also when it falls to zero", async () => {
  const { edit, lastNotice } = await scene("purchased", {
    purchase: { actualPriceCents: 3_300_000 },
  });
  await edit({ actualPriceCents: 3_150_000 });
  has(await lastNotice(), {
    type: "shortfall_shared",
    amountCents: 50_000,
    remainingCents: 50_000,
  });
  await edit({ actualPriceCents: 3_000_000 });
  has(await lastNotice(), { type: "settlement_cleared", remainingCents: 0, refundDueCents: 0 });
});

test("the butcher is paid and the hide is sold after Completed, while weights stay locked", async () => {
  const { edit, bill, lastNotice, statement } = await scene("completed");
  await edit({ costs: line("Butcher", 150_000) });
  has(await lastNotice(), { type: "shortfall_shared", remainingCents: 50_000 });
  has((await edit({ income: line("Hide", 240_000) })).body, { status: "completed" });
  has(await lastNotice(), { type: "surplus_shared", amountCents: 30_000, refundDueCents: 30_000 });
  has(await bill(), { status: "paid", refundDueCents: 30_000 });

  const { totals, items } = await statement();
  has(totals, {
    incomeCents: 240_000,
    spentCents: 3_150_000,
    heldCents: 90_000,
    refundDueCents: 90_000,
  });
  assert.deepEqual(
    [items[0].type, items[0].data.to.income],
    ["group_corrected", line("Hide", 240_000)],
  );
  for (const weights of [{ meatKg: 99 }, { liveWeightKg: 301 }, { cutWeights: { ribs: 9 } }])
    await refused(edit(weights), 409, "handover_started");
  await refused(edit({ income: line("Hide", 3_150_001) }), 400, "income_too_large");
});

test("the statement's sums add up with its delivery fees", async () => {
  const options = {
    terms: { deliveryFeeCents: 20_000 },
    purchase: { actualPriceCents: 3_030_000 },
  };
  const { totals, members } = await (await scene("purchased", options)).statement();
  has(members[0], { deliveryFeeCents: 20_000 });
  assert.equal(totals.deliveryFeesCents, 60_000);
  assert.equal(totals.heldCents + totals.remainingCents - totals.refundDueCents, 60_000);
});

test("a cancellation after a handover keeps what was spent, and who has their meat", async () => {
  const { url, organizer, memberships, bill, statement } = await scene("ready");
  await organizer.post(`/memberships/${memberships[1].id}/handover`, { collectedBy: "Sample Son" });
  await (await server.signInOperator()).post(`${url}/cancel`, REASON);
  const { totals, members, purchase, settlement } = await statement();
  has(totals, { spentCents: 3_000_000, heldCents: 0 });
  assert.deepEqual([purchase.actualPriceCents, settlement], [3_000_000, null]);
  for (const list of [members, (await organizer.get(`${url}/payments`)).members])
    assert.deepEqual(
      list.map((member) => member.hasCollected),
      [false, true, false],
    );
  has(await bill(), { hasCollected: true });
});
