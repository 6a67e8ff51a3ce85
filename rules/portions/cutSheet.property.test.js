import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { allocateMeat } from "../allocation.js";
import { sum } from "../money.js";
import { cutsOf, cutWeights, GRADES } from "./cuts.js";
import { cutSheet } from "./cutSheet.js";
import { fillHeaps } from "./fillHeaps.js";

const GROUPS = 10_000;

const sized = (item, length) => fc.array(item, { minLength: length, maxLength: length });

const wishLists = (ids) => fc.shuffledSubarray(ids, { maxLength: 3 });

// Real requests clash, so besides free choices there are groups that copy a few favourite lists.
const wishMixes = (ids) =>
  fc.oneof(
    fc.constant(wishLists(ids)),
    fc
      .array(wishLists(ids), { minLength: 1, maxLength: 3 })
      .map((favourites) => fc.constantFrom([], ...favourites)),
  );

const draws = fc
  .record({
    animal: fc.constantFrom("ox", "sheep", "goat"),
    shareCount: fc.integer({ min: 2, max: 40 }),
  })
  .chain(({ animal, shareCount }) => {
    const ids = cutsOf(animal).map((cut) => cut.id);
    const cap = Math.floor(shareCount / 2);
    return wishMixes(ids).chain((wishes) =>
      fc.record({
        animal: fc.constant(animal),
        shareCount: fc.constant(shareCount),
        meat: fc.oneof(fc.integer({ min: 1, max: 300 }), fc.integer({ min: 1, max: 100_000 })),
        organizerJoined: fc.boolean(),
        candidates: sized(
          fc.record({
            shares: fc.oneof(
              { arbitrary: fc.constant(1), weight: 6 },
              { arbitrary: fc.integer({ min: 1, max: cap }), weight: 1 },
            ),
            wishes,
          }),
          shareCount,
        ),
        weighed: fc.array(
          fc.tuple(fc.constantFrom(...ids), fc.oneof(fc.constant(0), fc.nat(100))),
          {
            maxLength: 7,
          },
        ),
      }),
    );
  });

function buildGroup({ animal, shareCount, meat, organizerJoined, candidates, weighed }) {
  const members = [];
  let free = shareCount;
  for (const { shares, wishes } of candidates) {
    if (free === 0) break;
    const isOrganizer = organizerJoined && members.length === 0;
    members.push({ shares: Math.min(shares, free), wishes, isOrganizer });
    free -= members.at(-1).shares;
  }

  const entered = {};
  for (const [id, percent] of new Map(weighed)) {
    entered[id] = Math.floor(((meat - sum(Object.values(entered))) * percent) / 100);
  }

  const { weights, leftover } = allocateMeat({
    meat,
    shareCount,
    shares: members.map(({ shares }) => shares),
    remainderTo: members.findIndex(({ isOrganizer }) => isOrganizer),
  });
  const heaps = members.map(({ wishes }, at) => ({ id: `m${at}`, weight: weights[at], wishes }));
  if (leftover > 0) heaps.push({ id: "leftover", weight: leftover, wishes: [] });
  const { cuts } = cutWeights(animal, meat, entered);
  return { meat, cuts, heaps, sheet: cutSheet(cuts, heaps) };
}

const groups = fc.sample(draws, { seed: 2019, numRuns: GROUPS }).map(buildGroup);

/** Checks every heap of every group. `equalOf` is worked out here, not taken from the sheet. */
function everyHeap(name, holds) {
  test(name, () => {
    for (const group of groups) {
      for (const heap of group.sheet) {
        const equalOf = (cut) => (cut.weight * heap.weight) / group.meat;
        if (!holds(heap, { ...group, equalOf })) {
          assert.fail(`${heap.id} in ${JSON.stringify({ cuts: group.cuts, heaps: group.heaps })}`);
        }
      }
    }
  });
}

const ofGrade = (cuts, grade) => cuts.filter((cut) => cut.grade === grade);
const held = (heap, cuts) => sum(cuts, (cut) => heap.cuts[cut.id]);

