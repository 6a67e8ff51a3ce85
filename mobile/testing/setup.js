import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import Toast from "react-native-toast-message";

import { forgetTokens } from "../api/client";
import { setOnline } from "../store/connection";
import { endSession } from "../store/session";
import { useSettings } from "../store/settings";

// Modules are compiled when first drawn, which on a cold cache can happen during a wait.
configure({ asyncUtilTimeout: 40_000 });

// These redraw on timers of their own, which no test can wrap in act().
const SELF_TIMED = ["VirtualizedList", "BottomTabView"];
const logError = console.error;
console.error = (message, ...details) => {
  if (SELF_TIMED.includes(details[0]) && String(message).includes("not wrapped in act")) return;
  logError(message, ...details);
};

beforeEach(async () => {
  await Promise.all([endSession(), forgetTokens()]);
  useSettings.setState(useSettings.getInitialState());
  await AsyncStorage.clear();
  setOnline(true);
  Toast.show.mockClear();
});
