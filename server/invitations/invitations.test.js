import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { DAY } from "#rules";
import { startTestServer } from "../testing/server.js";

// The page as it is before the build adds its scripts.
const webDir = fileURLToPath(new URL("../../mobile/public", import.meta.url));

async function start(t, options) {
  const server = await startTestServer({ webDir, ...options });
  t.after(() => server.close());
  const page = (url, language = "*") =>
    server.app.inject({ url, headers: { "accept-language": language, host: "kircha.example" } });
  return { server, page };
}

test("anyone with the link reads the group's outline, and nothing of its people", async (t) => {
  const { server, page } = await start(t);
  const { group, organizer } = await server.groupAt("open");
  const slaughterAt = new Date(Date.parse(group.closesAt) + DAY).toISOString();
  const contactPhone = "+251911765432";
  await organizer.patch(`/groups/${group.id}`, { listed: false, slaughterAt, contactPhone });

  const invitation = await server.anonymous.get(`/groups/${group.id}/invitation`);
  const { id, title, animal, sharePriceCents, city, closesAt } = group;
  const outline = { id, title, animal, sharePriceCents, city, closesAt, slaughterAt };
  assert.deepEqual(invitation, { ...outline, joinable: false });

  const { body } = await page(`/app/group/${id}`);
  const secrets = [contactPhone, organizer.user.displayName, group.pickupPoint];
  assert.deepEqual(
    secrets.filter((secret) => body.includes(secret)),
    [],
  );
  assert.match(body, /This group is not taking new members/);
});

test("the page holds the group in the phone's language, and a preview in both", async (t) => {
  const { server, page } = await start(t);
  const group = await server.createGroup(await server.signIn());
  const path = `/app/group/${group.id}`;

  const amharic = await page(path, "om-ET,am-ET;q=0.9,en;q=0.8");
  assert.match(amharic.body, /<html lang="am">/);
  assert.match(amharic.body, /<p>ለበሬ ቅርጫ ተጋብዘዋል<\/p><h1>Sample Genna ox<\/h1>/);
  assert.match(amharic.body, /<dd>10,000.00 ብር<\/dd>/);
  assert.equal(amharic.headers["cache-control"], "no-store");
  assert.match(amharic.headers["content-security-policy"], /script-src 'self'/);

  const { body } = await page(path, "fr");
  assert.match(body, /<dt>One share<\/dt><dd>10,000.00 ETB<\/dd>/);
  assert.match(body, /<meta property="og:title" content="Sample Genna ox">/);
  assert.match(body, /og:description" content="[^"]*ብር[^"]*ETB/);
  assert.match(body, /og:image" content="http:\/\/kircha.example\/icon-192.png"/);

  server.clock.advance(Date.parse(group.closesAt) - server.clock.now() + 1);
  assert.match((await page(path)).body, /not taking new members/);
});

test("a title and a city stay text", async (t) => {
  const { server, page } = await start(t);
  const title = `"><b>'$&$' <!-- invitation --></title>`;
  const group = await server.createGroup(await server.signIn(), { title, city: "<i>Town" });
  const { body } = await page(`/app/group/${group.id}`);
  assert.doesNotMatch(body, /<b>|<i>/);
  assert.equal(body.match(/<article|<\/title>/g).length, 2);
  assert.ok(body.includes("<h1>&quot;&gt;&lt;b&gt;&#39;$&amp;$&#39; &lt;!-- invitation --&gt;"));
});

test("a link to no group gives the plain app", async (t) => {
  const { server, page } = await start(t);
  for (const id of [randomUUID(), "new", "%00"]) {
    const { statusCode, body } = await page(`/app/group/${id}`);
    assert.equal(statusCode, 200);
    assert.doesNotMatch(body, /<article/);
    assert.equal((await server.anonymous.try.get(`/groups/${id}/invitation`)).status, 404);
  }
});

test("a share's link is not cached, repeated or passed to other sites", async (t) => {
  const { page } = await start(t);
  const { statusCode, headers, body } = await page(`/app/share/${randomUUID()}/sample-token`);
  assert.equal(statusCode, 200);
  assert.equal(headers["cache-control"], "no-store");
  assert.equal(headers["referrer-policy"], "no-referrer");
  assert.equal(headers["x-robots-tag"], "noindex");
  assert.doesNotMatch(body, /sample-token/);
});
