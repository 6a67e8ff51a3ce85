import { amountToPay, collectedAnyway, isClosed } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";
import { useFormat } from "../../../utils/format";
import { wordingFor } from "../paymentState";

function closedKind({ groupId, leftAt, releaseReason }) {
  if (!groupId) return "orderCancelled";
  if (!leftAt) return "groupCancelled";
  return releaseReason ? "released" : "left";
}

function closedAdvice(bill) {
  if (amountToPay(bill) > 0) return "payBack";
  return collectedAnyway(bill) ? "collected" : "sendNoMore";
}

/** Says whether more money should be sent. `onOpenRecords` leads to the payer's own payments. */
export default function StandingBanners({ bill, onOpenRecords }) {
  const { t } = useTranslation();
  const format = useFormat();
  const say = (key, more) => t(`payments.standing.${key}`, { ...wordingFor(bill), ...more });
  const closed = isClosed(bill);
  const rest = amountToPay(bill);

  return (
    <>
      {closed && (
        <Banner
          tone="neutral"
          title={say(closedKind(bill), { reason: bill.releaseReason })}
          message={say(closedAdvice(bill), { amount: format.birr(rest) })}
        />
      )}
      {bill.pendingCents > 0 && (
        <Banner
          tone="info"
          icon="time-outline"
          title={say("pending", { amount: format.birr(bill.pendingCents) })}
          message={rest > 0 ? say("sendRest", { amount: format.birr(rest) }) : say("sendNothing")}
          onPress={onOpenRecords}
        />
      )}
      {bill.toFixCount > 0 && rest > 0 && (
        <Banner title={say("rejected")} message={say("rejectedNext")} onPress={onOpenRecords} />
      )}
      {bill.refundDueCents > 0 && !collectedAnyway(bill) && (
        <Banner tone="info" message={say("refundDue")} />
      )}
    </>
  );
}