test("the sample reaches the corners", () => {
  const has = (matches) => assert.ok(groups.filter(matches).length >= 20, String(matches));
  has((group) => group.meat === 1);
  has((group) => group.meat > 99_000);
  has((group) => group.heaps.length === 2);
  has((group) => group.heaps.length >= 35);
  has((group) => group.heaps.at(-1).id === "leftover");
  has((group) => group.heaps.some((heap) => heap.weight === 0));
  has((group) => group.cuts.some((cut) => !cut.estimated && cut.weight === 0));
  has((group) => group.heaps.every((heap) => heap.wishes.length === 0));
});

everyHeap(
  "every heap weighs exactly its allocation",
  (heap, { cuts }) =>
    held(heap, cuts) === heap.weight && sum(Object.values(heap.equal)) === heap.weight,
);

test("every cut is used exactly", () => {
  for (const { cuts, sheet } of groups) {
    for (const cut of cuts) {
      assert.equal(
        sum(sheet, (heap) => heap.cuts[cut.id]),
        cut.weight,
      );
    }
  }
});

everyHeap("everyone gets at least half of the equal heap of every cut", (heap, { cuts, equalOf }) =>
  cuts.every((cut) => heap.cuts[cut.id] >= Math.floor(equalOf(cut) / 2)),
);

everyHeap("nobody gets less of their first choice", (heap, { cuts, equalOf }) => {
  const first = cuts.find((cut) => cut.id === heap.wishes[0]);
  return !first || heap.cuts[first.id] >= Math.floor(equalOf(first));
});

everyHeap("nobody gets more bone without asking for it", (heap, { cuts, equalOf }) => {
  const [bones] = ofGrade(cuts, "bone");
  return heap.wishes.includes("bones") || heap.cuts.bones <= Math.ceil(equalOf(bones));
});

everyHeap("asking for nothing never costs prime meat", (heap, { cuts, meat }) => {
  const prime = ofGrade(cuts, "prime");
  const equal = (sum(prime, (cut) => cut.weight) * heap.weight) / meat;
  return heap.wishes.length > 0 || held(heap, prime) >= Math.floor(equal);
});

everyHeap("equal weights with the same requests get equal heaps", (heap, { cuts, sheet }) => {
  const parts = [...cuts.map((cut) => [cut]), ...GRADES.map((grade) => ofGrade(cuts, grade))];
  return sheet
    .filter((other) => other.weight === heap.weight && other.wishes.join() === heap.wishes.join())
    .every((twin) => parts.every((part) => Math.abs(held(heap, part) - held(twin, part)) <= 1));
});

everyHeap("the equal heap is every cut in proportion to weight", (heap, { cuts, equalOf }) =>
  cuts.every((cut) => Math.abs(heap.equal[cut.id] - equalOf(cut)) < 1),
);

everyHeap(
  "with no requests the equal heap is the result",
  (heap, { cuts, heaps }) =>
    heaps.some((other) => other.wishes.length > 0) ||
    cuts.every((cut) => heap.cuts[cut.id] === heap.equal[cut.id]),
);

everyHeap("a request is called capped only at twice the equal heap", (heap, { cuts, equalOf }) =>
  heap.wishes.every((id, rank) => {
    const twice = 2 * equalOf(cuts.find((cut) => cut.id === id));
    return heap.outcomes[rank] !== "capped" || heap.cuts[id] >= Math.floor(twice);
  }),
);

test("every cell is rounded to the hundredth just below or above", () => {
  for (const { cuts, heaps, sheet } of groups) {
    fillHeaps(cuts, heaps).forEach(({ amounts }, index) => {
      assert.ok(cuts.every((cut, at) => Math.abs(sheet[index].cuts[cut.id] - amounts[at]) < 1));
    });
  }
});

test("the order of joining changes nothing", () => {
  groups.forEach(({ cuts, heaps, sheet }, index) => {
    const cut = index % heaps.length;
    const reorder = (items) => [...items.slice(cut), ...items.slice(0, cut).reverse()];
    assert.equal(JSON.stringify(cutSheet(cuts, reorder(heaps))), JSON.stringify(reorder(sheet)));
  });
});
