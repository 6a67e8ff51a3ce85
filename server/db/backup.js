import { PostgresAdapter, sql } from "kysely";
import { UsageError } from "../settings.js";
import { damaged, readEntries, writeEntries } from "./backup-file.js";
import { TABLES } from "./tables.js";

// The entries of a backup: `{ format, migrations }`, then `{ table, rows }` for each batch of
// rows, then `{ total }`. Both databases hold the same values, so either can load the other's.
const FORMAT = "kircha-backup-1";

// A server that nobody has signed in to has already written these.
const BOOKKEEPING = ["settings", "counters", "signInCodes"];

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
  clear: (trx) => sql`truncate ${sql.join(TABLES.map(sql.table))}`.execute(trx),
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
  async clear(trx) {
    for (const table of TABLES.toReversed()) await trx.deleteFrom(table).execute();
  },
};

const engineOf = (db) => (db.getExecutor().adapter instanceof PostgresAdapter ? POSTGRES : SQLITE);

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

async function holdsRows(db, tables) {
  for (const table of tables) {
    const row = await db.selectFrom(table).select(sql.lit(1).as("one")).limit(1).executeTakeFirst();
    if (row) return true;
  }
  return false;
}

/** Writes one consistent snapshot while the server goes on working. Returns the count of rows. */
export async function backup(db, file, { force = false } = {}) {
  // A scheduled job that lacks the server's settings would otherwise save nothing, night after night.
  if (!(await holdsRows(db, TABLES))) {
    throw new UsageError("This database has never been used. Check DATA_DIR and DATABASE_URL.");
  }
  const engine = engineOf(db);
  let total = 0;

  async function* entries(snapshot) {
    yield { format: FORMAT, migrations: await migrationsOf(snapshot) };
    for (const table of TABLES) {
      for await (const rows of engine.batches(snapshot, table)) {
        total += rows.length;
        yield { table, rows: rows.map(pack) };
      }
    }
    yield { total };
  }

  await db.connection().execute(async (snapshot) => {
    await engine.beginSnapshot.execute(snapshot);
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

async function checkHeader(db, file, header) {
  if (header?.format !== FORMAT) throw damaged(file);
  if (String(header.migrations) !== String(await migrationsOf(db))) {
    throw new UsageError(
      `${file} was made by a release of Kircha with other tables. ` +
        "Restore it with that release, and then upgrade.",
    );
  }
}

async function loadRows(trx, file, entries) {
  let loaded = 0;
  let expected;
  for await (const entry of entries) {
    if (TABLES.includes(entry?.table)) {
      await trx.insertInto(entry.table).values(entry.rows.map(unpack)).execute();
      loaded += entry.rows.length;
    } else {
      expected = entry?.total;
    }
  }
  if (loaded !== expected) throw damaged(file);
  return loaded;
}

/** Loads a backup in one transaction: all of it or nothing. Returns the count of rows. */
export async function restore(db, file, { force = false } = {}) {
  // Damage shows only at the file's end, and until then would look like bad rows.
  for await (const entry of readEntries(file)) if (!entry) throw damaged(file);

  const engine = engineOf(db);
  const entries = readEntries(file);
  try {
    await checkHeader(db, file, (await entries.next()).value);
    return await db.transaction().execute(async (trx) => {
      await engine.lock(trx);
      const records = TABLES.filter((table) => !BOOKKEEPING.includes(table));
      if (!force && (await holdsRows(trx, records))) {
        throw new UsageError(
          "The database is not empty, so nothing was restored. " +
            "Restore into a new one, or add --force to replace all that it holds.",
        );
      }
      await engine.clear(trx);
      const loaded = await loadRows(trx, file, entries);
      await engine.resumeSequences(trx);
      return loaded;
    });
  } finally {
    await entries.return();
  }
}
