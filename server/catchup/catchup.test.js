import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { useServer } from "../testing/suite.js";
import { CREATED } from "./requests.js";

const server = useServer();
const wasSaved = async (client, id) => (await client.get(`/requests/${id}`)).saved;

test("a write is known by its Request-Id once it succeeds, and only to its sender", async () => {
  const { group, organizer, members } = await server.groupAt("open");
  const id = randomUUID();
  const edit = (title) =>
    organizer.try.patch(`/groups/${group.id}`, { title }, { "request-id": id });
  assert.equal((await edit("")).status, 400);
  await organizer.get(`/groups/${group.id}`, undefined, { "request-id": id });
  assert.equal(await wasSaved(organizer, id), false);

  assert.equal((await edit("Sample new title")).status, 200);
  assert.equal((await edit("Sample new title")).status, 200);
  assert.equal(await wasSaved(organizer, id), true);
  assert.equal(await wasSaved(members[1], id), false);
});

test("a Request-Id that is no UUID does not stop the write", async () => {
  const user = await server.signIn();
  const saved = await user.patch("/users/me", { city: "Adama" }, { "request-id": "x".repeat(999) });
  assert.equal(saved.city, "Adama");
});

test("a request that creates something is known by the id in its body", async () => {
  const [organizer, member] = [await server.signIn(), await server.signIn()];
  const ids = Array.from({ length: 6 }, () => randomUUID());
  assert.equal(await wasSaved(organizer, ids[0]), false);
  const group = await server.createGroup(organizer, { id: ids[0], shareCount: 4 });
  const membership = await server.join(member, group, 1, { id: ids[1] });
  await server.addNamed(organizer, group, "Sample Elder", { id: ids[2] });
  const over = { id: ids[3], amountCents: membership.owedCents + 100 };
  await server.confirm(organizer, await server.pay(member, membership, over));
  await organizer.post("/refunds", server.paymentFor(membership, { id: ids[4], amountCents: 100 }));
  await server.addSlot(organizer, group, { id: ids[5] });
  for (const id of ids) assert.equal(await wasSaved(organizer, id), true, `${ids.indexOf(id)}`);
});

test("every table whose rows are made under the client's id is looked in", async () => {
  const fingerprinted = (await server.db.introspection.getTables())
    .filter(({ columns }) => columns.some(({ name }) => name === "fingerprint"))
    .map(({ name }) => name);
  assert.deepEqual(new Set(fingerprinted), new Set(CREATED));
});

test("versions name each group's role, and rise with every change that a phone shows", async () => {
  const { group, organizer, members, memberships } = await server.groupAt("purchased");
  const [, member] = members;
  const share = `/memberships/${memberships[1].id}`;
  const seenBy = async (client) => (await client.get("/versions")).groups[0];
  const { version: _version, ...role } = await seenBy(member);
  assert.deepEqual(role, {
    id: group.id,
    status: "purchased",
    membershipId: memberships[1].id,
    runs: false,
  });
  assert.equal((await seenBy(organizer)).runs, true);
  assert.deepEqual(await (await server.signIn()).get("/versions"), { groups: [], orders: [] });

  let slot;
  const changes = {
    request: () => member.put(`${share}/portions`, { cuts: ["ribs"] }),
    slot: async () => (slot = await server.addSlot(organizer, group)),
    booking: () =>
      member.post("/fulfilments", {
        membershipId: memberships[1].id,
        kind: "pickup",
        slotId: slot.id,
      }),
    role: () => organizer.put(`${share}/co-organizer`),
    butchering: () =>
      organizer.post(`/groups/${group.id}/advance`, { to: "butchered", meatKg: 99 }),
    correction: () => organizer.patch(`/groups/${group.id}`, { meatKg: 90 }),
  };
  for (const [name, change] of Object.entries(changes)) {
    const before = await seenBy(member);
    await change();
    assert.ok((await seenBy(member)).version > before.version, name);
  }
  assert.equal((await seenBy(member)).runs, true);

  const { etag } = (await member.try.get("/versions")).headers;
  await member.get(`/groups/${group.id}`);
  const again = await member.try.get("/versions", undefined, { "if-none-match": etag });
  assert.equal(again.status, 304);
});

test("an order's version rises when its payment is decided", async () => {
  const [operator, buyer] = [await server.signInOperator(), await server.signIn()];
  const quanta = { category: "processed", name: "Quanta", unit: "kg", priceCents: 1000 };
  const item = await operator.post("/catalog-items", quanta);
  const order = await buyer.post("/orders", { items: [{ itemId: item.id, qty: 1 }] });
  const payment = await server.pay(buyer, order, { method: "cash", reference: undefined });
  const [before] = (await buyer.get("/versions")).orders;
  await operator.post(`/contributions/${payment.id}/reject`, { reason: "Sample reason" });
  const [after] = (await buyer.get("/versions")).orders;
  assert.deepEqual([after.id, after.status], [order.id, before.status]);
  assert.ok(after.version > before.version);
});
