import { StyleSheet, View } from "react-native";
import { space } from "../../theme";
import Chip from "./Chip";
import FieldFrame from "../fields/FieldFrame";

export default function Chips({
  options,
  value,
  onChange,
  multiple,
  label,
  accessibilityLabel = label,
  columns,
  ...props
}) {
  const isChosen = (option) => (multiple ? value.includes(option.value) : value === option.value);

  function choose(option) {
    if (!multiple) return onChange(option.value);
    const others = value.filter((chosen) => chosen !== option.value);
    return onChange(isChosen(option) ? others : [...others, option.value]);
  }

  return (
    <FieldFrame label={label} {...props}>
      <View
        role={multiple ? "group" : "radiogroup"}
        aria-label={accessibilityLabel}
        style={styles.chips}
      >
        {options.map((option) => (
          <Chip
            key={`${option.value} ${option.label}`}
            role={multiple ? "checkbox" : "radio"}
            aria-checked={isChosen(option)}
            label={option.label}
            aria-label={option.accessibilityLabel ?? option.label}
            style={columns && { flexGrow: 1, flexBasis: `${100 / (columns + 1)}%` }}
            icon={multiple && isChosen(option) ? "checkmark" : option.icon}
            selected={isChosen(option)}
            disabled={option.disabled}
            onPress={() => choose(option)}
            testID={option.testID}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm, rowGap: 2 },
});
