import assert from "node:assert/strict";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import http from "node:http";
import path from "node:path";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { scratchFolder } from "../scripts/lib/files.js";
import { startServerProcess } from "../scripts/lib/server-process.js";
import { waitFor } from "../scripts/lib/wait.js";
import { openDatabase } from "./db/connect.js";
import { scenesOn, through } from "./testing/remote.js";

async function start(t, settings) {
  const server = await startServerProcess({ DATA_DIR: scratchFolder(), ...settings });
  t.after(() => server.stop("SIGKILL"));
  return server;
}

test("one printed address serves the API and the web build", async (t) => {
  const WEB_DIR = scratchFolder();
  writeFileSync(path.join(WEB_DIR, "index.html"), "<title>Kircha</title>");
  const server = await start(t, { WEB_DIR });
  assert.match(server.url, /^http:\/\/127\.0\.0\.1:\d+$/);
  assert.equal(await through(server).get("/"), "<title>Kircha</title>");
  assert.equal((await through(server).try.get("/health")).status, 204);
});

test("SIGTERM finishes a request in flight, answers a long poll, and takes no more", async (t) => {
  const server = await start(t, { LOG_LEVEL: "info" });
  const member = await scenesOn(server).signIn();
  const { marker } = await member.get("/notices");
  const poll = member.try.get(`/notices?after=${marker}`);

  const slow = http.request(`${server.url}/users/me`, {
    method: "PATCH",
    agent: new http.Agent({ keepAlive: true }),
    headers: { authorization: `Bearer ${member.token}`, "content-type": "application/json" },
  });
  slow.write('{"displayName":');
  const arrivals = (route) => server.output().split(`"route":"${route}"`).length - 1;
  await waitFor("both requests", () => arrivals("/notices") === 2 && arrivals("/users/me") === 2);

  const stopped = server.stop("SIGTERM");
  assert.equal((await poll).status, 200);
  const isRefused = () => fetch(`${server.url}/health`).then(() => false, Boolean);
  await waitFor("the port to close", isRefused);
  server.stop("SIGTERM");
  slow.end('"Sample Slowpoke"}');
  const [response] = await once(slow, "response");
  assert.equal((await json(response)).displayName, "Sample Slowpoke");
  assert.equal((await stopped).status, 0);
});

test("a forwarded address or scheme is believed only from loopback or a configured proxy", async (t) => {
  async function seenBy(TRUST_PROXY) {
    const server = await start(t, { TRUST_PROXY, RATE_LIMIT_PER_MINUTE: "1" });
    const signOutFrom = (addresses) =>
      through(server).try.post(
        "/auth/sign-out",
        {},
        { "x-forwarded-for": addresses, "x-forwarded-proto": "https" },
      );
    const first = await signOutFrom("192.0.2.1");
    return {
      secureCookie: /Secure/.test(first.headers["set-cookie"]),
      otherClient: (await signOutFrom("192.0.2.2")).status,
      sameClientInDisguise: (await signOutFrom("192.0.2.3, 192.0.2.1")).status,
    };
  }
  const ignored = { secureCookie: false, otherClient: 429, sameClientInDisguise: 429 };
  const believed = { secureCookie: true, otherClient: 204, sameClientInDisguise: 429 };
  const seen = await Promise.all(["none", "10.0.0.0/8", "127.0.0.1", ""].map(seenBy));
  assert.deepEqual(seen, [ignored, ignored, believed, believed]);
});

test("with a gateway, a failed send can be retried, and the log holds nothing private", async (t) => {
  const texts = [];
  let gatewayStatus = 503;
  const gateway = http.createServer((request, response) => {
    texts.push(new URLSearchParams(request.url.split("?")[1]).get("text"));
    response.writeHead(gatewayStatus, { connection: "close" }).end(request.url);
  });
  await once(gateway.listen(0, "127.0.0.1"), "listening");
  t.after(() => gateway.close());
  const DATA_DIR = scratchFolder();
  const server = await start(t, {
    DATA_DIR,
    LOG_LEVEL: "info",
    KANNEL_URL: `http://127.0.0.1:${gateway.address().port}/?password=sample-password`,
  });
  const lastCode = async () => /\d{6}/.exec(texts.at(-1))[0];
  const scenes = scenesOn({ url: server.url, takeCode: lastCode });
  const requestCode = (contact) => scenes.anonymous.try.post("/auth/request-code", { contact });

  assert.equal((await requestCode("0911000001")).body.code, "code_send_failed");
  assert.equal((await requestCode("abel@example.org")).body.code, "contact_not_offered");
  gatewayStatus = 202;
  const member = await scenes.signIn("Sample Member", { contact: "0911000001" });
  const membership = await scenes.join(member, await scenes.createGroup(member));
  await member.try.get("/references?reference=FT26083DVCLV");
  await member.try.get("/nowhere/0911000001?reference=FT26083DVCLV");

  // A fault in the middle of a payment is logged too.
  const db = await openDatabase({ dataDir: DATA_DIR });
  await db.schema.dropTable("history").execute();
  await db.destroy();
  await assert.rejects(scenes.pay(member, membership, { reference: "FT26083DVCLV" }), / 500 /);

  const { output } = await server.stop();
  assert.match(output, /KANNEL_URL HTTP 503/);
  assert.match(output, /no such table: history/);
  const { token, refreshToken } = member;
  const secrets = ["911000001", "example.org", "FT26083DVCLV", "sample-password"];
  for (const secret of [...secrets, token, refreshToken]) {
    assert.ok(!output.includes(secret), secret);
  }
  assert.doesNotMatch(output, new RegExp(`(?<![\\d.])${await lastCode()}(?!\\d)`));
});

test("a share's link is never logged, even when every request is", async (t) => {
  const WEB_DIR = scratchFolder();
  writeFileSync(path.join(WEB_DIR, "index.html"), "<title>Kircha</title>");
  const server = await start(t, { WEB_DIR, LOG_LEVEL: "info" });
  for (const ending of ["", "/more", "%zz"])
    await (await fetch(`${server.url}/app/share/id/sample-token${ending}`)).text();
  const { output } = await server.stop();
  assert.match(output, /"route":"\/app\/share\/\*"/);
  assert.doesNotMatch(output, /sample-token/);
});
