import { Kysely, Migrator } from "kysely";
import { MIGRATIONS } from "./migrations/index.js";

async function migrate(db, columnTypes, upTo) {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [name, { up: (trx) => up(trx, columnTypes) }]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}

/**
 * Opens PostgreSQL at `databaseUrl`, else SQLite in `dataDir`, else SQLite in memory, and brings
 * its tables up to date, or only as far as the migration `upTo`. `log` is Kysely's query hook.
 */
export async function openDatabase({ databaseUrl, dataDir, log, upTo } = {}) {
  const engine = await import(databaseUrl ? "./postgres.js" : "./sqlite.js");
  const db = new Kysely({ dialect: engine.createDialect({ databaseUrl, dataDir }), log });
  try {
    await migrate(db, engine.COLUMN_TYPES, upTo);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

export const isUniqueViolation = ({ code }) =>
  ["23505", "SQLITE_CONSTRAINT_UNIQUE", "SQLITE_CONSTRAINT_PRIMARYKEY"].includes(code);
