import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import Toast from "react-native-toast-message";

import { forgetTokens } from "../api/client";
import { setOnline } from "../store/connection";
import { endSession } from "../store/session";
import { useSettings } from "../store/settings";

// Modules are compiled when first drawn, which on a cold cache can happen during a wait.
configure({ asyncUtilTimeout: 40_000 });

// A list redraws on a timer of its own, which no test can wrap in act().
const logError = console.error;
console.error = (message, ...details) => {
  if (details[0] === "VirtualizedList" && String(message).includes("not wrapped in act")) return;
  logError(message, ...details);
};

beforeEach(async () => {
  await Promise.all([endSession(), forgetTokens()]);
  useSettings.setState(useSettings.getInitialState());
  await AsyncStorage.clear();
  setOnline(true);
  Toast.show.mockClear();
});
