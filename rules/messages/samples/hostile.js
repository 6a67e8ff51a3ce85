// Text made to slow a reader down, for the tests and the benchmark.

const UNITS = {
  digits: "1",
  "separated digits": "1,",
  decimals: "1.1 ",
  spaces: " ",
  "blank lines": "a\n\n",
  letters: "A",
  "combining marks": "a\u0301\u0323",
  greetings: "Dear 1 ",
  sums: "ETB 1 ",
  fees: "fee ETB 1.00 ",
  transfers: "You have received ETB 1.00 from A. ",
  "one endless sentence": "sent ETB 5.00 to ",
  references: "Txn ID AB12345678 ",
  links: "https://apps.cbe.com.et/",
  masks: "1*",
  headers: "[01/01/2027, ",
  names: "from Abel G/Mariam by ",
  reversals: "ETB 1.00 from Abel Tola is reversed.\n",
  dates: "01/01/2027 5 Jan ",
  amharic: "ወደ ከ ብር 1 ",
};

/** `[name, text]` pairs, each text about `length` characters long. */
export function hostileTexts(length) {
  return Object.entries(UNITS).map(([name, unit]) => [
    name,
    `You have sent ETB 9.00 to ${unit.repeat(Math.ceil(length / unit.length))}.`,
  ]);
}
