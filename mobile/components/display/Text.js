import { Text as NativeText, StyleSheet } from "react-native";
import { colorOf, type } from "../../theme";
import { fontFor } from "../../utils/fonts";

const WEIGHTS = {
  figure: "bold",
  title: "bold",
  heading: "semibold",
  strong: "semibold",
  label: "semibold",
};
const HEADING_LEVELS = { title: 1, heading: 2 };

export default function Text({
  variant = "body",
  color = "text",
  weight = WEIGHTS[variant],
  align,
  style,
  children,
  ...props
}) {
  const level = "role" in props ? undefined : HEADING_LEVELS[variant];
  const look = {
    color: colorOf(color),
    fontFamily: fontFor(String(children), weight),
    textAlign: align,
  };
  return (
    <NativeText
      role={level && "heading"}
      aria-level={level}
      // On a phone, Text takes only the older name of `aria-live`.
      accessibilityLiveRegion={props["aria-live"]}
      maxFontSizeMultiplier={variant === "figure" ? 1.2 : 2}
      style={[styles.base, styles[variant], look, style]}
      {...props}
    >
      {children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  ...type,
  // Without flexShrink, text in a row runs off a phone's screen instead of wrapping.
  base: { flexShrink: 1, includeFontPadding: false },
});
