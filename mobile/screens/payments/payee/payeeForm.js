import { METHODS, cleanLine, methodsWithoutAccount } from "@kircha/rules";

export const accountField = (method) => `receivingAccounts.${method}`;

/** The values that PayeeFields starts from. */
export const payeeValues = ({
  acceptedMethods = [],
  receivingAccountName = "",
  receivingAccounts = {},
} = {}) => ({
  acceptedMethods,
  receivingAccountName,
  ...Object.fromEntries(
    Object.entries(receivingAccounts).map(([method, account]) => [accountField(method), account]),
  ),
});

export const methodsNeedingAccount = (values) =>
  METHODS.filter((method) => method !== "cash" && values.acceptedMethods.includes(method));

/** The part of a request body. An account typed for a method that was then unticked stays out. */
export const payeeInput = (values) => ({
  acceptedMethods: values.acceptedMethods,
  receivingAccountName: values.receivingAccountName,
  receivingAccounts: Object.fromEntries(
    methodsNeedingAccount(values).map((method) => [
      method,
      cleanLine(values[accountField(method)] ?? ""),
    ]),
  ),
});

/** For a form's `check`: each missing account, beside its own field. */
export const payeeProblems = (values) =>
  Object.fromEntries(
    methodsWithoutAccount(payeeInput(values)).map((method) => [
      accountField(method),
      { code: "required" },
    ]),
  );
