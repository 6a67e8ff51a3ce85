import { formatKg, toHundredths } from "@kircha/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Text from "../../../components/display/Text";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import { space, type } from "../../../theme";
import NumberDisc from "../NumberDisc";

/** A heap's number, once it has one, with its holder and its weight. */
export default function HeapLine({ heap, estimated, detail }) {
  const { t } = useTranslation();
  const holding = [
    heap.shares && t("portions.shares", { count: heap.shares }),
    heap.isOrganizer && t("portions.sheet.organizer"),
    heap.isNamed && t("members.named"),
  ];
  return (
    <Row gap="md" testID={`heap-${heap.membershipId ?? "rest"}`}>
      {heap.heap ? <NumberDisc heap number={heap.heap} /> : null}
      <Row wrap gap={0} flex>
        <Stack gap={2} style={styles.holder}>
          <Text variant="label">{heap.displayName}</Text>
          <Text variant="caption" color="textSecondary">
            {detail ?? holding.filter(Boolean).join(" · ")}
          </Text>
        </Stack>
        <Text variant="heading" role={undefined} maxFontSizeMultiplier={1.2} style={styles.kg}>
          {`${estimated ? "≈ " : ""}${formatKg(toHundredths(heap.kg))}`}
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
  unit: { lineHeight: type.heading.lineHeight },
});
