import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { CompiledQuery } from "kysely";
import { signInCast } from "./testing/everything.js";
import { REQUESTS, buildScene, send } from "./testing/requests.js";
import { ROOMY_LIMITS } from "./testing/server.js";
import { useServer } from "./testing/suite.js";

// Housekeeping would add its queries to whichever request was under way.
mock.timers.enable({ apis: ["setInterval"] });
const server = useServer({ limits: ROOMY_LIMITS });

/** The steps of a query's plan that read a whole table. */
function wholeTableScans({ sql, parameters }) {
  const explain = (db, prefix) =>
    db.executeQuery(CompiledQuery.raw(`${prefix} ${sql}`, parameters));
  return server.db.transaction().execute(async (db) => {
    if (!process.env.TEST_DATABASE_URL) {
      const steps = (await explain(db, "explain query plan")).rows.map(({ detail }) => detail);
      // Walking an index in order stops at the page's limit.
      const walksPage = (step) => /USING (COVERING )?INDEX/.test(step) && / limit /.test(sql);
      // "agg" is Kysely's name for the rows that a subquery has already chosen.
      return steps.filter((step) => /^SCAN (?!agg$|.*CONSTANT ROW)/.test(step) && !walksPage(step));
    }
    // On small tables the planner prefers a scan, so ask whether it could do without one.
    await db.executeQuery(CompiledQuery.raw("set local enable_seqscan = off"));
    const { rows } = await explain(db, "explain");
    const steps = (await rows).map((row) => row["QUERY PLAN"]);
    return steps.filter((step) => step.includes("Seq Scan"));
  });
}

test("no request scans a table, or makes more queries for a large group than a small one", async () => {
  const cast = { ...(await signInCast(server)), signedOut: server.anonymous };
  const people = [];
  while (people.length < 38) people.push(await server.signIn());
  const explained = new Set();
  const readScenes = {};

  async function queriesFor({ route, scene, allowed, make }, size) {
    // An open group keeps room for the shares that its requests take.
    const crowd = people.slice(0, size - (scene === "open" && size > 4 ? 6 : 4));
    const build = () => buildScene(server, cast, scene, { crowd });
    const made = await (route.startsWith("GET") ? (readScenes[scene + size] ??= build()) : build());
    const request = await make(made, server);
    return server.queriesOf(async () =>
      assert.ok((await send(cast[allowed[0]], route, request)).status < 300, route),
    );
  }

  for (const row of REQUESTS) {
    const small = await queriesFor(row, 4);
    if (row.scene !== "none" && row.scene !== "order") {
      assert.equal((await queriesFor(row, 40)).length, small.length, row.route);
    }
    for (const query of small.filter(({ sql }) => /^(select|update|delete|with)/.test(sql))) {
      if (!explained.has(query.sql)) assert.deepEqual(await wholeTableScans(query), [], query.sql);
      explained.add(query.sql);
    }
  }
});
