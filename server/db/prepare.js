// Two things make frequent statements cheap, and this is their whole contract.
//
// Prepared: a statement is compiled once, since building it costs more than running it, and
// PostgreSQL plans it once for each connection. Its shape is fixed; only its values change.
//
// Pipelined: inside a transaction on PostgreSQL, `begin` and every `prepareWrite` are held back and
// travel with the next statement whose answer is needed. They still run in the order written, so a
// later read sees them. Only their failure comes late: it is thrown by that next statement or by
// the commit, and nothing is saved. So never catch an error around a single prepared write.
// Prepared queries of one transaction that are awaited `together` also share one round trip.

import { PostgresAdapter } from "kysely";
import * as postgresHelpers from "kysely/helpers/postgres";
import * as sqliteHelpers from "kysely/helpers/sqlite";
import { rememberByList } from "./remember.js";

/** Ends a statement that the PostgreSQL client may send along with the next one. */
export const QUEUED = " -- queued";
/** Ends a query whose `rows` that client may give as a promise, so that the next can follow it. */
export const PIPELINED = " -- pipelined";

class Slot {
  constructor(name) {
    this.name = name;
  }
}
const SLOTS = new Proxy({}, { get: (_, name) => new Slot(name) });

const SQLITE = {
  helpers: sqliteHelpers,
  wrap: (sql) => sql,
  unwrap(row, nested) {
    for (const column of nested) row[column] = JSON.parse(row[column]);
    return row;
  },
};

// A row comes as one JSON value, because pg is slow to take in the descriptions of many columns.
const POSTGRES = {
  helpers: postgresHelpers,
  wrap: (sql) => `with found as (${sql}) select to_json(found) as found from found${PIPELINED}`,
  unwrap: ({ found }) => found,
};

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;
const dialectOf = (db) => (isPostgres(db) ? POSTGRES : SQLITE);

function compileOnce(build, finish) {
  const byDialect = new Map();
  return (db, values) => {
    const dialect = dialectOf(db);
    if (!byDialect.has(dialect)) {
      const compiled = build(db, SLOTS, dialect.helpers).compile();
      byDialect.set(dialect, { ...compiled, sql: finish(compiled.sql, dialect) });
    }
    const { sql, query, queryId, parameters: slots } = byDialect.get(dialect);
    const parameters = slots.map((slot) => (slot instanceof Slot ? values[slot.name] : slot));
    return { sql, query, queryId, parameters };
  };
}

/**
 * A prepared query. `build(db, $, helpers)`
 * writes `$.name` for a value and has Kysely's JSON helpers for the database in use; `nested` names
 * the columns made with them. It cannot select bytes. Gives `(db, values) => rows`.
 */
export function prepare(build, { nested = [] } = {}) {
  const bind = compileOnce(build, (sql, dialect) => dialect.wrap(sql));
  return async (db, values) => {
    const { unwrap } = dialectOf(db);
    const { rows } = await db.executeQuery(bind(db, values));
    return (await rows).map((row) => unwrap(row, nested));
  };
}

/**
 * Like Promise.all, but every step ends before a failure is thrown, so that none outlives its
 * transaction. The failure is that of the earliest step.
 */
export async function together(...steps) {
  const ends = await Promise.allSettled(steps);
  const failed = ends.find(({ status }) => status === "rejected");
  if (failed) throw failed.reason;
  return ends.map(({ value }) => value);
}

/** The same for a write that returns nothing, which is pipelined. */
export function prepareWrite(build) {
  const bind = compileOnce(build, (sql) => sql + QUEUED);
  return (db, values) => db.executeQuery(bind(db, values));
}

/**
 * Prepares `build(db, $, table, slots)` for each table and set of columns that it meets, where
 * `slots` maps those columns to their values. Gives `(db, table, row, more) => rows`.
 */
export function prepareByShape(prepareOne, build) {
  const prepareShape = rememberByList(([table, ...columns]) => {
    const slots = Object.fromEntries(columns.map((column) => [column, new Slot(column)]));
    return prepareOne((builder, $) => build(builder, $, table, slots));
  });
  return (db, table, row, more) => {
    const shape = [table];
    for (const column in row) if (row[column] !== undefined) shape.push(column);
    return prepareShape(shape)(db, more ? Object.assign(more, row) : row);
  };
}
