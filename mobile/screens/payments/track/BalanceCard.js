import { amountToPay, collectedAnyway, isClosed } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import MoneyCard from "../../../components/display/MoneyCard";
import StatusPill from "../../../components/display/StatusPill";
import { useFormat } from "../../../utils/format";
import { billLines } from "../paymentState";

/** The one figure that matters now. Money that is on its way is never shown as still to send. */
function headline(bill) {
  const { owedCents, paidCents, pendingCents, remainingCents, refundDueCents } = bill;
  if (refundDueCents > 0) return [collectedAnyway(bill) ? "toSettle" : "refundDue", refundDueCents];
  if (isClosed(bill) && amountToPay(bill) > 0) return ["payBack", amountToPay(bill)];
  if (amountToPay(bill) > 0) {
    return [pendingCents > 0 ? "afterPending" : "remaining", amountToPay(bill)];
  }
  if (remainingCents > 0 || (owedCents === 0 && pendingCents > 0)) return ["waiting", pendingCents];
  return owedCents > 0 ? ["paidInFull", paidCents] : ["nothingOwed", 0];
}

/** A membership's or an order's balance, and the charges behind it. */
export default function BalanceCard({ bill, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [kind, cents] = headline(bill);

  const badge = kind === "paidInFull" && (
    <StatusPill tone="success" icon="checkmark" label={t("payments.balance.paid")} />
  );

  return (
    <MoneyCard
      testID="balance"
      label={t(`payments.balance.${kind}`)}
      amount={format.birr(cents)}
      badge={badge}
      caption={billLines(bill, t, format).join("\n")}
      figures={["owed", "paid", "pending"].map((name) => ({
        label: t(`payments.balance.${name}`),
        value: format.birr(bill[`${name}Cents`]),
      }))}
    >
      {children}
    </MoneyCard>
  );
}
