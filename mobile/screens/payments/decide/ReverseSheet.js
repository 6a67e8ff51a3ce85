import { rejectSchema } from "@kircha/rules";

import { reverseContribution } from "../../../api/payments";
import Banner from "../../../components/feedback/Banner";
import ReasonField from "../../../components/fields/ReasonField";
import DecisionSheet from "./DecisionSheet";
import { describeReversing } from "./effects";
import { useWords } from "../manage/useWords";

export default function ReverseSheet(decision) {
  const words = useWords();
  const { t } = words;
  const { book, payment } = decision;
  const undone = describeReversing(words, book.accountOf(payment), payment, book.group);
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
