import { toKg } from "../money.js";
import { compareCut, countWishes, explainWishes, suggestMet } from "./explain.js";
import { LEVELLING_CUT } from "./pieces.js";

const NO_SHEET = {
  meatKg: null,
  meatEstimated: false,
  cutBy: null,
  lotsDrawn: false,
  cuts: [],
  items: [],
  remainderKg: 0,
  leftoverKg: 0,
  leftover: null,
};

const byCut = (heap, valueOf) =>
  Object.fromEntries(Object.keys(heap.cuts).map((cut) => [cut, valueOf(cut)]));

const contentsOf = (heap) => ({
  kg: toKg(heap.weight),
  cuts: byCut(heap, (cut) => toKg(heap.cuts[cut])),
  equalCuts: byCut(heap, (cut) => toKg(heap.equal[cut])),
  compared: byCut(heap, (cut) => compareCut(heap, cut)),
});

/** A membership's heap in brief. It has no kg before Butchered, and no number before the lots. */
export function heapOf(layout, membershipId) {
  const heap = layout?.heaps.find(({ id }) => id === membershipId);
  return {
    heap: heap && layout.lots !== null ? heap.number : null,
    kg: heap ? toKg(heap.weight) : null,
    kgEstimated: Boolean(layout?.meatEstimated),
  };
}

/**
 * A layout as the API gives it; empty for null. `members` are {membershipId, displayName,
 * isOrganizer, isNamed}, with the `request` of each whose request the reader may see. Those who
 * `mark` requests also get the sheet's suggestions.
 */
export function sheetView(layout, members, { marks }) {
  if (!layout) return NO_SHEET;
  const wishLists = layout.heaps.map((heap) => heap.wishes);
  const askers = countWishes(
    layout.cuts.map((cut) => cut.id),
    wishLists,
  );

  function itemOf(heap) {
    const { request, ...member } = members.find(({ membershipId }) => membershipId === heap.id);
    return {
      ...member,
      heap: heapOf(layout, heap.id).heap,
      shares: heap.shares,
      ...contentsOf(heap),
      ...(heap.pieces && { pieces: heap.pieces }),
      ...(request !== undefined && {
        request: request && {
          ...request,
          outcomes: explainWishes(heap, wishLists),
          ...(marks && { suggestedMet: suggestMet(heap) }),
        },
      }),
    };
  }

  return {
    meatKg: toKg(layout.meat),
    meatEstimated: layout.meatEstimated,
    cutBy: layout.cutBy,
    ...(layout.cutBy === "pieces" && { levellingCut: LEVELLING_CUT }),
    lotsDrawn: layout.lots !== null,
    cuts: layout.cuts.map(({ weight, ...cut }) => ({
      ...cut,
      kg: toKg(weight),
      askers: askers[cut.id],
    })),
    items: layout.heaps.map(itemOf),
    remainderKg: layout.leftover ? 0 : toKg(layout.remainder),
    leftoverKg: toKg(layout.leftover?.weight ?? 0),
    leftover: layout.leftover && contentsOf(layout.leftover),
  };
}

/** What `layOut` needs to know of a member of the API's list. */
export const toCutFor = ({ membershipId, shares, isOrganizer, request }) => ({
  id: membershipId,
  shares,
  isOrganizer,
  wishes: request?.cuts ?? [],
  noted: Boolean(request?.note),
});
