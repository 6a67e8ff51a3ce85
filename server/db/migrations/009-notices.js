import { sql } from "kysely";

// Each notice is read by itself, and some are also sent as a message. Those already here are not.
export async function notices(db, { integer }) {
  const statements = [
    `alter table notices add column "readAt" ${integer}`,
    `update notices set "readAt" = "createdAt"
      where id <= (select "noticesReadId" from users where users.id = notices."userId")`,
    `alter table users drop column "noticesReadId"`,
    `create index notices_unread on notices ("userId") where "readAt" is null`,
    `alter table notices add column "sendAt" ${integer}`,
    `create index "notices_sendAt" on notices ("sendAt") where "sendAt" is not null`,
    `alter table users add column language text not null default 'en'`,
    `alter table users add column "wantsMessages" ${integer} not null default 1`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
}
