import { confirmationEffect, isCollecting, neededForPaid, sum } from "@kircha/rules";

/** What confirming `receivedCents` will do, as `{tone, text}`. */
export function describeConfirming({ t, format }, account, receivedCents, group) {
  const effect = confirmationEffect(account, receivedCents, group);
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

/** What confirming all of `claims` in full will do together. */
export function bulkEffect(book, claims) {
  const group = { ...book.group };
  const total = { paidCount: 0, refundDueCents: 0, fundsGroup: false };
  for (const account of new Set(claims.map(book.accountOf))) {
    const own = claims.filter((claim) => book.accountOf(claim) === account);
    const receivedCents = sum(own, (claim) => claim.amountCents);
    const effect = confirmationEffect(account, receivedCents, group);
    if (effect.paidInFull && account.remainingCents > 0) total.paidCount += 1;
    if (effect.paidInFull && account.status === "joined") group.sharesPaid += account.shares;
    total.refundDueCents += effect.refundDueCents - account.refundDueCents;
    total.fundsGroup ||= effect.fundsGroup;
  }
  return total;
}

/** What reversing a confirmed payment will undo, a sentence for each thing. */
export function describeReversing({ t, format }, account, payment, group) {
  const { remainingCents, refundDueCents } = confirmationEffect(account, -payment.receivedCents);
  const say = (key, cents = 0) =>
    t(`ledger.reverse.${key}`, { name: account.displayName, amount: format.birr(cents) });
  const fallsShort = Boolean(group) && account.status === "paid" && remainingCents > 0;
  const collecting = fallsShort && isCollecting(group.status);
  const losesPaid =
    collecting && account.paidCents - payment.receivedCents < neededForPaid(group, account);
  return [
    remainingCents > 0 ? say("owes", remainingCents) : null,
    account.refundDueCents > 0 &&
      (refundDueCents > 0 ? say("lessRefund", refundDueCents) : say("noRefund")),
    losesPaid && say("losesPaid"),
    losesPaid && group.status === "funded" && say("reopens"),
    fallsShort && !collecting && group.status !== "cancelled" && say("keepsShare"),
  ].filter(Boolean);
}
