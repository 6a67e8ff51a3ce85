import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { watchConnection } from "./api/reachability";
import { speakChosenLanguage } from "./locales";
import AppNavigator from "./navigation/AppNavigator";
import AuthNavigator from "./navigation/AuthNavigator";
import { isAtRest } from "./navigation/navigationRef";
import { findPlace, watchPlace } from "./navigation/resume";
import { restoreSession, useSession } from "./store/session";
import { useSettings } from "./store/settings";
import { colors, MAX_WIDTH } from "./theme";
import { useAppFonts } from "./utils/fonts";
import { watchUpdates } from "./utils/installation";
import { hideLaunchScreen } from "./utils/launchScreen";

/** Storage that cannot be read leaves the app as if newly installed. */
async function restore() {
  await Promise.allSettled([useSettings.persist.rehydrate(), restoreSession()]);
  await Promise.allSettled([speakChosenLanguage(), findPlace()]);
}

// The fonts are asked for only here, so that in a browser they do not hold up the language's words.
function Screens() {
  const fontsReady = useAppFonts();
  const signedIn = useSession(({ user }) => Boolean(user));
  const named = useSession(({ user }) => Boolean(user?.displayName));
  if (!fontsReady) return null;
  if (named) return <AppNavigator onReady={hideLaunchScreen} />;
  return <AuthNavigator signedIn={signedIn} onReady={hideLaunchScreen} />;
}

export default function App() {
  const [restored, setRestored] = useState(false);

  useEffect(watchConnection, []);
  useEffect(watchPlace, []);
  useEffect(() => watchUpdates(isAtRest), []);
  useEffect(() => {
    restore().then(() => setRestored(true));
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.window}>
      <StatusBar style="dark" />
      <View style={styles.column}>{restored && <Screens />}</View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: colors.fill },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_WIDTH,
    alignSelf: "center",
    backgroundColor: colors.page,
  },
});
