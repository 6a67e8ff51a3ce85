import { amountToPay } from "@kircha/rules";

import { groupLink } from "../../utils/links";

function whereToPay(t, { acceptedMethods, receivingAccounts, receivingAccountName }) {
  const accounts = acceptedMethods
    .filter((method) => method !== "cash")
    .map((method) => `${t(`payments.method.${method}`)}: ${receivingAccounts[method]}`);
  const takesCash = acceptedMethods.includes("cash");
  if (accounts.length === 0) return [t("treasury.remind.cashOnly")];
  return [
    t("treasury.remind.payTo", { name: receivingAccountName }),
    ...accounts,
    takesCash && t("treasury.remind.orCash"),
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
      ? [t("treasury.remind.one", { ...owed[0], title })]
      : [
          t("treasury.remind.many", { title }),
          ...owed.map(({ name, amount }) => `• ${name}: ${amount}`),
        ];
  const closes = status === "open" && Date.parse(closesAt) > Date.now();
  return [
    [...opening, closes && t("treasury.remind.closes", { date: format.date(closesAt) })],
    whereToPay(t, group),
    [t("treasury.remind.report"), groupLink(group.id)],
  ]
    .map((lines) => lines.filter(Boolean).join("\n"))
    .join("\n\n");
}
