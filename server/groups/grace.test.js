import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { DAY, HOUR, MINUTE } from "#rules";
import { waitFor } from "../../scripts/lib/wait.js";
import { startRestartable } from "../testing/restarts.js";
import { noticeTypes } from "../testing/suite.js";

mock.timers.enable({ apis: ["setInterval"] });

async function scene(t) {
  const server = await startRestartable(t);
  const made = await server.groupAt("open", { shares: [1, 1], terms: { shareCount: 4 } });
  const closesAt = Date.parse(made.group.closesAt);
  return {
    ...made,
    server,
    closesAt,
    /** The group's status, and when it cancels itself, in hours after its closing. */
    async standing() {
      const { status, expiresAt } = await server.as(made.organizer).get(`/groups/${made.group.id}`);
      return [status, expiresAt && (Date.parse(expiresAt) - closesAt) / HOUR];
    },
    /** Lets the server run until that many hours after the closing. */
    async runUntil(hours) {
      server.clock.set(closesAt + hours * HOUR);
      const uptimes = server.db.selectFrom("uptimes").select("seenAt");
      await waitFor("housekeeping", async () => {
        mock.timers.tick(MINUTE);
        return (await uptimes.execute()).some(({ seenAt }) => seenAt === server.clock.now());
      });
    },
    restartAt: (hours) => server.restartAt(closesAt + hours * HOUR),
  };
}

test("48 hours that fell in an outage run again from the restart, whatever is saved meanwhile", async (t) => {
  const { server, group, organizer, members, memberships, standing, restartAt } = await scene(t);
  await restartAt(72);
  assert.deepEqual(await standing(), ["open", 120]);
  await server.as(organizer).patch(`/groups/${group.id}`, { title: "Sample late ox" });
  await server.confirm(
    server.as(organizer),
    await server.pay(server.as(members[1]), memberships[1]),
  );
  await restartAt(72.5);
  server.clock.advance(47.5 * HOUR - 1);
  assert.deepEqual(await standing(), ["open", 120]);
  server.clock.advance(1);
  assert.deepEqual(await standing(), ["cancelled", null]);
});

test("each outage gives back only the hours that it took, and the organizer can still extend", async (t) => {
  const { server, group, organizer, standing, runUntil, restartAt } = await scene(t);
  await restartAt(-1);
  assert.deepEqual(await standing(), ["open", 48]);
  await runUntil(10);
  await restartAt(15);
  assert.deepEqual(await standing(), ["open", 53]);
  await runUntil(50);
  await restartAt(500);
  assert.deepEqual(await standing(), ["open", 503]);
  const closesAt = new Date(server.clock.now() + 4 * DAY);
  await server.as(organizer).patch(`/groups/${group.id}`, { closesAt });
  assert.deepEqual(await standing(), ["open", 500 + 96 + 48]);
});

test("a deadline that passes in a break of an hour is kept at the next start", async (t) => {
  const { server, members, runUntil, restartAt } = await scene(t);
  await runUntil(47.5);
  await restartAt(48.5);
  const row = await server.db.selectFrom("groups").selectAll().executeTakeFirst();
  assert.deepEqual([row.status, row.cancelledBy], ["cancelled", "deadline"]);
  assert.equal((await noticeTypes(server.as(members[1])))[0], "group_cancelled");
});

test("a start a year ahead cancels nothing, and the right clock brings back the true deadline", async (t) => {
  const { server, closesAt, members, standing, runUntil, restartAt } = await scene(t);
  const start = server.clock.now();
  await server.restartAt(start + 365 * DAY);
  await server.restartAt(start + MINUTE);
  assert.deepEqual(await standing(), ["open", 48]);

  // This time the clock is set right while the server runs.
  await server.restartAt(start + 365 * DAY);
  await runUntil((start + 2 * MINUTE - closesAt) / HOUR);
  await waitFor("the true deadline", async () => (await standing())[1] === 48);

  // What a real outage gave is not lost either.
  await runUntil(1);
  assert.equal((await noticeTypes(server.as(members[1])))[0], "closing_passed");
  await restartAt(4);
  await restartAt(9000);
  await restartAt(4.5);
  assert.deepEqual(await standing(), ["open", 51]);
  server.clock.set(closesAt + 51 * HOUR);
  assert.deepEqual(await standing(), ["cancelled", null]);
});

test("hours in which a running server could not write are given back before any request", async (t) => {
  const { server, closesAt, standing } = await scene(t);
  const later = performance.now() + 10 * DAY;
  t.mock.method(performance, "now", () => later);
  server.clock.set(closesAt + 72 * HOUR);
  assert.deepEqual(await standing(), ["open", 120]);
});
