import { editMembershipSchema, readCount, sharesProblem } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { editMembership } from "../../../api/memberships";
import ActionSheet from "../../../components/sheets/ActionSheet";
import { useFormat } from "../../../utils/format";
import SharesField, { chosenShares } from "../SharesField";

export default function AddSharesSheet({ group, membership, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const held = membership.shares;
  // Fixed on opening: if a reply is lost and the group reloads, Retry must not ask for one more.
  const [initial] = useState({ shares: String(held + 1) });

  function rows(form) {
    const shares = chosenShares(form, group, held);
    const extra = shares ? format.birr((shares - held) * group.sharePriceCents) : "—";
    return [
      { label: t("members.addShares.now"), value: String(held) },
      { label: t("members.addShares.extra"), value: extra },
    ];
  }

  return (
    <ActionSheet
      title={t("members.addShares.title")}
      rows={rows}
      confirmLabel={t("members.addShares.title")}
      onClose={onClose}
      form={{
        initial,
        read: { shares: readCount },
        schema: editMembershipSchema,
        check: ({ shares }) => ({
          shares:
            shares < Number(initial.shares)
              ? { code: "too_small", params: { min: initial.shares } }
              : shares > held && sharesProblem(group, shares, held),
        }),
        submit: (input) => editMembership(membership.id, input),
        success: t("members.addShares.done"),
      }}
    >
      {(form) => (
        <SharesField form={form} group={group} held={held} label={t("members.addShares.total")} />
      )}
    </ActionSheet>
  );
}
