import { StyleSheet, TextInput } from "react-native";
import { colors, type } from "../../theme";
import { fontFor } from "../../utils/fonts";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false };
const KEYPADS = {
  text: {},
  decimal: { inputMode: "decimal" },
  number: { inputMode: "numeric" },
  phone: { inputMode: "tel", autoComplete: "tel" },
  email: { inputMode: "email", autoComplete: "email", ...VERBATIM },
};

/** The bare text input inside every field. Its field draws the outline and the focus ring. */
export default function Input({ value, keypad = "text", weight, style, ...props }) {
  const text = String(value ?? "");
  return (
    <TextInput
      value={text}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={2}
      style={[styles.input, { fontFamily: fontFor(text || props.placeholder, weight) }, style]}
      {...KEYPADS[keypad]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontSize: type.body.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
