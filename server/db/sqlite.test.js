import assert from "node:assert/strict";
import { chmodSync, readdirSync, statSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { scratchFolder } from "../../scripts/lib/files.js";
import { openDatabase } from "./connect.js";
import "./sqlite.js";

test("a new file that another process is writing is waited for, and opened durably", async () => {
  const dataDir = scratchFolder();
  const other = new Database(path.join(dataDir, "kircha.sqlite"));
  other.exec("begin immediate");
  setTimeout(() => other.close(), 100);

  const db = await openDatabase({ dataDir });
  const pragma = async (name) => (await sql`pragma ${sql.raw(name)}`.execute(db)).rows[0][name];
  assert.equal(await pragma("journal_mode"), "wal");
  assert.equal(await pragma("synchronous"), 2);
  assert.equal(await pragma("foreign_keys"), 1);
  await db.destroy();
});

test("only its owner can read the database, also one that an earlier release left open", async () => {
  const dataDir = scratchFolder();
  chmodSync(dataDir, 0o755);
  for (let start = 0; start < 2; start += 1) {
    const db = await openDatabase({ dataDir });
    const modes = readdirSync(dataDir).map(
      (name) => statSync(path.join(dataDir, name)).mode & 0o777,
    );
    assert.deepEqual(modes, [0o600, 0o600, 0o600]);
    await db.destroy();
    chmodSync(path.join(dataDir, "kircha.sqlite"), 0o644);
  }
});
