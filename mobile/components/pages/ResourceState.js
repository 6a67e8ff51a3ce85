import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../hooks/useOnline";
import { errorText } from "../../utils/errorText";
import ActionError from "../feedback/ActionError";
import EmptyState from "../feedback/EmptyState";
import ErrorState from "../feedback/ErrorState";
import Loading from "../feedback/Loading";

/** An old notice, or Back after passing a share on, can lead where no retry would help. */
function Refused() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t("ui.refused")}
      actionLabel={t("common.tabs.home")}
      onAction={() => navigation.popTo("Tabs")}
    />
  );
}

/** A spinner or a retry prompt in place of missing data, and a warning over data that is stale. */
export default function ResourceState({ resource: { data, error, refresh } }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (data !== undefined) {
    if (!error || !online) return null;
    return <ActionError tone="warning" action={{ error: t("common.stale"), retry: refresh }} />;
  }
  if (!error) return <Loading />;
  if (error.status === 403) return <Refused />;
  return (
    <ErrorState message={online ? errorText(t, error) : t("common.notSaved")} onRetry={refresh} />
  );
}
