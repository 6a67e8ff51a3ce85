import { advanceSchema, editGroupSchema } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { advanceGroup, editGroup } from "../../../api/groups";
import { useForm } from "../../../hooks/useForm";
import { showToast } from "../../../utils/toast";

/**
 * A form that takes the group to `stage`, or with `correcting` mends what was recorded there.
 * With `step(input)` it goes through the outbox, and needs no signal.
 */
export function useStageForm(
  group,
  stage,
  correcting,
  { toInput = (values) => values, step, onDone, ...options },
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const done = t(`groups.progress.done.${stage}`);
  const recording = {
    draft: `${stage}:${group.id}`,
    toInput: (values) => ({ to: stage, ...toInput(values) }),
    schema: advanceSchema,
    offline: Boolean(step),
    submit: step ?? ((input) => advanceGroup(group.id, input)),
    arrivedText: () => done,
    onSuccess(result) {
      showToast(result?.waiting ? t("portions.step.kept") : done);
      if (onDone) onDone();
      else navigation.popTo("GroupDetail", { groupId: group.id });
    },
  };
  const correction = {
    draft: `correct-${stage}:${group.id}`,
    toInput,
    schema: editGroupSchema,
    submit: (input) => editGroup(group.id, input),
    success: t("groups.progress.corrected"),
    onSuccess: () => navigation.goBack(),
  };
  return useForm({ ...options, ...(correcting ? correction : recording) });
}
