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

// These repeat with a new number each time, so that no two messages are one.
const NUMBERED = {
  "distinct transfers": (n) =>
    `Dear A, you received ETB 1.00 from Abel Alemu. Balance ETB ${n}.00. `,
  "distinct reversals": (n) =>
    `Dear A, you received ETB 1.00 from Abel Roba. Ref EA${1e7 + n}. Dear A, ETB 1.00 from Abel is reversed. `,
};

function repeated(unit, length) {
  let text = "";
  for (let n = 1; text.length < length; n += 1) text += typeof unit === "string" ? unit : unit(n);
  return text;
}

/** `[name, text]` pairs, each text about `length` characters long. */
export function hostileTexts(length) {
  return Object.entries({ ...UNITS, ...NUMBERED }).map(([name, unit]) => [
    name,
    `You have sent ETB 9.00 to ${repeated(unit, length)}.`,
  ]);
}
