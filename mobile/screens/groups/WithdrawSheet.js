import { useTranslation } from "react-i18next";

import { withdraw } from "../../api/memberships";
import ActionSheet from "../../components/ActionSheet";
import { useFormat } from "../../utils/format";

export default function WithdrawSheet({ membership, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, shares, paidCents, pendingCents } = membership;
  return (
    <ActionSheet
      danger
      title={t("groups.withdraw.title")}
      message={t(
        paidCents + pendingCents > 0 ? "groups.withdraw.withMoney" : "groups.withdraw.message",
      )}
      rows={[
        { label: t("groups.withdraw.shares"), value: String(shares) },
        pendingCents > 0 && {
          label: t("groups.withdraw.pending"),
          value: format.birr(pendingCents),
        },
        paidCents > 0 && {
          label: t("groups.withdraw.refund"),
          value: format.birr(paidCents),
          strong: true,
        },
      ]}
      confirmLabel={t("groups.withdraw.confirm")}
      cancelLabel={t("groups.withdraw.stay")}
      onClose={onClose}
      form={{ submit: () => withdraw(id), success: t("groups.withdraw.done") }}
    />
  );
}
