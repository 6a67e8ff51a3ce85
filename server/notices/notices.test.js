import assert from "node:assert/strict";
import { test } from "node:test";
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
