import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";
import EmptyState from "../../../components/feedback/EmptyState";
import ListScreen from "../../../components/pages/ListScreen";
import PendingCard from "./PendingCard";
import StatementCard from "../statement/StatementCard";

export default function PendingTab({ resource, onOpen, onTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = resource.data;

  const match = ({ group }) => (
    <Banner
      tone="success"
      icon="chatbubbles"
      title={t("match.title")}
      message={t("match.invite")}
      onPress={() => navigation.navigate("MatchMessages", { groupId: group.id })}
    />
  );

  function empty({ refundsDue, bills }) {
    const owing = bills.some((member) => member.remainingCents > 0);
    const next = refundsDue.length > 0 ? "refunds" : owing && "members";
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title={t("ledger.pending.empty")}
        message={t("ledger.pending.emptyHint")}
        actionLabel={next ? t(`ledger.pending.see.${next}`) : undefined}
        onAction={() => onTab(next)}
      />
    );
  }

  const waits = ledger?.pending.length > 0;
  return (
    <ListScreen
      list={resource}
      items={({ pending }) => pending}
      rowsInView={2}
      onlyInView
      above={match}
      renderItem={(payment) => <PendingCard ledger={ledger} payment={payment} onOpen={onOpen} />}
      empty={empty}
      below={({ group }) => !waits && <StatementCard group={group} />}
    />
  );
}
