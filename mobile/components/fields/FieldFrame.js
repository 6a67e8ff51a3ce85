import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radius, space } from "../../theme";
import Icon from "../art/Icon";
import Row from "../layout/Row";
import Stack from "../layout/Stack";
import Text from "../display/Text";

/** The outline that every input shares. */
export function boxStyle({ focused, error, disabled }) {
  return [styles.box, focused && styles.focused, error && styles.wrong, disabled && styles.off];
}

/** The label above an input, and its hint, warning or error below. */
export default function FieldFrame({
  label,
  optional,
  hint,
  warning,
  error,
  aside,
  children,
  ...props
}) {
  const { t } = useTranslation();
  return (
    <Stack gap={6} {...props}>
      {label ? (
        <Row between align="baseline">
          <Text variant="label">{label}</Text>
          {optional ? (
            <Text variant="caption" color="textSecondary" style={styles.fixed}>
              {t("ui.optional")}
            </Text>
          ) : null}
        </Row>
      ) : null}
      {children}
      {error || warning || hint || aside ? (
        <Row gap="xs" align="flex-start">
          {error ? (
            <Icon name="alert-circle" size={16} color="errorText" style={styles.mark} />
          ) : null}
          {error ? (
            <Text
              role="alert"
              aria-live="polite"
              variant="small"
              color="errorText"
              style={styles.note}
            >
              {error}
            </Text>
          ) : (
            <Text
              variant="caption"
              color={warning ? "warningText" : "textSecondary"}
              style={styles.note}
            >
              {warning ?? hint}
            </Text>
          )}
          {aside}
        </Row>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  wrong: { borderColor: colors.errorText, boxShadow: `0 0 0 1px ${colors.errorText}` },
  off: { backgroundColor: colors.fill, borderColor: colors.border },
  fixed: { flexShrink: 0 },
  mark: { marginTop: 2 },
  note: { flex: 1 },
});
