import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import StatusPill from "../../../components/display/StatusPill";
import Text from "../../../components/display/Text";
import { useFormat } from "../../../utils/format";
import Note from "../Note";
import NumberDisc from "../NumberDisc";
import { TooLateBanner } from "./RequestBanners";
import { COMPARED_COLORS, cutWords } from "../sheetRows";

function standing({ met, suggestedMet }) {
  if (met === true) return { label: "met", tone: "success", icon: "checkmark" };
  if (met === false) return { label: "unmet", tone: "warning", icon: "close" };
  if (suggestedMet === null) return { label: "yourCall" };
  return { label: suggestedMet ? "suggestsMet" : "suggestsUnmet" };
}

/** A request beside what the sheet gave it, for the organizer to mark. */
export default function RequestCard({ sheet, heap, onMark }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { request } = heap;
  const { label, ...look } = standing(request);
  const action = t(request.met === null ? "portions.mark.open" : "portions.mark.change");

  return (
    <Card testID={`request-${heap.membershipId}`}>
      <Row gap="md">
        {heap.heap ? <NumberDisc heap number={heap.heap} /> : null}
        <Stack gap={2} flex>
          <Text variant="label">{heap.displayName}</Text>
          {heap.isNamed && (
            <Text variant="caption" color="textSecondary">
              {t("members.named")}
            </Text>
          )}
          <StatusPill label={t(`portions.mark.${label}`)} {...look} />
        </Stack>
        <Button
          compact
          variant={request.met === null ? "secondary" : "quiet"}
          label={action}
          accessibilityLabel={`${action}: ${heap.displayName}`}
          onPress={onMark}
        />
      </Row>
      {request.cuts.length > 0 && (
        <Stack gap="xs">
          {request.cuts.map((cut, index) => (
            <Row key={cut} gap="xs">
              <Text variant="small" style={styles.name}>
                {`${index + 1}. ${t(`portions.shortCut.${cut}`)}`}
              </Text>
              <Text variant="caption" color={COMPARED_COLORS[heap.compared[cut]]}>
                {t(`portions.compared.${heap.compared[cut]}`)}
              </Text>
              <Text variant="label" align="right" style={styles.amount}>
                {cutWords({ sheet, heap, cut }, t, format).amount}
              </Text>
            </Row>
          ))}
        </Stack>
      )}
      <Note text={request.note} />
      <TooLateBanner request={request} />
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
  amount: { minWidth: 66, fontVariant: ["tabular-nums"] },
});
