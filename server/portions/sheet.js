import {
  countWishes,
  cutSheet,
  cutWeights,
  explainWishes,
  hasReached,
  suggestMet,
  toKg,
} from "#rules";
import { may } from "../groups/permit.js";
import { heapsOf } from "./heaps.js";

const inKg = (weights) =>
  Object.fromEntries(Object.entries(weights).map(([cut, weight]) => [cut, toKg(weight)]));

const NO_SHEET = {
  meatKg: null,
  cuts: [],
  items: [],
  remainderKg: 0,
  leftoverKg: 0,
  leftover: null,
};

/**
 * The group's cut sheet as the caller may see it; empty until Butchered. It is worked out on every
 * read, so that it follows a corrected weight. Every heap is public within the group, but a request
 * is for its owner and the organizer.
 */
export function sheetView(ctx, group, members) {
  if (!hasReached(group.status, "butchered")) return NO_SHEET;

  const { heaps, remainder, leftover } = heapsOf(group, members);
  const { cuts } = cutWeights(group.animal, group.meat, group.cutWeights);
  const sheet = cutSheet(cuts, [
    ...heaps.map(({ id, weight, wishes }) => ({ id, weight, wishes })),
    { id: "leftover", weight: leftover, wishes: [] },
  ]);
  const wishLists = members.map((member) => member.wishes);
  const counts = countWishes(
    cuts.map((cut) => cut.id),
    wishLists,
  );

  const heapView = (heap) => ({
    kg: toKg(heap.weight),
    cuts: inKg(heap.cuts),
    equalCuts: inKg(heap.equal),
  });
  const requestView = (member, heap) =>
    member.request && {
      ...member.request,
      outcomes: explainWishes(heap, wishLists),
      ...(may(ctx, "runGroup", { group }) && { suggestedMet: suggestMet(heap) }),
    };

  return {
    meatKg: toKg(group.meat),
    cuts: cuts.map(({ weight, ...cut }) => ({ ...cut, kg: toKg(weight), askers: counts[cut.id] })),
    items: heaps.map((member, index) => ({
      membershipId: member.id,
      heap: member.heap,
      displayName: member.displayName,
      shares: member.shares,
      isOrganizer: member.userId === group.organizerId,
      ...heapView(sheet[index]),
      ...(may(ctx, "seeShare", { group, membership: member }) && {
        request: requestView(member, sheet[index]),
      }),
    })),
    remainderKg: toKg(remainder),
    leftoverKg: toKg(leftover),
    leftover: leftover > 0 ? heapView(sheet.at(-1)) : null,
  };
}
