import { useCallback, useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, space, TOUCH } from "../../theme";
import Badge from "../display/Badge";
import Text from "../display/Text";
import Touchable from "../buttons/Touchable";

// Leaves part of the tab before the chosen one in sight, to show that the row scrolls.
const PEEK = 72;

export default function UnderlineTabs({ options, value, onChange, style, ...props }) {
  const scroller = useRef(null);
  // Not state: measuring the tabs must not interrupt the drawing of the list under them.
  const offsets = useRef(new Map());

  const reveal = useCallback((name) => {
    const offset = offsets.current.get(name);
    if (offset !== undefined) scroller.current?.scrollTo({ x: Math.max(0, offset - PEEK) });
  }, []);
  useEffect(() => reveal(value), [reveal, value]);

  function measured(name, { x }) {
    offsets.current.set(name, x);
    if (name === value && x > PEEK) reveal(name);
  }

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
                onLayout={({ nativeEvent }) => measured(option.value, nativeEvent.layout)}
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
