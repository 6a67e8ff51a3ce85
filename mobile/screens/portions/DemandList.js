import { useTranslation } from "react-i18next";

import Avatar from "../../components/art/Avatar";
import Card from "../../components/layout/Card";
import EmptyState from "../../components/feedback/EmptyState";
import ListRow from "../../components/layout/ListRow";
import ListScreen from "../../components/pages/ListScreen";
import ProgressBar from "../../components/display/ProgressBar";
import Section from "../../components/layout/Section";
import Stack from "../../components/layout/Stack";
import Text from "../../components/display/Text";
import DemandCard from "./DemandCard";
import Note from "./Note";
import { keyOfMember } from "./sheetRows";

/** Before butchering: who has chosen, how the demand stands, and every request. */
export default function DemandList({ portions }) {
  const { t } = useTranslation();
  const { group, members, demand } = portions.data;
  const chosen = members.filter((member) => member.request);
  const waiting = members.filter((member) => !member.request);
  const progress = t("portions.demand.chosen", { chosen: chosen.length, members: members.length });
  const ranked = (cuts) =>
    cuts.map((id, index) => `${index + 1}.\u00a0${t(`portions.shortCut.${id}`)}`).join("   ");

  const summary = (
    <>
      <Card>
        <Text variant="heading">{progress}</Text>
        <ProgressBar value={chosen.length} max={members.length} label={progress} />
        {waiting.length > 0 && (
          <Stack gap={0}>
            <Text variant="caption" color="textSecondary">
              {t("portions.demand.waiting")}
            </Text>
            <Text variant="small">{waiting.map((member) => member.displayName).join(" · ")}</Text>
          </Stack>
        )}
        <Text variant="caption" color="textSecondary">
          {t("portions.demand.opensLater")}
        </Text>
      </Card>
      {demand.some((cut) => cut.askers > 0) && (
        <Section title={t("portions.demand.title")} subtitle={t("portions.demand.hint")}>
          <DemandCard demand={demand} />
        </Section>
      )}
      {chosen.length > 0 && <Text variant="heading">{t("portions.demand.requests")}</Text>}
    </>
  );

  return (
    <ListScreen
      list={portions}
      items={chosen}
      keyOf={keyOfMember}
      above={members.length > 0 && summary}
      renderItem={({ displayName, request }) => (
        <Card gap="sm">
          <ListRow
            left={<Avatar name={displayName} />}
            title={displayName}
            subtitle={ranked(request.cuts) || t("portions.noPreference")}
          />
          <Note text={request.note} />
        </Card>
      )}
      empty={
        members.length === 0 && (
          <EmptyState
            animal={group.animal}
            title={t("portions.demand.empty")}
            message={t("portions.demand.emptyHint")}
          />
        )
      }
    />
  );
}
