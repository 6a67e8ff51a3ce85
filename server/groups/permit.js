import { can, isActive, paidOf, whyNot } from "#rules";
import { conflict, forbidden } from "../http/refusal.js";

// `held` is `{ group, membership?, isOperator? }`; see rules/permissions.js.
const situation = ({ userId, now }, held) => ({ userId, now, ...held });

export const may = (ctx, action, held) => can(action, situation(ctx, held));

/**
 * Refuses what the rules do not allow now. `done` tells that the action has already happened, as
 * for a retry: then only the caller's role is checked, and the answer is false.
 */
export function permit(ctx, action, held, { done = false } = {}) {
  const code = whyNot(action, situation(ctx, held));
  if (code === "forbidden") forbidden();
  if (done) return false;
  return code === null || conflict(code);
}

/**
 * The caller's membership among a group's. Taking a share can leave one person with several, so it
 * is the current one, or else one that bars them or has money open, or else the one left last.
 */
export function ownAmong({ userId }, members) {
  const own = members.filter((member) => member.userId === userId);
  return (
    own.find(isActive) ??
    own.find((member) => member.barredAt) ??
    own.find((member) => paidOf(member) !== 0 || member.pendingCents > 0) ??
    own.sort((a, b) => b.leftAt - a.leftAt)[0]
  );
}
