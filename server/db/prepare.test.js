import assert from "node:assert/strict";
import { test } from "node:test";
import { useServer } from "../testing/suite.js";
import { isUniqueViolation } from "./failures.js";
import { prepare, prepareWrite, together } from "./prepare.js";

const server = useServer();
const add = prepareWrite((db, $) =>
  db.insertInto("settings").values({ name: $.name, value: "sample" }),
);
const find = prepare((db, $) =>
  db.selectFrom("settings").select("name").where("name", "=", $.name),
);
const inTransaction = (work) => server.db.transaction().execute(work);

test("a queued write is seen by the next query, and outside a transaction is done at once", async () => {
  const seen = await inTransaction(async (trx) => {
    await add(trx, { name: "queued" });
    return find(trx, { name: "queued" });
  });
  assert.deepEqual(seen, [{ name: "queued" }]);
  await assert.rejects(add(server.db, { name: "queued" }), isUniqueViolation);
});

test("a queued write that fails is reported as itself, and nothing commits", async () => {
  const endings = { commit() {}, query: (trx) => find(trx, { name: "any" }) };
  for (const [name, end] of Object.entries(endings)) {
    const failing = inTransaction(async (trx) => {
      for (const each of [name, name, `${name} after`]) await add(trx, { name: each });
      await end(trx);
    });
    await assert.rejects(failing, isUniqueViolation);
    for (const each of [name, `${name} after`])
      assert.deepEqual(await find(server.db, { name: each }), []);
  }
});

test("a refusal rolls queued writes back", async () => {
  const refused = inTransaction(async (trx) => {
    await add(trx, { name: "refused" });
    throw new Error("refused");
  });
  await assert.rejects(refused, /refused/);
  assert.deepEqual(await find(server.db, { name: "refused" }), []);
});

test("a queued write that cannot even be sent commits nothing around it", async () => {
  const failing = inTransaction(async (trx) => {
    for (const name of ["before", { unsendable: 1n }, "after"]) await add(trx, { name });
  });
  await assert.rejects(failing);
  for (const name of ["before", "after"]) assert.deepEqual(await find(server.db, { name }), []);
});

test("steps taken together run in the order written, and give their own results", async () => {
  const name = "together";
  const [before, , after] = await inTransaction((trx) =>
    together(find(trx, { name }), add(trx, { name }), find(trx, { name })),
  );
  assert.deepEqual([before, after], [[], [{ name }]]);
});

test("a failure among steps taken together waits for the rest, and saves none of them", async () => {
  const failing = inTransaction((trx) =>
    together(
      Promise.reject(new Error("refused")),
      find(trx, { name: "any" }).then(() => add(trx, { name: "late" })),
    ),
  );
  await assert.rejects(failing, /refused/);
  assert.deepEqual(await find(server.db, { name: "late" }), []);
});

test("queries taken together after a failed write all name that failure", async () => {
  const failing = inTransaction(async (trx) => {
    for (const name of ["twice", "twice"]) await add(trx, { name });
    const ends = await Promise.allSettled([find(trx, { name: "a" }), find(trx, { name: "b" })]);
    assert.ok(ends.every(({ reason }) => isUniqueViolation(reason)));
  });
  await assert.rejects(failing, isUniqueViolation);
});
