import { balanceOf, formatBirr } from "#rules";
import { command, createOnce } from "../db/command.js";
import { updateRow } from "../db/rows.js";
import { conflict, refuseField } from "../http/refusal.js";
import { lockBill, lockRecord, onBill, rebalance, requireConfirmer } from "./bills.js";
import { announceRecord } from "./holders.js";
import { referenceOf } from "./reports.js";

function announceRefund(tx, bill, type, refund, reason) {
  const { id: refundId, amountCents, method, reference } = refund;
  const shown = { refundId, amountCents, method };
  return announceRecord(tx, bill, refund, type, shown, { secret: { reference, reason } });
}

/** One transfer written down twice would wipe out a debt that was never paid. */
function isRecorded(tx, bill, transfer) {
  return tx.db
    .selectFrom("refunds")
    .select("id")
    .where(onBill(bill))
    .where((eb) => eb.and(transfer))
    .where("voidedAt", "is", null)
    .executeTakeFirst();
}

export const recordRefund = (ctx, body) =>
  createOnce(ctx, "refunds", body, async (tx, insert) => {
    const { amountCents, method } = body;
    const bill = await lockBill(tx, body);
    await requireConfirmer(bill);
    const reference = referenceOf(method, body.reference);
    const transfer = { amountCents, method, reference };
    if (await isRecorded(tx, bill, transfer)) conflict("duplicate_reference");
    const { refundDueCents } = balanceOf(bill.charges(), bill.totals);
    if (amountCents > refundDueCents) {
      refuseField("amountCents", "refund_too_large", { amount: formatBirr(refundDueCents) }, 409);
    }
    const refund = await insert({ ...bill.keys, ...transfer, createdAt: tx.now });
    await announceRefund(tx, bill, "refund_recorded", refund);
    await rebalance(bill, {}, { refunds: [refund] }, { justRefunded: true });
    return refund;
  });

export const voidRefund = (ctx, id, { reason }) =>
  command(ctx, async (tx) => {
    const [bill, refund] = await lockRecord(tx, "refunds", id);
    await requireConfirmer(bill);
    if (refund.voidedAt) return refund;
    await announceRefund(tx, bill, "refund_voided", refund, reason);
    await rebalance(bill, { refunds: [refund] }, {});
    return updateRow(tx.db, "refunds", refund, { voidedAt: tx.now, voidReason: reason });
  });
