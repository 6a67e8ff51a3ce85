import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import Toast from "react-native-toast-message";

import { forgetTokens } from "../api/client";
import { setOnline } from "../store/connection";
import { endSession } from "../store/session";
import { useSettings } from "../store/settings";

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  await Promise.all([endSession(), forgetTokens()]);
  useSettings.setState(useSettings.getInitialState());
  await AsyncStorage.clear();
  setOnline(true);
  Toast.show.mockClear();
});
