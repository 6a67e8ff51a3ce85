import { amountToPay, extensionLimit, hasReached, isCollecting } from "@kircha/rules";

import {
  activeMembership,
  canJoin,
  isPastClosing,
  organizes,
  sharesLeft,
  takesMembers,
} from "../members/standing";

const ORGANIZER_STEPS = {
  funded: "recordPurchase",
  purchased: "recordButchering",
  butchered: "markReady",
  ready: "handOver",
};

// The candidates, most pressing first. A deadline leads, then money that others wait on.
function candidates(group, now) {
  const { status, tasks, membership } = group;
  const own = activeMembership(group);
  const owes = own && amountToPay(own) > 0;
  const cancelled = status === "cancelled";
  const organizer = organizes(group);
  const stalled = isPastClosing(group, now) && sharesLeft(group) > 0;

  return [
    organizer && stalled && extensionLimit(group, now) !== null && "extend",
    tasks?.pendingCount > 0 && "reviewPayments",
    own?.fulfilmentStatus === "missed" && !cancelled && "collect",
    own?.mustAcceptAgreement && "acceptAgreement",
    owes && own.rejectedCount > 0 && "fixPayment",
    owes && isCollecting(status) && "pay",
    organizer && ORGANIZER_STEPS[status],
    tasks?.refundsDueCount > 0 && "recordRefunds",
    // An organizer need not hold a share, so is asked only until others start joining.
    canJoin(group, now) && !(organizer && group.sharesTaken > 0) && "join",
    own && status === "ready" && !own.fulfilmentStatus && "book",
    owes && "pay",
    own && !cancelled && !hasReached(status, "butchered") && !own.requestedCuts && "setPreferences",
    own?.fulfilmentStatus === "scheduled" && status === "ready" && "collect",
    status === "completed" && membership?.refundDueCents > 0 && "awaitRefund",
    own && hasReached(status, "butchered") && "viewAllocation",
    membership?.refundDueCents > 0 && "awaitRefund",
    membership?.pendingCount > 0 && "awaitConfirmation",
    (own || organizer) && takesMembers(group, now) && "invite",
  ];
}

/** The name of the one thing that the viewer should do next, or null when they can only wait. */
export const nextStep = (group, now) => candidates(group, now).find(Boolean) ?? null;
