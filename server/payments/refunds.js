import { balanceOf, formatBirr } from "#rules";
import { command, createOnce, record } from "../db/command.js";
import { updateRow } from "../db/rows.js";
import { refuseField } from "../http/refusal.js";
import { lockAccount, lockRecord, rebalance, requireConfirmer } from "./accounts.js";
import { referenceOf } from "./claims.js";

async function announce(tx, account, type, { id, amountCents, method, reference }, reason) {
  record(tx, account.keys, type, { refundId: id, amountCents, method }, { reference, reason });
  await account.tellPayer(type, { amountCents, reason });
}

export const recordRefund = (ctx, body) =>
  createOnce(ctx, "refunds", body, async (tx, insert) => {
    const { amountCents, method } = body;
    const account = await lockAccount(tx, body);
    await requireConfirmer(account);
    const { refundDueCents } = balanceOf(account.charges(), account.totals);
    if (amountCents > refundDueCents) {
      refuseField("amountCents", "refund_too_large", { amount: formatBirr(refundDueCents) }, 409);
    }
    const reference = referenceOf(method, body.reference);
    const refund = await insert({
      ...account.keys,
      amountCents,
      method,
      reference,
      createdAt: tx.now,
    });
    await announce(tx, account, "refund_recorded", refund);
    await rebalance(account, {}, { refunds: [refund] }, { justRefunded: true });
    return refund;
  });

export const voidRefund = (ctx, id, { reason }) =>
  command(ctx, async (tx) => {
    const [account, refund] = await lockRecord(tx, "refunds", id);
    await requireConfirmer(account);
    if (refund.voidedAt) return refund;
    await announce(tx, account, "refund_voided", refund, reason);
    await rebalance(account, { refunds: [refund] }, {});
    return updateRow(tx.db, "refunds", refund, { voidedAt: tx.now, voidReason: reason });
  });
