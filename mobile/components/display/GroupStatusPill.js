import { useTranslation } from "react-i18next";

import StatusPill from "./StatusPill";

const TONES = { open: "success", ready: "success", completed: "neutral", cancelled: "error" };

export default function GroupStatusPill({ status }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`groups.status.${status}`)} tone={TONES[status] ?? "info"} />;
}
