import { useTranslation } from "react-i18next";

import ListRow from "../../../components/layout/ListRow";
import StatusPill from "../../../components/display/StatusPill";
import { useFormat } from "../../../utils/format";

export default function RefundRow({ refund, title, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const method = t(`payments.method.${refund.method}`);
  const [tone, status] = refund.voidedAt ? ["neutral", "voided"] : ["info", "refunded"];
  return (
    <ListRow
      icon="return-down-back-outline"
      tone={tone}
      title={title ?? method}
      subtitle={[title && method, format.dateTime(refund.createdAt)].filter(Boolean).join(" · ")}
      value={format.birr(refund.amountCents)}
      valueColor={refund.voidedAt ? "textSecondary" : "info"}
      badge={<StatusPill tone={tone} label={t(`payments.status.${status}`)} />}
      {...props}
    />
  );
}
