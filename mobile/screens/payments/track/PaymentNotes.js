import { useTranslation } from "react-i18next";

import SummaryRows from "../../../components/display/SummaryRows";
import Text from "../../../components/display/Text";
import { useFormat } from "../../../utils/format";
import { wordingFor } from "../paymentState";

/** What the confirmer added to a payment: another amount, a note, or the record itself. */
export default function PaymentNotes({ payment, bill }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { amountCents, receivedCents, note } = payment;
  const say = (key, more) => t(`payments.record.${key}`, { ...wordingFor(bill), ...more });
  const lines = [
    note && say("note", { note }),
    payment.recordedByConfirmer && say("recorded"),
    payment.selfConfirmed && !payment.recordedByConfirmer && say("selfConfirmed"),
    payment.refundDue && say("refundDue"),
  ].filter(Boolean);

  return (
    <>
      {receivedCents !== null && receivedCents !== amountCents && (
        <SummaryRows
          rows={[
            { label: say("claimed"), value: format.birr(amountCents) },
            { label: say("received"), value: format.birr(receivedCents) },
          ]}
        />
      )}
      {lines.map((line) => (
        <Text key={line} variant="small" color="textSecondary">
          {line}
        </Text>
      ))}
    </>
  );
}
