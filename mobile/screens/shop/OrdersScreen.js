import { useTranslation } from "react-i18next";

import { myOrdersUrl } from "../../api/orders";
import EmptyState from "../../components/feedback/EmptyState";
import ListScreen from "../../components/pages/ListScreen";
import { usePagedList } from "../../hooks/usePagedList";
import MeatArt from "./MeatArt";
import OrderCard from "./OrderCard";

export default function OrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const list = usePagedList(myOrdersUrl());
  return (
    <ListScreen
      title={t("common.tabs.orders")}
      list={list}
      renderItem={(order) => (
        <OrderCard
          order={order}
          onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
        />
      )}
      empty={
        <EmptyState
          art={<MeatArt size={148} radius={40} />}
          title={t("shop.orders.empty")}
          message={t("shop.orders.emptyHint")}
          actionLabel={t("shop.browse")}
          onAction={() => navigation.navigate("Shop")}
        />
      }
    />
  );
}
