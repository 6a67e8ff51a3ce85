import { randomBytes } from "node:crypto";
import { readReference } from "#rules";
import { requireOperator } from "../auth/operators.js";
import { command, createOnce } from "../db/command.js";
import { isUniqueViolation } from "../db/failures.js";
import { together } from "../db/prepare.js";
import { changedFrom, updateRow } from "../db/rows.js";
import { conflict, refuseField } from "../http/refusal.js";
import { lockBill, lockRecord, rebalance, requireEditor } from "./bills.js";
import { checkReferenceIsNew, usesOf } from "./counted.js";
import { announceRecord } from "./holders.js";

/** The reference in its stored form. Cash or a message without one gets one made up. */
export function referenceOf(method, text, options) {
  const { value, error, params } = readReference(method, text, options);
  if (error) refuseField("reference", error, params);
  return (
    value ?? `${method === "cash" ? "CASH" : "SMS"}-${randomBytes(6).toString("hex").toUpperCase()}`
  );
}

/** Everyone in the group reads the amount; the reference and any words stay private. */
export function announcePayment(tx, bill, type, payment, { data, words, notice } = {}) {
  const { id: contributionId, amountCents, receivedCents, method, reference } = payment;
  const shown = { contributionId, amountCents, receivedCents, method, ...data };
  return announceRecord(tx, bill, payment, type, shown, {
    secret: { reference, ...words },
    notice,
  });
}

/** Changes a contribution of a locked bill, and the bill's sums with it. */
export async function saveContribution(tx, bill, payment, changes) {
  const before = { contributions: [{ ...payment }] };
  await updateRow(tx.db, "contributions", payment, changes);
  await rebalance(bill, before, { contributions: [payment] });
}

async function checkMethod(bill, method) {
  // An organizer's own share may never pass through a bank.
  if (method === "cash" && (await bill.isConfirmer())) return;
  const { acceptedMethods, formerMethods } = await bill.payee();
  if (![...acceptedMethods, ...formerMethods].includes(method))
    refuseField("method", "method_not_accepted");
}

function checkQuota(count, max, code) {
  if (count >= max) conflict(code, { max });
}

const checkRoomToWait = (tx, bill) =>
  checkQuota(bill.totals.pendingCount, tx.limits.pendingPaymentsPerBill, "too_many_pending");

const UNDECIDED = {
  status: "pending",
  receivedCents: null,
  note: null,
  messageKey: null,
  rejectReason: null,
  decidedBy: null,
  decidedAt: null,
  reversedAt: null,
  freedAt: null,
  supersededAt: null,
};

/**
 * A command that makes one payment. `work(tx, bill, means)` gets the locked bill, and the means to
 * do it: `checkIsNew()` is `checkReferenceIsNew`, and `insert(values)` gives the payment's row.
 */
export function createPayment(ctx, body, work) {
  const { amountCents, method, messageKey } = body;
  async function create(tx, insert) {
    const reference = referenceOf(method, body.reference, { fromMessage: Boolean(messageKey) });
    const [bill, uses] = await together(lockBill(tx, body), usesOf(tx, body, reference));
    const made = { version: 1, createdBy: tx.userId, createdAt: tx.now };
    return work(tx, bill, {
      checkIsNew: () => checkReferenceIsNew(bill, uses, { method }),
      insert: (values) =>
        insert({ amountCents, method, reference, ...made, ...values, ...bill.keys }),
    });
  }
  const options = { readBack: false, conflictCode: "duplicate_reference" };
  return createOnce(ctx, "contributions", body, create, options);
}

/** The payer's report on their locked bill, which waits for the confirmer. */
export async function fileReport(tx, bill, { checkIsNew, insert }, { method }) {
  // Checked first, so that a duplicate is always called a duplicate.
  const { wasFreed } = checkIsNew();
  await checkMethod(bill, method);
  if (wasFreed) conflict("reference_freed");
  bill.checkPayable();
  checkRoomToWait(tx, bill);
  checkQuota(bill.totals.reportedCount, tx.limits.paymentsPerBill, "too_many_payments");
  const payment = await insert({ status: "pending", receivedCents: null });
  await announcePayment(tx, bill, "payment_submitted", payment);
  await rebalance(bill, {}, { contributions: [payment] });
  return payment;
}

