import { reasonSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { freeReference } from "../../api/payments";
import ActionSheet from "../../components/sheets/ActionSheet";
import ReasonField from "../../components/fields/ReasonField";
import { useFormat } from "../../utils/format";

export default function FreeReferenceSheet({ payment, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const effect = payment.status === "confirmed" ? "keepsPayment" : "rejects";
  return (
    <ActionSheet
      danger
      title={t("operator.reference.freeTitle")}
      message={t(`operator.reference.${effect}`, { name: payment.displayName })}
      rows={[
        { label: t("payments.field.reference"), value: payment.reference },
        { label: t("payments.field.amount"), value: format.birr(payment.amountCents) },
      ]}
      confirmLabel={t("operator.reference.free")}
      onClose={onClose}
      form={{
        draft: `free:${payment.id}`,
        initial: { reason: "" },
        schema: reasonSchema,
        submit: (input) => freeReference(payment.id, input),
        success: t("operator.reference.freed"),
      }}
    >
      {(form) => <ReasonField form={form} reasons={[t("operator.reference.anothers")]} />}
    </ActionSheet>
  );
}
