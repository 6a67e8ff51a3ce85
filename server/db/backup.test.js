import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { after, before, describe, test } from "node:test";
import { gunzipSync, gzipSync } from "node:zlib";
import { scratchFolder } from "../../scripts/lib/files.js";
import { startPostgres } from "../../scripts/lib/postgres.js";
import { runCommand, startServerProcess } from "../../scripts/lib/server-process.js";
import { UsageError } from "../settings.js";
import { createClient } from "../testing/client.js";
import { scenesOn } from "../testing/remote.js";
import { startTestServer } from "../testing/server.js";
import { backup, restore } from "./backup.js";
import { openDatabase } from "./connect.js";
import { TABLES } from "./tables.js";

let cluster;
before(async () => (cluster = await startPostgres()));
after(() => cluster?.stop());

const PLACES = {
  SQLite: async () => ({ dataDir: scratchFolder() }),
  PostgreSQL: async () => ({ databaseUrl: await cluster.createDatabase() }),
};

const newFile = () => path.join(scratchFolder(), "kircha.backup");
const refusal = (words) => (error) => error instanceof UsageError && words.test(error.message);

async function open(t, place) {
  const db = await openDatabase(place);
  t.after(() => db.destroy());
  return db;
}

async function serverOn(t, database) {
  const server = await startTestServer({ database });
  t.after(server.close);
  return server;
}

