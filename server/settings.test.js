import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { readSettings, UsageError } from "./settings.js";

test("with nothing set, the server is local, on SQLite, and trusts only a proxy beside it", () => {
  const settings = readSettings({});
  assert.equal(settings.host, "127.0.0.1");
  assert.equal(settings.port, 3000);
  assert.equal(settings.dataDir, path.resolve("data"));
  assert.equal(settings.databaseUrl, undefined);
  assert.deepEqual(settings.trustProxy, ["loopback"]);
  assert.equal(readSettings({ TRUST_PROXY: "none" }).trustProxy, false);
});

test("an empty setting is an unset one, and stray spaces are dropped", () => {
  assert.deepEqual(readSettings({ PORT: " 3000 ", SMTP_URL: "", HOST: " " }), readSettings({}));
});

test("lists are split, and an origin is written as browsers send it", () => {
  const settings = readSettings({
    TRUST_PROXY: "loopback, 10.0.0.0/8,::1",
    CORS_ORIGINS: "https://App.example.org/, http://localhost:8081",
  });
  assert.deepEqual(settings.trustProxy, ["loopback", "10.0.0.0/8", "::1"]);
  assert.deepEqual(settings.corsOrigins, ["https://app.example.org", "http://localhost:8081"]);
});

test("the overall code limit applies once codes are sent, or when it is set", () => {
  assert.ok(readSettings({}).codesPerHour > 1_000_000);
  assert.equal(readSettings({ SMTP_URL: "smtp://127.0.0.1:25" }).codesPerHour, 1000);
  assert.equal(readSettings({ CODES_PER_HOUR: "7" }).codesPerHour, 7);
});

const BAD = {
  HOST: ["127.0.0.1:3000", "http://localhost"],
  PORT: ["abc", "-1", "65536", "80.5", "1e3"],
  DATABASE_URL: ["mysql://kircha:secret@localhost/kircha", "kircha"],
  SMTP_URL: ["localhost:25", "http://kircha:secret@localhost", "smtp://"],
  MAIL_FROM: ["Kircha", "a@example.org\nBcc: b@example.org"],
  KANNEL_URL: ["localhost:13013", "http://kircha:secret@localhost/cgi-bin/sendsms"],
  CODES_PER_HOUR: ["0", "many"],
  RATE_LIMIT_PER_MINUTE: ["0", "1,000"],
  TRUST_PROXY: ["true", "1", "10.0.0.0/33", "0.0.0.0/0", "127.0.0.1,"],
  CORS_ORIGINS: ["*", "example.org", "https://example.org/app"],
  LOG_LEVEL: ["loud"],
};

for (const [name, values] of Object.entries(BAD)) {
  test(`a bad ${name} is refused by name, without repeating a password`, () => {
    for (const value of values) {
      assert.throws(
        () => readSettings({ [name]: value }),
        (e) => e instanceof UsageError && e.message.startsWith(name) && !/secret/.test(e.message),
        value,
      );
    }
  });
}

test("every bad setting is named at once", () => {
  assert.throws(() => readSettings({ PORT: "x", LOG_LEVEL: "x" }), /PORT must.*\nLOG_LEVEL must/);
});
