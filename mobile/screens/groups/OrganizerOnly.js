import { useTranslation } from "react-i18next";

import { groupUrl } from "../../api/groups";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import { useResource } from "../../hooks/useResource";
import { organizes } from "./standing";

/** Loads a group and draws `children(resource)` for its organizer. A link can bring anyone here. */
export default function OrganizerOnly({ groupId, children }) {
  const { t } = useTranslation();
  const resource = useResource(groupUrl(groupId));
  if (resource.data && organizes(resource.data)) return children(resource);
  return (
    <Screen resource={resource}>
      <EmptyState icon="lock-closed-outline" title={t("groups.console.organizerOnly")} />
    </Screen>
  );
}
