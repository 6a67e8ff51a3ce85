import { compareWithEqual, formatKg } from "@kircha/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import Text from "../../components/display/Text";
import { colors, space } from "../../theme";
import { useFormat } from "../../utils/format";
import { COMPARED } from "./comparison";
import CutDot from "./CutDot";
import HeapBar from "./HeapBar";

const MAX_SCALE = 1.3;

const signed = (weight) =>
  weight === 0 ? "–" : `${weight > 0 ? "+" : "−"}${formatKg(Math.abs(weight))}`;

/** A heap beside the equal heap, as bars and as a table. Both are cut id → hundredths of a kg. */
export default function HeapComparison({ cuts, equal }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const cell = {
    align: "right",
    maxFontSizeMultiplier: MAX_SCALE,
    style: [styles.cell, { minWidth: 44 * Math.min(fontScale, MAX_SCALE) }],
  };

  return (
    <Stack>
      <Stack gap="xs">
        <Text variant="caption" weight="semibold">
          {t("portions.table.yourHeap")}
        </Text>
        <HeapBar cuts={cuts} height={28} />
        <HeapBar cuts={equal} height={14} />
        <Text variant="caption" color="textSecondary">
          {t("portions.table.equalHeap")}
        </Text>
      </Stack>

      <Stack gap={6}>
        <Row gap={6} aria-hidden style={styles.head}>
          <Text variant="caption" color="textSecondary" style={styles.name}>
            {t("portions.table.inKg")}
          </Text>
          {["equal", "yours", "change"].map((column) => (
            <Text key={column} variant="caption" color="textSecondary" {...cell}>
              {t(`portions.table.${column}`)}
            </Text>
          ))}
        </Row>
        {Object.entries(cuts).map(([id, weight]) => (
          <Row
            key={id}
            gap={6}
            accessible
            role="group"
            aria-label={t("portions.table.row", {
              cut: t(`portions.cut.${id}`),
              kg: format.kg(weight),
              equal: format.kg(equal[id]),
            })}
          >
            <CutDot cut={id} />
            <Text variant="small" style={styles.name}>
              {t(`portions.shortCut.${id}`)}
            </Text>
            <Text variant="small" color="textSecondary" {...cell}>
              {formatKg(equal[id])}
            </Text>
            <Text variant="label" {...cell}>
              {formatKg(weight)}
            </Text>
            <Text
              variant="caption"
              weight="semibold"
              color={COMPARED[compareWithEqual(weight, equal[id])].color}
              {...cell}
            >
              {signed(weight - equal[id])}
            </Text>
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: space.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
  name: { flex: 1 },
  cell: { flexShrink: 0, fontVariant: ["tabular-nums"] },
});
