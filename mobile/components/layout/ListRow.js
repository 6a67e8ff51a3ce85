import { StyleSheet, View } from "react-native";
import { space, TOUCH } from "../../theme";
import Icon from "../art/Icon";
import IconTile from "../art/IconTile";
import Stack from "./Stack";
import Text from "../display/Text";
import Touchable from "../buttons/Touchable";

export default function ListRow({
  icon,
  initials,
  tone,
  left,
  title,
  subtitle,
  value,
  valueColor,
  badge,
  right,
  onPress,
  disabled,
  selected,
  chevron = true,
  style,
  ...props
}) {
  const isChoice = selected !== undefined;
  const Holder = onPress ? Touchable : View;
  const control = onPress && {
    onPress,
    disabled,
    role: isChoice ? "radio" : "button",
    "aria-checked": selected,
  };
  return (
    <Holder style={[styles.row, disabled && styles.disabled, style]} {...control} {...props}>
      {left}
      {icon || initials ? <IconTile icon={icon} initials={initials} tone={tone} /> : null}
      <Stack gap={2} flex>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {value || value === 0 || badge ? (
        <Stack gap="xs" align="flex-end" style={styles.trailing}>
          {value || value === 0 ? (
            <Text variant="label" weight="bold" color={valueColor} align="right">
              {value}
            </Text>
          ) : null}
          {badge}
        </Stack>
      ) : null}
      {right}
      {isChoice ? (
        <Icon
          name={selected ? "checkmark-circle" : "ellipse-outline"}
          size={24}
          color={selected ? "primary" : "borderStrong"}
        />
      ) : null}
      {chevron && onPress && !isChoice ? (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      ) : null}
    </Holder>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, minHeight: TOUCH },
  trailing: { maxWidth: "48%" },
  disabled: { opacity: 0.5 },
});
