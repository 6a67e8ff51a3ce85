import { allocateMeat, hasReached } from "#rules";

/**
 * A group's active `members`, each with their `heap` number and, from Butchered on, its `weight`;
 * and the `remainder` or `leftover` of rounding.
 */
export function heapsOf(group, members) {
  const { weights, remainder, leftover } = hasReached(group.status, "butchered")
    ? allocateMeat({
        meat: group.meat,
        shareCount: group.shareCount,
        shares: members.map((member) => member.shares),
        remainderTo: members.findIndex((member) => member.userId === group.organizerId),
      })
    : { weights: [], remainder: 0, leftover: 0 };
  const heaps = members.map((member, at) => ({
    ...member,
    heap: at + 1,
    weight: weights[at] ?? null,
  }));
  return { heaps, remainder, leftover };
}
