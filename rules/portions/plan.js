import { sum } from "../money.js";
import { groupBy, sortedBy } from "./order.js";
import { likenessOf, moveRemainder } from "./layout.js";
import { LEVELLING_CUT } from "./pieces.js";

/**
 * A layout as steps for the tarp, one for each cut, that name heaps only by number. A step is
 * `{cut, kind, total, named, others}`: `named` lists `{numbers, amount}`, largest first, and every
 * other heap gets `others`, which is null if there is none. By its `kind`, amounts are:
 *
 * - pieces: a count of equal pieces
 * - weight: hundredths of a kg of the cut
 * - level: what the whole heap weighs once the leg is on it
 *
 * What rounding left is in no step, since it would give away which heap is the organizer's.
 */
export function cuttingPlan(layout) {
  const heaps = sortedBy(moveRemainder(layout, null).heaps, (heap) => heap.number);
  const step = (cut, kind, total, amountOf) => ({
    cut: cut.id,
    kind,
    total,
    ...byAmount(heaps, amountOf),
  });
  const present = layout.cuts.filter((cut) => cut.weight > 0);
  if (layout.cutBy === "weight") {
    const pools = [...groupBy(heaps, likenessOf).values()];
    return present.map((cut) => step(cut, "weight", cut.weight, roughWeights(pools, cut.id)));
  }

  const isLeg = (cut) => cut.id === LEVELLING_CUT;
  const inPieces = (cut) => {
    const countOf = (heap) => heap.pieces[cut.id];
    return step(cut, "pieces", sum(heaps, countOf), countOf);
  };
  return [
    ...present.filter((cut) => !isLeg(cut)).map(inPieces),
    ...present.filter(isLeg).map((cut) => step(cut, "level", cut.weight, (heap) => heap.weight)),
  ];
}

/** One weight for the heaps that are alike, and for those that are a hundredth apart. */
function roughWeights(pools, cut) {
  const middles = new Map();
  for (const alike of pools) {
    const weights = alike.map((heap) => heap.cuts[cut]).sort((a, b) => a - b);
    for (const heap of alike) middles.set(heap, weights[Math.floor((alike.length - 1) / 2)]);
  }
  const shown = new Map();
  let lowest = -Infinity;
  for (const weight of [...middles.values()].sort((a, b) => a - b)) {
    if (weight > lowest + 1 || lowest === 0) lowest = weight;
    shown.set(weight, lowest);
  }
  return (heap) => shown.get(middles.get(heap));
}

function byAmount(heaps, amountOf) {
  const groups = [...groupBy(heaps, amountOf)]
    .map(([amount, same]) => ({ amount, numbers: same.map((heap) => heap.number) }))
    .sort((a, b) => b.amount - a.amount);
  const [largest] = sortedBy(groups, (group) => -group.numbers.length);
  const others = largest.numbers.length > 1 ? largest : null;
  return { named: groups.filter((group) => group !== others), others: others?.amount ?? null };
}
