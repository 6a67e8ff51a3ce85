import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";
import FormScreen from "../../../components/pages/FormScreen";
import { takeReady } from "../../portions/steps";
import RecordedFigures from "./RecordedFigures";
import StageSteps from "./StageSteps";
import { useStageForm } from "./useStageForm";

export default function ReadyForm({ resource }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const group = resource.data;
  const form = useStageForm(group, "ready", false, { initial: {}, step: () => takeReady(group) });
  const review = () => ({
    title: t("groups.progress.readyTitle"),
    message: [
      t("groups.progress.readyMessage"),
      !group.lotsDrawnAt && t("portions.butchering.drawsLots"),
    ]
      .filter(Boolean)
      .join(" "),
  });
  return (
    <FormScreen
      form={form}
      resource={resource}
      submitLabel={t("groups.step.markReady")}
      review={review}
    >
      <StageSteps group={group} />
      <Banner
        tone="info"
        icon="calendar-outline"
        title={t("groups.progress.slotsTitle")}
        message={t("groups.progress.slotsHint")}
        onPress={() => navigation.navigate("Slots", { groupId: group.id })}
      />
      <RecordedFigures group={group} />
    </FormScreen>
  );
}
