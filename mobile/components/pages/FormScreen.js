import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../hooks/useOnline";
import ActionError from "../feedback/ActionError";
import Button from "../buttons/Button";
import ConfirmSheet from "../sheets/ConfirmSheet";
import Screen from "./Screen";

/**
 * A Screen whose pinned button submits a useForm. `review(input)` gives the ConfirmSheet props of a
 * summary to show first. `footer` is drawn above the button.
 */
export default function FormScreen({ form, submitLabel, disabled, review, footer, ...screen }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [summary, setSummary] = useState(null);
  const [reviewing, setReviewing] = useState(false);

  function openReview() {
    const input = form.check();
    if (input === null) return;
    setSummary(review(input));
    setReviewing(true);
  }

  // The sheet closes first, so that errors are seen beside their fields and Retry.
  function confirm() {
    setReviewing(false);
    form.submit();
  }

  return (
    <>
      <Screen
        {...screen}
        footer={(data) => (
          <>
            {typeof footer === "function" ? footer(data) : footer}
            <ActionError action={{ error: form.error }} />
            <Button
              label={form.retry ? t("ui.retry") : submitLabel}
              busy={form.busy}
              disabled={disabled || !online}
              onPress={review && !form.retry ? openReview : () => form.submit()}
            />
          </>
        )}
      />
      {summary && (
        <ConfirmSheet
          {...summary}
          visible={reviewing}
          disabled={!online}
          onClose={() => setReviewing(false)}
          onConfirm={confirm}
        />
      )}
    </>
  );
}
