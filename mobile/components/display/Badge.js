import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../theme";
import Text from "./Text";

export default function Badge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" weight="bold" color="onDark" maxFontSizeMultiplier={1.2}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.errorText,
  },
});
