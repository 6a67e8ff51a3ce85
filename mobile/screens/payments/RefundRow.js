import { useTranslation } from "react-i18next";

import ListRow from "../../components/ListRow";
import StatusPill from "../../components/StatusPill";
import { useFormat } from "../../utils/format";

export default function RefundRow({ refund, title, ...props }) {
  const { t } = useTranslation();
  const f = useFormat();
  const method = t(`payments.method.${refund.method}`);
  const [tone, status] = refund.voidedAt ? ["neutral", "voided"] : ["info", "refunded"];
  return (
    <ListRow
      icon="return-down-back-outline"
      tone={tone}
      title={title ?? method}
      subtitle={[title && method, f.dateTime(refund.createdAt)].filter(Boolean).join(" · ")}
      value={f.birr(refund.amountCents)}
      valueColor={refund.voidedAt ? "textSecondary" : "info"}
      badge={<StatusPill tone={tone} label={t(`payments.status.${status}`)} />}
      {...props}
    />
  );
}
