import { API_URL } from "../api/address";
import { waitingLink } from "../store/link";
import { ROUTES } from "./routes";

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
  // A browser keeps the link in its address bar, and React Navigation does not call this there.
  getInitialURL: waitingLink,
};
