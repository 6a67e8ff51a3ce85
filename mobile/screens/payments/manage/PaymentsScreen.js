import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "../../../components/buttons/Button";
import Row from "../../../components/layout/Row";
import ScreenFrame from "../../../components/pages/ScreenFrame";
import UnderlineTabs from "../../../components/tabs/UnderlineTabs";
import { useEntered } from "../../../hooks/useEntered";
import { space } from "../../../theme";
import DecidedTab from "../decide/DecidedTab";
import ExportButton from "../statement/ExportButton";
import MembersTab from "../collect/MembersTab";
import OpenSheet from "./OpenSheet";
import PendingTab from "../decide/PendingTab";
import RefundsTab from "../refund/RefundsTab";
import Totals from "./Totals";
import { useGroupLedger } from "./useGroupLedger";

const TABS = { pending: PendingTab, members: MembersTab, refunds: RefundsTab, decided: DecidedTab };
const NAMES = Object.keys(TABS);

export default function PaymentsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const resource = useGroupLedger(route.params.groupId);
  const [sheet, setSheet] = useState(null);
  const entered = useEntered();
  const ledger = resource.data;

  const badges = { pending: ledger?.pending.length, refunds: ledger?.refundsDue.length };
  const mostUrgent = !badges.pending && badges.refunds ? "refunds" : "pending";
  const tab = NAMES.find((name) => name === route.params.tab) ?? mostUrgent;
  const Tab = TABS[tab];
  const showTab = (name) => navigation.setParams({ tab: name });

  function open(next) {
    // Once work has begun on a tab, finishing it must not switch to another.
    showTab(tab);
    setSheet(next);
  }

  const top = entered && ledger && (
    <>
      <Totals ledger={ledger} />
      <UnderlineTabs
        style={styles.tabs}
        value={tab}
        onChange={showTab}
        options={NAMES.map((value) => ({
          value,
          label: t(`ledger.tabs.${value}`),
          badge: badges[value],
        }))}
      />
    </>
  );

  const tools = ledger && (
    <Row gap={0}>
      <Button
        compact
        variant="quiet"
        icon="chatbubbles"
        label={t("ledger.match")}
        onPress={() => navigation.navigate("MatchMessages", { groupId: ledger.group.id })}
      />
      <ExportButton group={ledger.group} />
    </Row>
  );

  return (
    <ScreenFrame title={t("ledger.title")} top={top} headerRight={tools}>
      <Tab resource={resource} onOpen={open} onTab={showTab} />
      <OpenSheet ledger={ledger} sheet={sheet} onChange={setSheet} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // Edge to edge, so that four tabs with badges fit and the list slides under their rule.
  tabs: { marginHorizontal: -space.page, marginTop: -space.sm, marginBottom: -space.sm },
});
