import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";

/** For the payer and the confirmer alike, that an operator freed a payment's reference, and why. */
export default function FreedBanner({ payment: { freedReason, status } }) {
  const { t } = useTranslation();
  if (!freedReason) return null;
  const effect = t(`notices.freed.${status === "confirmed" ? "counts" : "void"}`);
  return (
    <Banner
      icon="flag-outline"
      title={t("payments.record.freed")}
      message={`${effect} ${t("notices.reason", { reason: freedReason })}`}
    />
  );
}
