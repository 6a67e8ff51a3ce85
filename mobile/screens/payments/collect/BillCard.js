import { useTranslation } from "react-i18next";

import MoneyCard from "../../../components/display/MoneyCard";
import { useFormat } from "../../../utils/format";
import { billLines } from "../paymentState";

/** One bill's balance, as its confirmer reads it. */
export default function BillCard({ bill, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { owedCents, paidCents, pendingCents, remainingCents, refundDueCents } = bill;
  const [label, cents] = [
    ["toRefund", refundDueCents],
    ["owed", remainingCents],
  ].find(([, amount]) => amount > 0) ?? [owedCents > 0 ? "paidInFull" : "nothingOwed", paidCents];
  return (
    <MoneyCard
      label={t(`ledger.figures.${label}`)}
      amount={format.birr(cents)}
      caption={billLines(bill, t, format).join("\n")}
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
