import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import MoneyCard from "../../../components/display/MoneyCard";
import Text from "../../../components/display/Text";
import Card from "../../../components/layout/Card";
import ListScreen from "../../../components/pages/ListScreen";
import { space } from "../../../theme";
import { useFormat } from "../../../utils/format";
import HeapLine from "./HeapLine";
import HeapSheet from "./HeapSheet";
import { inHeapOrder, keyOfMember } from "../sheetRows";

/** Every heap's kg, and where the rounding went. A tap opens a heap's cuts. */
export default function HeapList({ resource, group, sheet, above, footer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [openId, setOpenId] = useState(null);
  const opened = sheet.items.find((heap) => heap.membershipId === openId);
  const estimated = sheet.meatEstimated;
  const rest = sheet.leftoverKg > 0 ? "leftover" : "remainder";
  const restKg = sheet.leftoverKg || sheet.remainderKg;

  const summary = (
    <>
      <MoneyCard
        label={t(estimated ? "portions.sheet.meatEstimated" : "portions.sheet.meat")}
        amount={format.apiKg(sheet.meatKg, estimated)}
        caption={t("portions.sheet.split", {
          shares: t("portions.shares", { count: group.shareCount }),
        })}
      />
      <Text variant="small" color="textSecondary">
        {t(sheet.lotsDrawn ? "portions.sheet.tapForCuts" : "portions.sheet.numbersByLot")}
      </Text>
    </>
  );

  return (
    <>
      <ListScreen
        list={resource}
        items={inHeapOrder(sheet)}
        keyOf={keyOfMember}
        rowsInView={7}
        onlyInView
        above={above ?? summary}
        renderItem={(heap) => (
          <Card style={styles.line} onPress={() => setOpenId(heap.membershipId)}>
            <HeapLine heap={heap} estimated={estimated} />
          </Card>
        )}
        below={
          restKg > 0 && (
            <Card tone="neutral" style={styles.line}>
              <HeapLine
                heap={{ displayName: t(`portions.sheet.${rest}`), kg: restKg }}
                estimated={estimated}
                detail={t(`portions.sheet.${rest}Hint`)}
              />
            </Card>
          )
        }
        footer={footer}
      />
      {opened && (
        <HeapSheet
          title={opened.displayName}
          sheet={sheet}
          heap={opened}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { padding: space.md },
});
