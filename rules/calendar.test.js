import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays, addisClock, addisDay, endOfAddisDay, toEthiopian } from "./index.js";

test("Ethiopian dates, the short month included", () => {
  assert.deepEqual(toEthiopian("2027-01-07"), { year: 2019, month: 4, day: 29 });
  assert.deepEqual(toEthiopian("2027-09-11"), { year: 2019, month: 13, day: 6 });
  assert.deepEqual(toEthiopian("2027-09-12"), { year: 2020, month: 1, day: 1 });
});

test("a day in Addis Ababa ends at 21:00 UTC", () => {
  assert.equal(endOfAddisDay("2027-01-07"), "2027-01-07T20:59:59.999Z");
  assert.equal(addisDay("2027-01-07T20:59:59.999Z"), "2027-01-07");
  assert.equal(addisDay("2027-01-07T21:00:00Z"), "2027-01-08");
  assert.deepEqual(addisClock("2027-01-07T04:30:00Z"), { hour: 7, minute: 30 });
  assert.equal(addDays("2027-12-31", 1), "2028-01-01");
});
