import { sql } from "kysely";

// A share's holder may be a name with no user, and a share may change hands.

// SQLite cannot drop a "not null", so the column is made anew.
const makeUserOptional = (table, key) => [
  `alter table ${table} add column "holderId" ${key} references users (id)`,
  `update ${table} set "holderId" = "userId"`,
  `alter table ${table} drop column "userId"`,
  `alter table ${table} rename column "holderId" to "userId"`,
];

export async function holders(db, { key, integer, tableSuffix }) {
  const statements = [
    `drop index "memberships_groupId_userId"`,
    `drop index "memberships_userId"`,
    ...["memberships", "contributions", "refunds"].flatMap((table) => makeUserOptional(table, key)),
    `create index "memberships_groupId" on memberships ("groupId")`,
    `create index "memberships_userId" on memberships ("userId", "groupId")`,
    `create unique index memberships_active on memberships ("groupId", "userId") where "leftAt" is null`,
    `alter table memberships add column "holderName" text`,
    `alter table memberships add column "holderPhone" text`,
    `alter table memberships add column "barredAt" ${integer}`,
    // The name of whoever held the share at the time, once it has been passed on.
    `alter table contributions add column "formerHolder" text`,
    `alter table refunds add column "formerHolder" text`,
    `alter table history add column "subjectName" text`,
    `alter table groups add column "coOrganizerIds" text not null default '[]'`,
    `create table offers (
      "tokenHash" ${key} primary key,
      "membershipId" ${key} not null references memberships (id),
      "offeredBy" ${key} not null,
      "expiresAt" ${integer} not null,
      "endedAs" text,
      "takenBy" text
    ) ${tableSuffix}`,
    `create index "offers_membershipId" on offers ("membershipId")`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
}
