// Where the viewer stands in a group, read from the group as the server sends it to them.
import { joiningProblem, sharesProblem } from "@kircha/rules";

/** Only the organizer is sent the group's tasks. */
export const organizes = (group) => Boolean(group.tasks);

export const activeMembership = ({ membership }) =>
  membership && !membership.leftAt ? membership : null;

export const sharesLeft = (group) => group.shareCount - group.sharesTaken;

export const takesMembers = (group, now) => !joiningProblem(group, now) && sharesLeft(group) > 0;

/** Still Open, though its closing date has passed. */
export const isPastClosing = (group, now) => joiningProblem(group, now) === "group_closed";

export const canJoin = (group, now) =>
  !activeMembership(group) && takesMembers(group, now) && !group.membership?.refundDueCents;

export function canAddShares(group, now) {
  const held = activeMembership(group)?.shares;
  return Boolean(held) && takesMembers(group, now) && !sharesProblem(group, held + 1, held);
}
