import { LIMITS } from "#rules";

// `uptimes` has a row for each stretch in which some server was running. The gaps are outages.

/** Extends the stretch that began at `startedAt`. False if that stretch is no longer there. */
export async function noteStillUp(db, startedAt, now) {
  const { numUpdatedRows } = await db
    .updateTable("uptimes")
    .set({ seenAt: now })
    .where("startedAt", "=", startedAt)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/**
 * Notes that a server is up after a break of unknown length. Gives the start of the present
 * stretch, and every outage so far as `{ from, to }`.
 */
export async function noteArrival(db, now) {
  // Stretches in the future were noted by a clock that has since been set right.
  await db.deleteFrom("uptimes").where("startedAt", ">", now).execute();
  const stretches = await db.selectFrom("uptimes").selectAll().orderBy("startedAt").execute();
  const last = stretches.at(-1);
  if (last && now - last.seenAt <= LIMITS.shortestOutage) {
    await noteStillUp(db, last.startedAt, now);
  } else {
    stretches.push({ startedAt: now, seenAt: now });
    await db
      .insertInto("uptimes")
      .values(stretches.at(-1))
      .onConflict((clash) => clash.doNothing())
      .execute();
  }
  const outages = stretches
    .slice(1)
    .map(({ startedAt }, index) => ({ from: stretches[index].seenAt, to: startedAt }))
    .filter(({ from, to }) => to - from > LIMITS.shortestOutage);
  return { startedAt: stretches.at(-1).startedAt, outages };
}
