import { sql } from "kysely";
import { isOver, runnersOf } from "#rules";
import { currentGroup } from "../groups/lock.js";

// More than one user can have under way, so those left out are long finished.
const MOST = 40;
const MOST_FINISHED = 5;

const finishedLast = (table, finished) =>
  sql`case when ${sql.ref(`${table}.status`)} in (${sql.join(finished)}) then 1 else 0 end`;

/** All that are under way, and the latest few that are not. */
const recent = (rows, isFinished) => [
  ...rows.filter((row) => !isFinished(row)),
  ...rows.filter(isFinished).slice(0, MOST_FINISHED),
];

async function groupVersions(ctx) {
  const { db, userId } = ctx;
  const joined = db.selectFrom("memberships").select("groupId").where("userId", "=", userId);
  const organized = db
    .selectFrom("groups")
    .select("id as groupId")
    .where("organizerId", "=", userId);
  const rows = await db
    .selectFrom("groups")
    .leftJoin("memberships", (join) =>
      join
        .onRef("memberships.groupId", "=", "groups.id")
        .on("memberships.userId", "=", userId)
        .on("memberships.leftAt", "is", null),
    )
    .selectAll("groups")
    .select("memberships.id as membershipId")
    .where("groups.id", "in", joined.union(organized))
    .orderBy(finishedLast("groups", ["completed", "cancelled"]))
    .orderBy("groups.createdAt", "desc")
    .orderBy("groups.id")
    .limit(MOST)
    .execute();
  const groups = await Promise.all(rows.map((row) => currentGroup(ctx, row)));
  return recent(groups, ({ status }) => isOver(status)).map((group) => ({
    id: group.id,
    version: group.version,
    status: group.status,
    membershipId: group.membershipId,
    runs: runnersOf(group).includes(userId),
  }));
}

async function orderVersions({ db, userId }) {
  const finished = ["delivered", "cancelled"];
  const rows = await db
    .selectFrom("orders")
    .select(["id", "version", "status"])
    .where("userId", "=", userId)
    .orderBy(finishedLast("orders", finished))
    .orderBy("createdAt", "desc")
    .orderBy("id")
    .limit(MOST)
    .execute();
  return recent(rows, ({ status }) => finished.includes(status));
}

/** The user's groups and orders, each with the number that every command on it raises. */
export async function listVersions(ctx) {
  const [groups, orders] = await Promise.all([groupVersions(ctx), orderVersions(ctx)]);
  return { groups, orders };
}
