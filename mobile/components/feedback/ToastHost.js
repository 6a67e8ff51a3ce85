import { useEffect } from "react";
import { Easing } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { carryToast } from "../../utils/toast";
import { toastConfig } from "./toastConfig";

const CONFIGS = { wide: toastConfig({}), besideBack: toastConfig({ besideBack: true }) };
// The library's own spring overshoots, onto the screen's first line.
const SLIDE = { type: "timing", duration: 200, easing: Easing.out(Easing.cubic) };

/**
 * Toasts take the place of a screen's title, so that they cover none of its content. A sheet lies
 * over everything, and so has a host of its own, which hands its toast down when it closes.
 */
export default function ToastHost({ besideBack }) {
  const insets = useSafeAreaInsets();
  useEffect(carryToast, []);
  const config = besideBack ? CONFIGS.besideBack : CONFIGS.wide;
  return <Toast config={config} topOffset={insets.top} animationConfig={SLIDE} />;
}
