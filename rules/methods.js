import { parsePhone } from "./contacts.js";
import { plainLine } from "./text.js";

export const METHODS = [
  "telebirr",
  "cbe",
  "cbe_birr",
  "mpesa",
  "awash",
  "dashen",
  "abyssinia",
  "other_bank",
  "cash",
];

/** Methods whose account is a phone number. */
export const WALLETS = ["telebirr", "cbe_birr", "mpesa"];

/** The methods among `acceptedMethods` that have no account to pay into yet. */
export function methodsWithoutAccount({ acceptedMethods, receivingAccounts }) {
  return acceptedMethods.filter((method) => method !== "cash" && !receivingAccounts?.[method]);
}

/** How many digits a bank's account numbers have. */
export const ACCOUNT_DIGITS = { cbe: [13], awash: [14, 15], dashen: [13], abyssinia: [8, 9] };

/** An account as a bank's app takes it: a number loses its spaces and dashes. */
export function plainAccount(text) {
  const line = plainLine(text);
  return /^\+?[\d -]+$/.test(line) ? line.replace(/[ -]/g, "") : line;
}

/** Whether an account has its provider's usual shape. Formats change, so this only earns a hint. */
export function accountLooksRight(method, text) {
  if (WALLETS.includes(method)) return parsePhone(text) !== null;
  const digits = /^\d+$/.exec(plainAccount(text))?.[0];
  return ACCOUNT_DIGITS[method]?.includes(digits?.length) ?? true;
}
