import { handoverSchema } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { fulfilmentUrl, handOver, markMissed } from "../../api/fulfilment";
import ActionSheet from "../../components/sheets/ActionSheet";
import Banner from "../../components/feedback/Banner";
import Button from "../../components/buttons/Button";
import CodeField from "../../components/fields/CodeField";
import CopyRow from "../../components/buttons/CopyRow";
import FormField from "../../components/fields/FormField";
import { useResource } from "../../hooks/useResource";
import { useFormat } from "../../utils/format";
import { heapText } from "./heapWords";

/** Takes a member's code, or marks them missed. It is one sheet, as iOS cannot swap two at once. */
export default function HandoverSheet({ member, onTakeCash, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [missing, setMissing] = useState(false);
  const name = member.displayName;
  const { status, phone, start, end } = member.fulfilment ?? {};
  // The organizer's own code is on this very phone.
  const own = useResource(member.isOrganizer ? fulfilmentUrl(member.id) : null).data;

  if (missing) {
    return (
      <ActionSheet
        danger
        title={t("fulfilment.handover.missedTitle", { name })}
        message={t("fulfilment.handover.missedMessage")}
        rows={[
          start && { label: t("fulfilment.handover.bookedFor"), value: format.window(start, end) },
        ]}
        confirmLabel={t("fulfilment.handover.markMissed")}
        onClose={onClose}
        form={{ submit: () => markMissed(member.id) }}
      />
    );
  }

  return (
    <ActionSheet
      title={name}
      message={heapText(member, t, format)}
      confirmLabel={t("fulfilment.handover.confirm")}
      onClose={onClose}
      form={{
        initial: { code: own?.confirmationCode ?? "" },
        schema: handoverSchema,
        submit: (input) => handOver(member, input),
        success: t("fulfilment.handover.done", { name }),
      }}
    >
      {(form) => (
        <>
          {member.remainingCents > 0 && (
            <Banner
              title={t("fulfilment.roster.owes", { amount: format.birr(member.remainingCents) })}
              message={t("fulfilment.handover.stillOwed")}
            >
              <Button
                compact
                variant="secondary"
                label={t("ledger.cash.action")}
                onPress={onTakeCash}
              />
            </Banner>
          )}
          <FormField
            form={form}
            name="code"
            as={CodeField}
            label={t("fulfilment.handover.code")}
            hint={t("fulfilment.handover.codeHint")}
            autoComplete="off"
          />
          {phone && <CopyRow label={t("fulfilment.phone")} value={phone} />}
          {status !== "missed" && (
            <Button
              compact
              variant="dangerQuiet"
              label={t("fulfilment.handover.didNotCome")}
              disabled={form.busy}
              onPress={() => {
                form.reset();
                setMissing(true);
              }}
            />
          )}
        </>
      )}
    </ActionSheet>
  );
}
