import { reasonSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { releaseMember } from "../../api/memberships";
import ActionSheet from "../../components/sheets/ActionSheet";
import ReasonField from "../../components/fields/ReasonField";
import { useFormat } from "../../utils/format";

export default function ReleaseSheet({ account, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = account.displayName;
  return (
    <ActionSheet
      danger
      title={t("members.release.title", { name })}
      message={t("members.release.effect")}
      rows={[
        { label: t("members.release.freed"), value: String(account.shares) },
        account.paidCents > 0 && {
          label: t("members.release.toRefund"),
          value: format.birr(account.paidCents),
        },
      ]}
      confirmLabel={t("members.release.action")}
      onClose={onClose}
      form={{
        draft: `release:${account.id}`,
        initial: { reason: "" },
        schema: reasonSchema,
        submit: (input) => releaseMember(account.id, input),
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
