import { METHODS, cleanLine } from "@kircha/rules";

import { payeeInput, payeeValues } from "./payeeForm";

function changedRows(before, after, t) {
  const account = ({ acceptedMethods, receivingAccounts }, method) =>
    acceptedMethods.includes(method)
      ? (receivingAccounts[method] ?? t("groups.payee.accepted"))
      : t("groups.payee.notAccepted");
  const lines = [
    [t("groups.payee.name"), before.receivingAccountName, cleanLine(after.receivingAccountName)],
    ...METHODS.map((method) => [
      t(`payments.method.${method}`),
      account(before, method),
      account(after, method),
    ]),
  ];
  return lines
    .filter(([, old, next]) => old !== next)
    .map(([name, old, next]) => ({
      label: old ? `${name}\n${t("groups.payee.was", { old })}` : name,
      value: next,
    }));
}

/**
 * The sheet that must come before any change of where to pay, as a FormScreen's `review`; or
 * undefined while the form's `values` leave the `saved` accounts as they are.
 */
export function payeeReview(saved, values, t) {
  const rows = changedRows(payeeInput(payeeValues(saved)), payeeInput(values), t);
  if (rows.length === 0) return undefined;
  return () => ({
    title: t("groups.payee.reviewTitle"),
    message: t("groups.payee.reviewMessage"),
    rows,
    confirmLabel: t("groups.payee.reviewConfirm"),
  });
}
