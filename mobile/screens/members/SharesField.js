import { readCount, shareCap, sharesProblem } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import FormChoice from "../../components/fields/FormChoice";
import Stepper from "../../components/fields/Stepper";
import { errorText } from "../../utils/errorText";

/** The form's typed shares when the group can give them, or else null. */
export function chosenShares(form, group, held = 0) {
  const { value } = readCount(form.values.shares);
  return value > held && !sharesProblem(group, value, held) ? value : null;
}

/** A member's total of shares. It goes past the limit, so that the refusal can say why. */
export default function SharesField({ form, group, held = 0, label }) {
  const { t } = useTranslation();
  const { value } = readCount(form.values.shares);
  const problem = value > held && sharesProblem(group, value, held);
  return (
    <FormChoice
      form={form}
      name="shares"
      as={Stepper}
      label={label}
      min={held + 1}
      max={group.shareCount}
      hint={t("members.agreement.limits", {
        left: group.shareCount - group.sharesTaken,
        max: shareCap(group.shareCount),
      })}
      error={problem ? errorText(t, problem) : form.errorFor("shares")}
    />
  );
}
