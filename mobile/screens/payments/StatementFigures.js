import { useTranslation } from "react-i18next";

import Card from "../../components/Card";
import MoneyCard from "../../components/MoneyCard";
import Section from "../../components/Section";
import SummaryRows from "../../components/SummaryRows";
import Text from "../../components/Text";
import { useFormat } from "../../utils/format";

function differenceKind(cents) {
  if (cents === 0) return "even";
  return cents > 0 ? "surplus" : "shortfall";
}

/** What came in, what went out, and how the purchase compares with the share money. */
export default function StatementFigures({ statement: { group, totals, settlement } }) {
  const { t } = useTranslation();
  const f = useFormat();
  const say = (key, more) => t(`payments.statement.${key}`, more);
  const row = (key, cents) => ({ label: say(key), value: f.birr(cents) });
  const cost = (label, cents) => ({ label, value: f.signedBirr(-cents) });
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
        amount={f.birr(Math.abs(totals.heldCents))}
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
                    price: f.birr(group.sharePriceCents),
                  }),
                  value: f.birr(settlement.shareMoneyCents),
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
