import {
  allocateMeat,
  countWishes,
  cutSheet,
  cutWeights,
  explainWishes,
  hasReached,
  suggestMet,
  toKg,
} from "#rules";
import { isOrganizer } from "../groups/store.js";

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

  const holders = members.map((member) => ({ ...member, isOrganizer: isOrganizer(member, group) }));
  const { weights, remainder, leftover } = allocateMeat({
    meat: group.meat,
    shareCount: group.shareCount,
    members: holders,
  });
  const { cuts } = cutWeights(group.animal, group.meat, group.cutWeights);
  const sheet = cutSheet(cuts, [
    ...members.map(({ id, wishes }, index) => ({ id, weight: weights[index], wishes })),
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
      ...(isOrganizer(ctx, group) && { suggestedMet: suggestMet(heap) }),
    };

  return {
    meatKg: toKg(group.meat),
    cuts: cuts.map(({ weight, ...cut }) => ({ ...cut, kg: toKg(weight), askers: counts[cut.id] })),
    items: holders.map((member, index) => ({
      membershipId: member.id,
      heap: index + 1,
      displayName: member.displayName,
      shares: member.shares,
      isOrganizer: member.isOrganizer,
      ...heapView(sheet[index]),
      ...((isOrganizer(ctx, group) || member.userId === ctx.userId) && {
        request: requestView(member, sheet[index]),
      }),
    })),
    remainderKg: toKg(remainder),
    leftoverKg: toKg(leftover),
    leftover: leftover > 0 ? heapView(sheet.at(-1)) : null,
  };
}
