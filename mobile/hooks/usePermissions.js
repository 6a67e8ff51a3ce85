import { whyNot } from "@kircha/rules";

import { useNow } from "./useNow";
import { useUser } from "./useUser";

/** The rules' answers for `user` in `group`. The share is their own unless another is given. */
export function permissionsOf(user, group, now) {
  const viewer = { userId: user?.id, isOperator: user?.role === "operator", now };
  const ask = (action, membership = group?.membership) =>
    group ? whyNot(action, { ...viewer, group, membership }) : "forbidden";
  return { whyNot: ask, can: (action, membership) => ask(action, membership) === null };
}

/** `can(action, membership?)` and `whyNot(action, membership?)`; see rules/permissions.js. */
export function usePermissions(group) {
  return permissionsOf(useUser(), group, useNow());
}
