// All of the app's motion. It is skipped when the phone is set to reduce motion.
import { Pressable } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { damping: 18, stiffness: 320, mass: 0.6 };

// An animation can be dropped or halted when the app is put away. So the view's own style is its
// final one, and even the first frame can be read.
const entrance = (from) => ({
  animationName: { from: { opacity: 0.6, ...from } },
  animationDuration: 220,
  animationTimingFunction: "ease-out",
});
const FADE = entrance();
const RISE = entrance({ transform: [{ translateY: 12 }] });

export function FadeIn({ rise = true, style, ...props }) {
  const still = useReducedMotion();
  return <Animated.View style={[style, !still && (rise ? RISE : FADE)]} {...props} />;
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
