import { hasReached } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";
import Card from "../../../components/layout/Card";
import Section from "../../../components/layout/Section";
import SummaryRows from "../../../components/display/SummaryRows";
import { useFormat } from "../../../utils/format";
import { settlementRows } from "./figures";

/** What has been recorded so far, each part with a way to correct it until the first handover. */
export default function RecordedFigures({ group }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  if (!hasReached(group.status, "purchased")) return null;

  const part = (stage, rows, subtitle) => (
    <Section
      title={t(`groups.progress.stage.${stage}`)}
      subtitle={subtitle}
      actionLabel={!group.firstHandoverAt && t(`groups.progress.correct.${stage}`)}
      onAction={() => navigation.navigate("CorrectFigures", { groupId: group.id, stage })}
    >
      <Card>
        <SummaryRows rows={rows} />
      </Card>
    </Section>
  );

  return (
    <>
      {hasReached(group.status, "butchered") &&
        part("butchered", [
          { label: t("groups.progress.meat"), value: format.apiKg(group.meatKg) },
        ])}
      {part(
        "purchased",
        settlementRows(group.settlement, t, format),
        t("groups.progress.weighed", { kg: format.apiKg(group.liveWeightKg) }),
      )}
      {group.firstHandoverAt && (
        <Banner tone="neutral" icon="lock-closed-outline" message={t("errors.handover_started")} />
      )}
    </>
  );
}
