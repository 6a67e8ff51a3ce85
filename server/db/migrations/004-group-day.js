import { sql } from "kysely";

// A group may be by link only, and says when it meets and whom to call.

export async function groupDay(db, { integer }) {
  const statements = [
    `alter table groups add column listed ${integer} not null default 1`,
    `alter table groups add column "slaughterAt" ${integer}`,
    `alter table groups add column "contactPhone" text`,
    // The closing date whose passing the members have been told of.
    `alter table groups add column "toldClosesAt" ${integer} not null default 0`,
    // Only the organizer edits the agreement, and need not accept their own words.
    `update memberships
      set "agreementVersionHash" = (select "agreementVersionHash" from groups where id = "groupId")
      where "leftAt" is null and "userId" = (select "organizerId" from groups where id = "groupId")`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
}
