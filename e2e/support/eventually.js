import { waitFor } from "../../scripts/lib/wait.js";

export const WAIT_MS = 20_000;

/** Repeats `check` until it stops throwing. A page that is read only once may be read too early. */
export function eventually(check) {
  const passes = async () => {
    await check();
    return true;
  };
  return waitFor("a check to pass", passes, { timeoutMs: WAIT_MS, everyMs: 50 });
}
