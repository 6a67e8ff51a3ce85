import { addisDay } from "@kircha/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import IconTile from "../../../components/art/IconTile";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import StatusPill from "../../../components/display/StatusPill";
import Text from "../../../components/display/Text";
import { space } from "../../../theme";
import { useFormat } from "../../../utils/format";
import { describeEntry } from "./describeEntry";

const dayOf = (entry) => addisDay(Date.parse(entry.createdAt));

/** One entry of a history, under its date unless the `newer` entry above it has the same. */
export default function HistoryEntry({ entry, newer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone, sentence, details, label } = describeEntry(entry, t, format);
  return (
    <Stack style={styles.entry}>
      {(!newer || dayOf(newer) !== dayOf(entry)) && (
        <Text variant="label" color="textSecondary" role="heading" aria-level={2}>
          {format.dayDate(entry.createdAt)}
        </Text>
      )}
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} size={36} />
        <Stack gap={2} flex>
          <Text variant="small">{sentence}</Text>
          {details.map((detail, index) => (
            <Text key={index} variant="caption" color="textSecondary">
              {detail}
            </Text>
          ))}
          <Row wrap>
            <Text variant="caption" color="textSecondary">
              {format.time(entry.createdAt)}
            </Text>
            {label && <StatusPill tone="warning" label={label} />}
          </Row>
        </Stack>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  entry: { paddingBottom: space.xs },
});
