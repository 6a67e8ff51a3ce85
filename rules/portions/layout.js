import { allocateMeat } from "../allocation.js";
import { sum } from "../money.js";
import { splitByLargestRemainder } from "../split.js";
import { byChance, groupBy } from "./order.js";
import { cutWeights } from "./cuts.js";
import { cutSheet, legCanLevel, weighPieces } from "./cutSheet.js";
import { countPieces, LEVELLING_CUT } from "./pieces.js";

// A layout is the cut sheet as it is stored: plain data, with no names or notes. The phone and the
// server make and change it with these same functions. Weights are hundredths of a kg.
//
//   cutBy, chance            how it is cut, and what settled the ties and the heaps' numbers
//   lots                     the chance that drew the lots; null until they are drawn
//   meat, meatEstimated      the weight of all the meat, and whether that is only a guess
//   cuts                     {id, grade, weight, estimated}
//   heaps                    {id, shares, wishes, noted, number, weight, cuts, equal, outcomes,
//                            pieces?} for each membership, in joining order
//   remainder, remainderTo   what rounding left, and the id of the heap that has it, if any
//   leftover                 {weight, cuts, equal} while no heap has it; else null
//
// `figures` are a group's {animal, meat, meatEstimated, cutWeights}.

const mapValues = (object, change) =>
  Object.fromEntries(Object.keys(object).map((id, at) => [id, change(id, at)]));

/**
 * The sheet for a butchering. `members` are {id, shares, wishes, noted, isOrganizer}.
 * Gives `{layout}`, or the `{problem}` with the cuts' weights.
 */
export function layOut(figures, members, { cutBy, chance }) {
  const { cuts, problem } = cutWeights(figures.animal, figures.meat, figures.cutWeights);
  if (problem) return { problem };
  const numbered = byChance(members, `numbers:${chance}`);
  const counted = cutBy === "pieces" ? countPieces(cuts, members, chance) : [];
  const heaps = members.map((member, at) => {
    const { id, shares, wishes, noted } = member;
    return { id, shares, wishes, noted, number: numbered.indexOf(member) + 1, ...counted[at] };
  });
  const remainderTo = members.find((member) => member.isOrganizer)?.id ?? null;
  return weigh({ cutBy, chance, lots: null, heaps, remainderTo }, figures, cuts);
}

/** The same sheet at corrected weights, with its pieces and lots kept. `{layout}` or `{problem}`. */
export function correctLayout(layout, figures) {
  const { cuts, problem } = cutWeights(figures.animal, figures.meat, figures.cutWeights);
  if (problem) return { problem };
  if (layout.cutBy === "pieces" && !legCanLevel(cuts, layout.heaps)) {
    return { problem: { code: "leg_too_light" } };
  }
  return weigh(layout, figures, cuts);
}

function weigh(layout, { meat, meatEstimated }, cuts) {
  const shares = layout.heaps.map((heap) => heap.shares);
  const remainderTo = layout.heaps.findIndex((heap) => heap.id === layout.remainderTo);
  const allocated = allocateMeat({ meat, shareCount: sum(shares), shares, remainderTo });
  const rows = layout.heaps.map((heap, at) => ({
    ...heap,
    weight: allocated.weights[at],
    takesRemainder: at === remainderTo,
  }));
  if (remainderTo < 0) {
    const spare = { id: "leftover", shares: 0, wishes: [], pieces: {}, takesRemainder: true };
    rows.push({ ...spare, weight: allocated.leftover });
  }

  const sheet = (layout.cutBy === "pieces" ? weighPieces : cutSheet)(cuts, rows, layout.chance);
  const weighed = (at) => ({
    weight: rows[at].weight,
    cuts: sheet[at].cuts,
    equal: sheet[at].equal,
  });
  return {
    layout: {
      ...layout,
      meat,
      meatEstimated: Boolean(meatEstimated),
      cuts,
      heaps: layout.heaps.map((heap, at) => ({
        ...heap,
        ...weighed(at),
        outcomes: sheet[at].outcomes,
      })),
      remainder: allocated.remainder + allocated.leftover,
      leftover: allocated.leftover > 0 ? weighed(rows.length - 1) : null,
    },
  };
}

/** Heaps with one key differ only by rounding, and stay so through any correction. */
export const likenessOf = ({ shares, wishes, pieces }) =>
  `${shares}:${pieces ? Object.values(pieces) : wishes}`;

/**
 * Deals the numbers of heaps that are alike among their owners. A heap with a note was laid for
 * its owner, and stays. Nobody's contents change.
 */
export function drawLots(layout, chance) {
  const pools = groupBy(layout.heaps, (heap) => (heap.noted ? heap.id : likenessOf(heap)));
  const dealt = new Map();
  for (const pool of pools.values()) {
    const numbers = pool.map((heap) => heap.number).sort((a, b) => a - b);
    byChance(pool, `lots:${chance}`).forEach((heap, at) => dealt.set(heap.id, numbers[at]));
  }
  const heaps = layout.heaps.map((heap) => ({ ...heap, number: dealt.get(heap.id) }));
  return { ...layout, lots: chance, heaps };
}

/** What of a heap's `weights` is the remainder: leg where that levels it, or else some of each cut. */
function remainderIn(weights, { cutBy, remainder }) {
  if (cutBy === "pieces" && weights[LEVELLING_CUT] >= remainder) {
    return mapValues(weights, (id) => (id === LEVELLING_CUT ? remainder : 0));
  }
  const parts = splitByLargestRemainder(remainder, Object.values(weights));
  return mapValues(weights, (_, at) => parts[at]);
}

function withPart(layout, id, part, sign) {
  const plus = (weights, more) => mapValues(weights, (cut) => weights[cut] + sign * more[cut]);
  return layout.heaps.map((heap) =>
    heap.id === id
      ? {
          ...heap,
          weight: heap.weight + sign * part.weight,
          cuts: plus(heap.cuts, part.cuts),
          equal: plus(heap.equal, part.equal),
        }
      : heap,
  );
}

/** Gives what rounding left to the heap `id`, or with null to nobody. No other heap changes. */
export function moveRemainder(layout, id) {
  if (id === layout.remainderTo) return layout;
  if (layout.remainder === 0) return { ...layout, remainderTo: id };
  const from = layout.heaps.find((heap) => heap.id === layout.remainderTo);
  if (!from) {
    const heaps = withPart(layout, id, layout.leftover, 1);
    return { ...layout, heaps, remainderTo: id, leftover: null };
  }
  const leftover = {
    weight: layout.remainder,
    cuts: remainderIn(from.cuts, layout),
    equal: remainderIn(from.equal, layout),
  };
  const heaps = withPart(layout, from.id, leftover, -1);
  return moveRemainder({ ...layout, heaps, remainderTo: null, leftover }, id);
}
