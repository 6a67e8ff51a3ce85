import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";
import Card from "../../../components/layout/Card";
import EmptyState from "../../../components/feedback/EmptyState";
import Screen from "../../../components/pages/Screen";
import SharesBar from "../SharesBar";
import RecordedFigures from "./RecordedFigures";
import StageSteps from "./StageSteps";

/** Progress before the group is funded, and after its last stage. */
export default function NothingToRecord({ resource }) {
  const { t } = useTranslation();
  const group = resource.data;
  if (group.status === "cancelled") {
    return (
      <Screen resource={resource}>
        <EmptyState icon="close-circle-outline" title={t("groups.progress.cancelled")} />
      </Screen>
    );
  }
  return (
    <Screen resource={resource}>
      <StageSteps group={group} />
      {group.status === "open" ? (
        <>
          <Card>
            <SharesBar group={group} />
          </Card>
          <EmptyState
            animal={group.animal}
            title={t("groups.progress.notFunded")}
            message={t("groups.progress.notFundedHint")}
          />
        </>
      ) : (
        <>
          <Banner tone="success" message={t("groups.progress.allRecorded")} />
          <RecordedFigures group={group} />
        </>
      )}
    </Screen>
  );
}
