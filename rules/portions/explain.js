import { CAP } from "./fillHeaps.js";
import { PIECES_PER_SHARE } from "./pieces.js";

/**
 * "more", "same" or "less" than the equal heap, as the eye would judge it: a difference within
 * the rounding, or within a twentieth, is the same.
 */
export function compareWithEqual(weight, equal) {
  const difference = weight - equal;
  if (Math.abs(difference) <= 1 || Math.abs(difference) * 20 <= equal) return "same";
  return difference > 0 ? "more" : "less";
}

/** One cut of a heap against `times` its equal amount: by pieces where it has them, or by weight. */
export function compareCut(heap, cut, times = 1) {
  const pieces = heap.pieces?.[cut];
  if (pieces === undefined) return compareWithEqual(heap.cuts[cut], times * heap.equal[cut]);
  return ["less", "same", "more"][1 + Math.sign(pieces - times * PIECES_PER_SHARE * heap.shares)];
}

/** How many of the wish lists name each cut, at any rank. */
export function countWishes(cutIds, wishLists) {
  return Object.fromEntries(
    cutIds.map((id) => [id, wishLists.filter((wishes) => wishes.includes(id)).length]),
  );
}

/**
 * Why a heap of the cut sheet holds what it does of each cut that it asked for. `wishLists` are
 * the whole group's. The reasons are:
 *
 * - absent: the animal gave none of this cut
 * - capped: the heap reached twice its equal amount
 * - topped_up: the same, and more of the cut came when the rest of the heap was filled
 * - rounded: it would have reached twice, but whole pieces had to leave every guarantee standing
 * - divided: a first choice that ran out, and that all who wanted it put first
 * - by_rank: the same, but some put it lower, and drew on it later or not at all
 * - remainder: a lower choice that others wanted too; the heap shared what was left of it
 * - spread: nobody else asked, but heaps with no wish left drew on it until it ran out
 * - gone: it ran out while the heap was drawing on higher choices
 * - filled: the heap drew on it until the heap was full
 * - no_room: higher choices filled the heap
 */
export function explainWishes(heap, wishLists) {
  return heap.wishes.map((cut, rank) => {
    const asking = wishLists.filter((wishes) => wishes.includes(cut));
    const askers = asking.length;
    const outcome = heap.outcomes[rank];
    const againstCap = compareCut(heap, cut, CAP);
    // Whole pieces can reach the cap where the exact amount fell just short of it.
    if (heap.pieces?.[cut] && againstCap === "same") return { cut, askers, reason: "capped" };
    const atCap = outcome === "capped" && againstCap;
    if (atCap === "more") return { cut, askers, reason: "topped_up" };
    if (atCap === "less" && heap.pieces) return { cut, askers, reason: "rounded" };
    if (outcome !== "ran_out") return { cut, askers, reason: outcome };
    if (askers === 1) return { cut, askers, reason: "spread" };
    if (rank > 0) return { cut, askers, reason: "remainder" };
    return {
      cut,
      askers,
      reason: asking.every(([first]) => first === cut) ? "divided" : "by_rank",
    };
  });
}

/**
 * A request counts as met when the heap holds visibly more than the equal heap of a cut that it
 * asked for. The sheet cannot read a note, so a request with no cuts has no suggestion.
 */
export function suggestMet(heap) {
  if (heap.wishes.length === 0) return null;
  return heap.wishes.some((cut) => compareCut(heap, cut) === "more");
}
