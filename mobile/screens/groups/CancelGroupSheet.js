import { reasonSchema, sum } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { cancelGroup } from "../../api/groups";
import ActionSheet from "../../components/sheets/ActionSheet";
import ReasonField from "../../components/fields/ReasonField";
import { useFormat } from "../../utils/format";
import { organizes } from "../members/standing";

const REASONS = { organizer: ["tooFew", "price", "animal"], operator: ["rules"] };

export default function CancelGroupSheet({ group, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  // An operator is not told what members have paid.
  const paid = sum(group.members ?? [], (member) => member.paidCents ?? 0);
  const reasons = REASONS[organizes(group) ? "organizer" : "operator"];
  return (
    <ActionSheet
      danger
      title={t("groups.cancel.title", { title: group.title })}
      message={t("groups.cancel.message")}
      rows={[paid > 0 && { label: t("ledger.figures.toRefund"), value: format.birr(paid) }]}
      confirmLabel={t("groups.cancel.action")}
      cancelLabel={t("groups.cancel.keep")}
      onClose={onClose}
      form={{
        draft: `cancel-group:${group.id}`,
        initial: { reason: "" },
        schema: reasonSchema,
        submit: (input) => cancelGroup(group.id, input),
      }}
    >
      {(form) => (
        <ReasonField form={form} reasons={reasons.map((id) => t(`groups.cancel.reason.${id}`))} />
      )}
    </ActionSheet>
  );
}
