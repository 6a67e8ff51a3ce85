import { amountToPay, collectedAnyway, hasReached } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import ActionRows from "../../../components/layout/ActionRows";
import { useOnline } from "../../../hooks/useOnline";
import { useFormat } from "../../../utils/format";
import { STEPS, plainRow, stepWords } from "../steps";

/** The balance in a line, where no card shows it: once settled, and for those who run the group. */
function balanceLine(group, runs, t, format) {
  const { membership } = group;
  const { owedCents, paidCents, pendingCents, refundDueCents } = membership;
  if (owedCents > 0 && paidCents === owedCents)
    return t("groups.detail.paidInFull", { amount: format.birr(paidCents) });
  const step = [
    amountToPay(membership) > 0 && "pay",
    refundDueCents > 0 && !collectedAnyway(membership) && "awaitRefund",
    pendingCents > 0 && "awaitConfirmation",
  ].find(Boolean);
  return runs && step && stepWords(step, group, t, format).reason;
}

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

  const owes = own && amountToPay(own) > 0;
  const runs = can("runGroup");
  const rows = [
    can("join") && stepRow("join"),
    owes && (own.mustAcceptAgreement ? stepRow("acceptAgreement") : runs && stepRow("pay")),
    can("choosePortions") &&
      stepRow("setPreferences", own.requestedCuts && t("groups.detail.preferencesSaved")),
    own && hasReached(group.status, "butchered") && stepRow("viewAllocation"),
    can("book") &&
      own.fulfilmentStatus !== "handed_over" &&
      stepRow(own.fulfilmentStatus ? "collect" : "book"),
    membership && {
      ...plainRow("myPayments", act, t),
      subtitle: balanceLine(group, runs, t, format),
    },
    own && { ...plainRow("myShare", act, t), subtitle: t("groups.shares", { count: own.shares }) },
  ];
  return rows.some(Boolean) ? <ActionRows rows={rows} /> : null;
}
