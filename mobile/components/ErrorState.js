import { useTranslation } from "react-i18next";
import EmptyState from "./EmptyState";

export default function ErrorState({ title, onRetry, ...props }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      role="alert"
      icon="cloud-offline-outline"
      tone="error"
      title={title ?? t("ui.errorTitle")}
      actionLabel={onRetry && t("ui.retry")}
      actionIcon="refresh"
      onAction={() => onRetry()}
      {...props}
    />
  );
}
