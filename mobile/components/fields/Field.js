import { countLetters } from "@kircha/rules";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { space, type } from "../../theme";
import FieldFrame, { boxStyle } from "./FieldFrame";
import Icon from "../art/Icon";
import Input from "./Input";
import Text from "../display/Text";

function Field({
  label,
  value,
  hint,
  warning,
  error,
  optional,
  multiline,
  rows = 4,
  counter,
  suffix,
  icon,
  left,
  right,
  disabled,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  const length = counter ? countLetters(value ?? "") : 0;
  const count = counter ? (
    <Text variant="caption" color={length > counter ? "errorText" : "textSecondary"}>
      {`${length}/${counter}`}
    </Text>
  ) : null;
  const tall = [styles.multiline, { minHeight: rows * type.body.lineHeight + 2 * space.md }];

  return (
    <FieldFrame
      label={label}
      optional={optional}
      hint={hint}
      warning={warning}
      error={error}
      aside={count}
      style={style}
    >
      <View
        style={[boxStyle({ focused, error, disabled }), left && styles.left, right && styles.right]}
      >
        {left}
        {icon ? <Icon name={icon} color="textSecondary" /> : null}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || warning || hint || undefined}
          value={value}
          multiline={multiline}
          readOnly={disabled}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[multiline && tall, inputStyle]}
          {...props}
        />
        {suffix ? (
          <Text variant="label" color="textSecondary">
            {suffix}
          </Text>
        ) : null}
        {right}
      </View>
    </FieldFrame>
  );
}

export default memo(Field);

const styles = StyleSheet.create({
  multiline: {
    paddingVertical: space.md,
    lineHeight: type.body.lineHeight,
    textAlignVertical: "top",
  },
  left: { paddingLeft: space.xs },
  right: { paddingRight: space.xs },
});
