import { StyleSheet, View } from "react-native";
import { colors, radius, tones } from "../../theme";

export default function ProgressBar({
  value,
  max = 1,
  pending = 0,
  label,
  tone = "success",
  height = 8,
  style,
  testID,
}) {
  const percent = (amount) => (max > 0 ? Math.min(100, Math.max(0, (100 * amount) / max)) : 0);
  const bar = (amount, backgroundColor) => (
    <View style={[styles.bar, { width: `${percent(amount)}%`, backgroundColor }]} />
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? `${Math.floor(percent(value))}%`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent(value))}
      style={[styles.track, { height }, style]}
      testID={testID}
    >
      {pending > 0 ? bar(value + pending, tones[tone].border) : null}
      {bar(value, tones[tone].solid)}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: "hidden", borderRadius: radius.round, backgroundColor: colors.border },
  bar: { position: "absolute", top: 0, bottom: 0, left: 0, borderRadius: radius.round },
});
