import { sql } from "kysely";
import { notFound } from "../http/refusal.js";
import { prepare, prepareByShape, prepareWrite } from "./prepare.js";

const selectWhere = prepareByShape(prepare, (db, $, table, slots) =>
  db
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(slots)),
);
const updateById = prepareByShape(prepareWrite, (db, $, table, slots) =>
  db.updateTable(table).set(slots).where("id", "=", $.rowId),
);

export const selectRow = async (db, table, id) => (await selectWhere(db, table, { id }))[0];

export const findRow = async (db, table, id) => (await selectRow(db, table, id)) ?? notFound();

/** Writes the changes, lists and objects as JSON, and applies them to `row` as well. */
export async function updateRow(db, table, row, changes) {
  await updateById(db, table, encode(changes), { rowId: row.id });
  return Object.assign(row, changes);
}

export function encode(values) {
  const encoded = Object.assign({}, values);
  for (const column in values) {
    const value = values[column];
    if (typeof value === "boolean") encoded[column] = Number(value);
    if (value !== null && typeof value === "object") encoded[column] = JSON.stringify(value);
  }
  return encoded;
}

/** Those of `values` that are given and differ from `row`. */
export function changedFrom(row, values) {
  const changes = {};
  for (const name of Object.keys(values)) {
    const value = values[name];
    if (value === undefined || value === row[name]) continue;
    if (JSON.stringify(value) !== JSON.stringify(row[name])) changes[name] = value;
  }
  return changes;
}

export const iso = (time) => (time === null ? null : new Date(time).toISOString());

/** The named columns for a response, with times as ISO 8601 and `absent` for any it lacks. */
export function expose(row, columns, { absent } = {}) {
  const shown = {};
  for (const column of columns) {
    const value = row[column] === undefined ? absent : row[column];
    shown[column] = typeof value === "number" && column.endsWith("At") ? iso(value) : value;
  }
  return shown;
}

/**
 * One page of `query`, ordered by the number `by` and then by `id`, with the cursor for the next.
 * Without `id`, `by` must be unique by itself.
 */
export async function readPage(query, { by, id, direction = "desc" }, { cursor, limit = 30 }) {
  const keys = [by, id]
    .filter(Boolean)
    .map((key) => (typeof key === "string" ? sql.ref(key) : key));
  let page = query.select(sql`${keys[0]}`.as("sortKey")).limit(limit + 1);
  for (const key of keys) page = page.orderBy(key, direction);
  if (cursor) {
    const [sortKey, lastId = ""] = cursor.split("_");
    const after = [Number(sortKey), lastId].slice(0, keys.length);
    const comparison = direction === "desc" ? "<" : ">";
    page = page.where(sql`(${sql.join(keys)})`, comparison, sql`(${sql.join(after)})`);
  }
  const rows = await page.execute();
  const last = rows.length > limit ? rows[limit - 1] : null;
  const nextCursor = last && (id ? `${last.sortKey}_${last.id}` : String(last.sortKey));
  return { rows: rows.slice(0, limit), nextCursor };
}
