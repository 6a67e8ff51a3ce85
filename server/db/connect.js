import { Kysely, Migrator } from "kysely";
import { MIGRATIONS } from "./migrations/index.js";
import { isPostgres } from "./prepare.js";

const loadEngine = (postgres) => import(postgres ? "./postgres.js" : "./sqlite.js");

/** The module that holds what differs between the two databases. */
export const engineOf = (db) => loadEngine(isPostgres(db));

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
  const engine = await loadEngine(databaseUrl);
  const db = new Kysely({ dialect: engine.createDialect({ databaseUrl, dataDir }), log });
  try {
    await engine.atLeisure(db, (patient) => migrate(patient, engine.COLUMN_TYPES, upTo));
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
