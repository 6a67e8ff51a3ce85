import { useState } from "react";
import { useTranslation } from "react-i18next";

import { statementUrl } from "../../../api/payments";
import Section from "../../../components/layout/Section";
import ListScreen from "../../../components/pages/ListScreen";
import PillSwitch from "../../../components/tabs/PillSwitch";
import ScreenFrame from "../../../components/pages/ScreenFrame";
import { usePagedList } from "../../../hooks/usePagedList";
import HistoryEntry from "./HistoryEntry";
import StatementFigures from "./StatementFigures";
import StatementMember from "./StatementMember";

/** The one statement that every member sees, and the history behind it. */
export default function StatementScreen({ route }) {
  const { t } = useTranslation();
  const list = usePagedList(statementUrl(route.params.groupId));
  const { data, error, refresh } = list;
  const [part, setPart] = useState("summary");
  const parts = ["summary", "history"].map((value) => ({
    value,
    label: t(`payments.statement.${value}`),
  }));

  return (
    <ScreenFrame top={<PillSwitch options={parts} value={part} onChange={setPart} />}>
      {part === "summary" ? (
        <ListScreen
          key="summary"
          list={{ data, error, refresh }}
          items={({ members }) => members}
          rowsInView={3}
          onlyInView
          above={(statement) => (
            <>
              <StatementFigures statement={statement} />
              {statement.members.length > 0 && <Section title={t("payments.statement.members")} />}
            </>
          )}
          renderItem={(member) => <StatementMember member={member} />}
        />
      ) : (
        <ListScreen
          key="history"
          list={list}
          rowsInView={7}
          onlyInView
          renderItem={(entry, index) => (
            <HistoryEntry entry={entry} newer={list.items[index - 1]} />
          )}
        />
      )}
    </ScreenFrame>
  );
}
