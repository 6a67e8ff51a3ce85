import { LIMITS } from "#rules";
import { refuse } from "../http/refusal.js";

const TICK = 1000;
// PostgreSQL can commit a lower id after a higher one, so each look overlaps the last few.
const OVERLAP_TICKS = 3;

/**
 * Wakes requests that wait for a user's notices. It finds them with one query a second however
 * many wait, and through the database, so a notice written by any process is seen.
 */
export function createNoticeWatcher(db) {
  const waiting = new Map();
  let floors = [];
  let woken = new Set();
  let looking = null;
  let closed = false;

  async function startingPoint() {
    const { id } = await db
      .selectFrom("notices")
      .select((eb) => eb.fn.max("id").as("id"))
      .executeTakeFirst();
    floors = [id ?? 0];
    // Whatever was written before this point is found by looking again.
    for (const userId of waiting.keys()) wake(userId);
  }

  async function look() {
    if (waiting.size === 0) return void (floors = []);
    if (floors.length === 0) return startingPoint();
    const rows = await db
      .selectFrom("notices")
      .select(["id", "userId"])
      .where("id", ">", floors[0])
      .execute();
    for (const { id, userId } of rows) if (!woken.has(id)) wake(userId);
    woken = new Set(rows.map(({ id }) => id));
    const highest = rows.reduce((max, { id }) => Math.max(max, id), floors.at(-1));
    floors = [...floors, highest].slice(-OVERLAP_TICKS);
  }

  function wake(userId) {
    for (const listener of waiting.get(userId) ?? []) listener();
  }

  // A failed look, as while the database restarts, is made up for by the next.
  const tick = () =>
    (looking ??= look()
      .catch(() => {})
      .finally(() => (looking = null)));
  const timer = setInterval(tick, TICK).unref();

  return {
    /**
     * Calls `readNews` now and whenever the user may have a new notice, and returns the first news
     * that it finds. Gives null if the wait runs out, or `response` or the server closes, first.
     */
    async waitForNews(userId, response, readNews) {
      let resume;
      let over = false;
      const listener = () => resume();
      function giveUp() {
        over = true;
        resume();
      }
      const listeners = waiting.get(userId) ?? new Set();
      if (listeners.size >= LIMITS.noticeWaitsPerUser) refuse(429, "too_often");
      waiting.set(userId, listeners.add(listener));
      const timeout = setTimeout(giveUp, LIMITS.noticeWait);
      response.on("close", giveUp);
      try {
        for (;;) {
          // Made before reading, so that a notice written during the read is not missed.
          const change = new Promise((resolve) => (resume = resolve));
          const news = await readNews();
          if (!news && !closed && !over) await change;
          if (news || closed || over) return news;
        }
      } finally {
        clearTimeout(timeout);
        listeners.delete(listener);
        if (listeners.size === 0) waiting.delete(userId);
      }
    },
    async close() {
      closed = true;
      clearInterval(timer);
      for (const userId of waiting.keys()) wake(userId);
      await looking;
    },
  };
}
