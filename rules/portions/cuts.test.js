import assert from "node:assert/strict";
import { test } from "node:test";
import { sum } from "../money.js";
import { cutsOf, cutWeights } from "./cuts.js";

const weightsOf = ({ cuts }) => Object.fromEntries(cuts.map((cut) => [cut.id, cut.weight]));
const everyCut = (animal, weight) =>
  Object.fromEntries(cutsOf(animal).map((cut) => [cut.id, weight]));

test("each animal's typical cuts make up the whole, and only an ox has a hump", () => {
  for (const animal of ["ox", "sheep", "goat"]) {
    const cuts = cutsOf(animal);
    assert.equal(
      sum(cuts, (cut) => cut.percent),
      100,
    );
    assert.equal(
      cuts.some((cut) => cut.id === "hump"),
      animal === "ox",
    );
  }
});

test("the meat weight alone gives an estimate of every cut", () => {
  const result = cutWeights("ox", 10000, {});
  assert.equal(weightsOf(result).leg, 2500);
  assert.ok(result.cuts.every((cut) => cut.estimated));
});

test("weighed cuts are kept and the others scale to fill the rest", () => {
  const result = cutWeights("ox", 10000, { leg: 2700, hump: 0 });
  const { leg, hump, ribs } = weightsOf(result);
  assert.deepEqual({ leg, hump, ribs }, { leg: 2700, hump: 0, ribs: 1200 });
  assert.deepEqual(
    result.cuts.filter((cut) => !cut.estimated).map((cut) => cut.id),
    ["hump", "leg"],
  );
  assert.equal(sum(Object.values(weightsOf(cutWeights("goat", 1001, { leg: 7 })))), 1001);
});

test("weights that cannot add up are refused with the difference", () => {
  assert.deepEqual(cutWeights("ox", 1000, { leg: 700, ribs: 425 }).problem, {
    code: "cuts_exceed_meat",
    params: { kg: "1.25" },
  });
  assert.deepEqual(cutWeights("sheep", 1000, everyCut("sheep", 100)).problem, {
    code: "cuts_miss_meat",
    params: { kg: "2.00" },
  });
  assert.equal(cutWeights("sheep", 800, everyCut("sheep", 100)).cuts.length, 8);
});

test("a sheep's hump cannot be weighed", () => {
  assert.equal(cutWeights("sheep", 1000, { hump: 10 }).problem.code, "unknown_cut");
});
