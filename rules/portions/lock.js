import { hasReached } from "../stages.js";

/** Why a member cannot change their request now, as an error code; or null. */
export function portionsProblem(status, isActiveMember) {
  if (!isActiveMember) return "not_a_member";
  if (status === "cancelled") return "wrong_stage";
  return hasReached(status, "butchered") ? "portions_locked" : null;
}
