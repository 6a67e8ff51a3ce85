import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { readMemberList } from "./memberList.js";

const one = (line) => readMemberList(line).members[0];
const PHONE = "+251911000001";

test("a list pasted from a chat gives each person once", () => {
  const { members } = readMemberList(
    "1. Almaz Tadesse\r\n\r\n2) ወ/ሮ ሰላም ወልዴ ፣ 2 ድርሻ\n• Yonas G/Mariam (3)\n",
  );
  assert.deepEqual(members, [
    { name: "Almaz Tadesse", shares: 1 },
    { name: "ወ/ሮ ሰላም ወልዴ", shares: 2 },
    { name: "Yonas G/Mariam", shares: 3 },
  ]);
});

test("shares and a phone are read in either order, however they are set apart", () => {
  const property = fc.property(
    fc.constantFrom("", "7. ", "12)", "- "),
    fc.constantFrom("Dr. Almaz Tadesse", "ሔኖክ ደስታ"),
    fc.constantFrom(" ", ", ", "\t", " - ", "\u00a0"),
    fc.constantFrom("2", "x2", "2 shares", "(2)"),
    fc.constantFrom(
      "0911000001",
      "0911 00 00 01",
      "+251 911 000 001",
      "911000001",
      "(0911-000-001)",
    ),
    fc.boolean(),
    (mark, name, gap, shares, phone, phoneFirst) => {
      const details = phoneFirst ? [phone, shares] : [shares, phone];
      assert.deepEqual(one(mark + [name, ...details].join(gap)), { name, shares: 2, phone: PHONE });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("a line that could be misread is named", () => {
  const problemOf = (line) => readMemberList(`Almaz\n${line}`).problem;
  for (const [line, code] of [
    ["Dawit, Henok", "line_has_several"],
    ["2 Dawit", "line_has_number"],
    ["Dawit 9,000", "line_has_number"],
    ["Dawit 0911 00", "line_has_number"],
    ["Dawit 1.5", "line_has_number"],
    ["Dawit 0", "too_small"],
    ["D", "too_short"],
  ]) {
    assert.deepEqual([problemOf(line)?.line, problemOf(line)?.code], [line, code]);
  }
});
