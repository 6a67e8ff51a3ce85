import { randomUUID } from "node:crypto";
import pg from "pg";
import { LIMITS } from "#rules";
import { buildApp } from "../app.js";
import { openDatabase } from "../db/connect.js";
import { createScenes } from "./scenes.js";

const START_TIME = Date.parse("2027-01-04T06:00:00Z");

/** For tests and benchmarks in which the same few people do everything many times over. */
export const ROOMY_LIMITS = Object.fromEntries(
  Object.entries(LIMITS).map(([name, max]) => [
    name,
    /Per(User|Hour|Bill)$/.test(name) ? 1e9 : max,
  ]),
);

async function onCluster(clusterUrl, statement) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database on the PostgreSQL at `clusterUrl`. */
export async function createPostgresDatabase(clusterUrl) {
  const name = `kircha_${randomUUID().replaceAll("-", "")}`;
  await onCluster(clusterUrl, `create database ${name}`);
  const url = Object.assign(new URL(clusterUrl), { pathname: name }).href;
  return { url, drop: () => onCluster(clusterUrl, `drop database ${name} with (force)`) };
}

/** A clock that stands still until it is moved. */
export function createClock(time = START_TIME) {
  return {
    now: () => time,
    set: (instant) => (time = new Date(instant).getTime()),
    advance: (span) => (time += span),
  };
}

/**
 * The real server on a throwaway database: PostgreSQL when TEST_DATABASE_URL is set, else SQLite
 * in memory. `database` (options of openDatabase) names another; the rest goes to buildApp.
 */
export async function startTestServer({ clock = createClock(), database, ...options } = {}) {
  const cluster = !database && process.env.TEST_DATABASE_URL;
  const throwaway = cluster ? await createPostgresDatabase(cluster) : null;
  const queryListeners = new Set();
  const log = (event) => queryListeners.forEach((listener) => listener(event.query));
  const db = await openDatabase({ databaseUrl: throwaway?.url, log, ...database });

  const codes = new Map();
  const keepCode = async ({ contact, code }) => void codes.set(contact, code);
  const app = await buildApp({
    db,
    now: clock.now,
    senders: { phone: keepCode, email: keepCode },
    rateLimitPerMinute: 10_000_000,
    codesPerHour: 1_000_000,
    ...options,
  });

  return {
    app,
    db,
    clock,
    /** The last code sent to each contact. */
    codes,
    ...createScenes({ app, db, codes, now: clock.now }),
    /** The queries (`{ sql, parameters }`) that `work` makes. */
    async queriesOf(work) {
      const queries = [];
      const listener = (query) => queries.push(query);
      queryListeners.add(listener);
      await work().finally(() => queryListeners.delete(listener));
      return queries;
    },
    async close() {
      await app.close();
      await db.destroy();
      await throwaway?.drop();
    },
  };
}
