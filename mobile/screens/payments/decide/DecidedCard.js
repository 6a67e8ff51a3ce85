import { paymentState } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import SummaryRows from "../../../components/display/SummaryRows";
import { useOnline } from "../../../hooks/useOnline";
import { useFormat } from "../../../utils/format";
import FreedBanner from "../track/FreedBanner";
import PaymentRow from "../track/PaymentRow";
import { shownReference } from "../paymentState";
import ReceiptThumb from "../receipts/ReceiptThumb";
import PaymentFlags from "./PaymentFlags";
import Remark from "./Remark";

/** A confirmed or rejected payment. A tap unfolds its details, and Reverse. */
export default function DecidedCard({ ledger, payment, title, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const [unfolded, setUnfolded] = useState(false);
  const { amountCents, receivedCents, note, rejectReason, decidedAt, receiptUrl } = payment;
  const reference = shownReference(payment);
  const day = format.shortDate(payment.createdAt);
  const isConfirmed = payment.status === "confirmed";

  return (
    <Card>
      <PaymentRow
        payment={payment}
        title={title}
        subtitle={title ? `${t(`payments.method.${payment.method}`)} · ${day}` : day}
        chevron={false}
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
      />
      {unfolded && (
        <>
          <Divider />
          <SummaryRows
            rows={[
              reference && { label: t("payments.field.reference"), value: reference },
              { label: t("ledger.payment.claimed"), value: format.birr(amountCents) },
              receivedCents && {
                label: t("ledger.payment.received"),
                value: format.birr(receivedCents),
              },
              decidedAt && { label: t("ledger.decided.at"), value: format.dateTime(decidedAt) },
              note && { label: t("ledger.decided.note"), value: note },
              rejectReason &&
                paymentState(payment) !== "freed" && {
                  label: t("common.reason"),
                  value: rejectReason,
                },
            ]}
          />
          <FreedBanner payment={payment} />
          <PaymentFlags ledger={ledger} payment={payment} />
          {ledger.billOf(payment).userId === null && !payment.formerHolder && (
            <Remark tone="neutral" text={t("members.named")} />
          )}
          {payment.recordedByConfirmer && (
            <Remark tone="neutral" text={t("ledger.decided.recorded")} />
          )}
          {payment.selfConfirmed && <Remark tone="neutral" text={t("ledger.decided.own")} />}
          {payment.refundDue && <Remark tone="warning" text={t("ledger.decided.refundDue")} />}
          {(Boolean(receiptUrl) || isConfirmed) && (
            <Row justify={receiptUrl ? "space-between" : "flex-end"}>
              {receiptUrl ? <ReceiptThumb url={receiptUrl} size={48} /> : null}
              {isConfirmed && (
                <Button
                  compact
                  variant="dangerQuiet"
                  icon="arrow-undo"
                  label={t("ledger.reverse.open")}
                  disabled={!online}
                  onPress={() => onOpen({ kind: "reverse", payment })}
                />
              )}
            </Row>
          )}
        </>
      )}
    </Card>
  );
}
