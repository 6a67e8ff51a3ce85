import { sql } from "kysely";
import { UsageError } from "../settings.js";
import { damaged, readEntries, writeEntries } from "./backup-file.js";
import { engineOf } from "./connect.js";
import { MIGRATIONS } from "./migrations/index.js";
import { isPostgres } from "./prepare.js";
import { TABLES } from "./tables.js";

// The entries of a backup: `{ format, migrations }`, then `{ table, rows }` for each batch of
// rows, then `{ total }`. Both databases hold the same values, so either can load the other's.
const FORMAT = "kircha-backup-1";

// A server that nobody has signed in to has already written these.
const BOOKKEEPING = ["settings", "counters", "uptimes", "signInCodes"];
const RECORDS = TABLES.filter((table) => !BOOKKEEPING.includes(table));

const batchSize = (table) => (table === "receipts" ? 4 : 200);

const POSTGRES = {
  beginSnapshot: sql`begin isolation level repeatable read read only`,
  async *batches(db, table) {
    await sql`declare backup cursor for select * from ${sql.table(table)}`.execute(db);
    for (;;) {
      const { rows } = await sql`fetch ${sql.lit(batchSize(table))} from backup`.execute(db);
      if (rows.length === 0) break;
      yield rows;
    }
    await sql`close backup`.execute(db);
  },
  lock: (trx) => sql`lock table ${sql.join(TABLES.map(sql.table))}`.execute(trx),
  dropTables: (trx) => sql`drop table ${sql.join(TABLES.map(sql.table))}`.execute(trx),
  async resumeSequences(trx) {
    const { rows } = await sql`
      select table_name, column_name from information_schema.columns
      where is_identity = 'YES' and table_schema = current_schema()`.execute(trx);
    for (const { table_name: table, column_name: column } of rows) {
      await sql`
        select setval(pg_get_serial_sequence(${`"${table}"`}, ${column}), max(${sql.ref(column)}))
        from ${sql.table(table)}`.execute(trx);
    }
  },
};

const SQLITE = {
  // Not the usual immediate transaction, which would hold up the server's writes.
  beginSnapshot: sql`begin deferred`,
  async *batches(db, table) {
    let rows = [];
    for await (const row of db.selectFrom(table).selectAll().stream()) {
      if (rows.push(row) < batchSize(table)) continue;
      yield rows;
      rows = [];
    }
    if (rows.length > 0) yield rows;
  },
  // A write transaction already excludes every other, and autoincrement follows inserted ids.
  lock() {},
  resumeSequences() {},
  async dropTables(trx) {
    for (const table of TABLES.toReversed()) await trx.schema.dropTable(table).execute();
  },
};

const stepsFor = (db) => (isPostgres(db) ? POSTGRES : SQLITE);

const mapValues = (change) => (row) =>
  Object.fromEntries(Object.entries(row).map(([column, value]) => [column, change(value)]));
const pack = mapValues((value) =>
  Buffer.isBuffer(value) ? { base64: value.toString("base64") } : value,
);
const unpack = mapValues((value) =>
  typeof value?.base64 === "string" ? Buffer.from(value.base64, "base64") : value,
);

async function migrationsOf(db) {
  const rows = await db.selectFrom("kysely_migration").select("name").orderBy("name").execute();
  return rows.map(({ name }) => name);
}

async function holdsRecords(db) {
  for (const table of RECORDS) {
    const row = await db.selectFrom(table).select(sql.lit(1).as("one")).limit(1).executeTakeFirst();
    if (row) return true;
  }
  return false;
}

/** Writes one consistent snapshot while the server goes on working. Returns the count of rows. */
export async function backup(db, file, { force = false } = {}) {
  // A scheduled job that lacks the server's settings would otherwise save nothing, night after night.
  if (!(await holdsRecords(db))) {
    throw new UsageError("Nobody has used this database. Check DATA_DIR and DATABASE_URL.");
  }
  const steps = stepsFor(db);
  const { atLeisure } = await engineOf(db);
  let total = 0;

  async function* entries(snapshot) {
    yield { format: FORMAT, migrations: await migrationsOf(snapshot) };
    for (const table of TABLES) {
      for await (const rows of steps.batches(snapshot, table)) {
        total += rows.length;
        yield { table, rows: rows.map(pack) };
      }
    }
    yield { total };
  }

  await atLeisure(db, async (snapshot) => {
    await steps.beginSnapshot.execute(snapshot);
    const reading = entries(snapshot);
    try {
      await writeEntries(file, reading, { force });
    } finally {
      // SQLite cannot end a transaction while a statement is still being read.
      await reading.return();
      await sql`rollback`.execute(snapshot);
    }
  });
  return total;
}

/** The migrations that the backup's release had, and those that have come since. */
function migrationsAround(file, header) {
  if (header?.format !== FORMAT || !header.migrations?.length) throw damaged(file);
  const count = header.migrations.length;
  if (String(header.migrations) !== String(Object.keys(MIGRATIONS).slice(0, count))) {
    throw new UsageError(`${file} was made by a newer release of Kircha. Upgrade, then restore.`);
  }
  const all = Object.values(MIGRATIONS);
  return [all.slice(0, count), all.slice(count)];
}

async function loadRows(trx, file, entries) {
  let loaded = 0;
  let expected;
  for await (const entry of entries) {
    if (entry.table) {
      await trx.insertInto(entry.table).values(entry.rows.map(unpack)).execute();
      loaded += entry.rows.length;
    } else {
      expected = entry.total;
    }
  }
  if (loaded !== expected) throw damaged(file);
  return loaded;
}

/** A running server holds the old key for tokens, so the sessions that it began would all die. */
export async function refuseIfInUse(db) {
  const { isUsedByOthers } = await engineOf(db);
  if (await db.connection().execute(isUsedByOthers)) {
    throw new UsageError(
      "The database is in use, so nothing was restored. Stop every server first.",
    );
  }
}

/**
 * Loads a backup into the tables that its release had, and then migrates them. That is one
 * transaction: all of it or nothing. Returns the count of rows.
 */
export async function restore(db, file, { force = false } = {}) {
  // Damage shows only at the file's end, and until then would look like bad rows.
  for await (const entry of readEntries(file)) if (!entry) throw damaged(file);

  const steps = stepsFor(db);
  const { COLUMN_TYPES, atLeisure } = await engineOf(db);
  const entries = readEntries(file);

  async function replaceAll(trx) {
    const [before, since] = migrationsAround(file, (await entries.next()).value);
    await steps.lock(trx);
    if (!force && (await holdsRecords(trx))) {
      throw new UsageError(
        "The database is not empty, so nothing was restored. " +
          "Restore into a new one, or add --force to replace all that it holds.",
      );
    }
    await steps.dropTables(trx);
    for (const migrate of before) await migrate(trx, COLUMN_TYPES);
    const loaded = await loadRows(trx, file, entries);
    await steps.resumeSequences(trx);
    for (const migrate of since) await migrate(trx, COLUMN_TYPES);
    return loaded;
  }

  try {
    return await atLeisure(db, (patient) => patient.transaction().execute(replaceAll));
  } finally {
    await entries.return();
  }
}
