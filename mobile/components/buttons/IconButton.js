import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radius, TOUCH } from "../../theme";
import Badge from "../display/Badge";
import Icon from "../art/Icon";
import Touchable from "./Touchable";

export default function IconButton({
  icon,
  label,
  badge,
  variant = "plain",
  color = "text",
  disabled,
  style,
  ...props
}) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={badge ? t("ui.withCount", { label, number: badge }) : label}
      disabled={disabled}
      style={[styles.button, variant === "filled" && styles.filled, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={disabled ? "borderStrong" : color} />
      <Badge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  filled: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  badge: { position: "absolute", top: 0, right: 0 },
});
