import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import CodeScreen from "../screens/auth/CodeScreen";
import SignInScreen from "../screens/auth/SignInScreen";
import WelcomeScreen from "../screens/auth/WelcomeScreen";
import { awaitedContact } from "../store/settings";
import { navigationTheme } from "../theme";
import StackPlace from "./StackPlace";
import { withToasts } from "./withToasts";

const Stack = createNativeStackNavigator();

// A cheap phone may kill the app while its owner is reading the code in another one.
function resumedState() {
  const contact = awaitedContact();
  if (contact)
    return { index: 1, routes: [{ name: "SignIn" }, { name: "Code", params: { contact } }] };
}

/** Sign-in has no addresses of its own, so that the link that led here opens after it. */
export default function AuthNavigator({ signedIn, onReady }) {
  const { t } = useTranslation();
  const [initialState] = useState(resumedState);
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      onReady={onReady}
      documentTitle={{ formatter: () => t("common.appName") }}
    >
      <Stack.Navigator layout={withToasts} screenOptions={{ headerShown: false }}>
        {signedIn ? (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen
              name="Code"
              component={CodeScreen}
              layout={({ children }) => (
                <StackPlace title={t("auth.codeTitle")}>{children}</StackPlace>
              )}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
