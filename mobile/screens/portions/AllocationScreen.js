import { useState } from "react";
import { useTranslation } from "react-i18next";

import { groupPortionsUrl } from "../../api/portions";
import IconButton from "../../components/buttons/IconButton";
import Screen from "../../components/pages/Screen";
import ScreenFrame from "../../components/pages/ScreenFrame";
import UnderlineTabs from "../../components/tabs/UnderlineTabs";
import { useResource } from "../../hooks/useResource";
import { useFormat } from "../../utils/format";
import { shareText } from "../../utils/share";
import AmountsList from "./AmountsList";
import ByCutList from "./ByCutList";
import ByHeapList from "./ByHeapList";
import DemandList from "./DemandList";
import NoSheet from "./NoSheet";
import RequestsList from "./RequestsList";
import { isUnmarked } from "./sheetRows";
import { sheetText } from "./sheetText";

const VIEWS = {
  amounts: AmountsList,
  byCut: ByCutList,
  byHeap: ByHeapList,
  requests: RequestsList,
};

/** The organizer's view: demand until the butchering, then the cut sheet and its marks. */
export default function AllocationScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const portions = useResource(groupPortionsUrl(route.params.groupId));
  const [view, setView] = useState("amounts");
  const { group, sheet } = portions.data ?? {};

  if (!group || group.status === "cancelled") {
    return <Screen resource={portions}>{() => <NoSheet group={group} />}</Screen>;
  }
  if (sheet.items.length === 0) return <DemandList portions={portions} />;

  const List = VIEWS[view];
  const tabs = Object.keys(VIEWS).map((value) => ({
    value,
    label: t(`portions.sheet.tabs.${value}`),
    badge: value === "requests" ? sheet.items.filter(isUnmarked).length : 0,
  }));
  const share = () => shareText(sheetText({ group, sheet, byCut: view === "byCut", t, format }));

  return (
    <ScreenFrame
      headerRight={
        <IconButton icon="share-social-outline" label={t("portions.sheet.share")} onPress={share} />
      }
      top={<UnderlineTabs options={tabs} value={view} onChange={setView} />}
    >
      <List portions={portions} />
    </ScreenFrame>
  );
}
