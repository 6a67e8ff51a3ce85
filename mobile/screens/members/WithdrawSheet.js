import { useTranslation } from "react-i18next";

import { withdraw } from "../../api/memberships";
import ActionSheet from "../../components/sheets/ActionSheet";
import { useFormat } from "../../utils/format";

export default function WithdrawSheet({ membership, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, shares, paidCents, pendingCents } = membership;
  return (
    <ActionSheet
      danger
      title={t("members.withdraw.title")}
      message={t(
        paidCents + pendingCents > 0 ? "members.withdraw.withMoney" : "members.withdraw.message",
      )}
      rows={[
        { label: t("members.withdraw.shares"), value: String(shares) },
        pendingCents > 0 && {
          label: t("members.withdraw.pending"),
          value: format.birr(pendingCents),
        },
        paidCents > 0 && {
          label: t("members.withdraw.refund"),
          value: format.birr(paidCents),
          strong: true,
        },
      ]}
      confirmLabel={t("members.withdraw.confirm")}
      cancelLabel={t("members.withdraw.stay")}
      onClose={onClose}
      form={{ submit: () => withdraw(id), success: t("members.withdraw.done") }}
    />
  );
}
