import { sum } from "../money.js";
import { byChance, sortedBy } from "./order.js";
import { fillHeaps, RESERVED } from "./fillHeaps.js";

/** The one cut that is not cut into pieces. It brings each heap to its weight at the end. */
export const LEVELLING_CUT = "leg";
export const PIECES_PER_SHARE = 2;

// How much of its difference from the equal heap the rule keeps, until the pieces keep every
// guarantee. The equal heap itself always does.
const STEPS = [1, 0.9, 0.8, 0.7, 0.6, 0.5, 0.25, 0];
const BLUR = 1e-6;

/**
 * The sharing rule in whole pieces. Takes `cuts` ({id, grade, weight}) and `heaps` ({id, shares,
 * wishes}). Returns, in the order of `heaps`, each one's `pieces` (cut id → count, for every cut
 * but the levelling one) and the `outcomes` of its wishes.
 *
 * Invariant: each cut has two pieces a share, every guarantee of the rule holds, the leg's
 * included, and the order of `heaps` has no effect.
 */
export function countPieces(cuts, heaps, chance) {
  const ordered = byChance(heaps, chance);
  const meat = sum(cuts, (cut) => cut.weight);
  const shareCount = sum(heaps, (heap) => heap.shares);
  const filled = fillHeaps(
    cuts,
    ordered.map(({ shares, wishes }) => ({ weight: (meat * shares) / shareCount, wishes })),
  );
  const pieced = cuts.filter((cut) => cut.id !== LEVELLING_CUT);
  const leg = cuts.find((cut) => cut.id === LEVELLING_CUT);

  // From here on a heap is its pieces beyond the equal heap's, and a piece counts as the weight of
  // its whole cut, so that the guarantees are checked in whole numbers.
  const exact = ordered.map(({ shares }, index) =>
    pieced.map((cut) => {
      if (cut.weight === 0) return 0;
      const part = filled[index].amounts[cuts.indexOf(cut)] / cut.weight;
      return PIECES_PER_SHARE * (part * shareCount - shares);
    }),
  );

  for (const step of STEPS) {
    const rows = ordered.map((heap, index) => startRow(heap, exact[index], step, pieced, leg));
    pieced.forEach((cut, at) => roundCut(rows, cut, at));
    if (!mend(rows, pieced)) continue;
    return heaps.map((heap) => {
      const index = ordered.indexOf(heap);
      const count = (at) => PIECES_PER_SHARE * heap.shares + rows[index].extra[at];
      return {
        pieces: Object.fromEntries(pieced.map((cut, at) => [cut.id, count(at)])),
        outcomes: filled[index].outcomes,
      };
    });
  }
}

/**
 * A heap with every count rounded down. A count only ever goes to the whole number just above, so
 * the rule's guarantees for a single cut hold by themselves. Two span several cuts:
 * `legToSpare` and `primeToSpare` must not end below zero.
 */
function startRow({ shares, wishes }, exact, step, pieced, leg) {
  const least = exact.map((extra) => Math.floor(extra * step + BLUR));
  const legGiven = wishes.includes(leg.id) ? 0 : 1 - RESERVED;
  const row = {
    least,
    fractions: exact.map((extra, at) => Math.round((extra * step - least[at]) / BLUR)),
    extra: least.map(() => 0),
    legToSpare: legGiven * PIECES_PER_SHARE * shares * leg.weight,
    primeToSpare: wishes.length === 0 ? 0 : Infinity,
    raised: {},
  };
  pieced.forEach((cut, at) => add(row, cut, at, least[at]));
  return row;
}

function add(row, cut, at, count) {
  row.extra[at] += count;
  row.legToSpare -= count * cut.weight;
  if (cut.grade === "prime") row.primeToSpare += count * cut.weight;
}

/** Gives a cut's spare pieces to the largest fractions. Equal heaps take turns within a grade. */
function roundCut(rows, cut, at) {
  const spare = -sum(rows, (row) => row.extra[at]);
  const raised = (row) => row.raised[cut.grade] ?? 0;
  for (const row of sortedBy(rows, (row) => -row.fractions[at], raised).slice(0, spare)) {
    add(row, cut, at, 1);
    row.raised[cut.grade] = raised(row) + cut.weight;
  }
}

/** How far a heap would be from its guarantees with `count` more pieces of a cut. */
function shortfall(row, cut, count) {
  const weight = count * cut.weight;
  const prime = row.primeToSpare + (cut.grade === "prime" ? weight : 0);
  return Math.max(0, weight - row.legToSpare) + Math.max(0, -prime);
}

const isShort = (row) => row.legToSpare < 0 || row.primeToSpare < 0;
const canGive = (row, at) => row.extra[at] > row.least[at];
const canTake = (row, at) => row.extra[at] === row.least[at] && row.fractions[at] > 1;
const gainOf = (row, cut, count) => shortfall(row, cut, 0) - shortfall(row, cut, count);

/** The move of one piece to or from `row` that mends the most and, of those, strays the least. */
function bestMove(row, rows, pieced) {
  let best = null;
  pieced.forEach((cut, at) => {
    const giving = canGive(row, at);
    for (const other of rows) {
      const [from, to] = giving ? [row, other] : [other, row];
      if (!canGive(from, at) || !canTake(to, at)) continue;
      const gain = gainOf(from, cut, -1) + gainOf(to, cut, 1);
      const fit = to.fractions[at] - from.fractions[at];
      if (gain > 0 && (!best || gain > best.gain || (gain === best.gain && fit > best.fit))) {
        best = { from, to, cut, at, gain, fit };
      }
    }
  });
  return best;
}

/** Moves single pieces while that helps. Tells whether every guarantee then holds. */
function mend(rows, pieced) {
  for (let moved = true; moved;) {
    moved = false;
    for (const row of rows) {
      const move = isShort(row) && bestMove(row, rows, pieced);
      if (!move) continue;
      add(move.from, move.cut, move.at, -1);
      add(move.to, move.cut, move.at, 1);
      moved = true;
    }
  }
  return !rows.some(isShort);
}
