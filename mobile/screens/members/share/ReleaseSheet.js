import { releaseSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { releaseMember } from "../../../api/memberships";
import ReasonField from "../../../components/fields/ReasonField";
import ActionSheet from "../../../components/sheets/ActionSheet";
import { useFormat } from "../../../utils/format";

export default function ReleaseSheet({ membership, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, displayName: name, shares, paidCents, pendingCents } = membership;
  return (
    <ActionSheet
      danger
      title={t("members.release.title", { name })}
      message={t("members.release.effect")}
      rows={[
        { label: t("members.release.freed"), value: String(shares) },
        pendingCents > 0 && {
          label: t("members.release.rejected"),
          value: format.birr(pendingCents),
        },
        paidCents > 0 && { label: t("members.release.toRefund"), value: format.birr(paidCents) },
      ]}
      confirmLabel={t("members.release.action")}
      onClose={onClose}
      form={{
        draft: `release:${id}`,
        initial: { reason: "" },
        // A payment that was reported after this sheet was drawn is not rejected unseen.
        toInput: ({ reason }) => ({ reason, rejectPending: pendingCents > 0 }),
        schema: releaseSchema,
        submit: (input) => releaseMember(id, input),
        success: t("members.release.done", { name }),
      }}
    >
      {(form) => (
        <ReasonField
          form={form}
          reasons={["unpaid", "unreachable"].map((key) => t(`members.release.reasons.${key}`))}
        />
      )}
    </ActionSheet>
  );
}