async function contents(db) {
  const tables = {};
  for (const table of TABLES) {
    const rows = await db.selectFrom(table).selectAll().execute();
    tables[table] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}

for (const [name, newPlace] of Object.entries(PLACES)) {
  describe(`a backup of a running server on ${name}`, () => {
    const file = newFile();
    const image = randomBytes(100_000);
    let place, server, scene, payment, saved;

    before(async () => {
      place = await newPlace();
      server = await startTestServer({ database: place });
      await server.groupAt("completed");
      const terms = {
        title: "የገና ቅርጫ 🐂",
        agreementText: 'One\n"two"\\n',
        targetPriceCents: 3_000_000_000,
      };
      scene = await server.groupAt("open", { terms });
      payment = await server.pay(scene.members[1], scene.memberships[1]);
      await server.db
        .insertInto("receipts")
        .values({ contributionId: payment.id, image })
        .execute();
      // More than one batch, and a character that some line readers take for a line's end.
      const rows = Array.from({ length: 450 }, (_, i) => ({ name: `n${i}`, value: "a\u2028b" }));
      await server.db.insertInto("settings").values(rows).execute();
      await backup(server.db, file);
      saved = await contents(server.db);
    });
    after(() => server.close());

    test("covers every table, and only its owner can read it", async () => {
      const tables = await server.db.introspection.getTables();
      assert.deepEqual(tables.map((table) => table.name).sort(), TABLES.toSorted());
      assert.equal(statSync(file).mode & 0o777, 0o600);
    });

    for (const [target, newTarget] of Object.entries(PLACES)) {
      test(`is restored whole into ${target}, where work goes on`, async (t) => {
        const restoredAt = await newTarget();
        const db = await open(t, restoredAt);
        assert.equal(await restore(db, file), Object.values(saved).flat().length);
        assert.deepEqual(await contents(db), saved);

        const { app } = await serverOn(t, restoredAt);
        const [organizer, member] = scene.members.map(({ token }) => createClient(app, { token }));
        assert.deepEqual((await member.try.get(`/contributions/${payment.id}/receipt`)).raw, image);
        await server.confirm(organizer, payment);
        assert.equal((await member.get("/notices")).items[0].type, "payment_confirmed");
      });
    }

    test("is one moment's state, and holds up no writer", async (t) => {
      const busy = await newPlace();
      const { db, groupAt, pay } = await serverOn(t, busy);
      const { members, memberships } = await groupAt("open");
      const atStart = await contents(db);

      // A payment commits once the backup has begun to read, before it reaches most tables.
      let paid;
      const reader = (await open(t, busy)).withPlugin({
        transformQuery: ({ node }) => node,
        async transformResult({ result }) {
          if (result.rows[0]?.authId) paid ??= await pay(members[1], memberships[1]);
          return result;
        },
      });
      const snapshot = newFile();
      await backup(reader, snapshot);
      assert.equal(paid.status, "pending");

      const copy = await open(t, {});
      await restore(copy, snapshot);
      assert.deepEqual(await contents(copy), atStart);
    });

    test("replaces a file only when forced, and leaves nothing else behind", async () => {
      const taken = newFile();
      writeFileSync(taken, "last week");
      await assert.rejects(backup(server.db, taken), refusal(/exists.*--force/));
      assert.equal(readFileSync(taken, "utf8"), "last week");
      await backup(server.db, taken, { force: true });
      assert.deepEqual(gunzipSync(readFileSync(taken)), gunzipSync(readFileSync(file)));
      assert.deepEqual(readdirSync(path.dirname(taken)), ["kircha.backup"]);
    });

    test("names a missing folder or file, and refuses a database that nobody has used", async (t) => {
      const unused = await open(t, await newPlace());
      await assert.rejects(backup(server.db, path.join(newFile(), "x")), { code: "ENOENT" });
      await assert.rejects(restore(unused, newFile()), { code: "ENOENT" });
      await assert.rejects(backup(unused, newFile()), refusal(/DATA_DIR/));

      const merelyStarted = await serverOn(t, await newPlace());
      await merelyStarted.anonymous.post("/auth/request-code", { contact: "0911000001" });
      const real = readFileSync(file);
      await assert.rejects(backup(merelyStarted.db, file, { force: true }), refusal(/DATA_DIR/));
      assert.deepEqual(readFileSync(file), real);
    });

    test("replaces records only when forced; a server nobody used has none", async (t) => {
      const other = await serverOn(t, await newPlace());
      await restore(other.db, file);
      await other.signIn("Sample Latecomer", { contact: "late@example.org" });
      const held = await contents(other.db);
      await assert.rejects(restore(other.db, file), refusal(/not empty.*--force/));
      assert.deepEqual(await contents(other.db), held);
      await restore(other.db, file, { force: true });
      assert.deepEqual(await contents(other.db), saved);
    });

    test("is not restored while a server runs", async (t) => {
      const place = await newPlace();
      const settings = { DATA_DIR: place.dataDir, DATABASE_URL: place.databaseUrl };
      const live = await startServerProcess(settings);
      t.after(() => live.stop());
      const { status, output } = await runCommand(["restore", file, "--force"], settings);
      assert.deepEqual([status, /in use.*Stop every server/.test(output)], [1, true]);
      await scenesOn(live).signIn();
      await live.stop("SIGKILL");
      assert.equal((await runCommand(["restore", file, "--force"], settings)).status, 0);
    });

    test("that is damaged changes nothing, even when forced", async (t) => {
      const other = await serverOn(t, await newPlace());
      await other.groupAt("open");
      const held = await contents(other.db);
      const whole = readFileSync(file);
      const lines = gunzipSync(whole).toString().split("\n");
      const flipped = Buffer.from(whole);
      flipped[whole.length >> 1] ^= 1;
      const spoilt = [
        [whole.subarray(0, whole.length >> 1), /damaged/],
        [whole.subarray(0, -1), /damaged/],
        [flipped, /damaged/],
        [Buffer.alloc(0), /damaged/],
        [Buffer.from("date,member\n"), /not a Kircha backup/],
        [gzipSync("null\n"), /not a Kircha backup/],
        [gzipSync(lines.toSpliced(-2, 1).join("\n")), /damaged/],
        [gzipSync(lines.toSpliced(-3, 1).join("\n")), /damaged/],
        [gzipSync(lines.join("\n").replace("001-", "999-")), /newer release/],
      ];
      for (const [bytes, words] of spoilt) {
        const bad = newFile();
        writeFileSync(bad, bytes);
        await assert.rejects(restore(other.db, bad, { force: true }), refusal(words));
      }
      assert.deepEqual(await contents(other.db), held);
    });
  });
}
