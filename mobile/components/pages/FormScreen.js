import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../hooks/useOnline";
import Banner from "../feedback/Banner";
import DraftBanner from "../feedback/DraftBanner";
import Button from "../buttons/Button";
import ConfirmSheet from "../sheets/ConfirmSheet";
import Screen from "./Screen";

/**
 * A Screen whose pinned button submits a useForm. `review(input)` gives the ConfirmSheet props of a
 * summary to show first, if it needs one. `footer` is drawn above the button, and `advice` under an error.
 */
export default function FormScreen({
  form,
  submitLabel,
  disabled,
  review,
  footer,
  advice,
  ...screen
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSend = useOnline() || form.offline;
  const [summary, setSummary] = useState(null);
  const [reviewing, setReviewing] = useState(false);

  function openReview() {
    const input = form.check();
    if (input === null) return;
    const next = review(input);
    if (!next) return form.confirm();
    setSummary(next);
    setReviewing(true);
  }

  // The sheet closes first, so that errors are seen beside their fields and Retry.
  function confirm() {
    setReviewing(false);
    form.confirm();
  }

  const openSaved = () => form.openSaved(() => navigation.goBack());

  return (
    <>
      <Screen
        {...screen}
        footer={(data) => (
          <>
            {typeof footer === "function" ? footer(data) : footer}
            {form.error ? (
              <Banner tone="error" message={form.error}>
                {advice}
              </Banner>
            ) : null}
            <DraftBanner form={form} />
            {form.earlier?.changed ? (
              <Button label={t("common.draft.openSaved")} onPress={openSaved} />
            ) : (
              <Button
                label={form.retry ? t("ui.retry") : submitLabel}
                busy={form.busy}
                disabled={(disabled && !form.retry) || !canSend}
                onPress={review && !form.retry ? openReview : () => form.submit()}
              />
            )}
          </>
        )}
      />
      {summary && (
        <ConfirmSheet
          {...summary}
          visible={reviewing}
          disabled={!canSend}
          onClose={() => setReviewing(false)}
          onConfirm={confirm}
        />
      )}
    </>
  );
}
