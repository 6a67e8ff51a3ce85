import { formatBirr } from "@kircha/rules";

import Card from "../../components/Card";
import Figures from "../../components/Figures";
import ProgressBar from "../../components/ProgressBar";
import { totalOf } from "./book";
import { useWords } from "./useWords";

/** The group's money in one line. The unit is left out, so that six-figure sums fit. */
export default function Totals({ book: { accounts, group } }) {
  const { t } = useWords();
  const [paid, pending, remaining, toRefund] = [
    "paidCents",
    "pendingCents",
    "remainingCents",
    "refundDueCents",
  ].map((field) => totalOf(accounts, field));
  const figure = (key, cents, color) => ({
    label: t(`treasury.figures.${key}`),
    value: formatBirr(cents),
    color: cents > 0 ? color : undefined,
  });
  return (
    <Card gap="sm">
      <Figures
        items={[
          figure("collected", paid, "primary"),
          figure("pending", pending),
          remaining === 0 && toRefund > 0
            ? figure("toRefund", toRefund, "warningText")
            : figure("owed", remaining),
        ]}
      />
      {group.status === "open" && (
        <ProgressBar
          height={6}
          value={group.sharesPaid}
          max={group.shareCount}
          label={t("treasury.figures.sharesPaid", {
            paid: group.sharesPaid,
            total: group.shareCount,
          })}
        />
      )}
    </Card>
  );
}
