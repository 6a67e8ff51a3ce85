import { useTranslation } from "react-i18next";

import EmptyState from "../../components/feedback/EmptyState";
import Screen from "../../components/pages/Screen";
import { useUser } from "../../hooks/useUser";

/** A link can bring anyone here. The server refuses them too; this says why, and asks nothing. */
export default function OperatorOnly({ children }) {
  const { t } = useTranslation();
  const user = useUser();
  if (user.role === "operator") return children;
  return (
    <Screen>
      <EmptyState
        icon="lock-closed-outline"
        title={t("operator.refused")}
        message={t("operator.refusedHint")}
      />
    </Screen>
  );
}
