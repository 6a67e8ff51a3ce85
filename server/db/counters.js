import { sql } from "kysely";
import { HOUR } from "#rules";

// Limits live in the database, so that they hold across processes and restarts.

/** Counts one more and returns the total since the counter's `span` began. */
export async function countUp({ db, now }, name, span = HOUR) {
  const unlessLapsed = (fresh, running) =>
    sql`case when counters."resetsAt" <= ${now} then ${fresh} else ${running} end`;
  const { count } = await db
    .insertInto("counters")
    .values({ name, count: 1, resetsAt: now + span })
    .onConflict((clash) =>
      clash.column("name").doUpdateSet({
        count: unlessLapsed(sql`1`, sql`counters.count + 1`),
        resetsAt: unlessLapsed(sql`excluded."resetsAt"`, sql`counters."resetsAt"`),
      }),
    )
    .returning("count")
    .executeTakeFirstOrThrow();
  return count;
}

export const countDown = ({ db }, name) =>
  db
    .updateTable("counters")
    .set({ count: sql`count - 1` })
    .where("name", "=", name)
    .where("count", ">", 0)
    .execute();

export const clearCount = ({ db }, name) =>
  db.deleteFrom("counters").where("name", "=", name).execute();

export async function countOf({ db, now }, name) {
  const counter = await db
    .selectFrom("counters")
    .select("count")
    .where("name", "=", name)
    .where("resetsAt", ">", now)
    .executeTakeFirst();
  return counter?.count ?? 0;
}
