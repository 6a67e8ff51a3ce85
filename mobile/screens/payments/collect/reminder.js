import { amountToPay } from "@kircha/rules";

import { groupLink } from "../../../utils/links";

function whereToPay(t, { acceptedMethods, receivingAccounts, receivingAccountName }) {
  const accounts = acceptedMethods
    .filter((method) => method !== "cash")
    .map((method) => `${t(`payments.method.${method}`)}: ${receivingAccounts[method]}`);
  const takesCash = acceptedMethods.includes("cash");
  if (accounts.length === 0) return [t("ledger.remind.cashOnly")];
  return [
    t("ledger.remind.payTo", { name: receivingAccountName }),
    ...accounts,
    takesCash && t("ledger.remind.orCash"),
  ];
}

/** A message for one member, or for the group's chat, with all that is needed to pay. */
export function reminderText({ t, format }, group, members) {
  const owed = members.map((member) => ({
    name: member.displayName,
    amount: format.birr(amountToPay(member)),
  }));
  const { title, status, closesAt } = group;
  const opening =
    owed.length === 1
      ? [t("ledger.remind.one", { ...owed[0], title })]
      : [
          t("ledger.remind.many", { title }),
          ...owed.map(({ name, amount }) => `• ${name}: ${amount}`),
        ];
  const closes = status === "open" && Date.parse(closesAt) > Date.now();
  return [
    [...opening, closes && t("ledger.remind.closes", { date: format.date(closesAt) })],
    whereToPay(t, group),
    [t("ledger.remind.report"), groupLink(group.id)],
  ]
    .map((lines) => lines.filter(Boolean).join("\n"))
    .join("\n\n");
}
