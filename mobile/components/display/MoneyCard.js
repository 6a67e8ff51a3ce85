import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { colors, gradients, radius, space, type } from "../../theme";
import Figures from "./Figures";
import Row from "../layout/Row";
import Stack from "../layout/Stack";
import Text from "./Text";

export default function MoneyCard({
  label,
  amount,
  caption,
  badge,
  figures,
  children,
  style,
  testID,
}) {
  // The unit is set smaller and said once, so that six-figure sums fit a narrow phone.
  const [, number = amount, unit] = /^(.*\d)(\s\D+)$/.exec(amount) ?? [];
  const items = figures
    ?.filter(Boolean)
    .map((item) => ({ ...item, value: String(item.value).replace(unit ?? "", "") }));
  return (
    <LinearGradient
      colors={gradients.money}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
      testID={testID}
    >
      <Stack gap="xs">
        <Row between>
          <Text variant="small" color="onDarkSecondary">
            {label}
          </Text>
          {badge}
        </Row>
        <Text variant="figure" color="onDark" style={styles.amount}>
          {number}
          {unit ? (
            <Text variant="strong" color="onDarkSecondary" style={styles.unit}>
              {unit}
            </Text>
          ) : null}
        </Text>
        {caption ? (
          <Text variant="small" color="onDarkSecondary">
            {caption}
          </Text>
        ) : null}
      </Stack>
      {items?.length ? <Figures items={items} onDark style={styles.figures} /> : null}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.slate,
  },
  amount: { letterSpacing: -0.6 },
  // A phone applies a nested line height to the whole line, so it must match the figure's.
  unit: { letterSpacing: 0, lineHeight: type.figure.lineHeight },
  figures: { borderTopWidth: 1, borderTopColor: colors.onDarkFill, paddingTop: space.lg },
});
