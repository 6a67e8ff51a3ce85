import { useTranslation } from "react-i18next";

import { itemUrl } from "../../api/shop";
import EmptyState from "../../components/feedback/EmptyState";
import Screen from "../../components/pages/Screen";
import { useResource } from "../../hooks/useResource";
import CheckoutForm from "./CheckoutForm";

export default function CheckoutScreen({ route, navigation }) {
  const { t } = useTranslation();
  const resource = useResource(itemUrl(route.params.itemId));
  if (resource.data?.active) return <CheckoutForm resource={resource} />;
  return (
    <Screen resource={resource}>
      <EmptyState
        icon="storefront-outline"
        title={t("errors.item_unavailable")}
        actionLabel={t("shop.browse")}
        onAction={() => navigation.popTo("Tabs", { screen: "Shop" })}
      />
    </Screen>
  );
}
