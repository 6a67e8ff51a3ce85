import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  MAX_CENTS,
  formatBirr,
  parseBirr,
  parseKg,
  readBirr,
  readCount,
  readKg,
  toDecimal,
} from "./index.js";

const BIRR = [
  [428572, ["4285.72", "4,285.72", "4 285.72", "4285,72", "ETB 4,285.72", "4,285.72 ብር"]],
  [
    428572,
    [
      "4.285,72",
      "4\u00a0285,72",
      "\u200e4285.72\u200f",
      "４２８５.７２",
      "4,285.72Br.",
      "Br. 4285.72",
    ],
  ],
  [3000000, ["30,000", "30000.", " 30000 birr", "30 000", "ETB30,000.00"]],
  [410015, ["4100.15"]],
  [240, ["2,4"]],
  [45, [".45", "0.45", "ETB .45", "ETB.45"]],
  [120000000, ["1,200,000", "1.200.000"]],
];
for (const [cents, spellings] of BIRR) {
  for (const typed of spellings) {
    test(`birr ${JSON.stringify(typed)} is ${cents} santim`, () =>
      assert.equal(parseBirr(typed), cents));
  }
}

const REFUSED = {
  ambiguous_number: ["30.000", "1.234", "Br.45"],
  negative: ["-5", "−5", "ETB -5"],
  not_a_number: ["abc", "1e3", ".", "1,23,4", "12 34", "0x10", "Infinity", "5 ETB 5"],
  too_many_decimals: ["4285.725", "0.125", "1,234.567", "1234,567"],
  number_too_large: ["999999999999"],
  required: ["", "  ", "ETB"],
};
for (const [error, spellings] of Object.entries(REFUSED)) {
  for (const typed of spellings) {
    test(`birr ${JSON.stringify(typed)} is refused as ${error}`, () => {
      assert.deepEqual(readBirr(typed), { error });
      assert.equal(parseBirr(typed), null);
    });
  }
}

test("kg is read with a comma or a unit", () => {
  for (const typed of ["98,5", "98.5 kg", "98.50KG", "98.5 ኪ.ግ", "98.5 ኪሎ"])
    assert.equal(parseKg(typed), 9850, typed);
});

test("a count is whole", () => {
  assert.deepEqual(readCount(" 7 "), { value: 7 });
  assert.deepEqual(readCount("2.5"), { error: "not_whole" });
});

test("every amount reads back as it was written", () => {
  const readsBack = (cents) =>
    parseBirr(formatBirr(cents)) === cents && parseBirr(toDecimal(cents)) === cents;
  fc.assert(fc.property(fc.integer({ min: 0, max: MAX_CENTS }), readsBack), {
    seed: 1,
    numRuns: 2000,
  });
});

test("any text gives whole santim or nothing", () => {
  const text = fc.string({ unit: fc.constantFrom(..."0123456789., -eETBብር") });
  const isSafe = (typed) =>
    parseBirr(typed) === null || (Number.isInteger(parseBirr(typed)) && parseBirr(typed) >= 0);
  fc.assert(fc.property(text, isSafe), { seed: 2, numRuns: 5000 });
});

test("a scale's three decimals get a message about decimals, not about thousands", () => {
  for (const text of ["12.250", "12.250 kg", "0.125"])
    assert.deepEqual(readKg(text), { error: "too_many_decimals" });
});
