import { useTranslation } from "react-i18next";

import Card from "../../../components/layout/Card";
import CopyRow from "../../../components/buttons/CopyRow";
import Section from "../../../components/layout/Section";
import Text from "../../../components/display/Text";
import MoveCard from "../refund/MoveCard";
import PaymentCard from "./PaymentCard";
import { shownReference } from "../paymentState";
import RefundRow from "./RefundRow";

/** A payer's own payments, refunds and moves, for a membership or an order. */
export default function PaymentRecords({ bill }) {
  const { t } = useTranslation();
  const { contributions, refunds, moves = [] } = bill;

  return (
    <>
      {contributions.length > 0 && (
        <Section title={t("payments.record.payments")}>
          {contributions.map((payment) => (
            <PaymentCard key={payment.id} payment={payment} bill={bill} />
          ))}
        </Section>
      )}
      {refunds.length > 0 && (
        <Section title={t("payments.record.refunds")}>
          {refunds.map((refund) => (
            <Card key={refund.id}>
              <RefundRow refund={refund} />
              {shownReference(refund) && (
                <CopyRow label={t("payments.field.reference")} value={refund.reference} />
              )}
              {refund.formerHolder && !bill.passedOnByViewer && (
                <Text variant="small" color="textSecondary">
                  {t("payments.record.earlierRefund", { name: refund.formerHolder })}
                </Text>
              )}
              {refund.voidReason && (
                <Text variant="small" color="textSecondary">
                  {t("payments.record.voided", { reason: refund.voidReason })}
                </Text>
              )}
            </Card>
          ))}
        </Section>
      )}
      {moves.length > 0 && (
        <Section title={t("ledger.section.moves")}>
          {moves.map((move) => (
            <MoveCard key={move.id} move={move} />
          ))}
        </Section>
      )}
    </>
  );
}
