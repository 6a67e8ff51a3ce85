import { setTimeout as sleep } from "node:timers/promises";

/** Calls `check` until it returns something truthy, and returns that. A throw counts as "not yet". */
export async function waitFor(what, check, { timeoutMs = 60_000, everyMs = 20 } = {}) {
  const deadline = Date.now() + timeoutMs;
  let cause;
  while (Date.now() < deadline) {
    try {
      const result = await check();
      if (result) return result;
    } catch (error) {
      cause = error;
    }
    await sleep(everyMs);
  }
  throw new Error(`Gave up waiting for ${what}`, { cause });
}
