import { toDecimal } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { billUrl, resubmitContribution } from "../../../api/payments";
import Banner from "../../../components/feedback/Banner";
import EmptyState from "../../../components/feedback/EmptyState";
import FormScreen from "../../../components/pages/FormScreen";
import Screen from "../../../components/pages/Screen";
import Text from "../../../components/display/Text";
import { useResource } from "../../../hooks/useResource";
import { correctionDraftKey } from "../../../store/receipts";
import PasteMessage from "./PasteMessage";
import { shownReference, wordingFor } from "../paymentState";
import ReceiptField from "../receipts/ReceiptField";
import TransferFields from "./TransferFields";
import { useTransfer } from "./useTransfer";

/** Corrects a rejected or waiting payment on its own record, so that its reference is not lost. */
export default function CorrectPaymentScreen({ route: { params = {} }, navigation }) {
  const { t } = useTranslation();
  const resource = useResource(billUrl(params));
  const payment = resource.data?.contributions.find(({ id }) => id === params.paymentId);

  if (payment && payment.status !== "confirmed" && !payment.retractedAt) {
    return <Correction resource={resource} payment={payment} onDone={() => navigation.goBack()} />;
  }
  return (
    <Screen resource={resource}>
      <EmptyState
        icon="checkmark"
        title={t("payments.correct.settled")}
        message={t("payments.correct.settledWhy")}
        actionLabel={t("ui.done")}
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
}

function Correction({ resource, payment, onDone }) {
  const { t } = useTranslation();
  const bill = resource.data;
  const { form, screen, paste, receipt } = useTransfer(bill, {
    corrected: payment,
    draft: correctionDraftKey(payment),
    initial: {
      amountCents: toDecimal(payment.amountCents),
      method: payment.method,
      reference: shownReference(payment) ?? "",
    },
    submit: ({ amountCents, method, reference }) =>
      resubmitContribution(payment.id, { amountCents, method, reference }),
    onDone,
    onArrived: onDone,
    openRecords: onDone,
  });

  return (
    <FormScreen {...screen} resource={resource} submitLabel={t("payments.correct.submit")}>
      {payment.rejectReason && (
        <Banner
          tone="error"
          title={t("payments.record.reason", wordingFor(bill))}
          message={payment.rejectReason}
        />
      )}
      <Text variant="small" color="textSecondary">
        {t("payments.correct.explain")}
      </Text>
      <PasteMessage form={form} paste={paste} />
      <TransferFields form={form} paste={paste} bill={bill} corrected={payment} />
      <ReceiptField {...receipt} />
    </FormScreen>
  );
}
