import { LIMITS } from "#rules";
import { noteArrival, noteStillUp } from "./db/uptime.js";
import { makeUpForOutages } from "./groups/grace.js";

/** Keeps the record that the server is up, and makes up for the time in which it was not. */
export function createPresence({ db, clock, log }) {
  let last = null;
  let noting = null;

  // By the process's own timer, which also sees a database that was down or full meanwhile.
  const isBehind = () => !last || performance.now() - last.timer > LIMITS.shortestOutage;

  async function arrive(now) {
    const { startedAt, outages } = await noteArrival(db, now);
    const groups = await makeUpForOutages({ db, now, userId: null }, outages);
    if (groups > 0) log.warn({ groups }, "deadlines moved after an outage or a change of clock");
    return { startedAt, backAt: outages.at(-1)?.to ?? -Infinity };
  }

  async function note() {
    const now = clock();
    const goesOn = !isBehind() && now >= last.now && (await noteStillUp(db, last.startedAt, now));
    last = { ...(goesOn ? last : await arrive(now)), now, timer: performance.now() };
    return now - last.backAt;
  }

  return {
    /** While this holds, no deadline may be judged before `note` has been tried. */
    isBehind,
    /** Resolves to the time since the last outage ended. */
    note: () => (noting ??= note().finally(() => (noting = null))),
  };
}
