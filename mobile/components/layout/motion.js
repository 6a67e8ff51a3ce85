// All of the app's motion. Reanimated skips it when the phone is set to reduce motion.
import { useEffect } from "react";
import { Pressable } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { damping: 18, stiffness: 320, mass: 0.6 };

export function FadeIn({ rise = true, style, ...props }) {
  const shown = useSharedValue(0);
  useEffect(() => {
    shown.set(withTiming(1, { duration: 220 }));
  }, [shown]);
  const entrance = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: rise ? 12 * (1 - shown.get()) : 0 }],
  }));
  return <Animated.View style={[style, entrance]} {...props} />;
}

export function PressScale({ style, ...props }) {
  const pressed = useSharedValue(0);
  const spring = useAnimatedStyle(() => ({
    opacity: 1 - 0.12 * pressed.get(),
    transform: [{ scale: 1 - 0.02 * pressed.get() }],
  }));
  return (
    <AnimatedPressable
      onPressIn={() => pressed.set(withSpring(1, SPRING))}
      onPressOut={() => pressed.set(withSpring(0, SPRING))}
      style={[style, spring]}
      {...props}
    />
  );
}
