import { GRACE } from "#rules";
import { releaseUnpaidSlots } from "./fulfilment/lapses.js";
import { expireOverdueGroups } from "./groups/lock.js";

const INTERVAL = 15_000;

async function tidy(ctx, presence) {
  const sinceOutage = await presence.note();
  await expireOverdueGroups(ctx);
  await releaseUnpaidSlots(ctx);
  const lapsing = {
    // What looks like an outage may be a wrong clock, which must not sign everyone out for good.
    ...(sinceOutage > GRACE && { sessions: "expiresAt" }),
    signInCodes: "expiresAt",
    requests: "expiresAt",
    counters: "resetsAt",
  };
  for (const [table, column] of Object.entries(lapsing)) {
    await ctx.db.deleteFrom(table).where(column, "<=", ctx.now).execute();
  }
}

/** Keeps deadlines with nobody online: once now, then on a timer. Returns what stops it. */
export async function startHousekeeping({ db, clock, presence, log }) {
  let running = null;
  const run = () =>
    (running ??= tidy({ db, now: clock(), userId: null }, presence)
      .catch((error) => log.error({ stack: error.stack }, "housekeeping failed"))
      .finally(() => (running = null)));

  await run();
  const timer = setInterval(run, INTERVAL).unref();
  return async () => {
    clearInterval(timer);
    await running;
  };
}
