import { confirmationEffect, isCollecting, neededForPaid, sum } from "@kircha/rules";

/** What confirming `receivedCents` will do, as `{tone, text}`. */
export function describeConfirming({ t, format }, bill, receivedCents, group) {
  const effect = confirmationEffect(bill, receivedCents, group);
  const { remainingCents, refundDueCents, paidInFull, fundsGroup } = effect;
  if (remainingCents > 0) {
    const text = t("ledger.effect.partial", { amount: format.birr(remainingCents) });
    return { tone: "info", text };
  }
  const amount = format.birr(refundDueCents);
  if (!paidInFull) return { tone: "warning", text: t("ledger.effect.allBack", { amount }) };
  const parts = [
    t("ledger.effect.full"),
    fundsGroup && t("ledger.effect.funds"),
    refundDueCents > 0 && t("ledger.effect.over", { amount }),
  ];
  return {
    tone: refundDueCents > 0 ? "warning" : "success",
    text: parts.filter(Boolean).join(t("ledger.effect.separator")),
  };
}

/** What confirming all of `sums`, each a `{membershipId, amountCents}`, will do together. */
export function bulkEffect(ledger, sums) {
  const group = { ...ledger.group };
  const total = { paidCount: 0, refundDueCents: 0, fundsGroup: false };
  for (const bill of new Set(sums.map(ledger.billOf))) {
    const own = sums.filter((each) => ledger.billOf(each) === bill);
    const receivedCents = sum(own, (each) => each.amountCents);
    const effect = confirmationEffect(bill, receivedCents, group);
    if (effect.paidInFull && bill.remainingCents > 0) total.paidCount += 1;
    if (effect.paidInFull && bill.status === "joined") group.sharesPaid += bill.shares;
    total.refundDueCents += effect.refundDueCents - bill.refundDueCents;
    total.fundsGroup ||= effect.fundsGroup;
  }
  return total;
}

/** The payment that another may be a double of, in a sentence. */
export const describeDouble = ({ t, format }, ledger, payment) =>
  t(`ledger.double.${payment.status}`, {
    name: ledger.nameOn(payment),
    amount: format.birr(payment.receivedCents ?? payment.amountCents),
    method: t(`payments.method.${payment.method}`),
    day: format.shortDate(payment.createdAt),
  });

/** What reversing a confirmed payment will undo, a sentence for each thing. */
export function describeReversing({ t, format }, bill, payment, group) {
  const { remainingCents, refundDueCents } = confirmationEffect(bill, -payment.receivedCents);
  const say = (key, cents = 0) =>
    t(`ledger.reverse.${key}`, { name: bill.displayName, amount: format.birr(cents) });
  const fallsShort = Boolean(group) && bill.status === "paid" && remainingCents > 0;
  const collecting = fallsShort && isCollecting(group.status);
  const losesPaid =
    collecting && bill.paidCents - payment.receivedCents < neededForPaid(group, bill);
  return [
    remainingCents > 0 ? say("owes", remainingCents) : null,
    bill.refundDueCents > 0 &&
      (refundDueCents > 0 ? say("lessRefund", refundDueCents) : say("noRefund")),
    losesPaid && say("losesPaid"),
    losesPaid && group.status === "funded" && say("reopens"),
    fallsShort && !collecting && group.status !== "cancelled" && say("keepsShare"),
  ].filter(Boolean);
}
