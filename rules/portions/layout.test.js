import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { sum } from "../money.js";
import { CUT_BY, cutsOf, estimateMeat } from "./cuts.js";
import { explainWishes } from "./explain.js";
import { correctLayout, drawLots, layOut } from "./layout.js";
import { cuttingPlan } from "./plan.js";

const OX = { animal: "ox", meat: 15000, cutWeights: {} };
const others = (count, wishes = []) => Array(count).fill(wishes);

function lay(wishLists, { cutBy = "pieces", chance = "sample", noted = [], ...figures } = {}) {
  const members = wishLists.map((wishes, at) => ({
    id: `m${at}`,
    shares: 1,
    wishes,
    noted: noted.includes(at),
    isOrganizer: at === 0,
  }));
  return layOut({ ...OX, ...figures }, members, { cutBy, chance }).layout;
}

/** How often each value comes up over many chances. */
function tally(valueOf, draws = 1200) {
  const counts = {};
  for (let draw = 0; draw < draws; draw += 1) {
    const value = valueOf(`chance ${draw}`);
    counts[value] = (counts[value] ?? 0) + 1;
  }
  return Object.values(counts);
}

function assertEven(counts, outcomes) {
  assert.equal(counts.length, outcomes);
  const fair = sum(counts) / outcomes;
  for (const count of counts) assert.ok(Math.abs(count - fair) < 4 * Math.sqrt(fair), `${counts}`);
}

test("the worked example of the manual", () => {
  const members = [["tenderloin", "ribs"], ["tenderloin"], ["offal"], []].map((wishes, at) => ({
    id: "ABCD"[at],
    shares: 1,
    wishes,
  }));
  const { layout } = layOut({ ...OX, meat: 16000 }, members, { cutBy: "pieces", chance: "sample" });
  assert.deepEqual(
    layout.heaps.map(({ pieces, cuts }) => [Object.values(pieces).join(""), cuts.leg]),
    [
      ["31142212", 880],
      ["33322222", 760],
      ["11112242", 1080],
      ["13312212", 1280],
    ],
  );
});

test("a second choice that everyone else puts first still brings the equal amount", () => {
  for (const cutBy of CUT_BY) {
    const [heap] = lay([["ribs", "tenderloin"], ...others(9, ["tenderloin"])], { cutBy }).heaps;
    assert.equal(heap.cuts.tenderloin, 30);
  }
});

test("the first choice is on average at least 1.7 times the equal heap", () => {
  const wishes = fc.shuffledSubarray(
    cutsOf("ox").map((cut) => cut.id),
    { maxLength: 3 },
  );
  const groups = fc.sample(fc.array(wishes, { minLength: 8, maxLength: 12 }), {
    seed: 2019,
    numRuns: 500,
  });
  for (const cutBy of CUT_BY) {
    const ratios = groups
      .flatMap((wishLists) => lay(wishLists, { cutBy }).heaps)
      .filter((heap) => heap.wishes.length > 0)
      .map(({ wishes: [first], cuts, equal }) => cuts[first] / equal[first]);
    assert.ok(sum(ratios) / ratios.length >= 1.7, cutBy);
  }
});

test("where equal requests must differ, each has the same chance of the extra piece", () => {
  const winner = (chance) =>
    lay([...others(3, ["tenderloin"]), ["ribs"]], { chance }).heaps.findIndex(
      (heap) => heap.pieces.tenderloin === 3,
    );
  assertEven(tally(winner), 3);
});

test("twice the equal pieces is explained as the most that a request brings", () => {
  const wishLists = [["ribs"], [], []];
  const [heap] = lay(wishLists).heaps;
  assert.equal(heap.pieces.ribs, 4);
  assert.equal(explainWishes(heap, wishLists)[0].reason, "capped");
});

test("a heap's number says nothing of who joined first", () => {
  const numberOfFirst = (chance) => lay([["ribs"], ...others(3)], { chance }).heaps[0].number;
  assertEven(tally(numberOfFirst), 4);
});

test("the lots deal alike heaps evenly, the organizer's too, and leave one with a note", () => {
  for (const cutBy of CUT_BY) {
    const layout = lay(others(4), { cutBy, noted: [3], meat: 15003 });
    const deal = (chance) => drawLots(layout, chance).heaps.map((heap) => heap.number);
    assertEven(tally(deal), 6);
  }
});

test("the plan names only the heaps that differ, and ends by levelling with the leg", () => {
  const layout = lay([["offal"], ["offal"], ...others(10)], { meat: 15011 });
  const numbers = layout.heaps.slice(0, 2).map((heap) => heap.number);
  const plan = cuttingPlan(layout);
  const stepOf = (cut) => plan.find((step) => step.cut === cut);
  assert.deepEqual(stepOf("offal").named[0], { amount: 4, numbers: numbers.sort((a, b) => a - b) });
  assert.deepEqual(stepOf("bones"), {
    cut: "bones",
    kind: "pieces",
    total: 24,
    named: [],
    others: 2,
  });
  // The organizer's 0.11 kg more would show which heap is theirs.
  assert.deepEqual(plan.at(-1), {
    cut: "leg",
    kind: "level",
    total: 3753,
    named: [],
    others: 1250,
  });
});

test("by weight, heaps that differ only by rounding get one figure", () => {
  const plan = cuttingPlan(lay(others(11), { cutBy: "weight", meat: 15010 }));
  assert.deepEqual(
    plan.flatMap((step) => step.named),
    [],
  );
});

test("a correction keeps the pieces and the lots, unless the leg cannot level them", () => {
  const before = drawLots(lay([["ribs", "shoulder"], ["leg"], ...others(4)]), "lots");
  const { layout } = correctLayout(before, { ...OX, meat: 12000, cutWeights: { ribs: 2000 } });
  const kept = ({ heaps, lots }) => [lots, heaps.map(({ pieces, number }) => [pieces, number])];
  assert.deepEqual(kept(layout), kept(before));
  assert.equal(sum(Object.values(layout.heaps[0].cuts)), 2000);
  assert.deepEqual(correctLayout(before, { ...OX, cutWeights: { leg: 0 } }), {
    problem: { code: "leg_too_light" },
  });
});

test("with no scale the meat is a part of the live weight", () => {
  assert.deepEqual(
    ["ox", "sheep", "goat"].map((animal) => estimateMeat(animal, 30000)),
    [13500, 12000, 12000],
  );
});
