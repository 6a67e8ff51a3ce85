import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "../../theme";
import IconButton from "../buttons/IconButton";
import Text from "../display/Text";

export default function ScreenHeader({ title, back, right }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, back ? styles.withBack : styles.root]}>
      {back && (
        <IconButton icon="chevron-back" label={t("ui.back")} onPress={() => navigation.goBack()} />
      )}
      <Text variant={back ? "heading" : "title"} numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: space.xs, minHeight: 56 },
  withBack: { paddingHorizontal: space.sm },
  root: { paddingLeft: space.page, paddingRight: space.sm, paddingTop: space.sm },
  title: { flex: 1 },
});
