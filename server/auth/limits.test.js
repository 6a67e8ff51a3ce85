import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR, MINUTE } from "#rules";
import { startTestServer } from "../testing/server.js";
import { has, refused, useServer } from "../testing/suite.js";

const server = useServer();
const [OWNER, STRANGER] = ["192.0.2.1", "198.51.100.1"];

const from = (address) => ({ "x-forwarded-for": address });
const ask = (contact, address, on = server) =>
  on.anonymous.try.post("/auth/request-code", { contact }, from(address));
const verify = (contact, code, address) =>
  server.anonymous.try.post("/auth/verify", { contact, code }, from(address));
const guess = (contact, address) =>
  verify(contact, server.codes.get(contact) === "000000" ? "000001" : "000000", address);

/** How many of `count` requests, made in turn, got `status`. */
async function howMany(status, count, request) {
  let found = 0;
  for (let i = 0; i < count; i += 1) if ((await request(i)).status === status) found += 1;
  return found;
}

test("one address gets a tenth of the codes, and half are kept for those who have signed in", async (t) => {
  const own = await startTestServer({ codesPerHour: 40 });
  t.after(own.close);
  const known = [];
  while (known.length < 22) {
    known.push((await own.signIn()).contact);
    own.clock.advance(HOUR);
  }
  const newContact = (i) => `+2519220000${String(i).padStart(2, "0")}`;

  assert.equal(await howMany(204, 30, (i) => ask(newContact(i), STRANGER, own)), 4);
  assert.equal(await howMany(204, 9, (i) => ask(newContact(i), `2001:db8::${i + 1}`, own)), 4);
  assert.equal(await howMany(204, 30, (i) => ask(newContact(i), `203.0.113.${i}`, own)), 12);
  assert.equal(await howMany(204, 22, (i) => ask(known[i], `192.0.2.${i}`, own)), 20);
  has(await ask("abel@example.org", STRANGER, own), { status: 204 });
});

test("a stranger's requests and guesses do not spoil the owner's code", async () => {
  const contact = "+251911000001";
  await ask(contact, OWNER);
  const code = server.codes.get(contact);
  for (let round = 0; round < 8; round += 1) {
    await ask(contact, STRANGER);
    await howMany(400, 6, () => guess(contact, STRANGER));
  }
  await refused(verify(contact, code, STRANGER), 429, "too_many_wrong_codes");
  has(await verify(contact, code, OWNER), { status: 200 });
});

test("a stranger who came first does not keep the owner from asking, or from asking again", async () => {
  const contact = "+251911000002";
  assert.equal(await howMany(204, 20, () => ask(contact, STRANGER)), 6);
  has(await ask(contact, OWNER), { status: 204 });
  assert.equal(await howMany(400, 5, () => guess(contact, OWNER)), 5);
  await refused(verify(contact, server.codes.get(contact), OWNER), 429, "too_many_tries");
  has(await ask(contact, OWNER), { status: 204 });
  has(await verify(contact, server.codes.get(contact), "192.0.2.2"), { status: 200 });
});

test("any number of addresses get 12 codes and 30 guesses an hour at a contact", async () => {
  const contact = "+251911000003";
  let [sent, judged] = [0, 0];
  for (let i = 0; i < 20; i += 1) {
    sent += await howMany(204, 1, () => ask(contact, `203.0.113.${i}`));
    judged += await howMany(400, 4, () => guess(contact, `203.0.113.${i}`));
  }
  assert.deepEqual([sent, judged], [12, 30]);
  await refused(verify(contact, server.codes.get(contact), OWNER), 429, "too_many_wrong_codes");
});

test("asking again and again does not keep one code alive", async () => {
  const contact = "+251911000004";
  const seeds = new Set();
  for (const address of [OWNER, STRANGER, OWNER]) {
    await ask(contact, address);
    const stored = server.db
      .selectFrom("signInCodes")
      .select("seed")
      .where("contact", "=", contact);
    seeds.add((await stored.executeTakeFirst()).seed);
    server.clock.advance(6 * MINUTE);
  }
  assert.equal(seeds.size, 2);
});
