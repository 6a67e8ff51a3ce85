import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, space, TOUCH } from "../../theme";
import Badge from "../display/Badge";
import Text from "../display/Text";
import Touchable from "../buttons/Touchable";

// Leaves part of the tab before the chosen one in sight, to show that the row scrolls.
const PEEK = 72;

export default function UnderlineTabs({ options, value, onChange, style, ...props }) {
  const scroller = useRef(null);
  const [offsets, setOffsets] = useState({});
  const offset = offsets[value] ?? 0;

  useEffect(() => {
    scroller.current.scrollTo({ x: Math.max(0, offset - PEEK) });
  }, [offset]);

  return (
    <View style={[styles.bar, style]} {...props}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.fill}
      >
        <View role="tablist" style={[styles.fill, styles.tabs]}>
          {options.map((option) => {
            const selected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={selected}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setOffsets((known) => ({ ...known, [option.value]: layout.x }))
                }
                style={[styles.tab, selected && styles.selected]}
              >
                <Text variant="label" color={selected ? "primary" : "textSecondary"}>
                  {option.label}
                </Text>
                <Badge count={option.badge} />
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  fill: { flexGrow: 1 },
  tabs: { flexDirection: "row" },
  tab: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    minHeight: TOUCH + 2,
    paddingHorizontal: 10,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.accent },
});
