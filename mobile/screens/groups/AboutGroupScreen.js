import { useTranslation } from "react-i18next";

import { groupUrl } from "../../api/groups";
import EmptyState from "../../components/feedback/EmptyState";
import Screen from "../../components/pages/Screen";
import { useResource } from "../../hooks/useResource";
import GroupFacts from "./detail/GroupFacts";
import GroupTimeline from "./detail/GroupTimeline";

export default function AboutGroupScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen resource={useResource(groupUrl(route.params.groupId))}>
      {(group) =>
        group.restricted ? (
          <EmptyState icon="lock-closed-outline" title={t("groups.waiting.left")} />
        ) : (
          <>
            <GroupTimeline group={group} />
            <GroupFacts group={group} />
          </>
        )
      }
    </Screen>
  );
}
