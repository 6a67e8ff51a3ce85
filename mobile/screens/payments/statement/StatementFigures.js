import { useTranslation } from "react-i18next";

import Card from "../../../components/layout/Card";
import MoneyCard from "../../../components/display/MoneyCard";
import Section from "../../../components/layout/Section";
import SummaryRows from "../../../components/display/SummaryRows";
import Text from "../../../components/display/Text";
import { useFormat } from "../../../utils/format";

function differenceKind(cents) {
  if (cents === 0) return "even";
  return cents > 0 ? "surplus" : "shortfall";
}

/** What came in, what went out, and how the purchase compares with the share money. */
export default function StatementFigures({ statement: { group, totals, settlement } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const say = (key, more) => t(`payments.statement.${key}`, more);
  const row = (key, cents) => ({ label: say(key), value: format.birr(cents) });
  const cost = (label, cents) => ({ label, value: format.signedBirr(-cents) });
  const open = [
    ["toCome", totals.remainingCents],
    ["pending", totals.pendingCents],
    ["refundsDue", totals.refundDueCents],
  ].filter(([, cents]) => cents > 0);
  // A cancellation voids the purchase, though the money may have been spent.
  const held = group.status === "cancelled" ? "toReturn" : "held";
  const kind = settlement && differenceKind(settlement.differenceCents);

  return (
    <>
      <MoneyCard
        label={say(totals.heldCents < 0 ? "advanced" : held)}
        amount={format.birr(Math.abs(totals.heldCents))}
        caption={group.title}
        figures={[
          row("cameIn", totals.confirmedCents),
          row("spent", totals.spentCents),
          row("refunded", totals.refundedCents),
        ]}
      />
      {open.length > 0 && (
        <Card>
          <SummaryRows rows={open.map(([key, cents]) => row(key, cents))} />
        </Card>
      )}
      <Section title={say("purchase")}>
        <Card>
          {settlement && (
            <SummaryRows
              rows={[
                {
                  label: say("shareMoney", {
                    shares: group.shareCount,
                    price: format.birr(group.sharePriceCents),
                  }),
                  value: format.birr(settlement.shareMoneyCents),
                },
                cost(t(`ui.animal.${group.animal}`), settlement.actualPriceCents),
                ...settlement.costs.map(({ label, amountCents }) => cost(label, amountCents)),
                {
                  ...row(kind, Math.abs(settlement.differenceCents)),
                  strong: true,
                  color: kind === "shortfall" ? "errorText" : "primary",
                },
              ]}
            />
          )}
          <Text variant="small" color="textSecondary">
            {say(`why.${kind ?? (group.status === "cancelled" ? "cancelled" : "notYet")}`)}
          </Text>
        </Card>
      </Section>
    </>
  );
}
