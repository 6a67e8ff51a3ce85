import { heapOf } from "#rules";
import { layoutOf } from "./store.js";

/**
 * A group's active `members`, each with their `kg` from Butchered on, whether that is
 * `kgEstimated`, and their `heap` number once the lots are drawn.
 */
export async function heapsOf(db, group, members) {
  const layout = await layoutOf(db, group);
  return members.map((member) => ({ ...member, ...heapOf(layout, member.id) }));
}
