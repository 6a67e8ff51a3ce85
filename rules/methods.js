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
