import { itemUrl } from "../../api/shop";
import { useResource } from "../../hooks/useResource";
import ItemForm from "./ItemForm";
import OperatorOnly from "./OperatorOnly";

/** Edits the item `itemId`, or with none adds one. */
export default function CatalogItemScreen({ route }) {
  const itemId = route.params?.itemId;
  const resource = useResource(itemId ? itemUrl(itemId) : null);
  return (
    <OperatorOnly>
      <ItemForm resource={itemId ? resource : undefined} />
    </OperatorOnly>
  );
}
