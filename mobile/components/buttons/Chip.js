import { StyleSheet, View } from "react-native";
import { colors, radius, space, TOUCH } from "../../theme";
import Icon from "../art/Icon";
import Text from "../display/Text";
import Touchable from "./Touchable";

export default function Chip({ label, icon, endIcon, selected, disabled, style, ...props }) {
  const ink = selected ? "onDark" : "text";
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      {...props}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon ? <Icon name={icon} size={16} color={selected ? ink : "primary"} /> : null}
        <Text variant="label" color={ink}>
          {label}
        </Text>
        {endIcon ? <Icon name={endIcon} size={14} color={ink} /> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: "100%", paddingVertical: 3 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.5 },
});
