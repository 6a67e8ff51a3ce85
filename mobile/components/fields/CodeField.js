import { plainLine } from "@kircha/rules";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../theme";
import FieldFrame, { boxStyle } from "./FieldFrame";
import Input from "./Input";
import Row from "../layout/Row";
import Text from "../display/Text";

const LENGTH = 6;
const CELLS = Array.from({ length: LENGTH }, (_, index) => index);
const WHOLE_CODE = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

/** What was put into `before` to give `text`. The caret is most likely at the end. */
function inserted(before, text) {
  for (let at = before.length; at >= 0; at -= 1) {
    const [head, tail] = [before.slice(0, at), before.slice(at)];
    if (text.startsWith(head) && text.endsWith(tail))
      return text.slice(at, text.length - tail.length);
  }
  return text;
}

/**
 * A pasted code replaces what was there. A pasted message may hold other numbers, so six digits
 * that stand alone win over the rest.
 */
function digitsOf(text, before) {
  const whole = WHOLE_CODE.exec(inserted(before, text)) ?? WHOLE_CODE.exec(text);
  return whole ? whole[1] + whole[2] : text.replace(/\D/g, "").slice(0, LENGTH);
}

/** Six drawn cells under one real input, so that pasting and autofill work as in any field. */
export default function CodeField({
  label,
  value = "",
  onChangeText,
  onComplete,
  hint,
  error,
  disabled,
  style,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  const activeCell = Math.min(value.length, LENGTH - 1);

  function change(text) {
    const code = digitsOf(plainLine(text), value);
    onChangeText(code);
    if (code.length === LENGTH && code !== value) onComplete?.(code);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View>
        <Row aria-hidden gap={6}>
          {CELLS.map((index) => (
            <View
              key={index}
              style={[
                boxStyle({ focused: focused && index === activeCell, error, disabled }),
                styles.cell,
              ]}
            >
              <Text variant="title" role={undefined} maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={change}
          keypad="number"
          autoComplete="one-time-code"
          // Not `caretHidden`, with which Android offers no Paste.
          cursorColor={colors.transparent}
          selectionColor={colors.transparent}
          readOnly={disabled}
          style={styles.input}
          {...props}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: 56, justifyContent: "center", paddingHorizontal: 0 },
  // Not fully transparent: iOS sends no touches to such a view, and so offers no Paste.
  input: { position: "absolute", inset: 0, width: "100%", opacity: 0.02, color: colors.card },
});
