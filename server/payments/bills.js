import { totalsOf } from "#rules";
import { findRow } from "../db/rows.js";
import { lockMembership, readMembership } from "../groups/lock.js";
import { membershipAccount } from "../groups/account.js";
import { forbidden } from "../http/refusal.js";
import { orderAccount } from "../shop/account.js";
import { lockOrder, readOrder } from "../shop/store.js";

// An account is whatever money is paid towards: a membership or an order. Both kinds have
//   keys            the groupId, membershipId, orderId and userId that its records carry
//   totals          the stored sums of those records
//   charges()       why the payer owes what they owe
//   isConfirmer()   whether the caller decides its payments: the organizer, or an operator
//   payee()         where its money is sent
//   checkPayable()  refuses a new payment that has to wait
//   save(totals, { justRefunded })   stores new sums, and the statuses that follow from them
//   tellPayer(type, data), tellConfirmer(type, data)

export const lockAccount = async (tx, { membershipId, orderId }) =>
  membershipId
    ? membershipAccount(tx, await lockMembership(tx, membershipId))
    : orderAccount(tx, await lockOrder(tx, orderId));

export const readAccount = async (ctx, { membershipId, orderId }) =>
  membershipId
    ? membershipAccount(ctx, await readMembership(ctx, membershipId))
    : orderAccount(ctx, await readOrder(ctx, orderId));

/** Locks the account that a contribution or refund belongs to, and only then trusts the record. */
export async function lockRecord(tx, table, id) {
  const account = await lockAccount(tx, await findRow(tx.db, table, id));
  return [account, await findRow(tx.db, table, id)];
}

export const isPayer = (ctx, account) => account.keys.userId === ctx.userId;

export const requirePayer = (ctx, account) => isPayer(ctx, account) || forbidden();

export const requireConfirmer = async (account) => (await account.isConfirmer()) || forbidden();

export const requireParty = async (ctx, account) =>
  isPayer(ctx, account) || requireConfirmer(account);

/** Moves the account's sums from what the records were (`before`) to what they are (`after`). */
export function rebalance(account, before, after, options) {
  const [was, is] = [before, after].map(({ contributions = [], refunds = [] }) =>
    totalsOf(contributions, refunds),
  );
  const moved = Object.keys(is).map((name) => [name, account.totals[name] - was[name] + is[name]]);
  return account.save(Object.fromEntries(moved), options);
}
