import MoneyCard from "../../components/MoneyCard";
import { useWords } from "./useWords";

/** One account's balance, as its confirmer reads it. */
export default function AccountCard({ account, children }) {
  const { t, format } = useWords();
  const { owedCents, paidCents, pendingCents, remainingCents, refundDueCents, charges } = account;
  const [label, cents] = [
    ["toRefund", refundDueCents],
    ["owed", remainingCents],
  ].find(([, amount]) => amount > 0) ?? [owedCents > 0 ? "paidInFull" : "nothingOwed", paidCents];
  const why = charges
    .filter(({ kind }) => kind !== "order")
    .map(({ kind, amountCents }) =>
      t(`treasury.charge.${kind}`, {
        count: account.shares,
        amount: format.birr(Math.abs(amountCents)),
      }),
    );
  return (
    <MoneyCard
      label={t(`treasury.figures.${label}`)}
      amount={format.birr(cents)}
      caption={why.join("\n")}
      figures={[
        { label: t("treasury.figures.total"), value: format.birr(owedCents) },
        { label: t("treasury.figures.paid"), value: format.birr(paidCents) },
        { label: t("treasury.figures.pending"), value: format.birr(pendingCents) },
      ]}
    >
      {children}
    </MoneyCard>
  );
}
