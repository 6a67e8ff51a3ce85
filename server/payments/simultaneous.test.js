import assert from "node:assert/strict";
import { test } from "node:test";
import { has, statusesOf, useServer } from "../testing/suite.js";

const server = useServer();

test("a new claim is answered as it is read afterwards", async () => {
  const { members, memberships } = await server.groupAt("open");
  for (const method of ["telebirr", "cash"]) {
    const claim = await server.pay(members[1], memberships[1], { method });
    has(await members[1].get(`/contributions/${claim.id}`), claim);
    has(claim, { version: 1, receivedCents: null, decidedAt: null });
  }
});

test("claims sent at once are each counted and recorded once, and a repeat not at all", async () => {
  const { group, members, memberships } = await server.groupAt("open");
  const send = (number) => {
    const claim = { amountCents: 2 ** number, reference: `ATONCE000${number}` };
    return members[1].try.post("/contributions", server.paymentFor(memberships[1], claim));
  };
  const statuses = await statusesOf([0, 1, 2, 3, 4, 5, 6, 7, 7].map(send));
  assert.deepEqual(statuses, [...Array(8).fill(201), 409]);
  has(await send(3), { status: 409 });

  has((await members[1].get(`/groups/${group.id}`)).membership, { pendingCents: 255 });
  for (const table of ["history", "notices"]) {
    const ofGroup = server.db.selectFrom(table).select("id").where("groupId", "=", group.id);
    assert.equal((await ofGroup.where("type", "=", "payment_submitted").execute()).length, 8);
  }
});

test("a claim that races a confirmation loses neither sum", async () => {
  const { group, organizer, members, memberships } = await server.groupAt("open");
  const pay = () => server.pay(members[1], memberships[1], { amountCents: 100 });
  let claim = await pay();
  for (let round = 0; round < 30; round += 1) {
    const later = new Promise((resolve) => setTimeout(resolve, round % 4)).then(pay);
    [claim] = await Promise.all([later, server.confirm(organizer, claim)]);
  }
  const { membership } = await members[1].get(`/groups/${group.id}`);
  has(membership, { paidCents: 3000, pendingCents: 100 });
});
