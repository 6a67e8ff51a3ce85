import { reasonSchema } from "@kircha/rules";

import { voidRefund } from "../../api/payments";
import ActionSheet from "../../components/ActionSheet";
import ReasonField from "../../components/ReasonField";
import { useWords } from "./useWords";

export default function VoidRefundSheet({ book, refund, onClose }) {
  const { t, format } = useWords();
  return (
    <ActionSheet
      danger
      title={t("treasury.void.title")}
      message={t("treasury.void.effect", {
        name: book.accountOf(refund).displayName,
        amount: format.birr(refund.amountCents),
      })}
      confirmLabel={t("treasury.void.action")}
      onClose={onClose}
      form={{
        draft: `void:${refund.id}`,
        initial: { reason: "" },
        schema: reasonSchema,
        submit: (input) => voidRefund(refund.id, input),
        success: t("treasury.void.done"),
      }}
    >
      {(form) => (
        <ReasonField
          form={form}
          reasons={["mistake", "failed"].map((key) => t(`treasury.void.reasons.${key}`))}
        />
      )}
    </ActionSheet>
  );
}
