import { PostgresAdapter } from "kysely";
import * as postgresHelpers from "kysely/helpers/postgres";
import * as sqliteHelpers from "kysely/helpers/sqlite";

/** Ends a statement that the PostgreSQL client may send along with the next one. */
export const QUEUED = " -- queued";

class Slot {
  constructor(name) {
    this.name = name;
  }
}
const SLOTS = new Proxy({}, { get: (_, name) => new Slot(name) });

function compileOnce(build, suffix) {
  const byHelpers = new Map();
  return async (db, values) => {
    const helpers =
      db.getExecutor().adapter instanceof PostgresAdapter ? postgresHelpers : sqliteHelpers;
    if (!byHelpers.has(helpers)) {
      const compiled = build(db, SLOTS, helpers).compile();
      byHelpers.set(helpers, { ...compiled, sql: compiled.sql + suffix });
    }
    const compiled = byHelpers.get(helpers);
    const parameters = compiled.parameters.map((slot) =>
      slot instanceof Slot ? values[slot.name] : slot,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}

/**
 * A query that is built once, since building costs more than running. `build(db, $, helpers)`
 * writes `$.name` for a value and has Kysely's JSON helpers for the database in use. Gives
 * `(db, values) => rows`.
 */
export const prepare = (build) => compileOnce(build, "");

/**
 * The same for a write that returns nothing. Inside a transaction it costs no round trip of its
 * own, and a failure surfaces at the next query or at the commit.
 */
export const prepareWrite = (build) => compileOnce(build, QUEUED);

const MAX_SHAPES = 200;

/**
 * Prepares `build(db, $, table, slots)` for each table and set of columns that it meets, where
 * `slots` maps those columns to their values. Gives `(db, table, row, more) => rows`.
 */
export function prepareByShape(prepareOne, build) {
  const shapes = new Map();
  return (db, table, row, more) => {
    const columns = Object.keys(row).filter((column) => row[column] !== undefined);
    const shape = `${table} ${columns}`;
    let run = shapes.get(shape);
    if (!run) {
      const slots = Object.fromEntries(columns.map((column) => [column, new Slot(column)]));
      run = prepareOne((builder, $) => build(builder, $, table, slots));
      if (shapes.size < MAX_SHAPES) shapes.set(shape, run);
    }
    return run(db, more ? { ...row, ...more } : row);
  };
}
