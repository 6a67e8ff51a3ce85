import { useState } from "react";
import { useTranslation } from "react-i18next";

import { groupPortionsUrl } from "../../api/portions";
import Button from "../../components/buttons/Button";
import Screen from "../../components/pages/Screen";
import ScreenFrame from "../../components/pages/ScreenFrame";
import UnderlineTabs from "../../components/tabs/UnderlineTabs";
import { useResource } from "../../hooks/useResource";
import DemandList from "./requests/DemandList";
import HeapList from "./heaps/HeapList";
import NoSheet from "./NoSheet";
import RequestsList from "./requests/RequestsList";
import SharePlanButton from "./cutting/SharePlanButton";
import { isUnmarked } from "./sheetRows";

/** For those who run the group: demand until the butchering, then the heaps and the marks. */
export default function AllocationScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const portions = useResource(groupPortionsUrl(groupId));
  const [view, setView] = useState("heaps");
  const { group, sheet } = portions.data ?? {};

  if (!group || group.status === "cancelled") {
    return <Screen resource={portions}>{() => <NoSheet group={group} />}</Screen>;
  }
  if (sheet.items.length === 0) return <DemandList portions={portions} />;

  const tabs = [
    { value: "heaps", label: t("portions.sheet.heaps") },
    {
      value: "requests",
      label: t("portions.sheet.requests"),
      badge: sheet.items.filter(isUnmarked).length,
    },
  ];
  const toCutting = (
    <Button
      variant={sheet.lotsDrawn ? "secondary" : "primary"}
      label={t("portions.cutting.open")}
      onPress={() => navigation.navigate("Cutting", { groupId })}
    />
  );

  return (
    <ScreenFrame
      headerRight={<SharePlanButton portions={portions.data} />}
      top={<UnderlineTabs options={tabs} value={view} onChange={setView} />}
    >
      {view === "heaps" ? (
        <HeapList resource={portions} group={group} sheet={sheet} footer={toCutting} />
      ) : (
        <RequestsList portions={portions} />
      )}
    </ScreenFrame>
  );
}
