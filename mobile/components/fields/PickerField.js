import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { space } from "../../theme";
import BottomSheet from "../sheets/BottomSheet";
import Chip from "../buttons/Chip";
import FieldFrame, { boxStyle } from "./FieldFrame";
import Icon from "../art/Icon";
import Text from "../display/Text";
import Touchable from "../buttons/Touchable";

/** A field whose value is chosen in a sheet. `children` is given the function that closes it. */
export default function PickerField({
  label,
  text,
  placeholder,
  icon,
  left,
  compact,
  optional,
  hint,
  error,
  disabled,
  children,
  style,
  testID,
}) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const shown = text || placeholder;
  const control = {
    "aria-label": label ? `${label}: ${shown}` : shown,
    disabled,
    testID,
    onPress() {
      Keyboard.dismiss();
      setOpen(true);
    },
  };

  return (
    <>
      {compact ? (
        <Chip label={shown} icon={icon} endIcon="chevron-down" style={style} {...control} />
      ) : (
        <FieldFrame label={label} optional={optional} hint={hint} error={error} style={style}>
          <Touchable style={[boxStyle({ error, disabled }), styles.box]} {...control}>
            {left}
            {icon ? <Icon name={icon} color="textSecondary" /> : null}
            <Text color={text ? "text" : "textMuted"} style={styles.value}>
              {shown}
            </Text>
            <Icon name="chevron-down" size={18} color="textSecondary" />
          </Touchable>
        </FieldFrame>
      )}
      <BottomSheet visible={open} onClose={close} title={label ?? placeholder}>
        {open ? children(close) : null}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: space.sm },
  value: { flex: 1 },
});
