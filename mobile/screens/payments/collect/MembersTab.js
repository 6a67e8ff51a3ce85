import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/buttons/Button";
import EmptyState from "../../../components/feedback/EmptyState";
import ListScreen from "../../../components/pages/ListScreen";
import { useUser } from "../../../hooks/useUser";
import { useFormat } from "../../../utils/format";
import { shareText } from "../../../utils/share";
import { byDebt, needsReminder } from "../manage/ledger";
import MemberCard from "./MemberCard";
import { reminderText } from "./reminder";
import StatementCard from "../statement/StatementCard";

export default function MembersTab({ resource }) {
  const { t } = useTranslation();
  const format = useFormat();
  const user = useUser();
  const navigation = useNavigation();
  const open = ({ id, groupId }) =>
    navigation.navigate("MemberPayments", { groupId, membershipId: id });

  function remindAll({ group, bills }) {
    const late = byDebt(bills).filter((member) => needsReminder(member, user));
    return (
      late.length > 0 && (
        <Button
          icon="paper-plane-outline"
          label={t("ledger.remind.all", { count: late.length })}
          onPress={() => shareText(reminderText({ t, format }, group, late))}
        />
      )
    );
  }

  return (
    <ListScreen
      list={resource}
      items={({ bills }) => byDebt(bills)}
      rowsInView={5}
      onlyInView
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
