import { sum } from "../money.js";
import { byChance } from "./order.js";
import { fillHeaps } from "./fillHeaps.js";
import { LEVELLING_CUT, PIECES_PER_SHARE } from "./pieces.js";
import { roundTable } from "./roundTable.js";

const weightOf = (item) => item.weight;

/**
 * Turns requests into a weight of each cut for each heap. Weights are hundredths of a kg.
 *
 * Takes `cuts` ({id, grade, weight}) and `heaps` ({id, weight, wishes}), which must weigh the
 * same. Returns, in the order of `heaps`, each one's `cuts` and the `equal` heap that it would
 * have had with no requests (both cut id → weight), and an `outcomes` entry for each wish.
 *
 * Invariant: every heap keeps its weight, every cut is used exactly, and the order of `heaps`
 * has no effect: `chance` breaks the ties in rounding.
 */
export function cutSheet(cuts, heaps, chance = "") {
  if (sum(cuts, weightOf) !== sum(heaps, weightOf)) {
    throw new RangeError("The heaps must weigh the same as the cuts.");
  }
  if (heaps.some((heap) => heap.wishes.some((id) => !cuts.some((cut) => cut.id === id)))) {
    throw new RangeError("A heap asks for a cut that is not on the table.");
  }
  return besideEqual(cuts, heaps, chance, {
    asked: (ordered) => fillHeaps(cuts, ordered),
    equal: (ordered) =>
      fillHeaps(
        cuts,
        ordered.map(({ weight }) => ({ weight, wishes: [] })),
      ),
  });
}

/**
 * The same for heaps whose `shares` and `pieces` are settled: what each cut of them weighs, with
 * the leg making up the rest. The heap that `takesRemainder` has what rounding left.
 */
export function weighPieces(cuts, heaps, chance) {
  return besideEqual(cuts, heaps, chance, {
    asked: (ordered) => level(cuts, ordered, (heap, id) => heap.pieces[id] ?? 0),
    equal: (ordered) => level(cuts, ordered, (heap) => PIECES_PER_SHARE * heap.shares),
  });
}

/** Whether no heap's pieces alone weigh more than its shares of the meat. */
export function legCanLevel(cuts, heaps) {
  const meat = sum(cuts, weightOf);
  return heaps.every(
    ({ shares, pieces }) =>
      sum(cuts, (cut) => (pieces[cut.id] ?? 0) * cut.weight) <= PIECES_PER_SHARE * shares * meat,
  );
}

function level(cuts, heaps, piecesOf) {
  const pieceCount = PIECES_PER_SHARE * sum(heaps, (heap) => heap.shares);
  const leg = cuts.findIndex((cut) => cut.id === LEVELLING_CUT);
  const rows = heaps.map((heap) =>
    cuts.map((cut, at) => (at === leg ? 0 : (cut.weight * piecesOf(heap, cut.id)) / pieceCount)),
  );
  const rest = rows[heaps.findIndex((heap) => heap.takesRemainder)];

  // A heap's kg is rounded down. Where it has no leg to take those few grams from, its pieces give them.
  rows.forEach((row, index) => {
    const pieces = sum(row);
    if (row === rest || pieces <= heaps[index].weight) return;
    row.forEach((amount, at) => {
      row[at] = (amount * heaps[index].weight) / pieces;
      rest[at] += amount - row[at];
    });
  });
  return rows.map((amounts, index) => {
    amounts[leg] = heaps[index].weight - sum(amounts);
    return { amounts, outcomes: heaps[index].outcomes };
  });
}

function besideEqual(cuts, heaps, chance, fill) {
  const ordered = byChance(heaps, chance);
  const rounded = (filled) =>
    roundTable(
      filled.map((heap) => heap.amounts),
      {
        rowTotals: ordered.map(weightOf),
        columnTotals: cuts.map(weightOf),
        columnBands: cuts.map((cut) => cut.grade),
      },
    ).map((weights) => Object.fromEntries(cuts.map((cut, at) => [cut.id, weights[at]])));

  const filled = fill.asked(ordered);
  const asked = rounded(filled);
  const equal = rounded(fill.equal(ordered));
  return heaps.map((heap) => {
    const index = ordered.indexOf(heap);
    return { ...heap, cuts: asked[index], equal: equal[index], outcomes: filled[index].outcomes };
  });
}
