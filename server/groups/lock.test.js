import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { command } from "../db/command.js";
import { useServer } from "../testing/suite.js";
import { lockMembership } from "./lock.js";

const server = useServer();

test("a membership that appears between its lock and its read is not acted on", async () => {
  const { memberships } = await server.groupAt("open");
  const { user } = await server.signIn();
  const id = randomUUID();
  const model = await server.db
    .selectFrom("memberships")
    .selectAll()
    .where("id", "=", memberships[0].id)
    .executeTakeFirst();

  await command({ db: server.db, now: 0 }, async (tx) => {
    let join = tx.db.insertInto("memberships").values({ ...model, id, userId: user.id });
    const overtaken = {
      getExecutor: () => tx.db.getExecutor(),
      async executeQuery(query) {
        const result = await tx.db.executeQuery(query);
        await join?.execute();
        join = null;
        return result;
      },
    };
    await assert.rejects(lockMembership(tx, id), { statusCode: 404 });
    await assert.rejects(lockMembership({ ...tx, db: overtaken }, id), { statusCode: 404 });
    assert.equal((await lockMembership(tx, id)).membership.userId, user.id);
  });
});
