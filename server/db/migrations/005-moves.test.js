import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import Database from "better-sqlite3";
import { openDatabase } from "../connect.js";

const RELEASE = new URL("../../testing/releases/0.1.0.sqlite.gz", import.meta.url);

test("the release's payments learn from its history what was freed, reversed and paid again", async (t) => {
  const dataDir = mkdtempSync(path.join(os.tmpdir(), "kircha-"));
  t.after(() => rmSync(dataDir, { recursive: true }));
  const file = path.join(dataDir, "kircha.sqlite");
  writeFileSync(file, gunzipSync(readFileSync(RELEASE)));

  const old = new Database(file);
  const idsOf = (status) =>
    old.prepare("select id from contributions where status = ?").pluck().all(status);
  const [[freed], [reversed]] = ["confirmed", "pending"].map(idsOf);
  const unpaid = old.prepare(`select id from memberships where covered = 0`).pluck().all();
  const write = old.prepare(
    `insert into history (type, data, "privateData", "createdAt") values (?, ?, ?, 0)`,
  );
  write.run("reference_freed", JSON.stringify({ contributionId: freed }), '{"reason":"Not hers"}');
  write.run("payment_reversed", JSON.stringify({ contributionId: reversed }), "{}");
  old.prepare(`update contributions set "freedAt" = 1 where id = ?`).run(freed);
  old.close();

  const db = await openDatabase({ dataDir });
  const payments = await db.selectFrom("contributions").selectAll().execute();
  await db.destroy();
  const find = (id) => payments.find((payment) => payment.id === id);
  assert.equal(find(freed).freedReason, "Not hers");
  assert.equal(find(reversed).everReversed, 1);
  const rejected = payments.filter(({ status }) => status === "rejected");
  const superseded = rejected.map(({ supersededAt }) => supersededAt !== null);
  assert.deepEqual(
    superseded,
    rejected.map(({ membershipId }) => !unpaid.includes(membershipId)),
  );
  assert.equal(new Set(superseded).size, 2);
});
