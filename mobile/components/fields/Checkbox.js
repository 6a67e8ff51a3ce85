import { StyleSheet, View } from "react-native";
import { colors, space, TOUCH } from "../../theme";
import FieldFrame from "./FieldFrame";
import Icon from "../art/Icon";
import Stack from "../layout/Stack";
import Text from "../display/Text";
import Touchable from "../buttons/Touchable";

export default function Checkbox({
  label,
  hint,
  checked,
  onChange,
  error,
  disabled,
  style,
  testID,
}) {
  return (
    <FieldFrame error={error} style={style}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={Boolean(checked)}
        accessibilityHint={hint}
        disabled={disabled}
        onPress={() => onChange(!checked)}
        style={[styles.row, disabled && styles.disabled]}
        testID={testID}
      >
        <View style={[styles.box, checked && styles.checked]}>
          {checked ? <Icon name="checkmark" size={18} color="onDark" /> : null}
        </View>
        <Stack gap={0} flex>
          <Text>{label}</Text>
          {hint ? (
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          ) : null}
        </Stack>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, minHeight: TOUCH },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.5 },
});