/** Corrects a rejected payment, or one that still waits, on the same record. */
export const resubmitContribution = (ctx, id, body) =>
  command(ctx, async (tx) => {
    const [bill, payment] = await lockRecord(tx, "contributions", id);
    await requireEditor(tx, bill, payment);
    if (payment.freedReason) conflict("reference_freed");
    if (payment.retractedAt) conflict("claim_retracted");
    const method = body.method ?? payment.method;
    const keepsCashReference = method === "cash" && payment.method === "cash" && !body.reference;
    const reference = keepsCashReference
      ? payment.reference
      : referenceOf(method, body.reference ?? payment.reference);
    const edits = changedFrom(payment, { amountCents: body.amountCents, method, reference });
    const edited = Object.keys(edits).length > 0;
    if (!edited && payment.status !== "rejected") return;
    if (payment.status === "confirmed") conflict("already_decided");
    if (edits.method) await checkMethod(bill, method);
    if (edits.reference || edits.method) {
      const uses = await usesOf(tx, bill.keys, reference);
      const { wasFreed } = checkReferenceIsNew(bill, uses, { id, method });
      if (wasFreed) conflict("reference_freed");
    }
    if (payment.status === "rejected") checkRoomToWait(tx, bill);
    checkQuota(payment.version - 1, tx.limits.editsPerPayment, "too_many_edits");

    const changes = {
      ...edits,
      ...UNDECIDED,
      version: payment.version + 1,
      everReversed: payment.reversedAt ? 1 : payment.everReversed,
      editedAt: edited ? tx.now : payment.editedAt,
    };
    await announcePayment(tx, bill, "payment_resubmitted", { ...payment, ...changes });
    await saveContribution(tx, bill, payment, changes);
  }).catch((error) => {
    // Someone in another group took the reference after it was checked.
    if (isUniqueViolation(error)) conflict("duplicate_reference");
    throw error;
  });

const retraction = (tx) => ({ status: "rejected", retractedAt: tx.now, freedAt: tx.now });

export const retractContribution = (ctx, id) =>
  command(ctx, async (tx) => {
    const [bill, payment] = await lockRecord(tx, "contributions", id);
    await requireEditor(tx, bill, payment);
    if (payment.retractedAt) return;
    if (payment.status === "confirmed") conflict("already_decided");
    if (payment.freedReason) conflict("reference_freed");
    await announcePayment(tx, bill, "payment_retracted", payment);
    // The photo that a confirmation once rested on stays.
    const keepsPhoto = payment.reversedAt || payment.everReversed;
    if (!keepsPhoto) await tx.db.deleteFrom("receipts").where("contributionId", "=", id).execute();
    const receiptAt = keepsPhoto ? payment.receiptAt : null;
    await saveContribution(tx, bill, payment, { ...retraction(tx), receiptAt });
  });

/** Lets a wrongly claimed reference be used again. Money that was confirmed stays confirmed. */
export const freeReference = (ctx, id, { reason }) =>
  command(ctx, async (tx) => {
    await requireOperator(tx);
    const [bill, payment] = await lockRecord(tx, "contributions", id);
    if (payment.freedAt) return;
    const stillCounts = payment.status === "confirmed";
    await announcePayment(tx, bill, "reference_freed", payment, {
      words: { reason },
      notice: { amountCents: payment.receivedCents ?? payment.amountCents, stillCounts },
    });
    const changes = stillCounts ? { freedAt: tx.now } : { ...retraction(tx), rejectReason: reason };
    await saveContribution(tx, bill, payment, { ...changes, freedReason: reason });
  });
