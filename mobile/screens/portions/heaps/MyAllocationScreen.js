import { useState } from "react";
import { useTranslation } from "react-i18next";

import { allocationsUrl } from "../../../api/portions";
import Button from "../../../components/buttons/Button";
import EmptyState from "../../../components/feedback/EmptyState";
import ActionRows from "../../../components/layout/ActionRows";
import Screen from "../../../components/pages/Screen";
import { useResource } from "../../../hooks/useResource";
import FairnessSheet from "./FairnessSheet";
import HeapSheet from "./HeapSheet";
import MyHeap from "./MyHeap";
import NoSheet from "../NoSheet";

export default function MyAllocationScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const allocations = useResource(allocationsUrl(groupId));
  const [opened, setOpened] = useState(null);
  const close = () => setOpened(null);
  const membershipId = allocations.data?.membershipId;
  const heap = allocations.data?.items.find((item) => item.membershipId === membershipId);

  function draw(sheet) {
    if (!membershipId) {
      return (
        <EmptyState
          animal={sheet.group.animal}
          title={t("portions.mine.noShare")}
          message={t("portions.mine.noShareHint")}
          actionLabel={t("portions.sheet.title")}
          onAction={() => navigation.navigate("Allocation", { groupId })}
        />
      );
    }
    if (!heap) {
      const choose = () => navigation.navigate("Portions", { membershipId });
      return <NoSheet group={sheet.group} onSetPreferences={choose} />;
    }
    return (
      <>
        <MyHeap sheet={sheet} heap={heap} />
        <ActionRows
          rows={[
            {
              icon: "list-outline",
              title: t("portions.mine.contents"),
              onPress: () => setOpened("cuts"),
            },
            {
              icon: "grid-outline",
              title: t("portions.mine.everyHeap"),
              onPress: () => navigation.navigate("Heaps", { groupId }),
            },
            {
              icon: "scale-outline",
              title: t("portions.fair.title"),
              onPress: () => setOpened("fair"),
            },
          ]}
        />
        {opened === "cuts" && (
          <HeapSheet
            title={t("portions.mine.contents")}
            sheet={sheet}
            heap={heap}
            onClose={close}
          />
        )}
        {opened === "fair" && <FairnessSheet sheet={sheet} heap={heap} onClose={close} />}
      </>
    );
  }

  const collect = heap && (
    <Button
      label={t("portions.mine.collect")}
      onPress={() => navigation.navigate("Fulfilment", { membershipId })}
    />
  );
  return (
    <Screen resource={allocations} footer={collect}>
      {draw}
    </Screen>
  );
}
