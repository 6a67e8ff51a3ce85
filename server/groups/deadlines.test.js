import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, addDays, addisDay, endOfAddisDay } from "#rules";
import { has, noticeTypes, refused, useServer } from "../testing/suite.js";

// The server's own zone must not matter.
process.env.TZ = "Pacific/Auckland";

const server = useServer();
const notFull = (on = server) => on.groupAt("open", { shares: [1, 1], terms: { shareCount: 4 } });
const afterClosing = (group, span) => new Date(Date.parse(group.closesAt) + span).toISOString();
const extend = (organizer, group, span) =>
  organizer.try.patch(`/groups/${group.id}`, { closesAt: afterClosing(group, span) });

test("joining works at 20:58Z on the closing day and fails at 21:00Z", async () => {
  const day = addDays(addisDay(server.clock.now()), 2);
  const [early, late] = [await server.signIn(), await server.signIn()];
  const group = await server.createGroup(early, { closesAt: endOfAddisDay(day) });
  server.clock.set(`${day}T20:58:00Z`);
  await server.join(early, group);
  server.clock.set(`${day}T21:00:00Z`);
  await assert.rejects(server.join(late, group), /group_closed/);
});

test("payments go on for 48 hours, then the group cancels itself and flags refunds", async () => {
  const { group, organizer, members, memberships } = await notFull();
  server.clock.set(afterClosing(group, 48 * HOUR - 1));
  await server.confirm(organizer, await server.pay(members[1], memberships[1]));
  has(await organizer.get(`/groups/${group.id}`), { status: "open" });
  server.clock.advance(1);
  await refused(extend(organizer, group, 7 * DAY), 409, "group_not_open");
  has((await members[1].get("/groups?mine=true")).items[0], { status: "cancelled" });
  const membership = await members[1].get(`/memberships/${memberships[1].id}`);
  assert.deepEqual(
    [membership.refundDueCents, membership.contributions[0].refundDue],
    [group.sharePriceCents, true],
  );
  assert.equal(
    (await noticeTypes(members[1])).filter((type) => type === "group_cancelled").length,
    1,
  );
});

test("one extension, of up to 14 days", async () => {
  const { group, organizer, members } = await notFull();
  server.clock.set(afterClosing(group, HOUR));
  await refused(extend(organizer, group, 14 * DAY + 1), 400, "extension_range");
  has(await extend(organizer, group, 14 * DAY), { status: 200 });
  has(await extend(organizer, group, 14 * DAY), { status: 200 });
  await refused(extend(organizer, group, 15 * DAY), 409, "extension_used");
  assert.equal((await noticeTypes(members[1]))[0], "group_extended");
  server.clock.advance(10 * DAY);
  await server.join(await server.signIn(), group);
});

test("a group that nobody has joined also has only one extension", async () => {
  const organizer = await server.signIn();
  const group = await server.createGroup(organizer);
  server.clock.set(afterClosing(group, HOUR));
  has(await extend(organizer, group, 14 * DAY), { status: 200 });
  await refused(extend(organizer, group, 60 * DAY), 409, "extension_used");
});

test("a full group waits, and its 48 hours run from when it stops being full", async () => {
  const { group, organizer, members, memberships } = await server.groupAt("open");
  server.clock.set(afterClosing(group, 30 * DAY));
  await members[1].post(`/memberships/${memberships[1].id}/withdraw`);
  has(await organizer.get(`/groups/${group.id}`), {
    status: "open",
    expiresAt: afterClosing(group, 30 * DAY + 48 * HOUR),
  });
  has(await extend(organizer, group, 37 * DAY), { status: 200 });
});
