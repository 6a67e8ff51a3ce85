import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import AnimalArt from "../../components/art/AnimalArt";
import Row from "../../components/layout/Row";
import Text from "../../components/display/Text";
import { colors, radius, space } from "../../theme";

export default function Hero() {
  const { t } = useTranslation();
  return (
    <LinearGradient colors={[colors.primarySoft, colors.page]} style={styles.hero}>
      <Row gap={0} align="flex-end" justify="center">
        <AnimalArt animal="goat" size={64} tile={false} />
        <AnimalArt animal="ox" size={120} tile={false} />
        <AnimalArt animal="sheep" size={64} tile={false} />
      </Row>
      <Text variant="title" align="center">
        {t("auth.headline")}
      </Text>
      <Text variant="small" color="textSecondary" align="center">
        {t("auth.pitch")}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.sm, padding: space.lg, borderRadius: radius.sheet },
});
