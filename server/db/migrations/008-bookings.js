import { randomInt, randomUUID } from "node:crypto";
import { sql } from "kysely";

const DAY = 86_400_000;

// Codes used to be issued at Butchered, and now exist from Funded.
export async function issueEarlyCodes(db) {
  const members = await db
    .selectFrom("memberships")
    .innerJoin("groups", "groups.id", "memberships.groupId")
    .select(["memberships.id as membershipId", "memberships.groupId"])
    .where("groups.status", "in", ["funded", "purchased"])
    .where("memberships.leftAt", "is", null)
    .execute();
  for (const member of members) {
    let made;
    while (!made) {
      const confirmationCode = String(randomInt(1_000_000)).padStart(6, "0");
      made = await db
        .insertInto("allocations")
        .values({ id: randomUUID(), ...member, confirmationCode })
        .onConflict((clash) => clash.columns(["groupId", "confirmationCode"]).doNothing())
        .returning("id")
        .executeTakeFirst();
    }
  }
}

export async function bookings(db, { key, integer }) {
  const statements = [
    `alter table fulfilments add column "collectedBy" text`,
    `alter table fulfilments add column "settledBy" ${key}`,
    // The users who held the share since it got a code, oldest first; null for a named member.
    `alter table allocations add column "formerHolderIds" text not null default '[]'`,
    // When the last handover that could not be verified took place.
    `alter table allocations add column "doubtedAt" ${integer}`,
    `alter table orders add column "slotHeldUntil" ${integer}`,
    `create index "orders_slotHeldUntil" on orders ("slotHeldUntil") where "slotHeldUntil" is not null`,
    `update orders set "slotHeldUntil" = "createdAt" + ${DAY}
      where status = 'placed' and "pendingCents" = 0 and "confirmedCents" <= "refundedCents"`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
  await issueEarlyCodes(db);
}
