// Money that a confirmer has seen arrive, whether or not anybody reported it.

import { balanceOf } from "#rules";
import { conflict } from "../http/refusal.js";
import { isPayer, rebalance, requireConfirmer } from "./bills.js";
import { countOnce } from "./counted.js";
import { eachOnItsOwn } from "./decisions.js";
import { announcePayment, createPayment, fileReport } from "./reports.js";

async function record(tx, bill, { checkIsNew, insert }, { amountCents, method, messageKey }) {
  await requireConfirmer(bill);
  checkIsNew();
  const payment = await insert({
    messageKey: messageKey ?? null,
    status: "confirmed",
    receivedCents: amountCents,
    decidedBy: tx.userId,
    decidedAt: tx.now,
  });
  await countOnce(tx, bill, payment, messageKey);
  const type = method === "cash" ? "cash_recorded" : "payment_recorded";
  const data = isPayer(tx, bill) ? { selfConfirmed: true } : {};
  await announcePayment(tx, bill, type, payment, { data });
  await rebalance(bill, {}, { contributions: [payment] });
  return payment;
}

/** The payer's report, which waits; or what a confirmer records, which counts at once. */
export const submitContribution = (ctx, body) =>
  createPayment(ctx, body, (tx, bill, means) => {
    const save = isPayer(tx, bill) && !body.messageKey ? fileReport : record;
    return save(tx, bill, means, body);
  });

/** Nobody has looked at these one by one, so none may be more than its member owes by now. */
export const recordMany = (ctx, items) =>
  eachOnItsOwn(items, (item) =>
    createPayment(ctx, item, async (tx, bill, means) => {
      const { remainingCents } = balanceOf(bill.charges(), bill.totals);
      const payment = await record(tx, bill, means, item);
      if (item.amountCents > remainingCents) conflict("more_than_owed");
      return payment;
    }),
  );
