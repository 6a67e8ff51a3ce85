import { balanceOf, formatBirr } from "#rules";
import { command, createOnce, record } from "../db/command.js";
import { updateRow } from "../db/rows.js";
import { conflict, refuseField } from "../http/refusal.js";
import { lockAccount, lockRecord, rebalance, requireConfirmer } from "./accounts.js";
import { referenceOf } from "./claims.js";

async function announce(tx, account, type, { id, amountCents, method, reference }, reason) {
  record(tx, account.keys, type, { refundId: id, amountCents, method }, { reference, reason });
  await account.tellPayer(type, { amountCents, reason });
}

/** One transfer written down twice would wipe out a debt that was never paid. */
function isRecorded(tx, { keys: { groupId, membershipId, orderId } }, transfer) {
  return tx.db
    .selectFrom("refunds")
    .select("id")
    .where((eb) => eb.and({ ...(orderId ? { orderId } : { groupId, membershipId }), ...transfer }))
    .where("voidedAt", "is", null)
    .executeTakeFirst();
}

export const recordRefund = (ctx, body) =>
  createOnce(ctx, "refunds", body, async (tx, insert) => {
    const { amountCents, method } = body;
    const account = await lockAccount(tx, body);
    await requireConfirmer(account);
    const reference = referenceOf(method, body.reference);
    const transfer = { amountCents, method, reference };
    if (await isRecorded(tx, account, transfer)) conflict("duplicate_reference");
    const { refundDueCents } = balanceOf(account.charges(), account.totals);
    if (amountCents > refundDueCents) {
      refuseField("amountCents", "refund_too_large", { amount: formatBirr(refundDueCents) }, 409);
    }
    const refund = await insert({ ...account.keys, ...transfer, createdAt: tx.now });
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
