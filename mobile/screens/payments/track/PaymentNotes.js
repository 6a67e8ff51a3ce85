import { collectedAnyway, needsFixing, paymentState } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";
import SummaryRows from "../../../components/display/SummaryRows";
import Text from "../../../components/display/Text";
import { useFormat } from "../../../utils/format";
import FreedBanner from "./FreedBanner";

/** What others added to a payment: another amount, a note, a reason, or the record itself. */
export default function PaymentNotes({ payment, bill }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { amountCents, receivedCents, note } = payment;
  const context = payment.orderId ? "shop" : undefined;
  const say = (key, more) => t(`payments.record.${key}`, { context, ...more });
  const state = paymentState(payment);
  const lines = [
    payment.formerHolder &&
      !bill.passedOnByViewer &&
      say("earlier", { name: payment.formerHolder }),
    note && say("note", { note }),
    payment.recordedByConfirmer && say("recorded"),
    payment.selfConfirmed && !payment.recordedByConfirmer && say("selfConfirmed"),
    payment.refundDue && !collectedAnyway(bill) && say("refundDue"),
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
      {payment.rejectReason && state !== "freed" && (
        <Banner
          tone={needsFixing(payment) ? "error" : "neutral"}
          title={say("reason")}
          message={payment.rejectReason}
        />
      )}
      <FreedBanner payment={payment} />
    </>
  );
}
