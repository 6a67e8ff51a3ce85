import { reasonSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { voidRefund } from "../../../api/payments";
import ActionSheet from "../../../components/sheets/ActionSheet";
import ReasonField from "../../../components/fields/ReasonField";
import { useFormat } from "../../../utils/format";

export default function VoidRefundSheet({ ledger, refund, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ActionSheet
      danger
      title={t("ledger.void.title")}
      message={t("ledger.void.effect", {
        name: ledger.billOf(refund).displayName,
        amount: format.birr(refund.amountCents),
      })}
      confirmLabel={t("ledger.void.action")}
      onClose={onClose}
      form={{
        draft: `void:${refund.id}`,
        initial: { reason: "" },
        schema: reasonSchema,
        submit: (input) => voidRefund(refund.id, input),
        success: t("ledger.void.done"),
      }}
    >
      {(form) => (
        <ReasonField
          form={form}
          reasons={["mistake", "failed"].map((key) => t(`ledger.void.reasons.${key}`))}
        />
      )}
    </ActionSheet>
  );
}
