import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { ERROR_TEXT } from "#rules";
import { dumpTables, signInCast } from "./testing/everything.js";
import { BAD_IDS, BAD_JSON, BAD_QUERY_VALUES, malform } from "./testing/malform.js";
import { REQUESTS, buildScene, send } from "./testing/requests.js";
import { ROOMY_LIMITS } from "./testing/server.js";
import { useServer } from "./testing/suite.js";

const MALFORMED_REQUESTS = 10_000;
const server = useServer({ limits: ROOMY_LIMITS });

/** The ways to spoil a valid request that its operation in the OpenAPI document offers. */
function spoilers(operation, valid) {
  const schema = operation.requestBody?.content["application/json"]?.schema;
  const inQuery = (operation.parameters ?? []).filter((parameter) => parameter.in === "query");
  const json = { "content-type": "application/json" };
  const inBody = (pick) => ({ body: malform(schema, valid.body ?? {}, pick) });
  return [
    ...(valid.id ? [(pick) => ({ id: pick(BAD_IDS) })] : []),
    ...inQuery.map(({ name }) => (pick) => ({
      query: { ...valid.query, [name]: pick(BAD_QUERY_VALUES) },
    })),
    ...(schema ? Array(8).fill(inBody) : []),
    ...(operation.requestBody ? [(pick) => ({ body: pick(BAD_JSON), headers: json })] : []),
  ];
}

test(
  `${MALFORMED_REQUESTS} malformed requests are all refused, and nothing is saved`,
  { timeout: 300_000 },
  async () => {
    const cast = { ...(await signInCast(server)), signedOut: server.anonymous };
    const { paths } = await server.anonymous.get("/openapi.json");
    const scenes = {};
    const targets = [];
    for (const { route, scene, allowed, make } of REQUESTS) {
      const [method, url] = route.split(" ");
      const valid = await make((scenes[scene] ??= await buildScene(server, cast, scene)), server);
      const ways = spoilers(paths[url.replace(":id", "{id}")][method.toLowerCase()], valid);
      if (ways.length > 0) targets.push({ route, client: cast[allowed[0]], valid, ways });
    }

    const before = await dumpTables(server.db);
    const rolls = fc.sample(fc.noBias(fc.nat()), { seed: 6, numRuns: MALFORMED_REQUESTS * 12 });
    const pick = (items) => items[rolls.pop() % items.length];
    for (let sent = 0; sent < MALFORMED_REQUESTS; sent += 1) {
      const { route, client, valid, ways } = pick(targets);
      const request = { ...valid, ...pick(ways)(pick) };
      const { status, body } = await send(client, route, request);
      // Asking after an id that nothing has is what this route is for.
      if (route === "GET /requests/:id" && body.saved === false) continue;
      const refusedWell = [400, 404].includes(status) && body.code in ERROR_TEXT;
      if (!refusedWell)
        assert.fail(`${route} gave ${status} for ${JSON.stringify(request).slice(0, 600)}`);
      if (body.code === "invalid") assert.ok(Object.keys(body.fields).length > 0);
    }
    assert.deepEqual(await dumpTables(server.db), before);
  },
);
