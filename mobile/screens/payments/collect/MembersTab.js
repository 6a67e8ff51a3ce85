import { useNavigation } from "@react-navigation/native";

import Button from "../../../components/buttons/Button";
import EmptyState from "../../../components/feedback/EmptyState";
import ListScreen from "../../../components/pages/ListScreen";
import { shareText } from "../../../utils/share";
import { byDebt, needsReminder } from "../manage/ledger";
import MemberCard from "./MemberCard";
import { reminderText } from "./reminder";
import StatementCard from "../statement/StatementCard";
import { useWords } from "../manage/useWords";

export default function MembersTab({ resource }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const open = ({ id, groupId }) =>
    navigation.navigate("MemberPayments", { groupId, membershipId: id });

  function remindAll({ group, accounts }) {
    const late = byDebt(accounts).filter(needsReminder);
    return (
      late.length > 0 && (
        <Button
          icon="paper-plane-outline"
          label={t("ledger.remind.all", { count: late.length })}
          onPress={() => shareText(reminderText(words, group, late))}
        />
      )
    );
  }

  return (
    <ListScreen
      list={resource}
      items={({ accounts }) => byDebt(accounts)}
      renderItem={(member) => <MemberCard member={member} onPress={() => open(member)} />}
      empty={
        <EmptyState
          icon="people-outline"
          title={t("ledger.member.empty")}
          message={t("ledger.member.emptyHint")}
        />
      }
      below={({ group }) => <StatementCard group={group} />}
      footer={remindAll}
    />
  );
}
