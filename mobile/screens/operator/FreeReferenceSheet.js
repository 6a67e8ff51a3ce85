import { reasonSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { freeReference } from "../../api/payments";
import ActionSheet from "../../components/sheets/ActionSheet";
import ReasonField from "../../components/fields/ReasonField";
import { useFormat } from "../../utils/format";

export default function FreeReferenceSheet({ claim, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const effect = claim.status === "confirmed" ? "keepsPayment" : "dropsClaim";
  return (
    <ActionSheet
      danger
      title={t("operator.reference.freeTitle")}
      message={t(`operator.reference.${effect}`, { name: claim.displayName })}
      rows={[
        { label: t("payments.field.reference"), value: claim.reference },
        { label: t("payments.field.amount"), value: format.birr(claim.amountCents) },
      ]}
      confirmLabel={t("operator.reference.free")}
      onClose={onClose}
      form={{
        draft: `free:${claim.id}`,
        initial: { reason: "" },
        schema: reasonSchema,
        submit: (input) => freeReference(claim.id, input),
        success: t("operator.reference.freed"),
      }}
    >
      {(form) => <ReasonField form={form} reasons={[t("operator.reference.anothers")]} />}
    </ActionSheet>
  );
}
