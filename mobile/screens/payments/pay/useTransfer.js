import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";
import Text from "../../../components/display/Text";
import { useForm } from "../../../hooks/useForm";
import { keepPhoto, queueFormPhoto, usePhoto } from "../../../store/receipts";
import { useFormat } from "../../../utils/format";
import { showToast } from "../../../utils/toast";
import { pasteDoubts } from "./pasteWords";
import { wordingFor } from "../paymentState";
import { oddReference, outcomeOf, transferForm, transferRows } from "./transfer";
import { adviceOn } from "./advice";
import { usePaste } from "./usePaste";
import { usePhotoPicker } from "../receipts/usePhotoPicker";

/**
 * The form that reports a transfer or corrects one, with its pasted message and its photo. Gives
 * the `form`, its `paste`, and the props of its FormScreen and ReceiptField.
 */
export function useTransfer(bill, { corrected, onDone, openRecords, ...options }) {
  const { t } = useTranslation();
  const format = useFormat();
  const photo = usePhoto(options.draft);
  const picker = usePhotoPicker(options.draft, (picked) => keepPhoto(options.draft, picked));

  const form = useForm({
    ...transferForm(bill),
    ...options,
    openSaved: openRecords,
    onSuccess(payment) {
      queueFormPhoto(options.draft, payment.id);
      showToast(t("payments.pay.sent"), {
        message: t("payments.pay.sentNext", wordingFor(bill)),
      });
      onDone();
    },
    onError({ code }) {
      if (code === "duplicate_reference") form.controls.get("reference")?.reveal();
    },
  });

  const paste = usePaste(form, bill.payee);

  function review(input) {
    const doubts = [...pasteDoubts(form.values, t), oddReference(input, t)].filter(Boolean);
    const name = bill.payee.receivingAccountName;
    return {
      title: t("payments.review.title"),
      rows: [
        name && { label: t("payments.review.to"), value: name },
        photo && { label: t("payments.receipt.label"), value: t("payments.review.attached") },
        ...transferRows(input, t, format),
      ],
      children: (
        <>
          {doubts.map((doubt) => (
            <Banner key={doubt} message={doubt} />
          ))}
          <Banner {...outcomeOf(bill, input.amountCents, corrected, t, format)} />
        </>
      ),
    };
  }

  return {
    form,
    screen: {
      form,
      review,
      advice: adviceOn(form, bill, { t, openRecords }),
      footer: form.retry && (
        <Text variant="caption" color="textSecondary" align="center">
          {t("common.retryIsSafe")}
        </Text>
      ),
    },
    paste,
    receipt: { draftKey: options.draft, picker, replaces: Boolean(corrected?.receiptUrl) },
  };
}
