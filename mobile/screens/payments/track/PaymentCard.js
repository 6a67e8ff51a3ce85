import { paymentState } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { retractContribution } from "../../../api/payments";
import ActionSheet from "../../../components/sheets/ActionSheet";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import CopyRow from "../../../components/buttons/CopyRow";
import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import { useOnline } from "../../../hooks/useOnline";
import { queueReceipt } from "../../../store/receipts";
import { space } from "../../../theme";
import { useFormat } from "../../../utils/format";
import PaymentNotes from "./PaymentNotes";
import PaymentRow from "./PaymentRow";
import { payerOf, shownReference } from "../paymentState";
import PhotoButtons from "../receipts/PhotoButtons";
import ReceiptUpload from "../receipts/ReceiptUpload";
import ReceiptViewer from "../receipts/ReceiptViewer";
import { transferRows } from "../pay/transfer";
import { usePhotoPicker } from "../receipts/usePhotoPicker";
import { useWaitingPhoto } from "../receipts/useWaitingPhoto";

/** A payment on the payer's bill, with all that they can do about it. An earlier holder's is only read. */
export default function PaymentCard({ payment, bill }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const navigation = useNavigation();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const photo = useWaitingPhoto(payment.id);
  const picker = usePhotoPicker(payment.id, (picked) => {
    queueReceipt(payment.id, picked);
    close();
  });

  const state = paymentState(payment);
  const editable = !payment.formerHolder && !payment.freedReason;
  const waits = editable && state === "pending";
  const turnedDown = editable && (state === "rejected" || state === "reversed");
  const reference = shownReference(payment);
  const hasReceipt = Boolean(photo || payment.receiptUrl);
  const correct = () =>
    navigation.navigate("CorrectPayment", { ...payerOf(bill), paymentId: payment.id });

  const actions = [
    hasReceipt && {
      icon: "receipt-outline",
      label: t("payments.receipt.view"),
      onPress: () => setOpen("receipt"),
    },
    !hasReceipt &&
      editable &&
      state !== "retracted" && {
        icon: "camera-outline",
        label: t("payments.receipt.add"),
        onPress: () => setOpen(open === "photo" ? null : "photo"),
      },
    waits && {
      label: t("payments.correct.short"),
      disabled: !online,
      onPress: correct,
    },
    (waits || turnedDown) && {
      variant: "dangerQuiet",
      label: t("payments.retract.action"),
      disabled: !online,
      onPress: () => setOpen("retract"),
    },
  ].filter(Boolean);

  return (
    <Card testID={`payment-${payment.reference}`}>
      <PaymentRow payment={payment} />
      {reference && <CopyRow label={t("payments.field.reference")} value={reference} />}
      <PaymentNotes payment={payment} bill={bill} />
      {turnedDown && (
        <Button
          compact
          variant={payment.supersededAt ? "secondary" : "primary"}
          label={t("payments.correct.action")}
          disabled={!online}
          onPress={correct}
        />
      )}
      <ReceiptUpload paymentId={payment.id} />
      {actions.length > 0 && (
        <>
          <Divider />
          <Row gap={0} wrap between style={styles.actions}>
            {actions.map((action) => (
              <Button
                key={action.label}
                compact
                variant="quiet"
                style={styles.action}
                {...action}
              />
            ))}
          </Row>
        </>
      )}
      {open === "photo" && <PhotoButtons picker={picker} />}
      {open === "receipt" && (
        <ReceiptViewer url={payment.receiptUrl} photo={photo} onClose={close} />
      )}
      {open === "retract" && (
        <ActionSheet
          danger
          title={t("payments.retract.title")}
          message={t("payments.retract.message")}
          rows={transferRows(payment, t, format)}
          confirmLabel={t("payments.retract.confirm")}
          onClose={close}
          form={{
            submit: () => retractContribution(payment.id),
            success: t("payments.retract.done"),
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginVertical: -space.sm, marginHorizontal: -space.xs },
  action: { paddingHorizontal: space.xs },
});
