import { sql } from "kysely";

// The ids of writes that succeeded, for clients whose replies were lost.

export async function requests(db, { key, integer, tableSuffix }) {
  const statements = [
    `create table requests (
      id ${key} not null,
      "userId" ${key} not null,
      "expiresAt" ${integer} not null,
      primary key (id, "userId")
    ) ${tableSuffix}`,
    `create index "requests_expiresAt" on requests ("expiresAt")`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
}
