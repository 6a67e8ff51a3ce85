import { joiningProblem } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { withdraw } from "../../../api/memberships";
import ActionSheet from "../../../components/sheets/ActionSheet";
import { useNow } from "../../../hooks/useNow";
import { useFormat } from "../../../utils/format";

export default function WithdrawSheet({ group, membership, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { id, shares, paidCents, pendingCents, isNamed, displayName: name } = membership;
  const say = (key) =>
    t(`members.withdraw.${key}`, { name, context: isNamed ? "named" : undefined });
  const hasMoney = paidCents + pendingCents > 0;
  const rejoining = joiningProblem(group, now) ? "closed" : hasMoney ? "afterRefund" : "rejoin";
  return (
    <ActionSheet
      danger
      title={say("title")}
      message={[say("frees"), hasMoney && say("returned"), !isNamed && say(rejoining)]
        .filter(Boolean)
        .join(" ")}
      rows={[
        { label: say("shares"), value: String(shares) },
        pendingCents > 0 && { label: say("pending"), value: format.birr(pendingCents) },
        paidCents > 0 && { label: say("refund"), value: format.birr(paidCents), strong: true },
      ]}
      confirmLabel={say("confirm")}
      cancelLabel={say("stay")}
      onClose={onClose}
      form={{ submit: () => withdraw(id), success: say("done") }}
    />
  );
}
