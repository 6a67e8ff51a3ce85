import { command } from "../db/command.js";
import { conflict, Refusal } from "../http/refusal.js";
import { isPayer, lockRecord, requireConfirmer } from "./bills.js";
import { announcePayment, saveContribution } from "./reports.js";

/** Runs a decision on the claim as the confirmer saw it. */
const decide = (ctx, id, { version }, work) =>
  command(ctx, async (tx) => {
    const [bill, payment] = await lockRecord(tx, "contributions", id);
    await requireConfirmer(bill);
    if (version === undefined ? payment.editedAt : version !== payment.version)
      conflict("claim_changed");
    if (payment.retractedAt && !payment.decidedAt) conflict("claim_retracted");
    await work(tx, bill, payment);
  });

const decidedNow = (tx, status) => ({ status, decidedBy: tx.userId, decidedAt: tx.now });

export const confirmContribution = (ctx, id, body) =>
  decide(ctx, id, body, async (tx, bill, payment) => {
    const receivedCents = body.receivedCents ?? payment.amountCents;
    if (payment.status === "confirmed" && payment.receivedCents === receivedCents) return;
    if (payment.status !== "pending") conflict("already_decided");

    const note = body.note || null;
    const differs = receivedCents !== payment.amountCents;
    await announcePayment(
      tx,
      bill,
      "payment_confirmed",
      { ...payment, receivedCents },
      {
        data: { selfConfirmed: isPayer(tx, bill) },
        words: { note },
        notice: {
          amountCents: receivedCents,
          ...(differs && { claimedCents: payment.amountCents, reason: note }),
        },
      },
    );
    await saveContribution(tx, bill, payment, {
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

async function turnDown(tx, bill, payment, type, reason, changes = {}) {
  await announcePayment(tx, bill, type, payment, {
    words: { reason },
    notice: { amountCents: payment.receivedCents ?? payment.amountCents },
  });
  await saveContribution(tx, bill, payment, {
    ...decidedNow(tx, "rejected"),
    rejectReason: reason,
    ...changes,
  });
}

export const rejectContribution = (ctx, id, body) =>
  decide(ctx, id, body, async (tx, bill, payment) => {
    if (payment.status === "rejected") return;
    if (payment.status !== "pending") conflict("already_decided");
    await turnDown(tx, bill, payment, "payment_rejected", body.reason);
  });

export const reverseContribution = (ctx, id, body) =>
  decide(ctx, id, body, async (tx, bill, payment) => {
    if (payment.reversedAt) return;
    if (payment.status !== "confirmed") conflict("already_decided");
    await turnDown(tx, bill, payment, "payment_reversed", body.reason, { reversedAt: tx.now });
  });

/** Rejects whatever waits on a locked membership. */
export async function rejectAllPending(tx, bill, reason) {
  const { groupId, membershipId } = bill.keys;
  const pending = await tx.db
    .selectFrom("contributions")
    .selectAll()
    .where((eb) => eb.and({ groupId, membershipId, status: "pending" }))
    .execute();
  for (const payment of pending) await turnDown(tx, bill, payment, "payment_rejected", reason);
}
