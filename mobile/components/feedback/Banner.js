import { StyleSheet, View } from "react-native";
import { radius, space, tones, TOUCH } from "../../theme";
import Icon from "../art/Icon";
import Stack from "../layout/Stack";
import Text from "../display/Text";
import Touchable from "../buttons/Touchable";

const ICONS = {
  neutral: "information-circle",
  info: "information-circle",
  success: "checkmark-circle",
  warning: "alert-circle",
  error: "alert-circle",
};

export default function Banner({
  tone = "warning",
  icon = ICONS[tone],
  title,
  message,
  onPress,
  children,
  style,
  ...props
}) {
  const { soft, border, text } = tones[tone];
  const Holder = onPress ? Touchable : View;
  const behaviour = onPress ? { onPress } : { role: tone === "error" ? "alert" : undefined };
  return (
    <Holder
      aria-live={tone === "error" ? "assertive" : undefined}
      style={[styles.banner, { backgroundColor: soft, borderColor: border }, style]}
      {...behaviour}
      {...props}
    >
      <Icon name={icon} color={text} style={!onPress && styles.top} />
      <Stack gap={2} flex>
        {title ? (
          <Text variant="label" color={text}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" color={text}>
            {message}
          </Text>
        ) : null}
        {children ? (
          <Stack gap="sm" style={styles.extra}>
            {children}
          </Stack>
        ) : null}
      </Stack>
      {onPress ? <Icon name="chevron-forward" size={18} color={text} /> : null}
    </Holder>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: TOUCH,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  top: { alignSelf: "flex-start" },
  extra: { marginTop: space.xs },
});
