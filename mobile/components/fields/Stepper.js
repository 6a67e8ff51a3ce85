import { parseKg } from "@kircha/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radius, type } from "../../theme";
import Field from "./Field";
import IconButton from "../buttons/IconButton";

/** The buttons keep to the limits. Typed text is passed on as it is, for the form to judge. */
export default function Stepper({
  value,
  onChange,
  min = 1,
  max = Infinity,
  step = 1,
  disabled,
  ...props
}) {
  const { t } = useTranslation();
  // The weight reader takes any number of up to two decimals, in hundredths.
  const current = (parseKg(String(value ?? "")) ?? 0) / 100;

  function button(icon, label, steps, atLimit) {
    const next = Math.min(max, Math.max(min, steps * step));
    return (
      <IconButton
        icon={icon}
        label={label}
        color="primary"
        disabled={disabled || atLimit}
        onPress={() => onChange(String(Number(next.toFixed(2))))}
        style={styles.button}
      />
    );
  }

  return (
    <Field
      value={value}
      onChangeText={onChange}
      keypad={Number.isInteger(step) ? "number" : "decimal"}
      weight="bold"
      selectTextOnFocus
      disabled={disabled}
      left={button("remove", t("ui.decrease"), Math.ceil(current / step) - 1, current <= min)}
      right={button("add", t("ui.increase"), Math.floor(current / step) + 1, current >= max)}
      inputStyle={styles.value}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.sm, backgroundColor: colors.fill },
  value: { textAlign: "center", fontSize: type.heading.fontSize },
});
