import { StyleSheet, View } from "react-native";

import { colors, cutColors } from "../../theme";

/** A heap as one bar, cut by cut. The figures are always given beside it. */
export default function HeapBar({ cuts, height }) {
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

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: 1.5,
    overflow: "hidden",
    borderRadius: 6,
    backgroundColor: colors.card,
  },
});
