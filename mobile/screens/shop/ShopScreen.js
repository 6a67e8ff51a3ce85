import { useTranslation } from "react-i18next";

import Screen from "../../components/Screen";

export default function ShopScreen() {
  const { t } = useTranslation();
  return <Screen title={t("common.tabs.shop")} />;
}
