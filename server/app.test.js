import assert from "node:assert/strict";
import { test } from "node:test";
import { ROUTES } from "./app.js";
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
  await refused(member.try.get("/groups/%zz"), 400, "malformed");
  await refused(member.try.get("/groups/7"), 404, "not_found");
});

test("the request rate is limited on every address, known or not", async (t) => {
  const own = await startTestServer({ rateLimitPerMinute: 2 });
  t.after(own.close);
  assert.deepEqual(
    await statusesOf(["/health", "/nowhere"].map((url) => own.anonymous.try.get(url))),
    [204, 404],
  );
  for (const url of ["/health", "/nowhere", "/groups"])
    await refused(own.anonymous.try.get(url), 429, "too_often");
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
