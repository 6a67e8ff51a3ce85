import { useContext } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, space } from "../../theme";
import OfflineBanner from "../feedback/OfflineBanner";
import OutboxBanner from "../feedback/OutboxBanner";
import { PlaceContext } from "./screenContexts";
import ScreenHeader from "./ScreenHeader";

const NESTED = { nested: true };

/**
 * What every screen has around its content: safe areas, header, offline banner and a footer that
 * stays above the keyboard. Inside another frame, as in a tab of Home, only the footer is drawn.
 */
export default function ScreenFrame({ title, header, headerRight, top, footer, children }) {
  const place = useContext(PlaceContext);
  const insets = useSafeAreaInsets();
  const content = (
    <PlaceContext value={NESTED}>
      {top ? <View style={styles.top}>{top}</View> : null}
      <View style={styles.fill}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </PlaceContext>
  );
  if (place.nested) return <View style={styles.page}>{content}</View>;

  const onStack = place.title !== undefined;
  const bottom = place.overTabs ? 0 : insets.bottom;
  const heading = title ?? place.title;
  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding too.
    // The room that is kept for the home bar goes under the keyboard.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      <View style={[styles.fill, { paddingTop: insets.top }]}>
        {header ??
          (heading ? <ScreenHeader title={heading} back={onStack} right={headerRight} /> : null)}
        <OfflineBanner />
        <OutboxBanner />
        {content}
      </View>
      {bottom > 0 && (
        <View testID="home-bar" style={[footer && styles.underFooter, { height: bottom }]} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  top: { paddingHorizontal: space.page, paddingVertical: space.sm, gap: space.md },
  footer: {
    paddingHorizontal: space.page,
    paddingVertical: space.md,
    gap: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  underFooter: { backgroundColor: colors.card },
});
