import { useState } from "react";
import { useTranslation } from "react-i18next";

import { orderQueueUrl } from "../../api/orders";
import Banner from "../../components/feedback/Banner";
import Chips from "../../components/buttons/Chips";
import EmptyState from "../../components/feedback/EmptyState";
import ListScreen from "../../components/pages/ListScreen";
import { usePagedList } from "../../hooks/usePagedList";
import OrderCard from "../shop/OrderCard";

const needsSetup = ({ pickupPoint, slots }) => !pickupPoint || slots.length === 0;

export default function QueueTab({ navigation }) {
  const { t } = useTranslation();
  const [queue, setQueue] = useState("open");
  const list = usePagedList(orderQueueUrl(queue));
  return (
    <ListScreen
      list={list}
      top={
        <Chips
          accessibilityLabel={t("operator.show")}
          options={["open", "all"].map((value) => ({ value, label: t(`operator.queue.${value}`) }))}
          value={queue}
          onChange={setQueue}
        />
      }
      above={({ shop }) =>
        needsSetup(shop) && (
          <Banner
            title={t("operator.setup.unfinished")}
            message={t("operator.setup.unfinishedHint")}
            onPress={() => navigation.setParams({ tab: "setup" })}
          />
        )
      }
      renderItem={(order) => (
        <OrderCard
          showBuyer
          order={order}
          onPress={() => navigation.navigate("OperatorOrder", { orderId: order.id })}
        />
      )}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={t(`operator.queue.empty.${queue}`)}
          message={t("operator.queue.emptyHint")}
        />
      }
    />
  );
}
