import { UNITS } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { catalogUrl } from "../../api/shop";
import EmptyState from "../../components/feedback/EmptyState";
import ListScreen from "../../components/pages/ListScreen";
import { usePagedList } from "../../hooks/usePagedList";
import ItemArt from "./ItemArt";
import ItemCard from "./ItemCard";

export default function CategoryScreen({ category, navigation }) {
  const { t } = useTranslation();
  const list = usePagedList(catalogUrl(category));
  return (
    <ListScreen
      list={list}
      renderItem={(item) => (
        <ItemCard
          item={item}
          onPress={() => navigation.navigate("Checkout", { itemId: item.id })}
        />
      )}
      empty={
        <EmptyState
          art={<ItemArt item={{ unit: UNITS[category], animal: "goat" }} size={148} radius={40} />}
          title={t(`shop.empty.${category}`)}
          message={t("shop.empty.hint")}
        />
      }
    />
  );
}
