import { sql } from "kysely";
import { balanceOf, isFinishedOrder, orderCharges, orderStatus } from "#rules";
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

const locking = (db) => db.updateTable("orders").set({ version: sql`version + 1` });

/** Takes the order's row lock, which every command on an order does first. */
export async function lockOrder(tx, id) {
  await locking(tx.db).where("id", "=", id).execute();
  return readOrder(tx, id);
}

export const orderBalance = (order) => balanceOf(orderCharges(order), order);

/**
 * Changes a locked order, and keeps in step its status, its place in the operator's queue and the
 * time at which, with nothing paid or pending, it gives up its slot.
 */
export function saveOrder(tx, order, changes) {
  const next = { ...order, ...changes };
  const balance = orderBalance(next);
  const status = orderStatus(next.status, balance);
  const settled = balance.pendingCents + balance.remainingCents + balance.refundDueCents === 0;
  const idle = status === "placed" && balance.paidCents <= 0 && balance.pendingCents === 0;
  return updateRow(tx.db, "orders", order, {
    ...changes,
    status,
    slotHeldUntil: idle ? (next.slotHeldUntil ?? tx.now + tx.limits.unpaidSlotHold) : null,
    needsOperator: Number(!isFinishedOrder({ status }) || !settled),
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

/**
 * Takes the lock that every change to the shop's settings or slots takes first. The orders still in
 * hand show both, so they are locked too, which raises their versions.
 */
export async function lockShop({ db }) {
  await db
    .insertInto("settings")
    .values({ name: "shop", value: JSON.stringify(CASH_ONLY) })
    .onConflict((clash) => clash.column("name").doUpdateSet({ name: "shop" }))
    .execute();
  await locking(db).where("needsOperator", "=", 1).execute();
}

/** Changes the settings of the locked shop. */
export const saveShopSettings = ({ db }, settings) =>
  db
    .updateTable("settings")
    .set({ value: JSON.stringify(settings) })
    .where("name", "=", "shop")
    .execute();
