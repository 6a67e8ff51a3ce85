import { hasReached } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";
import Card from "../../../components/layout/Card";
import Section from "../../../components/layout/Section";
import SummaryRows from "../../../components/display/SummaryRows";
import { usePermissions } from "../../../hooks/usePermissions";
import { useFormat } from "../../../utils/format";
import { settlementRows } from "../../payments/statement/settlementRows";
import { CORRECTIONS } from "./figures";

/** What has been recorded so far, each part with a way to correct it while the rules allow. */
export default function RecordedFigures({ group }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { can } = usePermissions(group);
  if (!hasReached(group.status, "purchased")) return null;

  const part = (stage, rows) => (
    <Section
      title={t(`ledger.recorded.${stage}.title`)}
      actionLabel={can(CORRECTIONS[stage]) && t(`ledger.recorded.${stage}.correct`)}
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
          {
            label: t("groups.progress.meat"),
            value: format.apiKg(group.meatKg, group.meatEstimated),
          },
        ])}
      {part("purchased", settlementRows(group.settlement, t, format))}
      {part("animal", [
        { label: t("groups.progress.liveWeight"), value: format.apiKg(group.liveWeightKg) },
      ])}
      {group.firstHandoverAt && (
        <Banner tone="neutral" icon="lock-closed-outline" message={t("errors.handover_started")} />
      )}
    </>
  );
}
