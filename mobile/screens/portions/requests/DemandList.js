import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Avatar from "../../../components/art/Avatar";
import ProgressBar from "../../../components/display/ProgressBar";
import Text from "../../../components/display/Text";
import EmptyState from "../../../components/feedback/EmptyState";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/layout/ListRow";
import ListScreen from "../../../components/pages/ListScreen";
import { space } from "../../../theme";
import DemandCard from "./DemandCard";
import Note from "../Note";
import { keyOfMember, rankedCuts } from "../sheetRows";

/** Before butchering: how the demand stands, who has not chosen, and every request. */
export default function DemandList({ portions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { group, members, demand } = portions.data;
  const chosen = members.filter((member) => member.request);
  const waiting = members.filter((member) => !member.request);
  const progress = t("portions.demand.chosen", { chosen: chosen.length, members: members.length });

  const summary = (
    <>
      <Card>
        <Text variant="heading">{progress}</Text>
        <ProgressBar value={chosen.length} max={members.length} label={progress} />
        <Text variant="caption" color="textSecondary">
          {t("portions.demand.opensLater")}
        </Text>
      </Card>
      <DemandCard demand={demand} short />
      <DemandCard demand={demand} short={false} />
      <Text variant="heading">{t("portions.demand.requests")}</Text>
    </>
  );

  function drawMember({ membershipId, displayName, isNamed, request }) {
    const asked = request
      ? rankedCuts(request.cuts, t) || t("portions.noPreference")
      : t(isNamed ? "portions.demand.chooseFor" : "portions.demand.waiting");
    return (
      <Card gap="sm" style={styles.member}>
        <ListRow
          left={<Avatar name={displayName} />}
          title={displayName}
          subtitle={isNamed ? `${t("members.named")}\n${asked}` : asked}
          onPress={isNamed ? () => navigation.navigate("Portions", { membershipId }) : undefined}
        />
        <Note text={request?.note} />
      </Card>
    );
  }

  return (
    <ListScreen
      list={portions}
      items={[...waiting, ...chosen]}
      keyOf={keyOfMember}
      rowsInView={2}
      onlyInView
      above={members.length > 0 && summary}
      renderItem={drawMember}
      empty={
        <EmptyState
          animal={group.animal}
          title={t("portions.demand.empty")}
          message={t("portions.demand.emptyHint")}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  member: { padding: space.md },
});
