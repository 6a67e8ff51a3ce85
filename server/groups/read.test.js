import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "#rules";
import { has, useServer } from "../testing/suite.js";

const server = useServer();
const mine = async (client) => (await client.get("/groups?mine=true")).items;

test("a card has the money collected, part payments included and refunds left out", async () => {
  const { group, organizer, members, memberships } = await server.groupAt("open");
  for (const at of [1, 2])
    await server.confirm(
      organizer,
      await server.pay(members[at], memberships[at], { amountCents: at * 300_000 }),
    );
  await server.pay(members[1], memberships[1], { amountCents: 100 });
  has((await mine(members[1]))[0], { sharesPaid: 0, collectedCents: 900_000 });
  await members[2].post(`/memberships/${memberships[2].id}/withdraw`);
  has(await organizer.get(`/groups/${group.id}`), { collectedCents: 300_000 });
});

test("a group that one has left stays in My groups only until the money is settled", async () => {
  const { organizer, members, memberships } = await server.groupAt("open");
  const payment = await server.pay(members[1], memberships[1]);
  for (const at of [0, 1, 2]) await members[at].post(`/memberships/${memberships[at].id}/withdraw`);
  const counts = async () => (await Promise.all(members.map(mine))).map(({ length }) => length);
  assert.deepEqual(await counts(), [1, 1, 0]);
  await server.confirm(organizer, payment);
  assert.deepEqual(await counts(), [1, 1, 0]);
  await organizer.post("/refunds", server.paymentFor(memberships[1]));
  assert.deepEqual(await counts(), [1, 0, 0]);
});

test("someone who left or passed their share on learns nothing of the group from any route", async () => {
  const { group, organizer, members, memberships } = await server.groupAt("open", {
    shares: [1, 1, 1],
  });
  const [, leaver, passer] = members;
  await server.confirm(organizer, await server.pay(leaver, memberships[1], { amountCents: 700 }));
  await leaver.post(`/memberships/${memberships[1].id}/withdraw`);
  await server.passOn(passer, memberships[2], await server.signIn("Sample Secret Taker"));
  const named = await server.addNamed(organizer, group, "Sample Secret Elder");
  for (const share of [named, memberships[2]])
    await server.pay(organizer, share, { method: "cash", reference: undefined });
  await server.confirm(organizer, await server.pay(organizer, memberships[0]));
  const slaughterAt = new Date(server.clock.now() + 3 * DAY).toISOString();
  await organizer.patch(`/groups/${group.id}`, {
    pickupPoint: "Sample Secret gate",
    contactPhone: "0911777777",
    receivingAccounts: { telebirr: "0911777777", cbe: "1000911777777" },
    slaughterAt,
  });
  await server.addSlot(organizer, group);
  const advance = (body) => organizer.post(`/groups/${group.id}/advance`, body);
  await advance({ to: "purchased", actualPriceCents: 2_987_654, liveWeightKg: 300 });
  await advance({ to: "butchered", meatKg: 123.45 });

  const reads = Object.entries((await organizer.get("/openapi.json")).paths)
    .filter(([path, methods]) => methods.get && /^\/(groups|memberships)\/{id}/.test(path))
    .map(([path]) => path);
  assert.ok(reads.length >= 10);
  for (const [person, share] of [
    [leaver, memberships[1]],
    [passer, memberships[2]],
  ]) {
    const urls = reads.map((path) =>
      path.replace("{id}", path.startsWith("/groups") ? group.id : share.id),
    );
    for (const url of [...urls, "/groups?mine=true", "/notices"]) {
      const text = (await person.try.get(url)).raw.toString();
      // Someone who passed a share on knows to whom.
      const seen = url === "/notices" ? text.replaceAll("Secret Taker", "") : text;
      assert.doesNotMatch(seen, /Secret|911777777|2987654|123\.45|sharesPaid|Code":"/, url);
    }
  }
  const left = await leaver.get(`/groups/${group.id}`);
  has(left, { title: group.title, restricted: true, members: [] });
  has(left.membership, { refundDueCents: 700 });
  assert.equal((await passer.try.get(`/groups/${group.id}`)).status, 403);
});
