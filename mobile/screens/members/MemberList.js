import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Text from "../../components/display/Text";
import Card from "../../components/layout/Card";
import Section from "../../components/layout/Section";
import { usePermissions } from "../../hooks/usePermissions";
import MemberRow from "./MemberRow";

const FIRST_FEW = 3;

/** The first members, with the way to all of them. */
export default function MemberList({ group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runs = usePermissions(group).can("runGroup");
  const { members } = group;
  const hasMore = members.length > FIRST_FEW || group.released?.length > 0;
  return (
    <Section
      title={t("members.title")}
      actionLabel={hasMore && t("members.all", { total: members.length })}
      onAction={() => navigation.navigate("Members", { groupId: group.id })}
    >
      <Card>
        {members.length === 0 && (
          <Text variant="small" color="textSecondary">
            {t("members.none")}
          </Text>
        )}
        {members.slice(0, FIRST_FEW).map((member) => (
          <MemberRow key={member.id} group={group} member={member} runs={runs} />
        ))}
      </Card>
    </Section>
  );
}
