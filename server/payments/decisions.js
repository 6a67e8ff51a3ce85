import { isAlertKey, isShortenedKey } from "#rules";
import { command } from "../db/command.js";
import { findRow, updateRow } from "../db/rows.js";
import { conflict, Refusal } from "../http/refusal.js";
import { isPayer, lockBill, requireConfirmer } from "./bills.js";
import { countOnce, holdKey, releaseKeys } from "./counted.js";
import { findFlagged } from "./read.js";
import { announcePayment, saveContribution } from "./reports.js";
import { contributionView, isBeingRefunded } from "./views.js";

/** Runs a decision on the payment as the confirmer saw it, and gives the payment as it then is. */
const decide = (ctx, id, { version }, work) =>
  command(ctx, async (tx) => {
    const bill = await lockBill(tx, await findRow(tx.db, "contributions", id));
    const payment = await findFlagged(tx.db, id);
    await requireConfirmer(bill);
    if (version === undefined ? payment.editedAt : version !== payment.version)
      conflict("claim_changed");
    if (payment.retractedAt && !payment.decidedAt) conflict("claim_retracted");
    await work(tx, bill, payment);
    return contributionView(payment, isBeingRefunded(bill.charges(), bill.totals));
  });

const decidedNow = (tx, status) => ({ status, decidedBy: tx.userId, decidedAt: tx.now });

/** The confirmer says that a message tells of a payment that already counts. */
async function tieToMessage(tx, bill, payment, messageKey) {
  const held = payment.messageKey;
  if (!messageKey || messageKey === held) return;
  if (held && !isAlertKey(held) && !isShortenedKey(held, messageKey)) conflict("already_decided");
  await holdKey(tx, bill, payment, messageKey);
  await updateRow(tx.db, "contributions", payment, { messageKey });
}

export const confirmContribution = (ctx, id, body) =>
  decide(ctx, id, body, async (tx, bill, payment) => {
    const receivedCents = body.receivedCents ?? payment.amountCents;
    if (payment.status === "confirmed" && payment.receivedCents === receivedCents)
      return tieToMessage(tx, bill, payment, body.messageKey);
    if (payment.status !== "pending") conflict("already_decided");
    await countOnce(tx, bill, payment, body.messageKey);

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
      messageKey: body.messageKey ?? null,
    });
  });

/** Each item is its own command, so that one that has changed does not hold back the rest. */
export async function eachOnItsOwn(items, save) {
  const results = [];
  for (const item of items) {
    try {
      await save(item);
      results.push({ id: item.id, confirmed: true });
    } catch (error) {
      if (!(error instanceof Refusal) || error.statusCode !== 409) throw error;
      results.push({ id: item.id, confirmed: false, error: error.body });
    }
  }
  return { items: results, nextCursor: null };
}

export const confirmMany = (ctx, items) =>
  eachOnItsOwn(items, ({ id, ...body }) => confirmContribution(ctx, id, body));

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
    await releaseKeys(tx, payment);
    // What was recorded for the wrong member must be free to be recorded for the right one.
    const wasRecorded = payment.createdBy !== payment.userId && payment.version === 1;
    const freedAt = payment.freedAt ?? (wasRecorded ? tx.now : null);
    await turnDown(tx, bill, payment, "payment_reversed", body.reason, {
      reversedAt: tx.now,
      freedAt,
    });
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
