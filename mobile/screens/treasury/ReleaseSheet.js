import { reasonSchema } from "@kircha/rules";

import { releaseMember } from "../../api/memberships";
import ActionSheet from "../../components/ActionSheet";
import ReasonField from "../../components/ReasonField";
import { useWords } from "./useWords";

export default function ReleaseSheet({ account, onClose }) {
  const { t, format } = useWords();
  const name = account.displayName;
  return (
    <ActionSheet
      danger
      title={t("treasury.release.title", { name })}
      message={t("treasury.release.effect")}
      rows={[
        { label: t("treasury.release.freed"), value: String(account.shares) },
        account.paidCents > 0 && {
          label: t("treasury.release.toRefund"),
          value: format.birr(account.paidCents),
        },
      ]}
      confirmLabel={t("treasury.release.action")}
      onClose={onClose}
      form={{
        draft: `release:${account.id}`,
        initial: { reason: "" },
        schema: reasonSchema,
        submit: (input) => releaseMember(account.id, input),
        success: t("treasury.release.done", { name }),
      }}
    >
      {(form) => (
        <ReasonField
          form={form}
          reasons={["unpaid", "unreachable"].map((key) => t(`treasury.release.reasons.${key}`))}
        />
      )}
    </ActionSheet>
  );
}
