import { hasReached } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "../../../components/art/Icon";
import Badge from "../../../components/display/Badge";
import Text from "../../../components/display/Text";
import ActionRows from "../../../components/layout/ActionRows";
import Card from "../../../components/layout/Card";
import Row from "../../../components/layout/Row";
import Section from "../../../components/layout/Section";
import { space } from "../../../theme";
import { plainRow } from "../steps";

const TILES = [
  { name: "payments", screen: "Payments", icon: "cash-outline" },
  { name: "progress", screen: "Progress", icon: "flag-outline" },
  { name: "allocation", screen: "Allocation", icon: "pie-chart-outline" },
  { name: "slots", screen: "Slots", icon: "calendar-outline" },
];

export default function OrganizerConsole({ group, can, step, act }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, tasks } = group;

  function tile({ name, screen, icon }) {
    const { pendingCount = 0, refundsDueCount = 0 } = (name === "payments" && tasks) || {};
    const open = () => navigation.navigate(screen, { groupId: group.id });
    return (
      <View key={name} style={styles.half}>
        <Card gap={2} onPress={open} style={styles.tile}>
          <Row>
            <Icon name={icon} size={18} color="primary" />
            <Text variant="label" style={styles.title}>
              {t(`groups.console.${name}`)}
            </Text>
            <Badge count={pendingCount} />
          </Row>
          <Text variant="caption" color="textSecondary">
            {refundsDueCount > 0
              ? t("groups.why.recordRefunds", { count: refundsDueCount })
              : t(`groups.console.${name}Hint`)}
          </Text>
        </Card>
      </View>
    );
  }

  const rows = [
    group.members.some((member) => member.remainingCents > 0) && "matchMessages",
    can("addMember") && "addMembers",
    status !== "open" && "tell",
    can("repeatGroup") && (status === "cancelled" || hasReached(status, "ready")) && "repeat",
  ].filter((name) => name && name !== step);

  return (
    <Section title={t("groups.console.title")} gap="sm">
      <Row align="stretch" wrap>
        {(status === "cancelled" ? TILES.slice(0, 1) : TILES).map(tile)}
      </Row>
      {rows.length > 0 && <ActionRows rows={rows.map((name) => plainRow(name, act, t))} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: "40%" },
  tile: { flexGrow: 1, padding: space.md },
  title: { flex: 1 },
});
