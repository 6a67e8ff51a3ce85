import { randomBytes, randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { refuse } from "./http/refusal.js";

const PAUSE_MS = 250;

// Large enough to need new pages, as a real write may.
const writeAndErase = (db, name = randomUUID()) =>
  db.transaction().execute(async (trx) => {
    const value = randomBytes(8192).toString("hex");
    await trx.insertInto("settings").values({ name, value }).execute();
    await trx.deleteFrom("settings").where("name", "=", name).execute();
  });

/** Tries a write. Anyone may ask at any rate, so callers share one, and a pause follows it. */
export function createWriteProbe(db) {
  let rested = Promise.resolve();
  let next = null;
  return () =>
    (next ??= rested.then(() =>
      writeAndErase(db).finally(() => {
        rested = sleep(PAUSE_MS);
        next = null;
      }),
    ));
}

const forMonitors = { open: true, unlimited: true, status: 204 };

export const healthRoutes = {
  "GET /health": { summary: "Answers while the server is up", ...forMonitors, run() {} },
  "GET /ready": {
    summary: "Answers 204 while the database can be read and written, else 503",
    ...forMonitors,
    run: ({ probeWrite }) => probeWrite().catch(() => refuse(503, "busy")),
  },
};
