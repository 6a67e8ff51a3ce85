import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useOnline } from "../../hooks/useOnline";
import { colors, space } from "../../theme";
import Icon from "../art/Icon";
import Text from "../display/Text";

export default function OfflineBanner() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View accessible role="alert" style={styles.strip}>
      <Icon name="cloud-offline-outline" size={18} color="warningText" />
      <Text variant="label" color="warningText" style={styles.text}>
        {t("common.offline")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.page,
    paddingVertical: space.sm,
    backgroundColor: colors.warningSoft,
  },
  text: { flex: 1 },
});
