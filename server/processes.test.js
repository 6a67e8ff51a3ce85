import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { sql } from "kysely";
import { GRACE } from "#rules";
import { startPostgres } from "../scripts/lib/postgres.js";
import { startServerProcess } from "../scripts/lib/server-process.js";
import { waitFor } from "../scripts/lib/wait.js";
import { openDatabase } from "./db/connect.js";
import { scenesOn, through } from "./testing/remote.js";
import { multipart, picture } from "./testing/uploads.js";

// Two API processes on one PostgreSQL. The scenes talk to the first.
const servers = [];
let cluster, settings, db, scenes;

before(async () => {
  cluster = await startPostgres();
  settings = { DATABASE_URL: await cluster.createDatabase() };
  await Promise.all([0, 1].map(async (i) => (servers[i] = await startServerProcess(settings))));
  db = await openDatabase({ databaseUrl: settings.DATABASE_URL });
  scenes = scenesOn(servers[0]);
});

after(async () => {
  await Promise.all([...servers.map((server) => server.stop()), db?.destroy()]);
  await cluster?.stop();
});

/** Sends `count` requests at once, to each process in turn, and counts the statuses. */
async function statusesOf(count, user, request) {
  const clients = Array.from({ length: count }, (_, i) => through(servers[i % 2], user));
  const tally = {};
  for (const { status } of await Promise.all(clients.map(request))) {
    tally[status] = (tally[status] ?? 0) + 1;
  }
  return tally;
}

const otherThan = (code) => (code === "000000" ? "000001" : "000000");

test("many that start at once on an empty database all come up", async () => {
  const databaseUrl = await cluster.createDatabase();
  const handles = await Promise.all(Array.from({ length: 8 }, () => openDatabase({ databaseUrl })));
  for (const handle of handles) {
    assert.deepEqual(await handle.selectFrom("groups").selectAll().execute(), []);
    await handle.destroy();
  }
});

test("a code, a token, a refresh and a sign-out from one process hold in the other", async () => {
  const [first, second] = servers.map((server) => through(server));
  const contact = "abel@example.org";
  await scenes.anonymous.post("/auth/request-code", { contact });
  const attempt = { contact, code: scenes.codes.get(contact) };
  const { token, refreshToken, user } = await second.post("/auth/verify", attempt);
  assert.equal((await first.try.post("/auth/verify", attempt)).status, 400);
  assert.deepEqual(await through(servers[0], { token }).get("/users/me"), user);
  assert.deepEqual((await first.post("/auth/refresh", { refreshToken })).user, user);
  await first.post("/auth/sign-out", { refreshToken });
  assert.equal((await second.try.post("/auth/refresh", { refreshToken })).status, 401);
});

test("codes for one contact, and tries of one code, are counted across both", async () => {
  const ask = (client) => client.try.post("/auth/request-code", { contact: "0911000002" });
  assert.deepEqual(await statusesOf(10, undefined, ask), { 204: 6, 429: 4 });

  const contact = "+251911000003";
  await scenes.anonymous.post("/auth/request-code", { contact });
  const code = otherThan(scenes.codes.get(contact));
  const guess = (client) => client.try.post("/auth/verify", { contact, code });
  assert.deepEqual(await statusesOf(10, undefined, guess), { 400: 5, 429: 5 });
});

test("wrong handover codes are counted across both", async () => {
  const { organizer, members, memberships } = await scenes.groupAt("ready");
  const membership = `/memberships/${memberships[1].id}`;
  const code = otherThan((await members[1].get(`${membership}/fulfilment`)).confirmationCode);
  const guess = (client) => client.try.post(`${membership}/handover`, { code });
  assert.deepEqual(await statusesOf(10, organizer, guess), { 400: 5, 429: 5 });
});

test("a receipt and a notice from one process reach a user of the other", async () => {
  const { organizer, members, memberships } = await scenes.groupAt("open");
  const payment = await scenes.pay(members[1], memberships[1]);
  const receipt = `/contributions/${payment.id}/receipt`;
  await members[1].post(receipt, ...(await multipart(await picture().jpeg().toBuffer())));
  const elsewhere = through(servers[1], members[1]);
  const { status, raw } = await elsewhere.try.get(receipt);
  assert.equal(status, 200);
  assert.deepEqual(raw, (await organizer.try.get(receipt)).raw);

  const poll = elsewhere.get(`/notices?after=${(await elsewhere.get("/notices")).marker}`);
  await scenes.confirm(organizer, payment);
  assert.equal((await poll).items[0].type, "payment_confirmed");
});

