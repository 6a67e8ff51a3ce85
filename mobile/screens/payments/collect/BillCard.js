import { useTranslation } from "react-i18next";

import MoneyCard from "../../../components/display/MoneyCard";
import { useFormat } from "../../../utils/format";

/** One bill's balance, as its confirmer reads it. */
export default function BillCard({ bill, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { owedCents, paidCents, pendingCents, remainingCents, refundDueCents, charges } = bill;
  const [label, cents] = [
    ["toRefund", refundDueCents],
    ["owed", remainingCents],
  ].find(([, amount]) => amount > 0) ?? [owedCents > 0 ? "paidInFull" : "nothingOwed", paidCents];
  const why = charges
    .filter(({ kind }) => kind !== "order")
    .map(({ kind, amountCents }) =>
      t(`ledger.charge.${kind}`, {
        count: bill.shares,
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
