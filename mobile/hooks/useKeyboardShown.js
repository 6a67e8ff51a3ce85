import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

// The same events that move a KeyboardAvoidingView. Android tells only afterwards.
const WHEN = Platform.OS === "ios" ? "Will" : "Did";

export function useKeyboardShown() {
  const [shown, setShown] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setShown(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return shown;
}
