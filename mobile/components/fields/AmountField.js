import { StyleSheet } from "react-native";
import { useFormat } from "../../utils/format";
import Chips from "../buttons/Chips";
import Field from "./Field";
import Stack from "../layout/Stack";

/** Holds the amount as the text that was typed; the form parses it, so nothing is rewritten. */
export default function AmountField({ value, onChangeText, quick, unit, style, ...props }) {
  const format = useFormat();
  return (
    <Stack gap="sm" style={style}>
      <Field
        value={value}
        onChangeText={onChangeText}
        keypad="decimal"
        placeholder="0.00"
        suffix={unit ?? format.currency}
        weight="bold"
        maxFontSizeMultiplier={1.2}
        inputStyle={styles.amount}
        {...props}
      />
      {quick?.length ? <Chips options={quick} value={value} onChange={onChangeText} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  amount: { minHeight: 64, fontSize: 28 },
});
