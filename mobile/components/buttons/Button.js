import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radius, space, tones, TOUCH } from "../../theme";
import Icon from "../art/Icon";
import { PressScale } from "../layout/motion";
import Text from "../display/Text";

const VARIANTS = {
  primary: { fill: colors.primary, ink: colors.onDark },
  secondary: { fill: colors.card, ink: colors.primary, edge: colors.borderStrong },
  quiet: { fill: colors.transparent, ink: colors.primary },
  danger: { fill: colors.errorText, ink: colors.onDark },
  dangerQuiet: { fill: colors.transparent, ink: tones.error.text },
  light: { fill: colors.card, ink: colors.slate },
};

function lookOf(variant, disabled) {
  const look = VARIANTS[variant];
  if (!disabled) return look;
  const fill = look.fill === colors.transparent ? look.fill : colors.border;
  return { fill, ink: colors.textSecondary };
}

export default function Button({
  label,
  variant = "primary",
  busy = false,
  disabled = false,
  icon,
  compact,
  accessibilityLabel = label,
  style,
  ...props
}) {
  const { fill, ink, edge = fill } = lookOf(variant, disabled && !busy);
  return (
    <PressScale
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: fill, borderColor: edge },
        style,
      ]}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden size="small" color={ink} /> : null}
      {icon && !busy ? <Icon name={icon} size={compact ? 18 : 20} color={ink} /> : null}
      <Text variant={compact ? "label" : "strong"} color={ink} align="center">
        {label}
      </Text>
    </PressScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: 52,
    minWidth: TOUCH,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH, gap: 6, paddingHorizontal: space.md, paddingVertical: space.xs },
});
