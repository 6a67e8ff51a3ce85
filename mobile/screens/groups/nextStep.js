import {
  amountToPay,
  collectedAnyway,
  extensionLimit,
  hasReached,
  isCollecting,
} from "@kircha/rules";

import { isPastClosing, sharesLeft, takesMembers } from "./closing";

const RUNNING_STEPS = {
  funded: "recordPurchase",
  purchased: "recordButchering",
  butchered: "markReady",
  ready: "handOver",
};

/** What someone who owes does first. A changed agreement is brought up only here. */
function payingStep(membership) {
  if (membership.mustAcceptAgreement) return "acceptAgreement";
  return membership.toFixCount > 0 ? "fixPayment" : "pay";
}

// The candidates, most pressing first. A deadline leads, then money that others wait on.
function candidates(group, can, now) {
  const { status, tasks, membership } = group;
  const own = can("editShare") && status !== "cancelled" ? membership : null;
  const paying = own && amountToPay(own) > 0 && payingStep(own);
  const runs = can("runGroup");
  const stalled = isPastClosing(group, now) && sharesLeft(group) > 0;
  const unbooked = own && can("book") && !own.fulfilmentStatus;

  return [
    can("editTerms") && stalled && extensionLimit(group, now) !== null && "extend",
    tasks?.pendingCount > 0 && "reviewPayments",
    own?.fulfilmentStatus === "missed" && "collect",
    (isCollecting(status) || own?.toFixCount > 0) && paying,
    can("drawLots") && !group.lotsDrawnAt && "divideMeat",
    runs && RUNNING_STEPS[status],
    tasks?.refundsDueCount > 0 && "recordRefunds",
    // An organizer need not hold a share.
    !runs && can("join") && "join",
    own?.booking?.needsAddress && can("book") && "giveAddress",
    unbooked && status === "ready" && "book",
    paying,
    can("choosePortions") && !own.requestedCuts && "setPreferences",
    unbooked && own.slotsOffered && "book",
    own?.fulfilmentStatus === "scheduled" && status === "ready" && "collect",
    status === "completed" && membership?.refundDueCents > 0 && "awaitRefund",
    own && hasReached(status, "butchered") && "viewAllocation",
    membership?.refundDueCents > 0 && !collectedAnyway(membership) && "awaitRefund",
    membership?.pendingCount > 0 && "awaitConfirmation",
    can("seeInside") && takesMembers(group, now) && "invite",
    runs && status === "open" && sharesLeft(group) === 0 && "matchMessages",
  ];
}

/**
 * The name of the one thing that the viewer should do next, or null when they can only wait.
 * `can` is from usePermissions.
 */
export const nextStep = (group, can, now) => candidates(group, can, now).find(Boolean) ?? null;
