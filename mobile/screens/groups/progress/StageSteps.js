import { STAGES, hasReached } from "@kircha/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import ProgressBar from "../../../components/display/ProgressBar";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import Text from "../../../components/display/Text";

const RECORDED = ["purchased", "butchered", "ready"];

/** The three stages that the organizer records, side by side. */
export default function StageSteps({ group }) {
  const { t } = useTranslation();
  const next = STAGES[STAGES.indexOf(group.status) + 1];
  return (
    <Row align="flex-start">
      {RECORDED.map((stage) => {
        const name = t(`groups.progress.stage.${stage}`);
        return (
          <Stack key={stage} gap="xs" style={styles.third}>
            <ProgressBar
              height={4}
              label={name}
              value={Number(hasReached(group.status, stage))}
              pending={Number(stage === next)}
            />
            <Text
              variant="caption"
              weight={stage === next ? "semibold" : "regular"}
              color={stage === next ? "primary" : "textSecondary"}
            >
              {name}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  third: { flex: 1 },
});
