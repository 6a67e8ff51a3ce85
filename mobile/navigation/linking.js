import { Linking } from "react-native";

import { API_URL } from "../api/address";
import { ROUTES } from "./routes";

// The link that a phone is yet to open. It waits here through sign-in, and is used once.
let waitingLink = null;
let navigatorListening = false;

/** Keeps links that arrive while nobody is signed in. Returns the function that stops it. */
export function holdLinks() {
  waitingLink = Linking.getInitialURL();
  const subscription = Linking.addEventListener("url", ({ url }) => {
    if (!navigatorListening) waitingLink = url;
  });
  return () => subscription?.remove();
}

export const linking = {
  prefixes: ["kircha://", API_URL].filter(Boolean),
  config: {
    // Puts the tabs under a linked screen, so that Back leads Home.
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Home: { path: "app", screens: { MyGroups: "", Discover: "discover" } },
          Shop: { path: "app/shop", screens: { Livestock: "", Processed: "processed" } },
          Orders: "app/orders",
          Profile: "app/profile",
        },
      },
      ...Object.fromEntries(
        ROUTES.map(({ name, path, screens }) => [
          name,
          { path: `app/${path}`, ...(screens && { screens }) },
        ]),
      ),
    },
  },
  // A browser keeps the link in its address bar, and React Navigation calls neither of these there.
  getInitialURL: () => waitingLink,
  subscribe(listener) {
    waitingLink = null;
    navigatorListening = true;
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => {
      navigatorListening = false;
      subscription?.remove();
    };
  },
};
