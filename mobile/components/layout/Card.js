import { StyleSheet, View } from "react-native";
import { colors, radius, shadow, space, spaceOf, tones } from "../../theme";
import { PressScale } from "./motion";

export default function Card({
  onPress,
  tone,
  selected,
  padded = true,
  gap = "md",
  style,
  ...props
}) {
  const look = [
    styles.card,
    { gap: spaceOf(gap) },
    padded && styles.padded,
    tone && { backgroundColor: tones[tone].soft, borderColor: tones[tone].border },
    selected && styles.selected,
    style,
  ];
  if (!onPress) return <View style={look} {...props} />;
  const role = selected === undefined ? "button" : "radio";
  return (
    <PressScale role={role} aria-checked={selected} onPress={onPress} style={look} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.fill,
    ...shadow.card,
  },
  padded: { padding: space.lg },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
});
