import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Row from "../../components/layout/Row";
import Text from "../../components/display/Text";
import { colors, gradients, radius, space } from "../../theme";

export default function CodeCard({ code, caption }) {
  const { t } = useTranslation();
  const digits = [...code];
  return (
    <LinearGradient colors={gradients.money} style={styles.card}>
      <Text variant="label" color="onDark" align="center">
        {caption}
      </Text>
      <Row
        accessible
        role="img"
        aria-label={t("fulfilment.codeSpoken", { digits: digits.join(" ") })}
        gap={6}
        testID="handover-code"
      >
        {digits.map((digit, index) => (
          <View key={index} style={[styles.cell, index === 3 && styles.secondHalf]}>
            <Text variant="figure" color="onDark" maxFontSizeMultiplier={1.2}>
              {digit}
            </Text>
          </View>
        ))}
      </Row>
      <Text variant="small" color="onDarkSecondary" align="center">
        {t("fulfilment.codeHint")}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.slate,
  },
  cell: {
    flex: 1,
    alignItems: "center",
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.onDarkFill,
  },
  secondHalf: { marginLeft: space.sm },
});
