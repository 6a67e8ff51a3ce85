import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import PillTabBar from "../../components/tabs/PillTabBar";
import ScreenFrame from "../../components/pages/ScreenFrame";
import DiscoverScreen from "./home/DiscoverScreen";
import HomeHeader from "./home/HomeHeader";
import MyGroupsScreen from "./home/MyGroupsScreen";

const Tab = createBottomTabNavigator();

export default function HomeScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame header={<HomeHeader />}>
      <Tab.Navigator
        tabBar={(props) => <PillTabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: "top" }}
      >
        <Tab.Screen
          name="MyGroups"
          component={MyGroupsScreen}
          options={{ title: t("groups.home.mine") }}
        />
        <Tab.Screen
          name="Discover"
          component={DiscoverScreen}
          options={{ title: t("groups.home.discover") }}
        />
      </Tab.Navigator>
    </ScreenFrame>
  );
}
