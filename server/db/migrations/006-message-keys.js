import { sql } from "kysely";
import { cityKey } from "#rules";

// A bank message counts for one payment in all of an organizer's groups, or in the Shop.
const tableOfKeys = ({ key, tableSuffix }) => [
  `create table "messageKeys" (
    inbox ${key} not null,
    "messageKey" ${key} not null,
    "contributionId" ${key} not null references contributions (id),
    primary key (inbox, "messageKey")
  ) ${tableSuffix}`,
  `create index "messageKeys_contributionId" on "messageKeys" ("contributionId")`,
];

// Where a message was already counted twice, both payments stay and one of them holds it.
export const holdKeys = (db) =>
  sql`insert into "messageKeys" (inbox, "messageKey", "contributionId")
    select coalesce("organizerId", 'shop'), "messageKey", min(contributions.id)
    from contributions left join groups on groups.id = "groupId"
    where contributions.status = 'confirmed' and "messageKey" is not null
    group by 1, 2`.execute(db);

// The key only repeats the city for searching, so it is always right to use the present one.
async function rekeyCities(db) {
  for (const { city } of await db.selectFrom("groups").select("city").distinct().execute()) {
    await db
      .updateTable("groups")
      .set({ cityKey: cityKey(city) })
      .where("city", "=", city)
      .execute();
  }
}

export async function messageKeys(db, types) {
  for (const statement of tableOfKeys(types)) await sql.raw(statement).execute(db);
  await holdKeys(db);
  await rekeyCities(db);
}
