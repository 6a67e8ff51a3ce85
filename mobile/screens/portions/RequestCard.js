import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "../../components/buttons/Button";
import Card from "../../components/layout/Card";
import Icon from "../../components/art/Icon";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import StatusPill from "../../components/display/StatusPill";
import Text from "../../components/display/Text";
import { useOnline } from "../../hooks/useOnline";
import { useFormat } from "../../utils/format";
import { compareCut, COMPARED } from "./comparison";
import Note from "./Note";
import NumberDisc from "./NumberDisc";

function standing({ met, suggestedMet }) {
  if (met === true) return { label: "met", tone: "success", icon: "checkmark" };
  if (met === false) return { label: "unmet", tone: "warning", icon: "close" };
  if (suggestedMet === null) return { label: "yourCall" };
  return { label: suggestedMet ? "suggestsMet" : "suggestsUnmet" };
}

/** A request beside what the sheet gave it, for the organizer to mark. */
export default function RequestCard({ heap, onMark }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { request } = heap;
  const { label, ...look } = standing(request);
  const action = t(request.met === null ? "portions.mark.open" : "portions.mark.change");

  return (
    <Card testID={`request-${heap.heap}`}>
      <Row gap="md">
        <NumberDisc heap number={heap.heap} />
        <Stack gap={2} flex>
          <Text variant="label">{heap.displayName}</Text>
          <StatusPill label={t(`portions.mark.${label}`)} {...look} />
        </Stack>
        <Button
          compact
          variant={request.met === null ? "secondary" : "quiet"}
          label={action}
          accessibilityLabel={`${action}: ${heap.displayName}`}
          disabled={!online}
          onPress={onMark}
        />
      </Row>
      {request.cuts.length > 0 && (
        <Stack gap="xs">
          {request.cuts.map((id, index) => {
            const compared = compareCut(heap, id);
            const { icon, color } = COMPARED[compared];
            return (
              <Row key={id} gap="xs">
                <Text variant="small" style={styles.name}>
                  {`${index + 1}. ${t(`portions.shortCut.${id}`)}`}
                </Text>
                <Icon name={icon} size={13} color={color} />
                <Text variant="caption" color={color}>
                  {t(`portions.compared.${compared}`)}
                </Text>
                <Text variant="label" align="right" style={styles.kg}>
                  {format.apiKg(heap.cuts[id])}
                </Text>
              </Row>
            );
          })}
        </Stack>
      )}
      <Note text={request.note} />
      {request.metReason ? (
        <Text variant="small" color="textSecondary">
          {`${t("common.reason")}: ${request.metReason}`}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  kg: { minWidth: 66, fontVariant: ["tabular-nums"] },
});
