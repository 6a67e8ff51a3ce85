import assert from "node:assert/strict";
import { test } from "node:test";
import { ROUTES } from "./app.js";
import { createClient } from "./testing/client.js";
import { startTestServer } from "./testing/server.js";
import { has, refused, statusesOf, useServer } from "./testing/suite.js";

const server = useServer();
const JSON_TYPE = { "content-type": "application/json" };

test("unchanged data is a 304, and changed data is not", async () => {
  const { group, organizer, memberships } = await server.groupAt("open");
  const { headers } = await organizer.try.get(`/groups/${group.id}`);
  const again = () =>
    organizer.try.get(`/groups/${group.id}`, undefined, { "if-none-match": headers.etag });
  has(await again(), { status: 304, body: "" });
  await server.pay(organizer, memberships[0]);
  has(await again(), { status: 200 });
});

test("unreadable and oversized requests get the one error shape", async () => {
  const member = await server.signIn();
  for (const body of ["{", "[]", "7", '{"__proto__":{}}'])
    await refused(member.try.patch("/users/me", body, JSON_TYPE), 400, "malformed");
  await refused(
    member.try.patch("/users/me", "<a/>", { "content-type": "text/xml" }),
    400,
    "malformed",
  );
  await refused(member.try.patch("/users/me", { city: "x".repeat(1_100_000) }), 413, "too_large");
  await refused(member.try.patch("/users/me", { city: Array(20_000).fill(1) }), 400, "malformed");
  await refused(member.try.get("/groups/%zz"), 400, "malformed");
  await refused(member.try.get("/groups/7"), 404, "not_found");
});

test("requests are counted by user, else by address, and the health routes not at all", async (t) => {
  const own = await startTestServer({ rateLimitPerMinute: 6 });
  t.after(own.close);
  const [greedy, other] = [await own.signIn(), await own.signIn()];
  const six = (client, url) => statusesOf(Array.from({ length: 6 }, () => client.try.get(url)));
  assert.deepEqual(await six(own.anonymous, "/nowhere"), [404, 404, 429, 429, 429, 429]);
  const forged = createClient(own.app, { token: `${other.token}x` });
  await refused(forged.try.get("/groups"), 429, "too_often");
  assert.deepEqual(await six(greedy, "/groups"), [200, 200, 200, 200, 200, 429]);

  has(await other.try.get("/groups"), { status: 200 });
  has(await own.anonymous.try.get("/health"), { status: 204 });
  const elsewhere = { "x-forwarded-for": "192.0.2.1" };
  has(await own.anonymous.try.get("/auth/options", undefined, elsewhere), { status: 200 });
});

test("the OpenAPI document has every route, with the rules' schemas", async () => {
  const { paths } = await server.anonymous.get("/openapi.json");
  for (const signature of Object.keys(ROUTES)) {
    const [method, url] = signature.split(" ");
    assert.ok(paths[url.replace(":id", "{id}")][method.toLowerCase()], signature);
  }
  const { properties } = paths["/groups"].post.requestBody.content["application/json"].schema;
  has(properties.shareCount, { type: "integer", minimum: 2, maximum: 40 });
});
