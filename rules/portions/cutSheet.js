import { fillHeaps } from "./fillHeaps.js";
import { roundTable } from "./roundTable.js";

const sumOfWeights = (items) => items.reduce((sum, item) => sum + item.weight, 0);

/**
 * Turns requests into a weight of each cut for each heap. Weights are hundredths of a kg.
 *
 * Takes `cuts` ({id, grade, weight}) and `heaps` ({id, weight, wishes}), which must weigh the
 * same. Returns, in the order of `heaps`, each one's `cuts` and the `equal` heap that it would
 * have had with no requests (both cut id → weight), and an `outcomes` entry for each wish.
 *
 * Invariant: every heap keeps its weight, every cut is used exactly, and the order of `heaps`
 * has no effect.
 */
export function cutSheet(cuts, heaps) {
  if (sumOfWeights(cuts) !== sumOfWeights(heaps)) {
    throw new RangeError("The heaps must weigh the same as the cuts.");
  }
  if (heaps.some((heap) => heap.wishes.some((id) => !cuts.some((cut) => cut.id === id)))) {
    throw new RangeError("A heap asks for a cut that is not on the table.");
  }

  // Ties in rounding follow the ids, which are random, and so never favour who joined first.
  const ordered = [...heaps].sort((a, b) => (a.id < b.id ? -1 : 1));
  const asked = divide(cuts, ordered);
  const unasked = divide(
    cuts,
    ordered.map((heap) => ({ ...heap, wishes: [] })),
  );

  return heaps.map((heap) => {
    const index = ordered.indexOf(heap);
    return { ...heap, ...asked[index], equal: unasked[index].cuts };
  });
}

function divide(cuts, heaps) {
  const filled = fillHeaps(cuts, heaps);
  const rounded = roundTable(
    filled.map((heap) => heap.amounts),
    {
      rowTotals: heaps.map((heap) => heap.weight),
      columnTotals: cuts.map((cut) => cut.weight),
      columnBands: cuts.map((cut) => cut.grade),
    },
  );
  return rounded.map((weights, index) => ({
    cuts: Object.fromEntries(cuts.map((cut, at) => [cut.id, weights[at]])),
    outcomes: filled[index].outcomes,
  }));
}
