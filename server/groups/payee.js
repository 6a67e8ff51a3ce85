import { methodsWithoutAccount } from "#rules";
import { refuseField } from "../http/refusal.js";

export const PAYEE_FIELDS = ["acceptedMethods", "receivingAccountName", "receivingAccounts"];

/** Where to pay, with an account for each accepted method but cash and for no other. */
export function checkedPayee({ acceptedMethods, receivingAccountName, receivingAccounts }) {
  if (methodsWithoutAccount({ acceptedMethods, receivingAccounts }).length > 0) {
    refuseField("receivingAccounts", "account_missing");
  }
  const accounts = acceptedMethods
    .filter((method) => method !== "cash")
    .map((method) => [method, receivingAccounts[method]]);
  return { acceptedMethods, receivingAccountName, receivingAccounts: Object.fromEntries(accounts) };
}

/** Methods that were once accepted. Money sent by one before it was dropped can still be reported. */
export const formerMethodsAfter = ({ acceptedMethods, formerMethods }, next) =>
  [...formerMethods, ...acceptedMethods].filter((method) => !next.acceptedMethods.includes(method));
