import { StyleSheet } from "react-native";
import { radius, space } from "../../theme";
import AnimalArt from "../art/AnimalArt";
import Button from "../buttons/Button";
import IconTile from "../art/IconTile";
import { FadeIn } from "../layout/motion";
import Stack from "../layout/Stack";
import Text from "../display/Text";

export default function EmptyState({
  icon = "file-tray-outline",
  tone,
  animal,
  art,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  style,
  ...props
}) {
  const picture = animal ? (
    <AnimalArt animal={animal} size={148} radius={40} />
  ) : (
    <IconTile icon={icon} tone={tone} size={72} style={styles.round} />
  );
  return (
    <FadeIn style={[styles.state, style]} {...props}>
      {art ?? picture}
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="small" color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {actionLabel ? (
        <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
      ) : null}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xl,
    paddingVertical: space.xxl,
    paddingHorizontal: space.md,
  },
  round: { borderRadius: radius.round },
  words: { maxWidth: 320 },
  action: { minWidth: 180 },
});
