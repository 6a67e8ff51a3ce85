import { useState } from "react";
import { useTranslation } from "react-i18next";

import { appointCoOrganizer, dismissCoOrganizer } from "../../../api/memberships";
import ActionSheet from "../../../components/sheets/ActionSheet";

export default function CoOrganizerSheet({ membership, onClose }) {
  const { t } = useTranslation();
  // Fixed on opening: if a reply is lost and the share reloads, Retry must not do the opposite.
  const [change] = useState(membership.isCoOrganizer ? "dismiss" : "appoint");
  const send = change === "appoint" ? appointCoOrganizer : dismissCoOrganizer;
  return (
    <ActionSheet
      title={t(`members.coOrganizer.${change}`)}
      message={t(`members.coOrganizer.${change}Effect`, { name: membership.displayName })}
      onClose={onClose}
      form={{ submit: () => send(membership.id), success: t("groups.saved") }}
    />
  );
}
