import { useTranslation } from "react-i18next";

import { allocationsUrl } from "../../api/portions";
import Button from "../../components/buttons/Button";
import Card from "../../components/layout/Card";
import EmptyState from "../../components/feedback/EmptyState";
import ListRow from "../../components/layout/ListRow";
import Screen from "../../components/pages/Screen";
import { useResource } from "../../hooks/useResource";
import FairnessCard from "./FairnessCard";
import MyHeap from "./MyHeap";
import NoSheet from "./NoSheet";

export default function MyAllocationScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const allocations = useResource(allocationsUrl(groupId));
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
        <Card>
          <ListRow
            icon="grid-outline"
            title={t("portions.mine.everyHeap")}
            subtitle={t("portions.mine.everyHeapHint")}
            onPress={() => navigation.navigate("Heaps", { groupId })}
          />
        </Card>
        <FairnessCard />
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
