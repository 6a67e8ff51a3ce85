import { useState } from "react";
import { useTranslation } from "react-i18next";

import { statementUrl } from "../../../api/payments";
import ListScreen from "../../../components/pages/ListScreen";
import PillSwitch from "../../../components/tabs/PillSwitch";
import Screen from "../../../components/pages/Screen";
import ScreenFrame from "../../../components/pages/ScreenFrame";
import { usePagedList } from "../../../hooks/usePagedList";
import HistoryEntry from "./HistoryEntry";
import StatementFigures from "./StatementFigures";
import StatementMembers from "./StatementMembers";

/** The one statement that every member sees, and the history behind it. */
export default function StatementScreen({ route }) {
  const { t } = useTranslation();
  const list = usePagedList(statementUrl(route.params.groupId));
  const [part, setPart] = useState("summary");
  const parts = ["summary", "history"].map((value) => ({
    value,
    label: t(`payments.statement.${value}`),
  }));

  return (
    <ScreenFrame top={<PillSwitch options={parts} value={part} onChange={setPart} />}>
      {part === "summary" ? (
        <Screen resource={list}>
          {(statement) => (
            <>
              <StatementFigures statement={statement} />
              <StatementMembers statement={statement} />
            </>
          )}
        </Screen>
      ) : (
        <ListScreen
          list={list}
          renderItem={(entry, index) => (
            <HistoryEntry entry={entry} newer={list.items[index - 1]} />
          )}
        />
      )}
    </ScreenFrame>
  );
}
