import { amountToPay } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import MoneyCard from "../../components/MoneyCard";
import StatusPill from "../../components/StatusPill";
import { useFormat } from "../../utils/format";

/** The one figure that matters now. */
function headline({ owedCents, paidCents, remainingCents, refundDueCents }) {
  if (refundDueCents > 0) return ["refundDue", refundDueCents];
  if (remainingCents > 0) return ["remaining", remainingCents];
  return owedCents > 0 ? ["paidInFull", paidCents] : ["nothingOwed", 0];
}

/** A membership's or an order's balance, and the charges behind it. */
export default function BalanceCard({ account, children }) {
  const { t } = useTranslation();
  const f = useFormat();
  const [kind, cents] = headline(account);
  const why = account.charges.map(({ kind: charge, amountCents }) =>
    t(`payments.charge.${charge}`, {
      count: account.shares,
      // A sum never parts from its unit at the end of a line.
      amount: f.birr(Math.abs(amountCents)).replace(" ", "\u00a0"),
    }),
  );

  let badge = null;
  if (kind === "paidInFull") {
    badge = <StatusPill tone="success" icon="checkmark" label={t("payments.balance.paid")} />;
  } else if (kind === "remaining" && amountToPay(account) === 0) {
    badge = <StatusPill tone="warning" icon="time-outline" label={t("payments.status.pending")} />;
  }

  return (
    <MoneyCard
      testID="balance"
      label={t(`payments.balance.${kind}`)}
      amount={f.birr(cents)}
      badge={badge}
      caption={why.join("\n")}
      figures={["owed", "paid", "pending"].map((name) => ({
        label: t(`payments.balance.${name}`),
        value: f.birr(account[`${name}Cents`]),
      }))}
    >
      {children}
    </MoneyCard>
  );
}
