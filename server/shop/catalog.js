import { requireOperator } from "../auth/operators.js";
import { createOnce } from "../db/command.js";
import { expose, findRow, readPage, updateRow } from "../db/rows.js";

const FIELDS = ["category", "animal", "name", "unit", "priceCents", "weightRange"];

const itemView = (item) => ({ ...expose(item, ["id", ...FIELDS]), active: Boolean(item.active) });

export async function listItems(ctx, { category, archived, cursor, limit = 100 }) {
  if (archived === "true") await requireOperator(ctx);
  const items = ctx.db
    .selectFrom("catalogItems")
    .selectAll()
    .where("active", "=", Number(archived !== "true"))
    .$if(Boolean(category), (query) => query.where("category", "=", category));
  const { rows, nextCursor } = await readPage(
    items,
    { by: "createdAt", id: "id", direction: "asc" },
    { cursor, limit },
  );
  return { items: rows.map(itemView), nextCursor };
}

export const readItem = async (ctx, id) => itemView(await findRow(ctx.db, "catalogItems", id));

export async function addItem(ctx, body) {
  await requireOperator(ctx);
  const item = await createOnce(ctx, "catalogItems", body, (tx, insert) =>
    insert({ ...expose(body, FIELDS), createdAt: tx.now }),
  );
  return itemView(item);
}

export async function editItem(ctx, id, { active, ...fields }) {
  await requireOperator(ctx);
  const changes = active === undefined ? fields : { ...fields, active: Number(active) };
  if (Object.keys(changes).length > 0) await updateRow(ctx.db, "catalogItems", { id }, changes);
}
