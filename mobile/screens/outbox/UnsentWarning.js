import { useTranslation } from "react-i18next";

import Banner from "../../components/feedback/Banner";
import { useSteps } from "../../hooks/useStep";
import { useOutboxState } from "../../outbox/queue";

/** What signing out would delete before the server has it. */
export default function UnsentWarning() {
  const { t } = useTranslation();
  const steps = useSteps();
  const kinds = useOutboxState((state) => state.kinds);
  if (steps.length === 0) return null;
  return (
    <Banner
      tone="error"
      title={t("common.outbox.signOut", { number: steps.length })}
      message={steps.map(({ kind, data }) => kinds[kind]?.label(data, t)).join("\n")}
    />
  );
}
