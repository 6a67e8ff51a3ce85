import { announce } from "../history/announce.js";
import { aboutGroup } from "./about.js";
import { saveGroup } from "./store.js";

const DEADLINE_REASON = "The closing date passed before every share was taken.";

/**
 * Cancels a locked group; `by` is "organizer", "operator" or "deadline". The status alone voids
 * every charge, which makes each member's confirmed money a refund due.
 */
export async function cancelLockedGroup(tx, group, by, reason) {
  await saveGroup(tx, group, {
    status: "cancelled",
    cancelledBy: by,
    cancelReason: reason ?? DEADLINE_REASON,
    cancelledAt: tx.now,
  });
  await announce(tx, aboutGroup(group), "group_cancelled", { by, reason });
}
