import assert from "node:assert/strict";
import { before, describe, test } from "node:test";
import { ROUTES } from "./app.js";
import { createTokens } from "./auth/tokens.js";
import { createClient } from "./testing/client.js";
import { ACCOUNT_NUMBER, PRIVATE, furnishGroup, signInCast } from "./testing/everything.js";
import { REQUESTS, ROLES, buildScene, send } from "./testing/requests.js";
import { ROOMY_LIMITS } from "./testing/server.js";
import { refused, useServer } from "./testing/suite.js";

const server = useServer({ limits: ROOMY_LIMITS });

/** What `role` must never be sent. An operator answers for orders and for who holds a reference. */
function secretsFrom(role, { route, scene }, made) {
  const [references, ...words] = Object.values(PRIVATE);
  const code = made.confirmationCode ? [`"${made.confirmationCode}"`] : [];
  const looksUpClaims = role === "operator" && /references|free/.test(route);
  if (role === "owner") return [];
  if (["organizer", "coOrganizer"].includes(role) && scene !== "order") return code;
  if (role === "operator" && scene === "order") return [ACCOUNT_NUMBER];
  const isMember =
    ["fellow", "formerCoOrganizer", "organizer"].includes(role) || /(join|take)$/.test(route);
  return [
    ...words,
    ...code,
    ...(looksUpClaims ? [] : [references]),
    ...(isMember ? [] : [ACCOUNT_NUMBER]),
  ];
}

test("every route has a row in the table", () => {
  assert.deepEqual(
    [...new Set(REQUESTS.map(({ route }) => route))].sort(),
    Object.keys(ROUTES).sort(),
  );
});

describe("who may do what", () => {
  let cast;
  before(async () => (cast = { ...(await signInCast(server)), signedOut: server.anonymous }));

  for (const row of REQUESTS) {
    test(`${row.route} (${row.scene}): ${row.allowed.join(", ")}`, async () => {
      const turnedAway = ROLES.filter((role) => !row.allowed.includes(role));
      let scene;
      for (const role of [...turnedAway, ...row.allowed]) {
        scene ??= await buildScene(server, cast, row.scene);
        const { status, raw } = await send(cast[role], row.route, await row.make(scene, server));
        const refusals =
          role === "signedOut" ? [401] : row.conflicts?.includes(role) ? [409] : [403, 404];
        const expected = turnedAway.includes(role) ? refusals : [200, 201, 204];
        assert.ok(expected.includes(status), `${role} got ${status} ${raw}`);
        for (const secret of secretsFrom(role, row, scene))
          assert.ok(!raw.includes(secret), `${role} was sent ${secret}`);
        if (status < 300 && !row.route.startsWith("GET")) scene = undefined;
      }
    });
  }

  test("no write is taken from a session that has ended", async () => {
    const tokens = await createTokens(server.db, server.clock.now);
    const scenes = {};
    const entries = () => server.db.selectFrom("history").select("id").execute();
    for (const { route, scene, make, allowed } of REQUESTS) {
      if (route.startsWith("GET") || ROUTES[route].open) continue;
      scenes[scene] ??= await buildScene(server, cast, scene);
      const request = await make(scenes[scene], server);
      const token = tokens.issue(cast[allowed[0]].user.id, "ended");
      const before = await entries();
      const { status } = await send(createClient(server.app, { token }), route, request);
      assert.equal(status, 401, route);
      assert.equal((await entries()).length, before.length, route);
    }
  });

  test("someone who has left keeps their own records and loses the group's", async () => {
    const { group, fellowMembership } = await furnishGroup(server, cast, "open");
    const own = await cast.fellow.post(`/memberships/${fellowMembership.id}/withdraw`);
    const seen = await cast.fellow.get(`/groups/${group.id}`);
    assert.ok(!JSON.stringify([own, seen]).includes(ACCOUNT_NUMBER));
    assert.equal(seen.members[0].paidCents, undefined);
    await refused(cast.fellow.try.get(`/groups/${group.id}/statement`), 403, "forbidden");
  });
});