async function overdueGroup() {
  const scene = await scenes.groupAt("open", { terms: { shareCount: 4 } });
  const passed = { closesAt: Date.now() - GRACE, expiresAt: Date.now() };
  await db.updateTable("groups").set(passed).where("id", "=", scene.group.id).execute();
  return scene;
}

const cancellations = async (member) =>
  (await member.get("/notices")).items.filter(({ type }) => type === "group_cancelled");

test("a deadline that both notice cancels the group once", async () => {
  const { group, members } = await overdueGroup();
  const read = (client) => client.try.get(`/groups/${group.id}`);
  assert.deepEqual(await statusesOf(6, members[1], read), { 200: 6 });
  assert.equal((await cancellations(members[1])).length, 1);
});

test("a process that starts after a deadline keeps it, and honours older tokens", async () => {
  assert.equal((await servers[1].stop()).status, 0);
  const { members } = await overdueGroup();
  servers[1] = await startServerProcess(settings);
  assert.equal((await cancellations(through(servers[1], members[1]))).length, 1);
});

function someoneWaits(trx) {
  const waiters = sql`select pid from pg_locks where not granted`;
  return waitFor("a waiter", async () => (await waiters.execute(trx)).rows.length > 0, {
    everyMs: 5,
  });
}

test("signing out everywhere in one process ends writes in the other at once", async () => {
  const member = await scenes.signIn();
  const write = () => through(servers[1], member).try.patch("/users/me", { city: "Adama" });
  assert.equal((await write()).status, 200);
  await member.post("/auth/sign-out", { everywhere: true });
  assert.equal((await write()).status, 401);
});

test("a process that stops in mid-command holds up one group, and not for long", async () => {
  const [stuck, other] = [await scenes.groupAt("open"), await scenes.groupAt("open")];
  const payment = ({ memberships }) => scenes.paymentFor(memberships[1], { amountCents: 100 });
  const pay = (scene) => scene.members[1].try.post("/contributions", payment(scene));

  // A connection of Kircha's own, which takes the lock and then says nothing more.
  let thaw;
  const frozen = db.transaction().execute(async (trx) => {
    await trx
      .selectFrom("groups")
      .selectAll()
      .where("id", "=", stuck.group.id)
      .forUpdate()
      .execute();
    await new Promise((resolve) => (thaw = resolve));
  });
  await waitFor("the lock", () => thaw);
  let answered = 0;
  const waiting = Array.from({ length: 30 }, () => pay(stuck).finally(() => (answered += 1)));
  await someoneWaits(db);
  assert.equal((await pay(other)).status, 201);
  assert.equal((await stuck.members[1].try.get(`/groups/${stuck.group.id}`)).status, 200);
  assert.equal(answered, 0);
  for (const { status, body } of await Promise.all(waiting))
    assert.deepEqual([status, body.code], [503, "busy"]);

  await waitFor("the lock to be taken away", async () => (await pay(stuck)).status === 201);
  thaw();
  await assert.rejects(frozen);
});

test("both outlive a crash of the database, and an interrupted payment counts once", async () => {
  const { group, members, memberships } = await scenes.groupAt("open");
  const clients = servers.map((server) => through(server, members[1]));
  const payment = scenes.paymentFor(memberships[1], { id: randomUUID() });
  const pay = (client) => client.try.post("/contributions", payment);

  // Holding the group's lock keeps both requests waiting until the crash.
  let interrupted;
  const holding = db.transaction().execute(async (trx) => {
    await trx.selectFrom("groups").selectAll().where("id", "=", group.id).forUpdate().execute();
    interrupted = Promise.all(clients.map(pay));
    await someoneWaits(trx);
    await cluster.halt("immediate");
  });
  await assert.rejects(holding);
  for (const { body } of await interrupted) assert.equal(body.code, "server_error");
  assert.equal((await pay(clients[0])).body.code, "server_error");

  await cluster.resume();
  for (const client of clients) assert.equal((await pay(client)).status, 201);
  const { pendingCents } = await clients[1].get(`/memberships/${memberships[1].id}`);
  assert.equal(pendingCents, payment.amountCents);
});
