import assert from "node:assert/strict";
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
