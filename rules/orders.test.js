import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MAX_CENTS, MAX_WEIGHT, lineTotal, quantityProblem } from "./index.js";

test("processed meat comes from 0.5 kg in steps of 0.25, and animals whole", () => {
  assert.deepEqual(
    [25, 30, 50, 60, 75].map((qty) => quantityProblem("kg", qty)),
    ["quantity_step", "quantity_step", null, "quantity_step", null],
  );
  assert.deepEqual(
    [50, 100, 150].map((qty) => quantityProblem("head", qty)),
    ["whole_heads", null, "whole_heads"],
  );
});

test("a line is rounded half up, exactly", () => {
  assert.equal(lineTotal(101, 50), 51);
  const property = fc.property(
    fc.integer({ min: 1, max: MAX_CENTS }),
    fc.integer({ min: 1, max: MAX_WEIGHT }),
    (price, qty) => BigInt(lineTotal(price, qty)) === (BigInt(price) * BigInt(qty) + 50n) / 100n,
  );
  fc.assert(property, { seed: 4, numRuns: 2000 });
});

test("1,250 kg of dried meat is a slip, not an order", () => {
  assert.equal(quantityProblem("kg", 125_000), "number_too_large");
  assert.equal(quantityProblem("kg", 50_000), null);
});
