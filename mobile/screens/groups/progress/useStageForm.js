import { advanceSchema, editGroupSchema } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { advanceGroup, editGroup } from "../../../api/groups";
import { useForm } from "../../../hooks/useForm";

/** A form that takes the group to `stage`, or with `correcting` mends what was recorded there. */
export function useStageForm(
  group,
  stage,
  correcting,
  { toInput = (values) => values, ...options },
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recording = {
    draft: `${stage}:${group.id}`,
    toInput: (values) => ({ to: stage, ...toInput(values) }),
    schema: advanceSchema,
    submit: (input) => advanceGroup(group.id, input),
    success: t(`groups.progress.done.${stage}`),
    onSuccess: () => navigation.popTo("GroupDetail", { groupId: group.id }),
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
