import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { sum } from "../money.js";
import { CUT_BY, cutsOf, GRADES } from "./cuts.js";
import { fillHeaps } from "./fillHeaps.js";
import { drawLots, layOut, moveRemainder } from "./layout.js";
import { cuttingPlan } from "./plan.js";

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

function buildGroup({ animal, shareCount, meat, organizerJoined, candidates, weighed }, index) {
  const members = [];
  let free = shareCount;
  for (const { shares, wishes } of candidates) {
    if (free === 0) break;
    const at = members.length;
    const isOrganizer = organizerJoined && at === 0;
    const noted = (index + at) % 7 === 0;
    members.push({ id: `m${at}`, shares: Math.min(shares, free), wishes, noted, isOrganizer });
    free -= members.at(-1).shares;
  }

  const cutWeights = {};
  for (const [id, percent] of new Map(weighed)) {
    cutWeights[id] = Math.floor(((meat - sum(Object.values(cutWeights))) * percent) / 100);
  }
  const figures = { animal, meat, cutWeights };
  const chance = `chance ${index}`;
  const lay = (cutBy, who = members) => layOut(figures, who, { cutBy, chance }).layout;
  return {
    figures,
    members,
    shareCount,
    chance,
    lay,
    weight: lay("weight"),
    pieces: lay("pieces"),
  };
}

const groups = fc.sample(draws, { seed: 2019, numRuns: GROUPS }).map(buildGroup);

const ofGrade = (cuts, grade) => cuts.filter((cut) => cut.grade === grade);
const held = (heap, cuts) => sum(cuts, (cut) => heap.cuts[cut.id]);
const withLeftover = ({ heaps, leftover }) => (leftover ? [...heaps, leftover] : heaps);

function everySheet(modes, name, holds) {
  for (const cutBy of modes) {
    test(`by ${cutBy}, ${name}`, () => {
      for (const group of groups) {
        if (holds(group[cutBy], group)) continue;
        const { figures, members, chance } = group;
        assert.fail(JSON.stringify({ figures, members, chance }));
      }
    });
  }
}

/**
 * Checks every heap of every group. `equalOf` is worked out here, not taken from the sheet: by
 * weight it follows the heap's kg, and by pieces its shares. A heap's kg is rounded down, and by
 * pieces the leg bears that, so there `least` allows it one hundredth more.
 */
const everyHeap = (modes, name, holds) =>
  everySheet(modes, name, (layout, { shareCount }) =>
    layout.heaps.every((heap) => {
      const byPieces = layout.cutBy === "pieces";
      const part = byPieces ? heap.shares / shareCount : heap.weight / layout.meat;
      const lost = byPieces ? Math.max(0, layout.meat * part - heap.weight) : 0;
      const equalOf = (cut) => cut.weight * part;
      const least = (weight) => Math.floor(weight - lost + 1e-7);
      return holds(heap, { cuts: layout.cuts, heaps: layout.heaps, equalOf, least });
    }),
  );

test("the sample reaches the corners", () => {
  const has = (matches) =>
    assert.ok(groups.filter((group) => matches(group.weight)).length >= 20, String(matches));
  has((sheet) => sheet.meat === 1);
  has((sheet) => sheet.meat > 99_000);
  has((sheet) => sheet.heaps.length === 2);
  has((sheet) => sheet.heaps.length >= 35);
  has((sheet) => sheet.leftover);
  has((sheet) => sheet.heaps.some((heap) => heap.weight === 0));
  has((sheet) => sheet.cuts.some((cut) => cut.id === "leg" && !cut.estimated && !cut.weight));
  has((sheet) => sheet.heaps.every((heap) => heap.wishes.length === 0));
});

function addsUp(layout, { shareCount }) {
  const floorOf = (heap) => Math.floor((layout.meat * heap.shares) / shareCount);
  const rest = layout.meat - sum(layout.heaps, floorOf);
  const all = withLeftover(layout);
  return (
    layout.heaps.every(
      (heap) => heap.weight === floorOf(heap) + (heap.id === layout.remainderTo ? rest : 0),
    ) &&
    all.every(({ cuts, equal, weight }) =>
      [cuts, equal]
        .map(Object.values)
        .every((weights) => sum(weights) === weight && weights.every((each) => each >= 0)),
    ) &&
    layout.cuts.every((cut) => sum(all, (heap) => heap.cuts[cut.id]) === cut.weight)
  );
}

everySheet(CUT_BY, "every heap weighs exactly its allocation, and every cut is used", addsUp);

everySheet(CUT_BY, "that holds when the organizer's share changes hands", (layout, group) =>
  [null, "m1"].every((id) => addsUp(moveRemainder(layout, id), group)),
);

