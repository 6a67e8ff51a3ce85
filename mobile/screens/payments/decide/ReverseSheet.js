import { rejectSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { reverseContribution } from "../../../api/payments";
import Banner from "../../../components/feedback/Banner";
import ReasonField from "../../../components/fields/ReasonField";
import { useFormat } from "../../../utils/format";
import DecisionSheet from "./DecisionSheet";
import { describeReversing } from "./effects";

export default function ReverseSheet(decision) {
  const { t } = useTranslation();
  const format = useFormat();
  const { ledger, payment } = decision;
  const undone = describeReversing({ t, format }, ledger.billOf(payment), payment, ledger.group);
  return (
    <DecisionSheet
      {...decision}
      danger
      title={t("ledger.reverse.title")}
      confirmLabel={t("ledger.reverse.action")}
      form={{
        draft: `reverse:${payment.id}`,
        initial: { reason: "" },
        schema: rejectSchema,
        submit: (input) => reverseContribution(payment.id, input),
        success: t("ledger.reverse.done"),
      }}
    >
      {(form) => (
        <>
          <Banner icon="arrow-undo" message={undone.join(" ")} />
          <ReasonField
            form={form}
            reasons={["mistake", "returned"].map((key) => t(`ledger.reverse.reasons.${key}`))}
          />
        </>
      )}
    </DecisionSheet>
  );
}
