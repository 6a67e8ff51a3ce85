import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY, MINUTE } from "#rules";
import { createClient } from "../testing/client.js";
import { has, refused, useServer } from "../testing/suite.js";
import { addOperator, moveUser, removeOperator, restoreUser, suspendUser } from "./administer.js";

const server = useServer();
const post = (url, body) => server.anonymous.try.post(url, body);
/** The same phone, with its bearer token alone. */
const tokenOf = ({ token }) => createClient(server.app, { token });
const write = (client) => tokenOf(client).try.patch("/users/me", { city: "Adama" });
const anotherPhone = ({ contact }) => server.signIn("Sample Member", { contact });

async function firstAttempt(contact, language) {
  await post("/auth/request-code", { contact, language });
  return { id: randomUUID(), contact, code: server.codes.get(contact) };
}

test("only a retry with the first request's id signs in again, and only for ten minutes", async () => {
  const attempt = await firstAttempt("+251911000001", "am");
  const [first, twin] = await Promise.all([1, 2].map(() => post("/auth/verify", attempt)));
  assert.deepEqual([first.status, twin.body], [200, first.body]);
  assert.equal(first.body.user.language, "am");
  for (const change of [{ id: randomUUID() }, { id: undefined }, { contact: "0911000009" }])
    await refused(post("/auth/verify", { ...attempt, ...change }), 400, "wrong_code");

  server.clock.advance(10 * MINUTE - 1);
  await post("/auth/request-code", { contact: attempt.contact });
  const retry = await post("/auth/verify", attempt);
  assert.equal(retry.body.refreshToken, first.body.refreshToken);
  has(await write(retry.body), { status: 200 });
  server.clock.advance(1);
  await refused(post("/auth/verify", attempt), 400, "wrong_code");
});

test("a retry does not bring back a session that has ended", async () => {
  const attempt = await firstAttempt("+251911000002");
  const { refreshToken } = (await post("/auth/verify", attempt)).body;
  await post("/auth/sign-out", { refreshToken, everywhere: true });
  await refused(post("/auth/verify", attempt), 400, "wrong_code");
});

test("a session that has ended cannot even repeat a payment", async () => {
  const { members, memberships } = await server.groupAt("open");
  const payment = { id: randomUUID(), ...server.paymentFor(memberships[1]) };
  await members[1].post("/contributions", payment);
  await post("/auth/sign-out", { refreshToken: members[1].refreshToken });
  await refused(tokenOf(members[1]).try.post("/contributions", payment), 401, "signed_out");
});

test("signing out everywhere ends every phone's writes at once, and nobody else's", async () => {
  const { group, organizer: lost, members } = await server.groupAt("open");
  const found = await anotherPhone(lost);
  await server.anonymous.post("/auth/sign-out", {
    refreshToken: found.refreshToken,
    everywhere: true,
  });
  const theft = { receivingAccounts: { telebirr: "0999999999", cbe: "1000000000009" } };
  await refused(tokenOf(lost).try.patch(`/groups/${group.id}`, theft), 401, "signed_out");
  await refused(write(found), 401, "signed_out");
  await refused(post("/auth/refresh", { refreshToken: lost.refreshToken }), 401, "signed_out");
  has(await write(members[1]), { status: 200 });

  // Nor can the lost phone sign its owner out in turn.
  const again = await anotherPhone(lost);
  await refused(tokenOf(lost).try.post("/auth/sign-out", { everywhere: true }), 401, "signed_out");
  has(await write(again), { status: 200 });
  await tokenOf(again).post("/auth/sign-out", { everywhere: true });
  await refused(write(again), 401, "signed_out");
});

test("a plain sign-out ends one phone's writes, and a read asks for no session", async () => {
  const one = await server.signIn();
  const other = await anotherPhone(one);
  await post("/auth/sign-out", { refreshToken: one.refreshToken });
  await refused(write(one), 401, "signed_out");
  has(await write(other), { status: 200 });
  const queries = await server.queriesOf(() => other.get("/groups?mine=true"));
  assert.ok(queries.length > 0 && queries.every(({ sql }) => !/^with.*"sessions"/.test(sql)));
});

test("a session lasts 180 days from its last use", async () => {
  const { refreshToken } = await server.signIn();
  for (const [days, status] of [
    [179, 200],
    [179, 200],
    [180, 401],
  ]) {
    server.clock.advance(days * DAY);
    has(await post("/auth/refresh", { refreshToken }), { status });
  }
});

test("an operator is removed, and a user suspended and restored", async () => {
  const member = await server.signIn();
  await addOperator(server.db, member.contact);
  await removeOperator(server.db, member.contact);
  await refused(member.try.get("/orders?queue=open"), 403, "forbidden");

  await suspendUser(server.db, member.contact);
  await refused(write(member), 401, "signed_out");
  await refused(post("/auth/verify", await firstAttempt(member.contact)), 403, "account_suspended");
  await restoreUser(server.db, member.contact);
  await refused(write(member), 401, "signed_out");
  has(await write(await anotherPhone(member)), { status: 200 });
});

test("a user moves to another contact with their groups, and the old one gets nothing", async () => {
  const { group, organizer, members } = await server.groupAt("open");
  await assert.rejects(moveUser(server.db, organizer.contact, members[1].contact), /already/);
  await moveUser(server.db, organizer.contact, "+251933000001");
  await refused(write(organizer), 401, "signed_out");

  const moved = await anotherPhone({ contact: "+251933000001" });
  has(moved.user, { id: organizer.user.id, phone: "+251933000001" });
  assert.equal((await moved.get("/groups?mine=true")).items[0].id, group.id);
  assert.deepEqual((await (await anotherPhone(organizer)).get("/groups?mine=true")).items, []);
});
