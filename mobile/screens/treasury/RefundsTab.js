import EmptyState from "../../components/EmptyState";
import ListScreen from "../../components/ListScreen";
import { totalOf } from "./book";
import BookRow from "./BookRow";
import { section } from "./rows";
import StatementCard from "./StatementCard";
import { useWords } from "./useWords";

export default function RefundsTab({ resource, onOpen }) {
  const { t, format } = useWords();
  const rows = ({ refundsDue, refunds }) => [
    ...section("refundDue", refundsDue, {
      title: t("treasury.section.refundsDue"),
      subtitle: t("treasury.refund.dueTotal", {
        count: refundsDue.length,
        amount: format.birr(totalOf(refundsDue, "refundDueCents")),
      }),
    }),
    ...section("refund", refunds, {
      title: t("treasury.section.refundsMade"),
      subtitle: refundsDue.length === 0 ? t("treasury.refund.allDone") : undefined,
    }),
  ];
  return (
    <ListScreen
      list={resource}
      items={rows}
      keyOf={(row) => row.key}
      renderItem={(row) => <BookRow named book={resource.data} row={row} onOpen={onOpen} />}
      empty={
        <EmptyState
          icon="return-down-back"
          title={t("treasury.refund.empty")}
          message={t("treasury.refund.emptyHint")}
        />
      }
      below={({ group }) => group.settlement && <StatementCard group={group} />}
    />
  );
}
