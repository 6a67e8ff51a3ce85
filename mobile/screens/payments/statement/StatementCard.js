import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "../../../components/layout/Card";
import Divider from "../../../components/layout/Divider";
import ListRow from "../../../components/layout/ListRow";
import SummaryRows from "../../../components/display/SummaryRows";
import { useFormat } from "../../../utils/format";

/** The way to the statement, with the settlement at a glance once the animal is bought. */
export default function StatementCard({ group: { id, settlement } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  function rows({ shareMoneyCents, actualPriceCents, costsCents, differenceCents }) {
    const row = (key, value) => ({ label: t(`ledger.settlement.${key}`), value });
    const outcome = ["shortfall", "even", "surplus"][Math.sign(differenceCents) + 1];
    return [
      row("shareMoney", format.birr(shareMoneyCents)),
      row("animal", format.signedBirr(-actualPriceCents)),
      costsCents > 0 && row("costs", format.signedBirr(-costsCents)),
      {
        ...row(outcome, format.birr(Math.abs(differenceCents))),
        strong: true,
        color: differenceCents < 0 ? "errorText" : "primary",
      },
    ];
  }

  return (
    <Card>
      {settlement ? <SummaryRows rows={rows(settlement)} /> : null}
      {settlement ? <Divider /> : null}
      <ListRow
        icon="document-text-outline"
        title={t("ledger.settlement.statement")}
        subtitle={t("ledger.settlement.statementHint")}
        onPress={() => navigation.navigate("Statement", { groupId: id })}
      />
    </Card>
  );
}
