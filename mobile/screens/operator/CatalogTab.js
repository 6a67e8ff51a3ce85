import { useState } from "react";
import { useTranslation } from "react-i18next";

import { archivedItemsUrl, catalogUrl } from "../../api/shop";
import Button from "../../components/buttons/Button";
import Chips from "../../components/buttons/Chips";
import EmptyState from "../../components/feedback/EmptyState";
import ListScreen from "../../components/pages/ListScreen";
import { usePagedList } from "../../hooks/usePagedList";
import ItemCard from "../shop/ItemCard";

const SHELVES = ["active", "archived"];

export default function CatalogTab({ navigation }) {
  const { t } = useTranslation();
  const [shelf, setShelf] = useState("active");
  const list = usePagedList(shelf === "active" ? catalogUrl() : archivedItemsUrl());

  function add() {
    setShelf("active");
    navigation.navigate("CatalogItem");
  }

  return (
    <ListScreen
      list={list}
      top={
        <Chips
          accessibilityLabel={t("operator.show")}
          options={SHELVES.map((value) => ({ value, label: t(`operator.catalog.${value}`) }))}
          value={shelf}
          onChange={setShelf}
        />
      }
      renderItem={(item) => (
        <ItemCard
          item={item}
          artSize={56}
          onPress={() => navigation.navigate("CatalogItem", { itemId: item.id })}
        />
      )}
      empty={
        <EmptyState
          icon="storefront-outline"
          title={t(`operator.catalog.empty.${shelf}`)}
          message={t(`operator.catalog.emptyHint.${shelf}`)}
        />
      }
      footer={<Button icon="add" label={t("operator.item.add")} onPress={add} />}
    />
  );
}
