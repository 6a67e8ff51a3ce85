import { compareCut, formatKg, PIECES_PER_SHARE } from "@kircha/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import Text from "../../../components/display/Text";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import { colors, cutColors, space } from "../../../theme";
import CutDot from "../CutDot";
import { COMPARED_COLORS } from "../sheetRows";

const MAX_SCALE = 1.3;

const signed = (weight) =>
  weight === 0 ? "–" : `${weight > 0 ? "+" : "−"}${formatKg(Math.abs(weight))}`;

/** The three figures of a cut's row: the equal heap's, this heap's, and the change or the kg. */
function figuresOf({ cuts, equal, pieces, shares }, id) {
  if (!pieces) return [formatKg(equal[id]), formatKg(cuts[id]), signed(cuts[id] - equal[id])];
  const counts = id in pieces ? [PIECES_PER_SHARE * shares, pieces[id]] : ["–", "–"];
  return [...counts, formatKg(cuts[id])];
}

function Bar({ cuts, height }) {
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {Object.entries(cuts)
        .filter(([, weight]) => weight > 0)
        .map(([id, weight]) => (
          <View key={id} style={{ flexGrow: 100 * weight, backgroundColor: cutColors[id] }} />
        ))}
    </View>
  );
}

/** A heap beside the equal heap, as bars and as a table. Its weights are hundredths of a kg. */
export default function HeapComparison({ heap, estimated }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const cell = {
    align: "right",
    maxFontSizeMultiplier: MAX_SCALE,
    style: [styles.cell, { minWidth: 44 * Math.min(fontScale, MAX_SCALE) }],
  };
  const [unit, ...heads] = (
    heap.pieces
      ? ["inPieces", "equal", "here", "aboutKg"]
      : [estimated ? "aboutKg" : "inKg", "equal", "here", "change"]
  ).map((name) => t(`portions.table.${name}`));

  function drawRow(id) {
    const figures = figuresOf(heap, id);
    const spoken = figures.map((figure, at) => `${heads[at]} ${figure}`).join(", ");
    const color = COMPARED_COLORS[compareCut(heap, id)];
    return (
      <Row
        key={id}
        gap={6}
        accessible
        role="group"
        aria-label={`${t(`portions.cut.${id}`)}, ${unit}: ${spoken}`}
      >
        <CutDot cut={id} />
        <Text variant="small" style={styles.name}>
          {t(`portions.shortCut.${id}`)}
        </Text>
        <Text variant="small" color="textSecondary" {...cell}>
          {figures[0]}
        </Text>
        <Text variant="label" color={color} {...cell}>
          {figures[1]}
        </Text>
        <Text variant="small" color="textSecondary" {...cell}>
          {figures[2]}
        </Text>
      </Row>
    );
  }

  return (
    <Stack>
      <Stack gap="xs">
        <Text variant="caption" weight="semibold">
          {t("portions.table.thisHeap")}
        </Text>
        <Bar cuts={heap.cuts} height={28} />
        <Bar cuts={heap.equal} height={14} />
        <Text variant="caption" color="textSecondary">
          {t("portions.table.equalHeap")}
        </Text>
      </Stack>

      <Stack gap={6}>
        <Row gap={6} aria-hidden style={styles.head}>
          <Text variant="caption" color="textSecondary" style={styles.name}>
            {unit}
          </Text>
          {heads.map((head) => (
            <Text key={head} variant="caption" color="textSecondary" {...cell}>
              {head}
            </Text>
          ))}
        </Row>
        {Object.keys(heap.cuts).map(drawRow)}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: 1.5,
    overflow: "hidden",
    borderRadius: 6,
    backgroundColor: colors.card,
  },
  head: { paddingBottom: space.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
  name: { flex: 1 },
  cell: { flexShrink: 0, fontVariant: ["tabular-nums"] },
});
