import { useTranslation } from "react-i18next";
import EmptyState from "./EmptyState";

export default function ErrorState({ onRetry, ...props }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      role="alert"
      icon="cloud-offline-outline"
      tone="error"
      title={t("ui.errorTitle")}
      actionLabel={t("ui.retry")}
      actionIcon="refresh"
      onAction={() => onRetry()}
      {...props}
    />
  );
}
