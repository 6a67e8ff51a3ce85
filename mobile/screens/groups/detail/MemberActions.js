import { amountToPay, hasReached } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import ActionRows from "../../../components/layout/ActionRows";
import { useOnline } from "../../../hooks/useOnline";
import { useFormat } from "../../../utils/format";
import { STEPS, plainRow, stepWords } from "../steps";

/** What a member can do besides the main action, which is not repeated here. */
export default function MemberActions({ group, can, step, act }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { membership } = group;
  const own = can("editShare") ? membership : null;

  const stepRow = (name, subtitle) =>
    name !== step && {
      ...plainRow(name, act, t),
      title: stepWords(name, group, t, format).label,
      subtitle,
      disabled: STEPS[name].online && !online,
    };

  const settled = membership?.owedCents > 0 && membership.paidCents === membership.owedCents;
  const rows = [
    can("join") && stepRow("join"),
    own?.mustAcceptAgreement && amountToPay(own) > 0 && stepRow("acceptAgreement"),
    can("choosePortions") &&
      stepRow("setPreferences", own.requestedCuts && t("groups.detail.preferencesSaved")),
    own && hasReached(group.status, "butchered") && stepRow("viewAllocation"),
    can("book") &&
      own.fulfilmentStatus !== "handed_over" &&
      stepRow(own.fulfilmentStatus ? "collect" : "book"),
    membership && {
      ...plainRow("myPayments", act, t),
      subtitle:
        settled && t("groups.detail.paidInFull", { amount: format.birr(membership.paidCents) }),
    },
    own && { ...plainRow("myShare", act, t), subtitle: t("groups.shares", { count: own.shares }) },
  ];
  return rows.some(Boolean) ? <ActionRows rows={rows} /> : null;
}
