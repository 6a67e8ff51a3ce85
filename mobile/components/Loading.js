import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, space } from "../theme";
import Text from "./Text";

export default function Loading({ label, style, testID }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.loading, style]} testID={testID}>
      <ActivityIndicator aria-label={label ?? t("ui.loading")} size="large" color={colors.accent} />
      {label ? (
        <Text variant="small" color="textSecondary" align="center">
          {label}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    padding: space.xxl,
  },
});
