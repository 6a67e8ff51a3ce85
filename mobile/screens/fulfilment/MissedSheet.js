import { useState } from "react";
import { useTranslation } from "react-i18next";

import CopyRow from "../../components/buttons/CopyRow";
import Banner from "../../components/feedback/Banner";
import ActionSheet from "../../components/sheets/ActionSheet";
import { useNow } from "../../hooks/useNow";
import { useFormat } from "../../utils/format";
import { missedStep, stepData, undoMissedStep } from "./steps";

/** Marks a member missed, or undoes that. */
export default function MissedSheet({ group, member, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { status, start, end } = member.fulfilment ?? {};
  // It keeps the step that it was opened for, even if a co-organizer takes the other meanwhile.
  const [undoing] = useState(status === "missed");
  const name = member.displayName;
  const phone = member.fulfilment?.phone ?? member.phone;
  const step = undoing ? undoMissedStep : missedStep;
  const sheet = { onClose, form: { offline: true, submit: () => step(stepData(group, member)) } };

  if (undoing) {
    return (
      <ActionSheet
        {...sheet}
        title={t("fulfilment.missing.undoTitle", { name })}
        message={group.status === "completed" && t("fulfilment.missing.readyAgain")}
        confirmLabel={t("fulfilment.missing.undo")}
      />
    );
  }
  return (
    <ActionSheet
      {...sheet}
      danger
      title={t("fulfilment.missing.title", { name })}
      message={t("fulfilment.missing.message")}
      confirmLabel={t("fulfilment.missing.mark")}
    >
      {end && Date.parse(end) > now && (
        <Banner title={t("fulfilment.missing.early")} message={format.window(start, end)} />
      )}
      {phone && <CopyRow spaced label={t("fulfilment.phone")} value={phone} />}
    </ActionSheet>
  );
}
