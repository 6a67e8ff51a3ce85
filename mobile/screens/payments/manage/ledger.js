import { amountToPay, can, confirmationEffect, matchesSearch, sum } from "@kircha/rules";

// A ledger is what a confirmer looks after: the bills of a group, or one order.

const billIdOf = (record) => record.membershipId ?? record.orderId;

const isPending = (payment) => payment.status === "pending";
const decidedAt = (payment) => payment.retractedAt ?? payment.decidedAt;
const compare = (a, b) => Number(a > b) - Number(a < b);

export function openLedger({ group, bills, payments, refunds, moves = [], countedElsewhere }) {
  const byId = new Map(bills.map((bill) => [bill.id, bill]));
  // A later page of payments can be newer than the bills that came with the first.
  const known = payments.filter((payment) => byId.has(billIdOf(payment)));
  const paymentsById = new Map(known.map((payment) => [payment.id, payment]));
  return {
    group,
    bills,
    payments: known,
    refunds,
    moves,
    countedElsewhere,
    billOf: (record) => byId.get(billIdOf(record)),
    /** Who gave a payment or got a refund: not always the share's present holder. */
    nameOn: (record) => record.formerHolder ?? byId.get(billIdOf(record)).displayName,
    payment: (id) => paymentsById.get(id),
    // Oldest first, so that a new payment never moves a button under the thumb.
    pending: known.filter(isPending).sort((a, b) => compare(a.createdAt, b.createdAt)),
    decided: known
      .filter((payment) => !isPending(payment))
      .sort((a, b) => compare(decidedAt(b), decidedAt(a))),
    refundsDue: bills.filter((bill) => bill.refundDueCents > 0),
  };
}

export const recordsOf = (bill, records) =>
  records.filter((record) => billIdOf(record) === bill.id);

export const totalOf = (bills, field) => sum(bills, (bill) => bill[field]);

/** Money that already waits for confirmation is not asked for again. */
export const needsReminder = (member, user) => member.userId !== user.id && amountToPay(member) > 0;

/** The shares that `user` can pay with what is due back to `bill`. */
export const moveTargets = ({ group, bills }, bill, user) =>
  group && bill.refundDueCents > 0
    ? bills.filter(
        (to) =>
          to.remainingCents > 0 &&
          can("moveMoneyTo", { userId: user.id, group, membership: bill, to }),
      )
    : [];

/** More than `bill` owed may be meant for another share too: the sheet that offers that, or null. */
export function moveOffer(ledger, bill, receivedCents, user) {
  const overpaid = {
    ...bill,
    refundDueCents: confirmationEffect(bill, receivedCents).refundDueCents,
  };
  const targets = moveTargets(ledger, overpaid, user);
  return targets.length > 0 ? { kind: "move", bill: overpaid, targets, offered: true } : null;
}

/** Those with most still to send first, and those who left last. */
export const byDebt = (members) =>
  [...members].sort(
    (a, b) =>
      amountToPay(b) - amountToPay(a) ||
      b.remainingCents - a.remainingCents ||
      Boolean(a.leftAt) - Boolean(b.leftAt),
  );

export function refundCause(bill, group) {
  if (!group) return bill.status === "cancelled" ? "orderCancelled" : "overpaid";
  if (bill.leftAt) return bill.releaseReason ? "released" : "withdrew";
  if (group.status === "cancelled") return "groupCancelled";
  const credit = bill.charges.find((charge) => charge.kind === "credit");
  if (!credit)
    return group.status === "open" && group.expectedPriceCents ? "topUpWaits" : "overpaid";
  return bill.refundDueCents > -credit.amountCents ? "surplusAndOverpaid" : "surplus";
}

/** Payments whose payer's name, in either script, or whose reference holds the typed text. */
export function searchPayments(ledger, text) {
  const wanted = text.toLowerCase().replace(/\s/g, "");
  if (wanted === "") return ledger.decided;
  const names = [...new Set(ledger.decided.map(ledger.nameOn))];
  const fitting = new Set(names.filter((name) => matchesSearch(name, text)));
  return ledger.decided.filter(
    (payment) =>
      fitting.has(ledger.nameOn(payment)) || payment.reference.toLowerCase().includes(wanted),
  );
}
