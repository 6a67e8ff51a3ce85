import { StyleSheet, View } from "react-native";
import { colors, radius, shadow, space, tones, TOUCH } from "../../theme";
import Badge from "../display/Badge";
import Text from "../display/Text";
import Touchable from "../buttons/Touchable";

export default function PillSwitch({ options, value, onChange, style, ...props }) {
  return (
    <View role="tablist" style={[styles.track, style]} {...props}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.pill, selected && styles.selected]}
          >
            <Text variant="label" align="center" color={selected ? "primary" : tones.neutral.text}>
              {option.label}
            </Text>
            <Badge count={option.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: 3,
    borderRadius: radius.sheet,
    backgroundColor: colors.track,
  },
  pill: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: TOUCH,
    paddingHorizontal: space.sm,
    borderRadius: radius.sheet,
  },
  selected: { backgroundColor: colors.card, ...shadow.card },
});
