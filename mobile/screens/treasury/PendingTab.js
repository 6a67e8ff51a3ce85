import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Banner from "../../components/Banner";
import EmptyState from "../../components/EmptyState";
import ListScreen from "../../components/ListScreen";
import ClaimCard from "./ClaimCard";
import StatementCard from "./StatementCard";

export default function PendingTab({ resource, onOpen, onTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const book = resource.data;

  const match = ({ group }) => (
    <Banner
      tone="success"
      icon="chatbubbles"
      title={t("treasury.match.title")}
      message={t("treasury.match.invite")}
      onPress={() => navigation.navigate("MatchMessages", { groupId: group.id })}
    />
  );

  function empty({ refundsDue, accounts }) {
    const owing = accounts.some((member) => member.remainingCents > 0);
    const next = refundsDue.length > 0 ? "refunds" : owing && "members";
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title={t("treasury.pending.empty")}
        message={t("treasury.pending.emptyHint")}
        actionLabel={next ? t(`treasury.pending.see.${next}`) : undefined}
        onAction={() => onTab(next)}
      />
    );
  }

  const waits = book?.pending.length > 0;
  return (
    <ListScreen
      list={resource}
      items={({ pending }) => pending}
      rowsInView={3}
      above={waits && match}
      renderItem={(payment) => <ClaimCard book={book} payment={payment} onOpen={onOpen} />}
      empty={empty}
      below={({ group }) => !waits && <StatementCard group={group} />}
    />
  );
}
