import { useEffect } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { carryToast } from "../../utils/toast";
import { toastConfig } from "./toastConfig";

const CONFIGS = { wide: toastConfig({}), besideBack: toastConfig({ besideBack: true }) };

/**
 * Toasts take the place of a screen's title, so that they cover none of its content. A sheet lies
 * over everything, and so has a host of its own, which hands its toast down when it closes.
 */
export default function ToastHost({ besideBack }) {
  const insets = useSafeAreaInsets();
  useEffect(carryToast, []);
  return <Toast config={besideBack ? CONFIGS.besideBack : CONFIGS.wide} topOffset={insets.top} />;
}
