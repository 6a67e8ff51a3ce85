// The same motion in CSS, which keeps Reanimated out of the browser's download.
import { Pressable, StyleSheet, View } from "react-native";

const reducedMotion = window.matchMedia("(prefers-reduced-motion: reduce)");

export function FadeIn({ rise = true, style, ...props }) {
  const entrance = [styles.entrance, rise ? styles.rise : styles.fade];
  return <View style={[style, !reducedMotion.matches && entrance]} {...props} />;
}

export function PressScale({ style, ...props }) {
  return (
    <Pressable
      style={({ pressed }) => [style, styles.spring, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  entrance: {
    animationDuration: "220ms",
    animationFillMode: "backwards",
    animationTimingFunction: "ease-out",
  },
  fade: { animationKeyframes: [{ from: { opacity: 0 } }] },
  rise: { animationKeyframes: [{ from: { opacity: 0, transform: "translateY(12px)" } }] },
  spring: { transitionProperty: "transform, opacity", transitionDuration: "120ms" },
  pressed: { opacity: 0.88, transform: "scale(0.98)" },
});
