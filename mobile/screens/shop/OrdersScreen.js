import { useTranslation } from "react-i18next";

import Screen from "../../components/Screen";

export default function OrdersScreen() {
  const { t } = useTranslation();
  return <Screen title={t("common.tabs.orders")} />;
}
