import assert from "node:assert/strict";
import { test } from "node:test";
import { readSettings } from "../settings.js";
import { startTestServer } from "../testing/server.js";

const FILES = ["assetlinks.json", "apple-app-site-association"];
const FINGERPRINT = Array(32).fill("AB").join(":");

async function filesWith(t, env) {
  const server = await startTestServer({ phoneApp: readSettings(env) });
  t.after(() => server.close());
  return Promise.all(FILES.map((name) => server.app.inject(`/.well-known/${name}`)));
}

test("Android and iOS are told which app may open the server's links", async (t) => {
  const replies = await filesWith(t, {
    ANDROID_CERTIFICATES: FINGERPRINT.toLowerCase(),
    APPLE_TEAM_ID: "SAMPLE1234",
  });
  for (const { headers } of replies) assert.match(headers["content-type"], /^application\/json/);
  const [[android], { applinks }] = replies.map((reply) => reply.json());
  assert.deepEqual(android, {
    relation: ["delegate_permission/common.handle_all_urls"],
    target: {
      namespace: "android_app",
      package_name: "org.kircha.app",
      sha256_cert_fingerprints: [FINGERPRINT],
    },
  });
  assert.deepEqual(applinks.details, [
    { appIDs: ["SAMPLE1234.org.kircha.app"], components: [{ "/": "/app/*" }] },
  ]);
});

test("no app is vouched for until the operator names its signer", async (t) => {
  for (const { statusCode } of await filesWith(t, {})) assert.equal(statusCode, 404);
  assert.throws(() => readSettings({ ANDROID_CERTIFICATES: "AB:CD" }), /ANDROID_CERTIFICATES/);
});
