import { useTranslation } from "react-i18next";

import { useForm } from "../../hooks/useForm";
import { useOnline } from "../../hooks/useOnline";
import { refreshVisible } from "../../store/visible";
import DraftBanner from "../feedback/DraftBanner";
import ConfirmSheet from "./ConfirmSheet";
import { ScrollContext } from "../pages/screenContexts";

/**
 * A ConfirmSheet that runs an action and closes when it succeeds. Draw it only while it is open.
 * `form` takes useForm's options; `children` and `rows` may be functions of the live form.
 */
export default function ActionSheet({
  form: options,
  onClose,
  disabled,
  rows,
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  const canSend = useOnline() || options.offline;
  const form = useForm({
    ...options,
    onSuccess(result, input) {
      onClose();
      return options.onSuccess?.(result, input);
    },
    onArrived: onClose,
  });
  const choosing = form.earlier?.changed;
  const draw = (part) => (typeof part === "function" ? part(form) : part);
  const failure =
    form.retry && options.creates ? `${form.error} ${t("common.retryIsSafe")}` : form.error;

  const confirmLabel = form.retry ? t("ui.retry") : sheet.confirmLabel;

  function close() {
    // The server may have saved what it could not answer.
    if (form.retry) refreshVisible();
    onClose();
  }

  return (
    <ConfirmSheet
      {...sheet}
      visible
      rows={draw(rows)}
      confirmLabel={choosing ? t("common.draft.openSaved") : confirmLabel}
      error={canSend ? failure : t("common.needsConnection")}
      busy={form.busy}
      disabled={(disabled && !choosing) || !canSend}
      onConfirm={() => (choosing ? form.openSaved(onClose) : form.submit())}
      onClose={close}
    >
      <DraftBanner form={form} />
      <ScrollContext value={null}>{draw(children)}</ScrollContext>
    </ConfirmSheet>
  );
}
