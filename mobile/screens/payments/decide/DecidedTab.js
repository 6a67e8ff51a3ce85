import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "../../../components/feedback/EmptyState";
import Field from "../../../components/fields/Field";
import ListScreen from "../../../components/pages/ListScreen";
import { searchPayments } from "../manage/ledger";
import DecidedCard from "./DecidedCard";

// Fewer than this are found faster by eye.
const WORTH_SEARCHING = 6;

export default function DecidedTab({ resource, onOpen }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const search = useDeferredValue(typed);
  const ledger = resource.data;
  const found = useMemo(() => (ledger ? searchPayments(ledger, search) : []), [ledger, search]);

  return (
    <ListScreen
      list={resource}
      items={found}
      rowsInView={5}
      onlyInView
      above={({ decided }) =>
        (decided.length >= WORTH_SEARCHING || typed !== "") && (
          <Field
            icon="search"
            label={t("ledger.decided.search")}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )
      }
      renderItem={(payment) => (
        <DecidedCard
          ledger={ledger}
          payment={payment}
          title={ledger.nameOn(payment)}
          onOpen={onOpen}
        />
      )}
      empty={
        <EmptyState
          icon={search ? "search" : "receipt-outline"}
          title={t(search ? "ledger.decided.noMatch" : "ledger.decided.empty")}
          message={t(search ? "ledger.decided.noMatchHint" : "ledger.decided.emptyHint")}
        />
      }
    />
  );
}
