import { useTranslation } from "react-i18next";

import { groupUrl } from "../../api/groups";
import Button from "../../components/buttons/Button";
import EmptyState from "../../components/feedback/EmptyState";
import Section from "../../components/layout/Section";
import ListScreen from "../../components/pages/ListScreen";
import { usePermissions } from "../../hooks/usePermissions";
import { useResource } from "../../hooks/useResource";
import MemberRow from "./MemberRow";

export default function MembersScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const resource = useResource(groupUrl(groupId));
  const group = resource.data;
  const { can } = usePermissions(group);
  const runs = can("runGroup");
  const row = (member) => <MemberRow key={member.id} group={group} member={member} runs={runs} />;
  return (
    <ListScreen
      list={resource}
      items={({ members }) => members}
      rowsInView={11}
      onlyInView
      renderItem={row}
      empty={<EmptyState icon="people-outline" title={t("members.none")} />}
      below={({ released }) =>
        released?.length > 0 && <Section title={t("members.released")}>{released.map(row)}</Section>
      }
      footer={
        can("addMember") && (
          <Button
            icon="person-add-outline"
            label={t("members.add.title")}
            onPress={() => navigation.navigate("AddMembers", { groupId })}
          />
        )
      }
    />
  );
}
