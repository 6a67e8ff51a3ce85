import { Pressable, StyleSheet } from "react-native";

/** A control that dims while pressed. Cheaper than the spring, for rows, chips and cells. */
export default function Touchable({ role = "button", style, ...props }) {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
