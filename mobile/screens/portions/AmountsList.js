import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "../../components/layout/Card";
import ListScreen from "../../components/pages/ListScreen";
import MoneyCard from "../../components/display/MoneyCard";
import { space } from "../../theme";
import { useFormat } from "../../utils/format";
import HeapLine from "./HeapLine";
import { keyOfMember } from "./sheetRows";

/** The kg of every membership, and where the rounding went. */
export default function AmountsList({ portions }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { group, sheet } = portions.data;
  const [rest, kg] =
    sheet.leftoverKg > 0
      ? [t("portions.leftover"), sheet.leftoverKg]
      : [t("portions.sheet.remainder"), sheet.remainderKg];
  const hint = sheet.leftoverKg > 0 ? "leftoverHint" : "remainderHint";

  return (
    <ListScreen
      list={portions}
      items={sheet.items}
      keyOf={keyOfMember}
      above={
        <MoneyCard
          label={t("portions.sheet.meat")}
          amount={format.apiKg(sheet.meatKg)}
          caption={t("portions.sheet.split", {
            shares: t("portions.shares", { count: group.shareCount }),
          })}
        />
      }
      renderItem={(heap) => (
        <Card style={styles.line}>
          <HeapLine heap={heap} />
        </Card>
      )}
      below={
        kg > 0 && (
          <Card tone="neutral" style={styles.line}>
            <HeapLine heap={{ displayName: rest, kg }} detail={t(`portions.sheet.${hint}`)} />
          </Card>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  line: { padding: space.md },
});
