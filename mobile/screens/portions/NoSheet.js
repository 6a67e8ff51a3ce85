import { useTranslation } from "react-i18next";

import EmptyState from "../../components/feedback/EmptyState";

/** Stands in for the cut sheet of a group that is not butchered yet, or never will be. */
export default function NoSheet({ group, onSetPreferences }) {
  const { t } = useTranslation();
  const state = group.status === "cancelled" ? "cancelled" : "notYet";
  return (
    <EmptyState
      animal={group.animal}
      title={t(`portions.mine.${state}`)}
      message={t(`portions.mine.${state}Hint`)}
      actionLabel={state === "notYet" && onSetPreferences ? t("portions.mine.setPreferences") : ""}
      onAction={onSetPreferences}
    />
  );
}
