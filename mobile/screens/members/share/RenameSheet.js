import { editMembershipSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { editMembership } from "../../../api/memberships";
import ActionSheet from "../../../components/sheets/ActionSheet";
import NameFields from "../NameFields";

export default function RenameSheet({ membership, onClose }) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      title={t("members.rename.title")}
      confirmLabel={t("ui.save")}
      onClose={onClose}
      form={{
        initial: { name: membership.displayName, phone: membership.phone ?? "" },
        toInput: ({ name, phone }) => ({ name, phone: phone.trim() || null }),
        schema: editMembershipSchema,
        submit: (input) => editMembership(membership.id, input),
        success: t("groups.saved"),
      }}
    >
      {(form) => <NameFields form={form} />}
    </ActionSheet>
  );
}
