import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "../../../components/layout/Card";
import Divider from "../../../components/layout/Divider";
import ListRow from "../../../components/layout/ListRow";
import SummaryRows from "../../../components/display/SummaryRows";
import { useFormat } from "../../../utils/format";
import { settlementRows } from "./settlementRows";

/** The way to the statement, with the settlement at a glance once the animal is bought. */
export default function StatementCard({ group: { id, settlement } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <Card>
      {settlement ? <SummaryRows rows={settlementRows(settlement, t, format)} /> : null}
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
