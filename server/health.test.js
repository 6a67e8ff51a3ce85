import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { DAY } from "#rules";
import { isPostgres } from "./db/prepare.js";
import { TABLES } from "./db/tables.js";
import { has, refused, useServer } from "./testing/suite.js";

const server = useServer();
const run = (statement) => sql.raw(statement).execute(server.db);
const ready = () => server.anonymous.try.get("/ready");

/** Makes every write fail as on a full disk. Returns what frees it. */
async function fillDisk() {
  if (!isPostgres(server.db)) {
    await run("pragma query_only = on");
    return () => run("pragma query_only = off");
  }
  await run(`create function full_disk() returns trigger language plpgsql
    as 'begin raise disk_full; end'`);
  for (const table of TABLES) {
    await run(`create trigger full_disk before insert or update or delete on "${table}"
      execute function full_disk()`);
  }
  return () => run("drop function full_disk cascade");
}

test("while nothing can be written, sessions refresh and reading goes on, and /ready says so", async () => {
  const { group, members, memberships } = await server.groupAt("open", {
    terms: { shareCount: 4 },
  });
  const pay = () => members[1].try.post("/contributions", server.paymentFor(memberships[1]));
  has(await ready(), { status: 204 });
  const free = await fillDisk();

  // The token has expired, the session is due to be prolonged, and the closing is due to be told.
  server.clock.advance(8 * DAY);
  has(await members[1].get(`/groups/${group.id}`), { status: "open" });
  assert.equal((await members[1].get("/groups?mine=true")).items.length, 1);
  await refused(pay(), 503, "busy");
  await refused(ready(), 503, "busy");
  has(await server.anonymous.try.get("/health"), { status: 204 });

  await free();
  has(await ready(), { status: 204 });
  has(await pay(), { status: 201 });
});

test("a flood of /ready is one write", async () => {
  const flood = () => Promise.all(Array.from({ length: 50 }, ready));
  const queries = await server.queriesOf(flood);
  assert.ok(queries.filter((query) => query.sql.startsWith('insert into "settings"')).length <= 2);
});
