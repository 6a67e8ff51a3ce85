import { totalsOf } from "#rules";
import { findRow } from "../db/rows.js";
import { lockMembership, readMembership } from "../groups/lock.js";
import { membershipBill } from "../groups/bill.js";
import { forbidden } from "../http/refusal.js";
import { orderBill } from "../orders/bill.js";
import { lockOrder, readOrder } from "../orders/store.js";

// A bill is whatever money is paid towards: a membership or an order. Both kinds have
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

export const requirePayer = (ctx, bill) => isPayer(ctx, bill) || forbidden();

export const requireConfirmer = async (bill) => (await bill.isConfirmer()) || forbidden();

export const requireParty = async (ctx, bill) => isPayer(ctx, bill) || requireConfirmer(bill);

/** Moves the bill's sums from what the records were (`before`) to what they are (`after`). */
export function rebalance(bill, before, after, options) {
  const [was, is] = [before, after].map(({ contributions = [], refunds = [] }) =>
    totalsOf(contributions, refunds),
  );
  const moved = Object.keys(is).map((name) => [name, bill.totals[name] - was[name] + is[name]]);
  return bill.save(Object.fromEntries(moved), options);
}
