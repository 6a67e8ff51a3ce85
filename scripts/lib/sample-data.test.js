import assert from "node:assert/strict";
import { test } from "node:test";
import { GROUP_STATUSES } from "#rules";
import { openDatabase } from "../../server/db/connect.js";
import { assertBooksBalance } from "../../server/testing/books.js";
import { addSampleData } from "./sample-data.js";

test("the demo has a group at every stage, marked as a sample, and its books balance", async (t) => {
  const db = await openDatabase();
  t.after(() => db.destroy());
  await addSampleData(db);
  const groups = await db.selectFrom("groups").select(["title", "status"]).execute();
  assert.deepEqual(new Set(groups.map(({ status }) => status)), new Set(GROUP_STATUSES));
  assert.ok(groups.every(({ title }) => title.startsWith("Sample")));
  await assertBooksBalance(db);
});
