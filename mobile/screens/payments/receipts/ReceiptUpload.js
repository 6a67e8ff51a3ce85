import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";
import Button from "../../../components/buttons/Button";
import ProgressBar from "../../../components/display/ProgressBar";
import { useOnline } from "../../../hooks/useOnline";
import { sendWaitingReceipts, useUploads, useWaitingIds } from "../../../store/receipts";
import { errorText } from "../../../utils/errorText";

/** How a payment's photo is getting on, or without `paymentId` the next one's. Nothing once sent. */
export default function ReceiptUpload({ paymentId }) {
  const { t } = useTranslation();
  const online = useOnline();
  const waiting = useWaitingIds();
  const id = paymentId ?? waiting[0];
  const { progress, refusal } = useUploads((uploads) => uploads[id]) ?? {};

  if (refusal) {
    const title = t("payments.receipt.refused");
    return <Banner tone="error" title={title} message={errorText(t, refusal)} />;
  }
  if (!waiting.includes(id)) return null;
  if (progress !== undefined) {
    const label = t("payments.receipt.sending", { percent: Math.round(progress * 100) });
    return (
      <Banner tone="info" icon="cloud-upload-outline" message={label}>
        <ProgressBar value={progress} tone="info" label={label} height={6} />
      </Banner>
    );
  }
  return (
    <Banner tone="info" icon="cloud-upload-outline" message={t("payments.receipt.waiting")}>
      <Button
        compact
        variant="secondary"
        label={t("payments.receipt.sendNow")}
        disabled={!online}
        onPress={() => sendWaitingReceipts()}
      />
    </Banner>
  );
}
