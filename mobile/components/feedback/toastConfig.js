import { StyleSheet, View } from "react-native";
import { MAX_WIDTH, radius, shadow, space, tones, TOUCH } from "../../theme";
import Icon from "../art/Icon";
import Touchable from "../buttons/Touchable";
import Text from "../display/Text";

function toast(tone, icon, { besideBack }) {
  const look = { backgroundColor: tones[tone].soft, borderColor: tones[tone].border };
  return function Toast({ text1, text2, onPress, isVisible }) {
    // The library keeps the last toast mounted off screen, where a screen reader would find it.
    return (
      <View
        role="alert"
        aria-live="polite"
        aria-hidden={!isVisible}
        style={[styles.holder, besideBack && styles.besideBack]}
      >
        {text1 ? (
          <Touchable onPress={onPress} disabled={!isVisible} style={[styles.toast, look]}>
            <Icon name={icon} size={20} color={tones[tone].text} />
            <View style={styles.words}>
              <Text variant="label" style={styles.title}>
                {text1}
              </Text>
              {text2 ? (
                <Text variant="caption" numberOfLines={2} style={styles.message}>
                  {text2}
                </Text>
              ) : null}
            </View>
          </Touchable>
        ) : null}
      </View>
    );
  };
}

export const toastConfig = (place) => ({
  success: toast("success", "checkmark-circle", place),
  error: toast("error", "alert-circle", place),
  info: toast("info", "notifications", place),
});

const styles = StyleSheet.create({
  holder: {
    width: "100%",
    maxWidth: MAX_WIDTH,
    paddingTop: 2,
    paddingHorizontal: space.sm,
    pointerEvents: "box-none",
  },
  besideBack: { paddingLeft: space.sm + TOUCH },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: 54,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    ...shadow.card,
  },
  words: { flex: 1 },
  // Three lines fit above a screen's content.
  title: { lineHeight: 18 },
  message: { lineHeight: 16 },
});
