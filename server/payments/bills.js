import { balanceOf, totalsOf } from "#rules";
import { findRow } from "../db/rows.js";
import { lockMembership, readMembership } from "../groups/lock.js";
import { membershipBill } from "../groups/bill.js";
import { forbidden } from "../http/refusal.js";
import { orderBill } from "../orders/bill.js";
import { lockOrder, readOrder } from "../orders/store.js";

// A bill is whatever money is paid towards: a membership or an order. Both kinds have
//   ctx             the request or command that it was read in
//   keys            the groupId, membershipId, orderId and userId that its records carry
//   about           whom its events concern; see history/announce.js
//   totals          the stored sums of those records
//   charges()       why the payer owes what they owe
//   isConfirmer()   whether the caller decides its payments: one who runs the group, or an operator
//   payee()         where its money is sent
//   checkPayable()  refuses a new payment that has to wait
//   save(totals, { justRefunded })   stores new sums, and the statuses that follow from them

export const lockBill = async (tx, { membershipId, orderId }) =>
  membershipId
    ? membershipBill(tx, await lockMembership(tx, membershipId))
    : orderBill(tx, await lockOrder(tx, orderId));

export const readBill = async (ctx, { membershipId, orderId }) =>
  membershipId
    ? membershipBill(ctx, await readMembership(ctx, membershipId))
    : orderBill(ctx, await readOrder(ctx, orderId));

/** Locks the bill that a contribution or refund belongs to, and only then trusts the record. */
export async function lockRecord(tx, table, id) {
  const bill = await lockBill(tx, await findRow(tx.db, table, id));
  return [bill, await findRow(tx.db, table, id)];
}

export const isPayer = (ctx, bill) => bill.keys.userId === ctx.userId;

const requirePayer = (ctx, bill) => isPayer(ctx, bill) || forbidden();

export const requireConfirmer = async (bill) => (await bill.isConfirmer()) || forbidden();

export const requireParty = async (ctx, bill) => isPayer(ctx, bill) || requireConfirmer(bill);

/** A payment or refund is for the eyes of whoever gave or got it, and of the bill's confirmer. */
export const isOwnRecord = (ctx, record) => record.userId === ctx.userId;

/** Only its payer changes a payment, or for a named member the confirmer; nobody once its share has moved on. */
export async function requireEditor(ctx, bill, payment) {
  if (payment.formerHolder) forbidden();
  if (payment.userId === null) await requireConfirmer(bill);
  else requirePayer(ctx, bill);
}

/** The condition that picks a bill's payments or refunds. */
export const onBill =
  ({ keys: { groupId, membershipId, orderId } }) =>
  (eb) =>
    eb.and(orderId ? { orderId } : { groupId, membershipId });

/** Stores a locked bill's new sums. Once it is paid in full, its rejected payments need no fixing. */
export async function saveTotals(bill, totals, options) {
  const tx = bill.ctx;
  const next = { ...bill.totals, ...totals };
  if (next.toFixCount === 0 || balanceOf(bill.charges(), next).remainingCents > 0)
    return bill.save(totals, options);
  await tx.db
    .updateTable("contributions")
    .set({ supersededAt: tx.now })
    .where(onBill(bill))
    .where("status", "=", "rejected")
    .execute();
  return bill.save({ ...totals, toFixCount: 0 }, options);
}

/** Moves the bill's sums from what the records were (`before`) to what they are (`after`). */
export function rebalance(bill, before, after, options) {
  const [was, is] = [before, after].map(({ contributions = [], refunds = [] }) =>
    totalsOf(contributions, refunds),
  );
  const moved = Object.keys(is).map((name) => [name, bill.totals[name] - was[name] + is[name]]);
  return saveTotals(bill, Object.fromEntries(moved), options);
}
