import { sql } from "kysely";

// Sessions that can be ended together, codes that can be sent again, and when the server was up.
export async function signIn(db, { integer, tableSuffix }) {
  const statements = [
    `alter table users add column "suspendedAt" ${integer}`,
    `alter table sessions add column "retryUntil" ${integer}`,
    `create index "sessions_userId" on sessions ("userId")`,
    `alter table "signInCodes" drop column tries`,
    `alter table "signInCodes" add column seed text`,
    `alter table "signInCodes" add column "askedFrom" text`,
    `alter table "signInCodes" add column language text`,
    `alter table "signInCodes" add column "createdAt" ${integer}`,
    `alter table groups add column "graceUntil" ${integer}`,
    `create table uptimes ("startedAt" ${integer} primary key, "seenAt" ${integer} not null) ${tableSuffix}`,
    // The latest entry is the last sign that the server was up.
    `insert into uptimes select "createdAt", "createdAt" from history order by id desc limit 1`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
}
