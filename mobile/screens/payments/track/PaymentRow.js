import { paymentState } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import ListRow from "../../../components/layout/ListRow";
import StatusPill from "../../../components/display/StatusPill";
import { useFormat } from "../../../utils/format";
import { STATE_TONES } from "../paymentState";

const ICONS = {
  pending: "time-outline",
  confirmed: "checkmark",
  rejected: "close",
  reversed: "arrow-undo-outline",
  retracted: "arrow-undo-outline",
  freed: "flag-outline",
};
const AMOUNT_COLORS = { pending: "text", confirmed: "primary" };

/** With a `title`, such as the payer's name, the method moves to the second line. */
export default function PaymentRow({ payment, title, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const state = paymentState(payment);
  const method = t(`payments.method.${payment.method}`);
  return (
    <ListRow
      icon={ICONS[state]}
      tone={STATE_TONES[state]}
      title={title ?? method}
      subtitle={[title && method, format.dateTime(payment.createdAt)].filter(Boolean).join(" · ")}
      value={format.birr(payment.receivedCents ?? payment.amountCents)}
      valueColor={AMOUNT_COLORS[state] ?? "textSecondary"}
      badge={<StatusPill tone={STATE_TONES[state]} label={t(`payments.status.${state}`)} />}
      {...props}
    />
  );
}
