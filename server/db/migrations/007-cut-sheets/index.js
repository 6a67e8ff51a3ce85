import { sql } from "kysely";
import { releasedLayout } from "./releasedLayout.js";

// The cut sheet is stored. Release 0.1.0 worked it out on every read, by a rule that has changed
// since, so this folder holds that rule to put on record what its groups were shown.

async function membersOf(db, groupId) {
  const rows = await db
    .selectFrom("memberships")
    .leftJoin("portionRequests", "portionRequests.membershipId", "memberships.id")
    .select(["memberships.id", "userId", "shares", "cuts", "note"])
    .where("memberships.groupId", "=", groupId)
    .where("leftAt", "is", null)
    .orderBy("position")
    .execute();
  return rows.map(({ cuts, note, ...member }) => ({
    ...member,
    wishes: JSON.parse(cuts ?? "[]"),
    noted: Boolean(note),
  }));
}

export async function cutSheets(db, { key, integer, tableSuffix }) {
  const statements = [
    `alter table groups add column "meatEstimated" ${integer} not null default 0`,
    `alter table groups add column "lotsDrawnAt" ${integer}`,
    `update groups set "lotsDrawnAt" = "butcheredAt"`,
    `alter table "portionRequests" add column version ${integer} not null default 0`,
    `alter table "portionRequests" add column "tooLate" text`,
    `create table "earlierRequests" (
      id ${key} primary key,
      "groupId" ${key} not null references groups (id),
      "membershipId" ${key} not null references memberships (id),
      "replacedBy" ${integer} not null,
      cuts text not null,
      note text not null,
      noted ${integer} not null
    ) ${tableSuffix}`,
    `create index "earlierRequests_groupId" on "earlierRequests" ("groupId")`,
    `create table "cutSheets" (
      id ${key} primary key references groups (id),
      layout text not null
    ) ${tableSuffix}`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);

  const butchered = await db
    .selectFrom("groups")
    .select(["id", "organizerId", "animal", "shareCount", "meat", "cutWeights"])
    .where("status", "in", ["butchered", "ready", "completed"])
    .execute();
  for (const row of butchered) {
    const group = { ...row, cutWeights: JSON.parse(row.cutWeights) };
    const layout = JSON.stringify(releasedLayout(group, await membersOf(db, group.id)));
    await db.insertInto("cutSheets").values({ id: group.id, layout }).execute();
  }
}
