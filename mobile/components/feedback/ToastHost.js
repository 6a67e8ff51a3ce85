import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { space, TOUCH } from "../../theme";
import toastConfig from "./toastConfig";

// Under the header, so that Back stays in reach.
const CLEAR_OF_HEADER = TOUCH + space.md;

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + CLEAR_OF_HEADER} />;
}
