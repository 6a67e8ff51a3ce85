import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useEntered } from "../../hooks/useEntered";
import { useKeyboardShown } from "../../hooks/useKeyboardShown";
import { colors, MAX_WIDTH, radius, space } from "../../theme";
import IconButton from "../buttons/IconButton";
import ToastHost from "../feedback/ToastHost";
import { FadeIn } from "../layout/motion";
import Row from "../layout/Row";
import Stack from "../layout/Stack";
import Text from "../display/Text";

export default function BottomSheet({ visible, ...sheet }) {
  return visible ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({ onClose, title, children, footer, scroll = true, testID }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const entered = useEntered();
  // Above a small phone's keyboard every point counts, and the home bar is under it.
  const typing = useKeyboardShown();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* Android draws edge to edge and no longer resizes the window, so both systems pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.holder, { paddingTop: insets.top + (typing ? 0 : space.xxl) }]}
      >
        {entered && (
          <FadeIn
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: typing ? 0 : insets.bottom }]}
            testID={testID}
          >
            <Row style={styles.header}>
              <Text variant="heading" style={styles.fill}>
                {title}
              </Text>
              <IconButton
                icon="close"
                label={t("ui.close")}
                color="textSecondary"
                onPress={onClose}
              />
            </Row>
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.body, styles.shrink]}>{children}</View>
            )}
            {footer ? (
              <Stack gap="sm" style={styles.footer}>
                {footer}
              </Stack>
            ) : null}
          </FadeIn>
        )}
      </KeyboardAvoidingView>
      {/* Last in order, so that focus enters the sheet and not the backdrop. */}
      <FadeIn rise={false} style={styles.backdrop}>
        {entered && <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />}
      </FadeIn>
      {entered && (
        <View style={styles.toasts}>
          <ToastHost />
        </View>
      )}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.overlay },
  toasts: { position: "absolute", inset: 0, zIndex: 2, pointerEvents: "box-none" },
  holder: { flex: 1, zIndex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_WIDTH,
    alignSelf: "center",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingTop: space.md, paddingLeft: space.page, paddingRight: space.sm },
  body: {
    gap: space.lg,
    paddingTop: space.xs,
    paddingHorizontal: space.page,
    paddingBottom: space.xl,
  },
  footer: { paddingHorizontal: space.page, paddingBottom: space.md },
});
