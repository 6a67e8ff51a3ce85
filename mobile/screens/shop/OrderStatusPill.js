import { useTranslation } from "react-i18next";

import StatusPill from "../../components/display/StatusPill";

const TONES = { placed: "warning", ready: "success", delivered: "neutral", cancelled: "error" };

export default function OrderStatusPill({ status }) {
  const { t } = useTranslation();
  return (
    <StatusPill
      testID="order-status"
      label={t(`shop.status.${status}`)}
      tone={TONES[status] ?? "info"}
    />
  );
}
