import { command } from "../db/command.js";
import { conflict, Refusal } from "../http/refusal.js";
import { isPayer, lockRecord, requireConfirmer } from "./accounts.js";
import { recordPayment, saveContribution } from "./claims.js";

/** Runs a decision on the claim as the confirmer saw it. */
const decide = (ctx, id, { version }, work) =>
  command(ctx, async (tx) => {
    const [account, payment] = await lockRecord(tx, "contributions", id);
    await requireConfirmer(account);
    if (version === undefined ? payment.editedAt : version !== payment.version)
      conflict("claim_changed");
    if (payment.retractedAt && !payment.decidedAt) conflict("claim_retracted");
    await work(tx, account, payment);
  });

const decidedNow = (tx, status) => ({ status, decidedBy: tx.userId, decidedAt: tx.now });

export const confirmContribution = (ctx, id, body) =>
  decide(ctx, id, body, async (tx, account, payment) => {
    const receivedCents = body.receivedCents ?? payment.amountCents;
    if (payment.status === "confirmed" && payment.receivedCents === receivedCents) return;
    if (payment.status !== "pending") conflict("already_decided");

    const note = body.note || null;
    const details = { data: { selfConfirmed: isPayer(tx, account) }, words: { note } };
    recordPayment(tx, account, "payment_confirmed", { ...payment, receivedCents }, details);
    await account.tellPayer("payment_confirmed", {
      amountCents: receivedCents,
      ...(receivedCents !== payment.amountCents && {
        claimedCents: payment.amountCents,
        reason: note,
      }),
    });
    await saveContribution(tx, account, payment, {
      ...decidedNow(tx, "confirmed"),
      receivedCents,
      note,
      messageKey: body.messageKey,
    });
  });

/** Each claim is its own command, so that one that has changed does not hold back the rest. */
export async function confirmMany(ctx, items) {
  const results = [];
  for (const { id, version } of items) {
    try {
      await confirmContribution(ctx, id, { version });
      results.push({ id, confirmed: true });
    } catch (error) {
      if (!(error instanceof Refusal) || error.statusCode !== 409) throw error;
      results.push({ id, confirmed: false, error: error.body });
    }
  }
  return { items: results, nextCursor: null };
}

async function turnDown(tx, account, payment, type, reason, changes = {}) {
  recordPayment(tx, account, type, payment, { words: { reason } });
  await account.tellPayer(type, {
    amountCents: payment.receivedCents ?? payment.amountCents,
    reason,
  });
  await saveContribution(tx, account, payment, {
    ...decidedNow(tx, "rejected"),
    rejectReason: reason,
    ...changes,
  });
}

export const rejectContribution = (ctx, id, body) =>
  decide(ctx, id, body, async (tx, account, payment) => {
    if (payment.status === "rejected") return;
    if (payment.status !== "pending") conflict("already_decided");
    await turnDown(tx, account, payment, "payment_rejected", body.reason);
  });

export const reverseContribution = (ctx, id, body) =>
  decide(ctx, id, body, async (tx, account, payment) => {
    if (payment.reversedAt) return;
    if (payment.status !== "confirmed") conflict("already_decided");
    await turnDown(tx, account, payment, "payment_reversed", body.reason, { reversedAt: tx.now });
  });
