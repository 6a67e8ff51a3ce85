import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import { PlaceContext } from "../components/pages/screenContexts";
import TabBar from "../components/tabs/TabBar";
import HomeScreen from "../screens/groups/HomeScreen";
import { lazyScreen } from "./lazyScreen";
import ScreenBoundary from "./ScreenBoundary";

const Tab = createBottomTabNavigator();
const OVER_TABS = { overTabs: true };

const TABS = [
  {
    name: "Home",
    title: "common.tabs.home",
    icons: ["home", "home-outline"],
    component: HomeScreen,
  },
  {
    name: "Shop",
    title: "common.tabs.shop",
    icons: ["storefront", "storefront-outline"],
    component: lazyScreen(() => import("../screens/shop/ShopScreen")),
  },
  {
    name: "Orders",
    title: "common.tabs.orders",
    icons: ["receipt", "receipt-outline"],
    component: lazyScreen(() => import("../screens/shop/OrdersScreen")),
  },
  {
    name: "Profile",
    title: "common.tabs.profile",
    icons: ["person", "person-outline"],
    component: lazyScreen(() => import("../screens/profile/ProfileScreen")),
  },
];

export default function TabNavigator() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <PlaceContext value={OVER_TABS}>
          <ScreenBoundary>{children}</ScreenBoundary>
        </PlaceContext>
      )}
    >
      {TABS.map(({ name, title, icons, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(title), icons }}
        />
      ))}
    </Tab.Navigator>
  );
}
