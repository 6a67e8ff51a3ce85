import { expectedTopUp } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import MoneyCard from "../../../components/display/MoneyCard";
import SummaryRows from "../../../components/display/SummaryRows";
import Text from "../../../components/display/Text";
import Card from "../../../components/layout/Card";
import Section from "../../../components/layout/Section";
import { useFormat } from "../../../utils/format";
import { outcomeOf, purchaseRows, settlementRows } from "./settlementRows";

function explanationOf({ group, settlement, purchase }) {
  if (settlement) return outcomeOf(settlement);
  if (group.status === "cancelled") return purchase ? "cancelledLate" : "cancelled";
  if (expectedTopUp(group) === 0) return "notYet";
  return group.status === "funded" ? "expected" : "expectedWaits";
}

/** What came in, what went out, and how the purchase compares with the share money. */
export default function StatementFigures({ statement }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { group, totals, settlement, purchase, members } = statement;
  const say = (key, more) => t(`payments.statement.${key}`, more);
  const row = (key, cents) => ({ label: say(key), value: format.birr(cents) });
  const open = [
    ["toCome", totals.remainingCents],
    [purchase && !settlement ? "marked" : "refundsDue", totals.refundDueCents],
    ["deliveryFees", totals.deliveryFeesCents],
    ["pending", totals.pendingCents],
  ].filter(([, cents]) => cents > 0);
  const held = group.status === "cancelled" && !purchase ? "toReturn" : "held";
  const collectors = members.filter((member) => member.hasCollected).length;
  const rows = settlement
    ? settlementRows(settlement, t, format)
    : purchase && [
        ...purchaseRows(purchase, t, format),
        collectors > 0 && { label: say("handedOver"), value: say("people", { count: collectors }) },
      ];

  return (
    <>
      <MoneyCard
        label={say(totals.heldCents < 0 ? "advanced" : held)}
        amount={format.birr(Math.abs(totals.heldCents))}
        caption={group.title}
        figures={[
          row("cameIn", totals.confirmedCents),
          totals.incomeCents > 0 && row("income", totals.incomeCents),
          row("spent", totals.spentCents),
          totals.refundedCents > 0 && row("refunded", totals.refundedCents),
        ]}
      />
      {open.length > 0 && (
        <Card>
          <SummaryRows rows={open.map(([key, cents]) => row(key, cents))} />
        </Card>
      )}
      <Section
        title={say("purchase")}
        subtitle={say("shares", {
          shares: group.shareCount,
          price: format.birr(group.sharePriceCents),
        })}
      >
        <Card>
          {rows && <SummaryRows rows={rows} />}
          <Text variant="small" color="textSecondary">
            {say(`why.${explanationOf(statement)}`, {
              amount: format.birr(group.expectedPriceCents ?? 0),
            })}
          </Text>
        </Card>
      </Section>
    </>
  );
}
