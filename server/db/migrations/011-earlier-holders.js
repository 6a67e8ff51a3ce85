import { sql } from "kysely";

// Someone who passed a share on can find their payments, and hears of their moves.
export async function earlierHolders(db, { key }) {
  const statements = [
    `create index contributions_earlier on contributions ("userId") where "formerHolder" is not null`,
    `alter table moves add column "fromUserId" ${key}`,
    `alter table moves add column "toUserId" ${key}`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
}
