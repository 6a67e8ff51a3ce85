import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, MINUTE } from "#rules";
import { createClient } from "../testing/client.js";
import { startTestServer } from "../testing/server.js";
import { has, refused, statusesOf, useServer } from "../testing/suite.js";
import { addOperator } from "./operators.js";

const server = useServer();
const ask = (contact, on = server) => on.anonymous.try.post("/auth/request-code", { contact });
const verify = (contact, code = server.codes.get(contact)) =>
  server.anonymous.try.post("/auth/verify", { contact, code });
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

test("every spelling of a contact is the same account", async () => {
  for (const [first, second] of [
    ["0911 00 00 01", "+2510911000001"],
    [" Abel@Example.org ", "abel@example.org"],
  ]) {
    const { user } = await server.signIn("Abel", { contact: first });
    assert.equal((await server.signIn("Abel", { contact: second })).user.id, user.id);
  }
});

test("a code works once, even when sent twice at once, and is stored hashed", async () => {
  const contact = "+251911000002";
  has(await ask(contact), { status: 204, body: "" });
  const stored = await server.db
    .selectFrom("signInCodes")
    .selectAll()
    .where("contact", "=", contact)
    .executeTakeFirst();
  assert.ok(!stored.codeHash.includes(server.codes.get(contact)));
  assert.deepEqual(await statusesOf([verify(contact), verify(contact)]), [200, 400]);
});

test("resend, a wrong code, and resend again", async () => {
  const contact = "+251911000003";
  await ask(contact);
  await ask(contact);
  await refused(verify(contact, otherThan(server.codes.get(contact))), 400, "wrong_code");
  await ask(contact);
  has(await verify(contact, server.codes.get(contact).replace(/^.../, "$& ")), { status: 200 });
});

test("a code expires, and dies after five wrong tries", async () => {
  const contact = "+251911000004";
  await ask(contact);
  server.clock.advance(10 * MINUTE);
  await refused(verify(contact), 400, "wrong_code");
  await ask(contact);
  for (let tries = 0; tries < 5; tries += 1)
    await verify(contact, otherThan(server.codes.get(contact)));
  await refused(verify(contact), 429, "too_many_tries");
});

test("a contact gets six codes an hour", async () => {
  const contact = "+251911000005";
  assert.deepEqual(await statusesOf(Array.from({ length: 7 }, () => ask(contact))), [
    ...Array(6).fill(204),
    429,
  ]);
  server.clock.advance(HOUR);
  has(await ask(contact), { status: 204 });
});

test("failed sends count towards no limit, and a missing sender is named", async (t) => {
  let broken = true;
  const phone = async () => broken && assert.fail("the SMS centre is down");
  const own = await startTestServer({ senders: { phone }, codesPerHour: 10 });
  t.after(own.close);
  assert.deepEqual(await own.anonymous.get("/auth/options"), { phone: true, email: false });
  await refused(ask("abel@example.org", own), 400, "contact_not_offered");
  for (let tries = 0; tries < 15; tries += 1)
    await refused(ask("0911000006", own), 503, "code_send_failed");
  broken = false;
  has(await ask("0911000006", own), { status: 204 });
  await refused(ask("0911000007", own), 429, "too_many_codes");
});

test("the bearer token is short-lived, and the credential renews it until sign-out", async () => {
  const { token, refreshToken } = await server.signIn();
  server.clock.advance(DAY);
  await refused(createClient(server.app, { token }).try.get("/users/me"), 401, "signed_out");
  const renewed = await server.anonymous.post("/auth/refresh", { refreshToken });
  assert.equal(renewed.refreshToken, refreshToken);
  has(await createClient(server.app, { token: renewed.token }).try.get("/users/me"), {
    status: 200,
  });
  await server.anonymous.post("/auth/sign-out", { refreshToken });
  await refused(server.anonymous.try.post("/auth/refresh", { refreshToken }), 401, "signed_out");
});

test("on the web the credential is an httpOnly cookie", async () => {
  await ask("+251911000008");
  const cookie = (await verify("+251911000008")).headers["set-cookie"];
  assert.match(cookie, /HttpOnly/);
  const renewed = await server.anonymous.post("/auth/refresh", undefined, {
    cookie: cookie.split(";")[0],
  });
  assert.deepEqual(Object.keys(renewed), ["token", "user"]);
});

test("the profile sets neither the role nor the sign-in identity", async () => {
  const member = await server.signIn();
  const { fields } = await refused(
    member.try.patch("/users/me", { role: "operator" }),
    400,
    "invalid",
  );
  assert.equal(fields.role.code, "unknown_field");
  const user = await member.patch("/users/me", { phone: "0922 000 000", city: "nazret" });
  has(user, { role: "member", authId: member.contact, phone: "+251922000000", city: "Adama" });
});

test("an operator can be named before the first sign-in", async () => {
  await addOperator(server.db, "0933 00 00 00");
  assert.equal((await server.signIn("Sara", { contact: "+251933000000" })).user.role, "operator");
});
