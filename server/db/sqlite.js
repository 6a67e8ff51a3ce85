import { mkdirSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import Database from "better-sqlite3";
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from "kysely";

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

async function open(dataDir) {
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = new Database(dataDir ? path.join(dataDir, "kircha.sqlite") : ":memory:");
  file.pragma("busy_timeout = 10000");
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
