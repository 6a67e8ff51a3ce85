import { useTranslation } from "react-i18next";

import FormScreen from "../../../components/pages/FormScreen";
import { readApiKg } from "../../../utils/readers";
import { kgText } from "./figures";
import LiveWeightField from "./LiveWeightField";
import { useStageForm } from "./useStageForm";

export default function LiveWeightForm({ resource }) {
  const { t } = useTranslation();
  const group = resource.data;
  const form = useStageForm(group, "animal", true, {
    initial: { liveWeightKg: kgText(group.liveWeightKg) },
    read: { liveWeightKg: readApiKg },
  });
  return (
    <FormScreen form={form} resource={resource} submitLabel={t("groups.progress.saveCorrection")}>
      <LiveWeightField form={form} />
    </FormScreen>
  );
}
