import { portionMarkSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import ActionSheet from "../../../components/sheets/ActionSheet";
import Chips from "../../../components/buttons/Chips";
import FormChoice from "../../../components/fields/FormChoice";
import ReasonField from "../../../components/fields/ReasonField";
import { takeMarks } from "../steps";

export default function MarkSheet({ groupId, heap, onClose }) {
  const { t } = useTranslation();
  const { membershipId, request } = heap;
  const options = [
    { value: true, label: t("portions.mark.met") },
    { value: false, label: t("portions.mark.unmet") },
  ];
  const reasons = [t("portions.mark.reasons.shared"), t("portions.mark.reasons.small")];

  return (
    <ActionSheet
      title={t("portions.mark.title", { name: heap.displayName })}
      message={t("portions.mark.hint")}
      confirmLabel={t("portions.mark.save")}
      onClose={onClose}
      form={{
        draft: `mark:${membershipId}`,
        initial: { met: request.met ?? request.suggestedMet, reason: request.metReason ?? "" },
        toInput: ({ met, reason }) => ({ membershipId, met, reason }),
        check: ({ met }) => ({ met: met === null && t("portions.mark.answerFirst") }),
        schema: portionMarkSchema,
        offline: true,
        submit: (mark) => takeMarks({ groupId, name: heap.displayName, marks: [mark] }),
        success: t("portions.mark.saved"),
      }}
    >
      {(form) => (
        <>
          <FormChoice
            form={form}
            name="met"
            as={Chips}
            columns={2}
            label={t("portions.mark.question")}
            options={options}
            // A reason given for one answer is wrong for the other.
            onChange={(met) => met !== form.values.met && form.update({ met, reason: "" })}
          />
          <ReasonField form={form} optional reasons={form.values.met === false ? reasons : []} />
        </>
      )}
    </ActionSheet>
  );
}
