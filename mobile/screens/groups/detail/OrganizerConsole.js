import { closingIsFree, isOver } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Row from "../../../components/layout/Row";
import Section from "../../../components/layout/Section";
import { extensionDays } from "../closing";
import ActionRows from "../../../components/layout/ActionRows";
import ConsoleTile from "./ConsoleTile";

export default function OrganizerConsole({ group, now, step, act }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (screen) => () => navigation.navigate(screen, { groupId: group.id });
  const tile = (name, screen) => ({
    title: t(`groups.console.${name}`),
    note: t(`groups.console.${name}Hint`),
    onPress: open(screen),
  });
  const { pendingCount, refundsDueCount } = group.tasks;
  const extensible = step !== "extend" && !closingIsFree(group, now) && extensionDays(group, now);

  return (
    <Section title={t("groups.console.title")}>
      <Row gap="md" align="stretch" wrap>
        <ConsoleTile
          {...tile("payments", "Payments")}
          {...(refundsDueCount > 0 && {
            note: t("groups.why.recordRefunds", { count: refundsDueCount }),
          })}
          icon="cash-outline"
          count={pendingCount}
        />
        {group.status !== "cancelled" && (
          <>
            <ConsoleTile {...tile("progress", "Progress")} icon="flag-outline" />
            <ConsoleTile {...tile("allocation", "Allocation")} icon="pie-chart-outline" />
            <ConsoleTile {...tile("slots", "Slots")} icon="calendar-outline" />
          </>
        )}
      </Row>
      {!isOver(group.status) && (
        <ActionRows
          rows={[
            {
              icon: "create-outline",
              title: t("groups.edit.title"),
              subtitle: t("groups.edit.hint"),
              onPress: open("EditGroup"),
            },
            extensible && {
              icon: "time-outline",
              title: t("groups.step.extend"),
              subtitle: t("groups.extend.hint"),
              onPress: () => act("extend"),
            },
          ]}
        />
      )}
    </Section>
  );
}
