import { formatKg, toHundredths } from "@kircha/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import IconTile from "../../components/IconTile";
import Row from "../../components/Row";
import Stack from "../../components/Stack";
import Text from "../../components/Text";
import { type } from "../../theme";
import NumberDisc from "./NumberDisc";

/** A heap's number and holder, with a weight large enough to read at arm's length. */
export default function HeapLine({ heap, kg = heap.kg, detail }) {
  const { t } = useTranslation();

  const holding = [
    heap.shares && t("portions.shares", { count: heap.shares }),
    heap.isOrganizer && t("portions.sheet.organizer"),
  ];
  const caption = detail ?? holding.filter(Boolean).join(" · ");
  return (
    <Row gap="md" testID={`heap-${heap.heap ?? "rest"}`}>
      {heap.heap ? <NumberDisc heap number={heap.heap} /> : <IconTile icon="add" size={38} />}
      <Stack gap={2} flex>
        <Text variant="label">{heap.displayName}</Text>
        {typeof caption === "string" ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : (
          caption
        )}
      </Stack>
      <Text variant="title" role={undefined} maxFontSizeMultiplier={1.2} style={styles.kg}>
        {formatKg(toHundredths(kg))}
        <Text variant="small" color="textSecondary" style={styles.unit}>
          {` ${t("portions.kg")}`}
        </Text>
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  kg: { flexShrink: 0, fontVariant: ["tabular-nums"] },
  // A phone applies a nested line height to the whole line.
  unit: { lineHeight: type.title.lineHeight },
});
