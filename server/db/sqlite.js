import { chmodSync, mkdirSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import Database from "better-sqlite3";
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver, sql } from "kysely";
import { LIMITS } from "#rules";

export const COLUMN_TYPES = {
  key: "text",
  integer: "integer",
  serial: "integer primary key autoincrement",
  bytes: "blob",
  tableSuffix: "strict",
};

const MAX_CACHED_STATEMENTS = 500;

class ImmediateDriver extends SqliteDriver {
  // A deferred transaction that reads first fails at once when another process is writing.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }

  // On a full disk SQLite has rolled back by itself, and saying so would hide the cause.
  async rollbackTransaction(connection) {
    await super.rollbackTransaction(connection).catch((error) => {
      if (!/no transaction is active/.test(error.message)) throw error;
    });
  }
}

class TransactionalDdlAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

/** The switch ignores the busy timeout, and two processes can meet on a new file. */
async function switchToWal(file) {
  for (let triesLeft = 200; ; triesLeft -= 1) {
    try {
      return file.pragma("journal_mode = WAL");
    } catch (error) {
      if (error.code !== "SQLITE_BUSY" || triesLeft === 0) throw error;
      await sleep(50);
    }
  }
}

/** The database's path. It holds the key that signs tokens, so only its owner may read it. */
function privateFileIn(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = path.join(dataDir, "kircha.sqlite");
  const modeOf = (name) => statSync(name, { throwIfNoEntry: false })?.mode;
  // Only if missing: closing a descriptor of an open database would drop SQLite's locks on it.
  if (!modeOf(database)) writeFileSync(database, "", { flag: "a", mode: 0o600 });
  // SQLite gives new companion files the database's mode.
  for (const name of [database, `${database}-wal`, `${database}-shm`]) {
    if (modeOf(name) & 0o077) chmodSync(name, 0o600);
  }
  return database;
}

async function open(dataDir) {
  const file = new Database(dataDir ? privateFileIn(dataDir) : ":memory:");
  file.pragma(`busy_timeout = ${LIMITS.statementTime}`);
  await switchToWal(file);
  file.pragma("synchronous = FULL");
  file.pragma("foreign_keys = ON");

  const statements = new Map();
  return {
    close: () => file.close(),
    prepare(text) {
      const statement = statements.get(text) ?? file.prepare(text);
      if (statements.size < MAX_CACHED_STATEMENTS) statements.set(text, statement);
      return statement;
    },
  };
}

export function createDialect({ dataDir }) {
  const config = { database: () => open(dataDir) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalDdlAdapter(),
  });
}

/** Runs `work` on one connection. SQLite has no timeouts to lift. */
export const atLeisure = (db, work) => db.connection().execute(work);

/** Whether another connection has the file open. If none has, none can until this one closes. */
export async function isUsedByOthers(connection) {
  const steps = ["pragma busy_timeout = 0", "pragma locking_mode = exclusive", "begin exclusive"];
  try {
    for (const step of [...steps, "commit"]) await sql.raw(step).execute(connection);
    return false;
  } catch (error) {
    if (error.code === "SQLITE_BUSY") return true;
    throw error;
  }
}
