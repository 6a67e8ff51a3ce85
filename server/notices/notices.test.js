import assert from "node:assert/strict";
import { test } from "node:test";
import { command } from "../db/command.js";
import { announce } from "../history/announce.js";
import { startTestServer } from "../testing/server.js";
import { has, useServer } from "../testing/suite.js";

const server = useServer();

test("a waiting request is answered by the next notice", async () => {
  const { group, organizer, members } = await server.groupAt("open");
  const { marker } = await members[1].get("/notices");
  const waiting = members[1].get(`/notices?after=${marker}`);
  await organizer.get("/health");
  await organizer.post(`/groups/${group.id}/cancel`, { reason: "No ox" });
  const { items, unreadCount } = await waiting;
  has(items[0], {
    type: "group_cancelled",
    groupId: group.id,
    data: { title: group.title, reason: "No ox" },
  });
  assert.equal(unreadCount, 1);

  await members[1].post("/notices/read");
  has(await members[1].get(`/notices?after=${marker}`), { unreadCount: 0 });
});

test("closing the server answers those who wait, and repeats no notice", async () => {
  const own = await startTestServer();
  const { organizer: member } = await own.groupAt("open");
  const { marker, items } = await member.get("/notices");
  assert.ok(items.length > 0);
  const waiting = member.get(`/notices?after=${marker}`);
  await member.get("/notices");
  await own.close();
  has(await waiting, { marker, items: [] });
});

test("only the notices that were shown are read, and the bell counts all the rest", async () => {
  const { organizer, members, memberships } = await server.groupAt("open");
  await organizer.post("/notices/read");
  const arrive = async () => {
    const { id } = await server.pay(members[1], memberships[1], { amountCents: 1 });
    await members[1].post(`/contributions/${id}/retract`);
  };
  const unread = async () => (await organizer.get("/notices")).unreadCount;
  while ((await unread()) < 38) await arrive();
  const shown = await organizer.get("/notices");
  assert.deepEqual([shown.items.length, shown.unreadCount], [30, 38]);

  await arrive();
  const before = await unread();
  const ids = shown.items.map(({ id }) => id);
  await members[1].post("/notices/read", { ids });
  await organizer.post("/notices/read", { ids: [] });
  assert.equal(await unread(), before);
  await organizer.post("/notices/read", { ids });
  assert.equal(await unread(), before - 30);
  has((await organizer.get("/notices")).items[0], { read: false });
});

test("a notice that commits after a later one was read is still unread", async () => {
  const member = await server.signIn();
  const notice = (id) => ({
    id,
    userId: member.user.id,
    type: "group_funded",
    data: "{}",
    createdAt: 0,
  });
  await server.db.insertInto("notices").values(notice(900_002)).execute();
  await member.post("/notices/read");
  await server.db.insertInto("notices").values(notice(900_001)).execute();
  has(await member.get("/notices"), { unreadCount: 1 });
});

test("no entry is written of a kind for which nobody has said who is told", async () => {
  const { group } = await server.groupAt("open");
  const ctx = { db: server.db, now: server.clock.now(), userId: null };
  const write = (type) => command(ctx, (tx) => announce(tx, { groupId: group.id }, type));
  await write("terms_changed");
  await assert.rejects(write("ox_renamed"), /Unlisted history type: ox_renamed/);
});
