import { amountToPay, sum } from "@kircha/rules";

// A "book" is what a confirmer looks after: a group's accounts, or one order. An account is a
// membership or an order.

const accountIdOf = (record) => record.membershipId ?? record.orderId;

const isPending = (payment) => payment.status === "pending";
const decidedAt = (payment) => payment.retractedAt ?? payment.decidedAt;
const compare = (a, b) => Number(a > b) - Number(a < b);

export function openBook({ group, accounts, payments, refunds }) {
  const byId = new Map(accounts.map((account) => [account.id, account]));
  // A later page of payments can be newer than the accounts that came with the first.
  const known = payments.filter((payment) => byId.has(accountIdOf(payment)));
  const paymentsById = new Map(known.map((payment) => [payment.id, payment]));
  return {
    group,
    accounts,
    payments: known,
    refunds,
    accountOf: (record) => byId.get(accountIdOf(record)),
    payment: (id) => paymentsById.get(id),
    // Oldest first, so that a new claim never moves a button under the thumb.
    pending: known.filter(isPending).sort((a, b) => compare(a.createdAt, b.createdAt)),
    decided: known
      .filter((payment) => !isPending(payment))
      .sort((a, b) => compare(decidedAt(b), decidedAt(a))),
    refundsDue: accounts.filter((account) => account.refundDueCents > 0),
  };
}

export const recordsOf = (account, records) =>
  records.filter((record) => accountIdOf(record) === account.id);

export const totalOf = (accounts, field) => sum(accounts, (account) => account[field]);

/** Money that already waits for confirmation is not asked for again. */
export const needsReminder = (member) => !member.isOrganizer && amountToPay(member) > 0;

export const canRelease = (member, group) =>
  group?.status === "open" &&
  member.status === "joined" &&
  member.pendingCount === 0 &&
  !member.isOrganizer;

/** Those with most still to send first, and those who left last. */
export const byDebt = (members) =>
  [...members].sort(
    (a, b) =>
      amountToPay(b) - amountToPay(a) ||
      b.remainingCents - a.remainingCents ||
      Boolean(a.leftAt) - Boolean(b.leftAt),
  );

export function refundCause(account, group) {
  if (!group) return account.status === "cancelled" ? "orderCancelled" : "overpaid";
  if (account.leftAt) return account.releaseReason ? "released" : "withdrew";
  if (group.status === "cancelled") return "groupCancelled";
  const credit = account.charges.find((charge) => charge.kind === "credit");
  if (!credit) return "overpaid";
  return account.refundDueCents > -credit.amountCents ? "surplusAndOverpaid" : "surplus";
}

/** Payments whose payer's name or reference holds the typed text, in any case or spacing. */
export function searchPayments(book, text) {
  const fold = (words) => words.toLowerCase().replace(/\s/g, "");
  const wanted = fold(text);
  return book.decided.filter((payment) =>
    [book.accountOf(payment).displayName, payment.reference].some((each) =>
      fold(each).includes(wanted),
    ),
  );
}
