import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useLiveUpdates } from "../screens/notices/useLiveUpdates";
import { useOnline } from "../hooks/useOnline";
import { navigationTheme } from "../theme";
import { install } from "../utils/installation";
import { lazyScreen, prefetchScreens } from "./lazyScreen";
import { linking } from "./linking";
import { navigationRef } from "./navigationRef";
import { placeReached, resumedState } from "./resume";
import { ROUTES } from "./routes";
import StackPlace from "./StackPlace";
import TabNavigator from "./TabNavigator";
import { useBackgroundWork } from "./useBackgroundWork";
import { withToasts } from "./withToasts";

const Stack = createNativeStackNavigator();
const SCREENS = ROUTES.map((route) => ({ ...route, component: lazyScreen(route.load) }));

// Long enough for the first screen to have the connection to itself.
const PREFETCH_DELAY_MS = 1000;

export default function AppNavigator({ onReady }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [initialState] = useState(resumedState);
  useLiveUpdates();
  useBackgroundWork();

  useEffect(() => {
    if (!online) return;
    const timer = setTimeout(() => prefetchScreens().then(install), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [online]);

  const formatter = (options) => [options?.title, t("common.appName")].filter(Boolean).join(" · ");

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={initialState}
      onReady={() => {
        placeReached();
        onReady();
      }}
      theme={navigationTheme}
      documentTitle={{ formatter }}
    >
      <Stack.Navigator layout={withToasts} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {SCREENS.map(({ name, title, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: t(title) }}
            layout={({ route, children }) => (
              // A link to another group reuses the open screen, whose state must not carry over.
              <StackPlace key={subjectOf(route)} title={t(title)}>
                {children}
              </StackPlace>
            )}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const subjectOf = ({ params = {} }) =>
  Object.keys(params)
    .filter((name) => name.endsWith("Id"))
    .map((name) => params[name])
    .join();
