import assert from "node:assert/strict";
import { readFileSync, readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { gunzipSync } from "node:zlib";
import Database from "better-sqlite3";
import { scratchFolder } from "../../scripts/lib/files.js";
import { assertBooksBalance } from "../testing/books.js";
import { createClient } from "../testing/client.js";
import { send } from "../testing/requests.js";
import { newPlace } from "../testing/restarts.js";
import { startTestServer } from "../testing/server.js";
import { restore } from "./backup.js";
import { openDatabase } from "./connect.js";
import { TABLES } from "./tables.js";

// Each release's data, from scripts/keep-release.js. These files are never made again.
const FOLDER = new URL("../testing/releases/", import.meta.url);
const unpack = (name) => gunzipSync(readFileSync(new URL(name, FOLDER)));
const releases = readdirSync(FOLDER).flatMap((name) => /^(.*)\.sqlite\.gz$/.exec(name)?.[1] ?? []);

function readTables(file) {
  const stored = new Database(file);
  const own = "name not like 'kysely%' and name not like 'sqlite%'";
  const names = stored
    .prepare(`select name from sqlite_schema where type = 'table' and ${own} order by rowid`)
    .pluck()
    .all();
  const tables = names.map((name) => [name, stored.prepare(`select * from "${name}"`).all()]);
  stored.close();
  return tables;
}

/** The same rows in a PostgreSQL database that is as far as the release's last migration. */
async function copyToPostgres(databaseUrl, upTo, tables) {
  const db = await openDatabase({ databaseUrl, upTo });
  for (const [name, rows] of tables) await db.insertInto(name).values(rows).execute();
  await db.destroy();
}

/** `actual` cut down to the fields that `old` has, since later releases may add more. */
function withFieldsOf(old, actual) {
  if (typeof old !== "object" || !old || !actual) return actual;
  if (Array.isArray(old)) return actual.map((item, index) => withFieldsOf(old[index], item));
  return Object.fromEntries(
    Object.keys(old).map((key) => [key, withFieldsOf(old[key], actual[key])]),
  );
}

// The kept records are all of one moment, so the order of their lines is the database's choice.
const linesOf = (base64) => Buffer.from(base64, "base64").toString().split("\r\n").sort();

/** Each puts a release's data in `place`, as an operator who upgrades might. */
const UPGRADES = {
  async database(place, release, migration, tables) {
    if (place.databaseUrl) return copyToPostgres(place.databaseUrl, migration, tables);
    writeFileSync(path.join(place.dataDir, "kircha.sqlite"), unpack(`${release}.sqlite.gz`));
  },
  async backup(place, release) {
    const db = await openDatabase(place);
    await restore(db, fileURLToPath(new URL(`${release}.backup`, FOLDER))).finally(() =>
      db.destroy(),
    );
  },
};

const cases = releases.flatMap((release) => Object.keys(UPGRADES).map((form) => [release, form]));

for (const [release, form] of cases) {
  test(`the ${form} of release ${release} opens whole`, async (t) => {
    const { migration, reads } = JSON.parse(unpack(`${release}.json.gz`));
    const kept = path.join(scratchFolder(), "kept.sqlite");
    writeFileSync(kept, unpack(`${release}.sqlite.gz`));
    const tables = readTables(kept);
    const { place, drop } = await newPlace();
    await UPGRADES[form](place, release, migration, tables);

    const server = await startTestServer({ database: place });
    t.after(() => server.close().then(drop));
    for (const [name, rows] of tables) {
      assert.ok(rows.length > 0 && TABLES.includes(name), name);
      assert.equal(
        (await server.db.selectFrom(name).selectAll().execute()).length,
        rows.length,
        name,
      );
    }
    await assertBooksBalance(server.db);
    for (const { route, request, refreshToken, reply } of reads) {
      const { body, raw } = await send(createClient(server.app, { refreshToken }), route, request);
      const actual = typeof reply === "string" ? raw.toString("base64") : withFieldsOf(reply, body);
      const comparable = route.endsWith(".csv") ? linesOf : (whole) => whole;
      assert.deepEqual(comparable(actual), comparable(reply), route);
    }
  });
}
