import { rejectSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { rejectContribution } from "../../../api/payments";
import ReasonField from "../../../components/fields/ReasonField";
import DecisionSheet from "./DecisionSheet";

const TRANSFER_REASONS = ["notArrived", "wrongReference", "counted"];
const CASH_REASONS = ["noCash", "counted"];

export default function RejectSheet(decision) {
  const { t } = useTranslation();
  const { ledger, payment } = decision;
  const reasons = payment.method === "cash" ? CASH_REASONS : TRANSFER_REASONS;
  return (
    <DecisionSheet
      {...decision}
      danger
      title={t("ledger.reject.title")}
      confirmLabel={t("ledger.reject.action")}
      form={{
        draft: `reject:${payment.id}`,
        initial: { reason: "" },
        schema: rejectSchema,
        submit: (input) => rejectContribution(payment.id, input),
        success: t("ledger.reject.done"),
      }}
    >
      {(form) => (
        <ReasonField
          form={form}
          reasons={reasons.map((key) => t(`ledger.reject.reasons.${key}`))}
          hint={t("ledger.reject.hint", { name: ledger.nameOn(payment) })}
        />
      )}
    </DecisionSheet>
  );
}
