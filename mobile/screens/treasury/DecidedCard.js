import { useState } from "react";

import Button from "../../components/Button";
import Card from "../../components/Card";
import Divider from "../../components/Divider";
import Row from "../../components/Row";
import SummaryRows from "../../components/SummaryRows";
import { useOnline } from "../../hooks/useOnline";
import PaymentRow from "../payments/PaymentRow";
import { shownReference } from "../payments/paymentState";
import ReceiptThumb from "../payments/ReceiptThumb";
import ClaimFlags from "./ClaimFlags";
import Remark from "./Remark";
import { useWords } from "./useWords";

/** A confirmed or rejected payment. A tap unfolds its details, and Reverse. */
export default function DecidedCard({ payment, title, onOpen }) {
  const { t, format } = useWords();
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
              { label: t("treasury.claim.claimed"), value: format.birr(amountCents) },
              receivedCents && {
                label: t("treasury.claim.received"),
                value: format.birr(receivedCents),
              },
              decidedAt && { label: t("treasury.decided.at"), value: format.dateTime(decidedAt) },
              note && { label: t("treasury.decided.note"), value: note },
              rejectReason && { label: t("common.reason"), value: rejectReason },
            ]}
          />
          <ClaimFlags payment={payment} />
          {payment.recordedByConfirmer && (
            <Remark tone="neutral" text={t("treasury.decided.cash")} />
          )}
          {payment.selfConfirmed && <Remark tone="neutral" text={t("treasury.decided.own")} />}
          {payment.refundDue && <Remark tone="warning" text={t("treasury.decided.refundDue")} />}
          {(Boolean(receiptUrl) || isConfirmed) && (
            <Row justify={receiptUrl ? "space-between" : "flex-end"}>
              {receiptUrl ? <ReceiptThumb url={receiptUrl} size={48} /> : null}
              {isConfirmed && (
                <Button
                  compact
                  variant="dangerQuiet"
                  icon="arrow-undo"
                  label={t("treasury.reverse.open")}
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
