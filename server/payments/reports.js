import { randomBytes } from "node:crypto";
import { readReference } from "#rules";
import { requireOperator } from "../auth/operators.js";
import { command, createOnce, record } from "../db/command.js";
import { isUniqueViolation } from "../db/connect.js";
import { changedFrom, updateRow } from "../db/rows.js";
import { conflict, forbidden, refuseField } from "../http/refusal.js";
import {
  isPayer,
  lockAccount,
  lockRecord,
  rebalance,
  requireParty,
  requirePayer,
} from "./accounts.js";

/** The reference in its stored form. Cash without one gets one made up. */
export function referenceOf(method, text) {
  const { value, error, params } = readReference(method, text);
  if (error) refuseField("reference", error, params);
  return value ?? `CASH-${randomBytes(6).toString("hex").toUpperCase()}`;
}

/** Everyone in the group reads the amount; the reference and any words stay private. */
export function recordPayment(tx, account, type, payment, { data, words } = {}) {
  const { id: contributionId, amountCents, receivedCents, method, reference } = payment;
  const shown = { contributionId, amountCents, receivedCents, method, ...data };
  record(tx, account.keys, type, shown, { reference, ...words });
}

/** Changes a contribution of a locked account, and the account's sums with it. */
export async function saveContribution(tx, account, payment, changes) {
  const before = { contributions: [{ ...payment }] };
  await updateRow(tx.db, "contributions", payment, changes);
  await rebalance(account, before, { contributions: [payment] });
}

async function checkMethod(account, method) {
  // An organizer's own share may never pass through a bank.
  if (method === "cash" && (await account.isConfirmer())) return;
  const { acceptedMethods, formerMethods } = await account.payee();
  if (![...acceptedMethods, ...formerMethods].includes(method))
    refuseField("method", "method_not_accepted");
}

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
};

/** The payer's claim, which waits; or cash that the confirmer records, which counts at once. */
export function submitContribution(ctx, body) {
  const { amountCents, method } = body;
  async function submit(tx, insert) {
    const account = await lockAccount(tx, body);
    await requireParty(tx, account);
    const recorded = !isPayer(tx, account);
    if (recorded && method !== "cash") forbidden();

    const decision = recorded
      ? { status: "confirmed", receivedCents: amountCents, decidedBy: tx.userId, decidedAt: tx.now }
      : { status: "pending" };
    const reference = referenceOf(method, body.reference);
    const payment = await insert(
      {
        amountCents,
        method,
        reference,
        version: 1,
        createdBy: tx.userId,
        createdAt: tx.now,
        ...account.keys,
        ...decision,
      },
      "duplicate_reference",
    );

    // Checked after the insert, so that a duplicate is always called a duplicate.
    if (recorded) {
      recordPayment(tx, account, "cash_recorded", payment);
      await account.tellPayer("payment_confirmed", { amountCents });
    } else {
      await checkMethod(account, method);
      account.checkPayable();
      recordPayment(tx, account, "payment_submitted", payment);
      await account.tellConfirmer("payment_submitted", { amountCents });
    }
    await rebalance(account, {}, { contributions: [payment] });
    return payment;
  }
  // Cash that the organizer records can fund the group, which reads its members.
  const fitsBatch = Boolean(body.membershipId) && method !== "cash";
  return createOnce(ctx, "contributions", body, submit, { fitsBatch });
}

/** Corrects a rejected claim, or one that still waits, on the same record. */
export const resubmitContribution = (ctx, id, body) =>
  command(ctx, async (tx) => {
    const [account, payment] = await lockRecord(tx, "contributions", id);
    requirePayer(tx, account);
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
    if (edits.method) await checkMethod(account, method);

    const changes = {
      ...edits,
      ...UNDECIDED,
      version: payment.version + 1,
      editedAt: edited ? tx.now : payment.editedAt,
    };
    recordPayment(tx, account, "payment_resubmitted", { ...payment, ...changes });
    await saveContribution(tx, account, payment, changes);
    await account.tellConfirmer("payment_submitted", { amountCents: payment.amountCents });
  }).catch((error) => {
    // An update has no ON CONFLICT clause.
    if (isUniqueViolation(error)) conflict("duplicate_reference");
    throw error;
  });

const retraction = (tx) => ({ status: "rejected", retractedAt: tx.now, freedAt: tx.now });

export const retractContribution = (ctx, id) =>
  command(ctx, async (tx) => {
    const [account, payment] = await lockRecord(tx, "contributions", id);
    requirePayer(tx, account);
    if (payment.retractedAt) return;
    if (payment.status === "confirmed") conflict("already_decided");
    recordPayment(tx, account, "payment_retracted", payment);
    await saveContribution(tx, account, payment, retraction(tx));
  });

/** Lets a wrongly claimed reference be used again. Money that was confirmed stays confirmed. */
export const freeReference = (ctx, id, { reason }) =>
  command(ctx, async (tx) => {
    await requireOperator(tx);
    const [account, payment] = await lockRecord(tx, "contributions", id);
    if (payment.freedAt) return;
    recordPayment(tx, account, "reference_freed", payment, { words: { reason } });
    if (payment.status === "confirmed")
      return saveContribution(tx, account, payment, { freedAt: tx.now });
    await saveContribution(tx, account, payment, { ...retraction(tx), rejectReason: reason });
    await account.tellPayer("payment_rejected", { amountCents: payment.amountCents, reason });
  });
