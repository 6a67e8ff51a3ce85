export const METHOD_INITIALS = {
  telebirr: "TB",
  cbe: "CBE",
  cbe_birr: "CB",
  mpesa: "MP",
  awash: "AW",
  dashen: "DB",
  abyssinia: "BoA",
  other_bank: "B",
  cash: "Br",
};
