import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Icon from "../../../components/art/Icon";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import StatusPill from "../../../components/display/StatusPill";
import Text from "../../../components/display/Text";
import { usePermissions } from "../../../hooks/usePermissions";
import { radius, space, tones } from "../../../theme";
import { useFormat } from "../../../utils/format";
import GroupCard from "./GroupCard";
import GroupStatusPill from "../../../components/display/GroupStatusPill";
import { nextStep } from "../nextStep";
import { STEPS, stepWords, waitingText } from "../steps";

export default function MyGroupCard({ group, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { can } = usePermissions(group);
  const step = nextStep(group, can, now);
  const { label, reason } = step
    ? stepWords(step, group, t, format)
    : { reason: waitingText(group, can, now, t) };
  const { soft, text } = tones[step ? (STEPS[step].urgent ? "warning" : "success") : "neutral"];

  const pills = (
    <Row gap="xs" wrap>
      <GroupStatusPill status={group.status} />
      {can("runGroup") && (
        <StatusPill
          label={t(can("editTerms") ? "groups.organizer" : "members.coOrganizer.label")}
        />
      )}
    </Row>
  );

  return (
    <GroupCard group={group} now={now} summary={pills}>
      {reason ? (
        <Row gap="md" style={[styles.next, { backgroundColor: soft }]}>
          <Icon name={STEPS[step]?.icon ?? "time-outline"} color={text} />
          <Stack gap={0} flex>
            {label ? (
              <Text variant="label" color={text}>
                {label}
              </Text>
            ) : null}
            <Text variant="caption" color={text}>
              {reason}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size={18} color={text} />
        </Row>
      ) : null}
    </GroupCard>
  );
}

const styles = StyleSheet.create({
  next: { paddingHorizontal: space.md, paddingVertical: 10, borderRadius: radius.control },
});
