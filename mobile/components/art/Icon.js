import { StyleSheet, Text } from "react-native";
import glyphs from "../../assets/icons.json";
import { colorOf } from "../../theme";
import { ICON_FONT } from "../../utils/fonts";

/** An Ionicons glyph. After using a new name, run `node scripts/assets.js icons`. */
export default function Icon({ name, size = 20, color = "text", style }) {
  const look = { fontSize: size, lineHeight: size, width: size, color: colorOf(color) };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, look, style]}>
      {name in glyphs ? String.fromCodePoint(glyphs[name]) : ""}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: ICON_FONT, includeFontPadding: false, userSelect: "none" },
});
