import { sql } from "kysely";
import { balanceOf, orderCharges, orderStatus } from "#rules";
import { updateRow } from "../db/rows.js";
import { notFound } from "../http/refusal.js";

/** Orders with their buyers' names. */
export const selectOrders = (db) =>
  db
    .selectFrom("orders")
    .innerJoin("users", "users.id", "orders.userId")
    .selectAll("orders")
    .select(["users.displayName", "users.phone"]);

export const readOrder = async ({ db }, id) =>
  (await selectOrders(db).where("orders.id", "=", id).executeTakeFirst()) ?? notFound();

/** Takes the order's row lock, which every command on an order does first. */
export async function lockOrder(tx, id) {
  await tx.db
    .updateTable("orders")
    .set({ version: sql`version + 1` })
    .where("id", "=", id)
    .execute();
  return readOrder(tx, id);
}

export const orderBalance = (order) => balanceOf(orderCharges(order), order);

/** Changes a locked order, and keeps its status and its place in the operator's queue in step. */
export function saveOrder(tx, order, changes) {
  const next = { ...order, ...changes };
  const balance = orderBalance(next);
  const status = orderStatus(next.status, balance);
  const finished = status === "delivered" || status === "cancelled";
  const settled = balance.pendingCents + balance.remainingCents + balance.refundDueCents === 0;
  return updateRow(tx.db, "orders", order, {
    ...changes,
    status,
    needsOperator: Number(!finished || !settled),
  });
}

const CASH_ONLY = {
  acceptedMethods: ["cash"],
  formerMethods: [],
  receivingAccountName: "",
  receivingAccounts: {},
  pickupPoint: "",
};

/** Where the shop is paid, and where orders are picked up. */
export async function shopSettings(db) {
  const row = await db
    .selectFrom("settings")
    .select("value")
    .where("name", "=", "shop")
    .executeTakeFirst();
  return row ? JSON.parse(row.value) : CASH_ONLY;
}

export function saveShopSettings(db, settings) {
  const value = JSON.stringify(settings);
  return db
    .insertInto("settings")
    .values({ name: "shop", value })
    .onConflict((clash) => clash.column("name").doUpdateSet({ value }))
    .execute();
}
