import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import PillTabBar from "../../components/tabs/PillTabBar";
import ScreenFrame from "../../components/pages/ScreenFrame";
import CategoryScreen from "./CategoryScreen";

const Tab = createBottomTabNavigator();

const CATEGORIES = { Livestock: "livestock", Processed: "processed" };

export default function ShopScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t("common.tabs.shop")}>
      <Tab.Navigator
        tabBar={(props) => <PillTabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: "top" }}
      >
        {Object.entries(CATEGORIES).map(([name, category]) => (
          <Tab.Screen key={name} name={name} options={{ title: t(`shop.category.${category}`) }}>
            {({ navigation }) => <CategoryScreen category={category} navigation={navigation} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </ScreenFrame>
  );
}