everyHeap(CUT_BY, "everyone keeps half of every cut", (heap, { cuts, equalOf, least }) =>
  cuts.every((cut) => heap.cuts[cut.id] >= least(equalOf(cut) / 2)),
);

everyHeap(CUT_BY, "asking for a cut never brings less of it", (heap, { cuts, equalOf, least }) =>
  cuts.every((cut) => !heap.wishes.includes(cut.id) || heap.cuts[cut.id] >= least(equalOf(cut))),
);

everyHeap(["weight"], "more bone comes only by asking", (heap, { cuts, equalOf }) => {
  const [bones] = ofGrade(cuts, "bone");
  return heap.wishes.includes("bones") || heap.cuts.bones <= Math.ceil(equalOf(bones));
});

everyHeap(CUT_BY, "asking for nothing never costs prime meat", (heap, { cuts, equalOf, least }) => {
  const prime = ofGrade(cuts, "prime");
  return heap.wishes.length > 0 || held(heap, prime) >= least(sum(prime, equalOf));
});

everyHeap(["pieces"], "the counts keep the guarantees exactly", ({ pieces, shares, wishes }) =>
  Object.entries(pieces).every(
    ([cut, count]) =>
      Number.isInteger(count) &&
      count >= (wishes.includes(cut) ? 2 : 1) * shares &&
      (cut !== "bones" || wishes.includes(cut) || count <= 2 * shares),
  ),
);

everySheet(["pieces"], "every cut but the leg has two pieces a share", (layout, { shareCount }) =>
  layout.cuts.every(({ id }) =>
    id === "leg"
      ? layout.heaps.every((heap) => !(id in heap.pieces))
      : sum(layout.heaps, (heap) => heap.pieces[id]) === 2 * shareCount,
  ),
);

const twinsOf = (heap, heaps, size) =>
  heaps.filter((other) => other[size] === heap[size] && other.wishes.join() === heap.wishes.join());

everyHeap(["weight"], "equal requests get equal heaps", (heap, { cuts, heaps }) => {
  const parts = [...cuts.map((cut) => [cut]), ...GRADES.map((grade) => ofGrade(cuts, grade))];
  const twin = twinsOf(heap, heaps, "weight");
  return twin.every((other) =>
    parts.every((part) => Math.abs(held(heap, part) - held(other, part)) <= 1),
  );
});

everyHeap(["pieces"], "equal requests differ by one piece of a cut at most", (heap, { heaps }) =>
  twinsOf(heap, heaps, "shares").every((twin) =>
    Object.keys(heap.pieces).every((cut) => Math.abs(heap.pieces[cut] - twin.pieces[cut]) <= 1),
  ),
);

everyHeap(["weight"], "the equal heap is every cut in proportion", (heap, { cuts, equalOf }) =>
  cuts.every((cut) => Math.abs(heap.equal[cut.id] - equalOf(cut)) < 1),
);

everyHeap(
  CUT_BY,
  "with no requests the equal heap is the result",
  (heap, { cuts, heaps }) =>
    heaps.some((other) => other.wishes.length > 0) ||
    cuts.every((cut) => heap.cuts[cut.id] === heap.equal[cut.id]),
);

everyHeap(
  ["weight"],
  "a request is called capped only at twice",
  (heap, { cuts, equalOf, least }) =>
    heap.wishes.every((id, rank) => {
      const twice = 2 * equalOf(cuts.find((cut) => cut.id === id));
      return heap.outcomes[rank] !== "capped" || heap.cuts[id] >= least(twice);
    }),
);

everySheet(["weight"], "every cell is the hundredth just below or above", (layout) => {
  const heaps = withLeftover(layout).map((heap) => ({ wishes: [], ...heap }));
  return fillHeaps(layout.cuts, heaps).every(({ amounts }, index) =>
    layout.cuts.every((cut, at) => Math.abs(heaps[index].cuts[cut.id] - amounts[at]) < 1),
  );
});

everySheet(CUT_BY, "the order of joining changes nothing", (layout, { members, lay }) => {
  const cut = layout.meat % members.length;
  const reorder = (items) => [...items.slice(cut), ...items.slice(0, cut).reverse()];
  const { heaps } = lay(layout.cutBy, reorder(members));
  return JSON.stringify(heaps) === JSON.stringify(reorder(layout.heaps));
});

everySheet(CUT_BY, "the lots change only numbers, and never the plan", (layout, { chance }) => {
  const drawn = drawLots(layout, chance);
  return (
    new Set(drawn.heaps.map((heap) => heap.number)).size === layout.heaps.length &&
    drawn.heaps.every(
      ({ cuts, number, noted }, at) =>
        cuts === layout.heaps[at].cuts && (!noted || number === layout.heaps[at].number),
    ) &&
    JSON.stringify(cuttingPlan(drawn)) === JSON.stringify(cuttingPlan(layout))
  );
});
