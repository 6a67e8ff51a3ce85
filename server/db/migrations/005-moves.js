import { sql } from "kysely";

// Money moves between shares, and a group has an expected price and income. A payment keeps what
// the release knew only through the history.

const ownPayments = (table, column) =>
  `from contributions as own where own."${column}" = ${table}.id` +
  (table === "memberships" ? ` and own."groupId" = memberships."groupId"` : "");

// Everyone was paid in full at the purchase, so only a later rejection can still matter.
const SUPERSEDE = `update contributions set "supersededAt" = "decidedAt" where status = 'rejected' and (
  exists (select 1 from orders where orders.id = contributions."orderId"
    and "confirmedCents" - "refundedCents" >= "totalCents")
  or exists (select 1 from memberships join groups on groups.id = memberships."groupId"
    where memberships.id = contributions."membershipId" and covered = 1 and (
      "purchasedAt" is null or "purchasedAt" >= contributions."decidedAt"
      or exists (select 1 ${ownPayments("memberships", "membershipId")}
        and own.status = 'confirmed' and own."decidedAt" > contributions."decidedAt"))))`;

const count = (table, column) => `update ${table} set
  "reportedCount" = (select count(*) ${ownPayments(table, column)} and own."createdBy" = own."userId"),
  "toFixCount" = (select count(*) ${ownPayments(table, column)} and own.status = 'rejected'
    and own."retractedAt" is null and own."supersededAt" is null and own."freedReason" is null)`;

async function readHistory(db) {
  const entries = await db
    .selectFrom("history")
    .select(["type", "data", "privateData"])
    .where("type", "in", ["payment_reversed", "reference_freed"])
    .orderBy("id")
    .execute();
  for (const { type, data, privateData } of entries) {
    const update = db
      .updateTable("contributions")
      .where("id", "=", JSON.parse(data).contributionId);
    if (type === "payment_reversed") await update.set({ everReversed: 1 }).execute();
    else
      await update
        .set({ freedReason: JSON.parse(privateData).reason })
        .where("freedAt", "is not", null)
        .execute();
  }
}

export async function moves(db, { key, integer, tableSuffix }) {
  const zero = `${integer} not null default 0`;
  const run = async (statements) => {
    for (const statement of statements) await sql.raw(statement).execute(db);
  };
  await run([
    `create table moves (
      id ${key} primary key,
      fingerprint text not null,
      "groupId" ${key} not null references groups (id),
      "fromMembershipId" ${key} not null references memberships (id),
      "toMembershipId" ${key} not null references memberships (id),
      "fromName" text not null,
      "toName" text not null,
      "amountCents" ${integer} not null check ("amountCents" > 0),
      "createdBy" ${key} not null,
      "createdAt" ${integer} not null,
      "voidedAt" ${integer},
      "voidReason" text
    ) ${tableSuffix}`,
    `create index "moves_groupId" on moves ("groupId")`,
    `alter table groups add column "expectedPriceCents" ${integer}`,
    `alter table groups add column income text not null default '[]'`,
    `alter table memberships add column "movedCents" ${zero}`,
    ...["memberships", "orders"].flatMap((table) => [
      `alter table ${table} add column "reportedCount" ${zero}`,
      `alter table ${table} add column "toFixCount" ${zero}`,
    ]),
    `alter table contributions add column "supersededAt" ${integer}`,
    `alter table contributions add column "freedReason" text`,
    `alter table contributions add column "everReversed" ${zero}`,
  ]);
  await readHistory(db);
  await run([SUPERSEDE, count("memberships", "membershipId"), count("orders", "orderId")]);
}
