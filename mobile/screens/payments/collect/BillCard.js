import MoneyCard from "../../../components/display/MoneyCard";
import { useWords } from "../manage/useWords";

/** One account's balance, as its confirmer reads it. */
export default function BillCard({ account, children }) {
  const { t, format } = useWords();
  const { owedCents, paidCents, pendingCents, remainingCents, refundDueCents, charges } = account;
  const [label, cents] = [
    ["toRefund", refundDueCents],
    ["owed", remainingCents],
  ].find(([, amount]) => amount > 0) ?? [owedCents > 0 ? "paidInFull" : "nothingOwed", paidCents];
  const why = charges
    .filter(({ kind }) => kind !== "order")
    .map(({ kind, amountCents }) =>
      t(`ledger.charge.${kind}`, {
        count: account.shares,
        amount: format.birr(Math.abs(amountCents)),
      }),
    );
  return (
    <MoneyCard
      label={t(`ledger.figures.${label}`)}
      amount={format.birr(cents)}
      caption={why.join("\n")}
      figures={[
        { label: t("ledger.figures.total"), value: format.birr(owedCents) },
        { label: t("ledger.figures.paid"), value: format.birr(paidCents) },
        { label: t("ledger.figures.pending"), value: format.birr(pendingCents) },
      ]}
    >
      {children}
    </MoneyCard>
  );
}
