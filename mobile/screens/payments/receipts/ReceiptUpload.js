import { useTranslation } from "react-i18next";

import ProgressBar from "../../../components/display/ProgressBar";
import Banner from "../../../components/feedback/Banner";
import { useStep } from "../../../hooks/useStep";
import { useProgress } from "../../../outbox/sender";
import { receiptKey } from "../../../store/receipts";
import { errorText } from "../../../utils/errorText";

/** How a payment's photo is getting on. Nothing once it is sent. */
export default function ReceiptUpload({ paymentId }) {
  const { t } = useTranslation();
  const step = useStep(receiptKey(paymentId));
  const progress = useProgress((steps) => steps[step?.id]);

  if (!step) return null;
  if (step.refusal) {
    const title = t("payments.receipt.refused");
    return <Banner tone="error" title={title} message={errorText(t, step.refusal)} />;
  }
  if (progress === undefined) {
    return (
      <Banner tone="info" icon="cloud-upload-outline" message={t("payments.receipt.waiting")} />
    );
  }
  const label = t("payments.receipt.sending", { percent: Math.round(progress * 100) });
  return (
    <Banner tone="info" icon="cloud-upload-outline" message={label}>
      <ProgressBar value={progress} tone="info" label={label} height={6} />
    </Banner>
  );
}
