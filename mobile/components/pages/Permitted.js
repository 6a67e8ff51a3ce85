import { useTranslation } from "react-i18next";

import { groupUrl } from "../../api/groups";
import EmptyState from "../feedback/EmptyState";
import Screen from "./Screen";
import { useResource } from "../../hooks/useResource";
import { usePermissions } from "../../hooks/usePermissions";

/** Loads a group and draws `children(resource)` for those who may do `action`. A link can bring anyone here. */
export default function Permitted({ action, groupId, children }) {
  const { t } = useTranslation();
  const resource = useResource(groupUrl(groupId));
  const { whyNot } = usePermissions(resource.data);
  if (whyNot(action) !== "forbidden") return children(resource);
  return (
    <Screen resource={resource}>
      <EmptyState icon="lock-closed-outline" title={t("groups.console.organizerOnly")} />
    </Screen>
  );
}
