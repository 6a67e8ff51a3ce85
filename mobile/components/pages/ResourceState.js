import { useTranslation } from "react-i18next";

import { useOnline } from "../../hooks/useOnline";
import { errorText } from "../../utils/errorText";
import ActionError from "../feedback/ActionError";
import ErrorState from "../feedback/ErrorState";
import Loading from "../feedback/Loading";

/** A spinner or a retry prompt in place of missing data, and a warning over data that is stale. */
export default function ResourceState({ resource: { data, error, refresh } }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (data !== undefined) {
    if (!error || !online) return null;
    return <ActionError tone="warning" action={{ error: t("common.stale"), retry: refresh }} />;
  }
  if (!error) return <Loading />;
  return (
    <ErrorState message={online ? errorText(t, error) : t("common.notSaved")} onRetry={refresh} />
  );
}
