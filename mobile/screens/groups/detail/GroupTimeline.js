import { STAGES } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Card from "../../../components/layout/Card";
import Timeline from "../../../components/display/Timeline";
import { useFormat } from "../../../utils/format";

const reachedAt = (group, stage) => (stage === "open" ? group.createdAt : group[`${stage}At`]);

function stateOf(group, stage) {
  if (stage === "cancelled") return "failed";
  if (!reachedAt(group, stage)) return "todo";
  return stage === group.status && stage !== "completed" ? "current" : "done";
}

export default function GroupTimeline({ group }) {
  const { t } = useTranslation();
  const format = useFormat();
  const stages =
    group.status === "cancelled"
      ? [...STAGES.filter((stage) => reachedAt(group, stage)), "cancelled"]
      : STAGES;
  const steps = stages.map((stage) => ({
    key: stage,
    title: t(`groups.status.${stage}`),
    subtitle: reachedAt(group, stage)
      ? format.dayDate(reachedAt(group, stage))
      : t(`groups.stageAhead.${stage}`),
    state: stateOf(group, stage),
  }));
  return (
    <Card>
      <Timeline steps={steps} />
    </Card>
  );
}
