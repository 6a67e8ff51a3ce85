import { StyleSheet, View } from "react-native";
import { colors, MAX_WIDTH, radius, shadow, space } from "../../theme";
import IconTile from "../art/IconTile";
import Stack from "../layout/Stack";
import Text from "../display/Text";
import Touchable from "../buttons/Touchable";

function toast(tone, icon) {
  return function Toast({ text1, text2, onPress, isVisible }) {
    // The library keeps the last toast mounted off screen, where a screen reader would find it.
    return (
      <View role="alert" aria-live="polite" aria-hidden={!isVisible} style={styles.holder}>
        {text1 ? (
          <Touchable onPress={onPress} disabled={!isVisible} style={styles.toast}>
            <IconTile icon={icon} tone={tone} size={36} />
            <Stack gap={0} flex>
              <Text variant="label">{text1}</Text>
              {text2 ? (
                <Text variant="small" color="textSecondary" numberOfLines={2}>
                  {text2}
                </Text>
              ) : null}
            </Stack>
          </Touchable>
        ) : null}
      </View>
    );
  };
}

export default {
  success: toast("success", "checkmark-circle"),
  error: toast("error", "alert-circle"),
  info: toast("info", "notifications"),
};

const styles = StyleSheet.create({
  holder: { width: "100%", maxWidth: MAX_WIDTH, paddingHorizontal: space.md },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadow.raised,
  },
});
