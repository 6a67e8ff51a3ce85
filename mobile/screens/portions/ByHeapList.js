import { useTranslation } from "react-i18next";

import ListScreen from "../../components/pages/ListScreen";
import Text from "../../components/display/Text";
import HeapCard from "./HeapCard";
import NoSheet from "./NoSheet";
import { heapsOf, keyOfMember } from "./sheetRows";

/** For packing: every heap with its cuts. `sheetOf` finds the sheet in the resource's data. */
export default function ByHeapList({ portions, sheetOf = (data) => data.sheet }) {
  const { t } = useTranslation();
  return (
    <ListScreen
      list={portions}
      items={(data) => heapsOf(sheetOf(data), t)}
      keyOf={keyOfMember}
      rowsInView={2}
      above={(data) =>
        sheetOf(data).items.length > 0 && (
          <Text variant="small" color="textSecondary">
            {t("portions.sheet.textLegend")}
          </Text>
        )
      }
      renderItem={(heap) => <HeapCard heap={heap} />}
      empty={({ group }) => <NoSheet group={group} />}
    />
  );
}
