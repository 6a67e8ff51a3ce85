import { setImmediate as yieldToOthers } from "node:timers/promises";

/** Gives `inTurn(key, work)`, which runs the work with one key one piece at a time, in order. */
export function createTurns() {
  const lastOf = new Map();
  return function inTurn(key, work) {
    const result = Promise.resolve(lastOf.get(key)).then(work);
    const done = Promise.allSettled([result]).then(async () => {
      await yieldToOthers();
      if (lastOf.get(key) === done) lastOf.delete(key);
    });
    lastOf.set(key, done);
    return result;
  };
}
