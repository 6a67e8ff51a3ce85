import { formatKg, toHundredths } from "@kircha/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import IconTile from "../../components/art/IconTile";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import Text from "../../components/display/Text";
import { space, type } from "../../theme";
import NumberDisc from "./NumberDisc";

/** A heap's number and holder, with a weight large enough to read at arm's length. */
export default function HeapLine({ heap, kg, detail, mark }) {
  const { t } = useTranslation();

  const holding = [
    heap.shares && t("portions.shares", { count: heap.shares }),
    heap.isOrganizer && !mark && t("portions.sheet.organizer"),
  ];
  const caption = detail ?? holding.filter(Boolean).join(" · ");
  return (
    <Row gap="md" testID={`heap-${heap.heap ?? "rest"}`}>
      {heap.heap ? <NumberDisc heap number={heap.heap} /> : <IconTile icon="add" size={38} />}
      <Row wrap gap={0} flex>
        <Stack gap={2} style={styles.holder}>
          <Text variant="label">{heap.displayName}</Text>
          <Row gap={6} wrap>
            {mark}
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          </Row>
        </Stack>
        <Text variant="title" role={undefined} maxFontSizeMultiplier={1.2} style={styles.kg}>
          {formatKg(toHundredths(kg ?? heap.kg))}
          <Text variant="small" color="textSecondary" style={styles.unit}>
            {` ${t("portions.kg")}`}
          </Text>
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Where a name would have less room than this, the weight moves under it.
  holder: { flexGrow: 1, flexBasis: 100, paddingRight: space.sm },
  kg: { flexShrink: 0, fontVariant: ["tabular-nums"] },
  // A phone applies a nested line height to the whole line.
  unit: { lineHeight: type.title.lineHeight },
});
