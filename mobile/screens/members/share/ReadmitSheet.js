import { useTranslation } from "react-i18next";

import { readmit } from "../../../api/memberships";
import ActionSheet from "../../../components/sheets/ActionSheet";

export default function ReadmitSheet({ membership, onClose }) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      title={t("members.readmit.action")}
      message={t("members.readmit.effect", { name: membership.displayName })}
      onClose={onClose}
      form={{ submit: () => readmit(membership.id), success: t("groups.saved") }}
    />
  );
}
