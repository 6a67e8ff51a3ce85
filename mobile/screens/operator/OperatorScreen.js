import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import ScreenFrame from "../../components/pages/ScreenFrame";
import UnderlineTabs from "../../components/tabs/UnderlineTabs";
import { space } from "../../theme";
import CatalogTab from "./CatalogTab";
import GroupsTab from "./GroupsTab";
import OperatorOnly from "./OperatorOnly";
import QueueTab from "./QueueTab";
import ReferencesTab from "./ReferencesTab";
import SetupTab from "./SetupTab";

const TABS = {
  orders: QueueTab,
  catalog: CatalogTab,
  setup: SetupTab,
  groups: GroupsTab,
  references: ReferencesTab,
};
const NAMES = Object.keys(TABS);

export default function OperatorScreen({ route, navigation }) {
  const { t } = useTranslation();
  const tab = NAMES.find((name) => name === route.params?.tab) ?? "orders";
  const Tab = TABS[tab];
  const tabs = (
    <UnderlineTabs
      options={NAMES.map((name) => ({ value: name, label: t(`operator.tab.${name}`) }))}
      value={tab}
      style={styles.tabs}
      onChange={(name) => navigation.setParams({ tab: name })}
    />
  );
  return (
    <OperatorOnly>
      <ScreenFrame top={tabs}>
        <Tab navigation={navigation} />
      </ScreenFrame>
    </OperatorOnly>
  );
}

const styles = StyleSheet.create({
  // Five tabs need the whole width of a small phone.
  tabs: { marginHorizontal: -space.page },
});
