import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "../../../components/buttons/Button";
import EmptyState from "../../../components/feedback/EmptyState";
import ListScreen from "../../../components/pages/ListScreen";
import { radius, shadow, space, TOUCH } from "../../../theme";
import { useNow } from "../../../hooks/useNow";

/** A Home tab. Create is in the empty state, or floats over the cards when there are some. */
export default function GroupList({ list, card: Card, emptyAnimal, emptyHint, ...screen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const hasGroups = list.items.length > 0;
  const create = () => navigation.navigate("CreateGroup");

  return (
    <View style={styles.fill}>
      <ListScreen
        {...screen}
        list={list}
        rowsInView={3}
        renderItem={(group) => <Card group={group} now={now} />}
        below={hasGroups && <View style={styles.clearOfButton} />}
        empty={
          <EmptyState
            animal={emptyAnimal}
            title={t("groups.home.empty")}
            message={emptyHint}
            actionLabel={t("groups.home.create")}
            actionIcon="add"
            onAction={create}
          />
        }
      />
      {hasGroups && (
        <View style={styles.floating}>
          <Button
            icon="add"
            label={t("groups.home.create")}
            onPress={create}
            style={styles.round}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  clearOfButton: { height: TOUCH },
  floating: { position: "absolute", right: space.page, bottom: space.lg },
  round: { borderRadius: radius.round, paddingRight: space.xl, ...shadow.raised },
});
