import { useTranslation } from "react-i18next";

import EmptyState from "../../../components/feedback/EmptyState";
import ListScreen from "../../../components/pages/ListScreen";
import { useFormat } from "../../../utils/format";
import { totalOf } from "../manage/ledger";
import LedgerRow from "../manage/LedgerRow";
import { section } from "../manage/rows";
import StatementCard from "../statement/StatementCard";

export default function RefundsTab({ resource, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = ({ refundsDue, refunds, moves }) => [
    ...section("refundDue", refundsDue, {
      title: t("ledger.section.refundsDue"),
      subtitle: t("ledger.refund.dueTotal", {
        count: refundsDue.length,
        amount: format.birr(totalOf(refundsDue, "refundDueCents")),
      }),
    }),
    ...section("refund", refunds, {
      title: t("ledger.section.refundsMade"),
      subtitle: refundsDue.length === 0 ? t("ledger.refund.allDone") : undefined,
    }),
    ...section("move", moves, { title: t("ledger.section.moves") }),
  ];
  return (
    <ListScreen
      list={resource}
      items={rows}
      rowsInView={4}
      keyOf={(row) => row.key}
      renderItem={(row) => <LedgerRow named ledger={resource.data} row={row} onOpen={onOpen} />}
      empty={
        <EmptyState
          icon="return-down-back"
          title={t("ledger.refund.empty")}
          message={t("ledger.refund.emptyHint")}
        />
      }
      below={({ group }) => group.settlement && <StatementCard group={group} />}
    />
  );
}
