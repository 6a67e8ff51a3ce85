import { amountToPay } from "@kircha/rules";

import { isPastClosing, sharesLeft } from "./closing";

const ofGroup = (screen) => (group) => [screen, { groupId: group.id }];
const ofMembership = (screen) => (group) => [screen, { membershipId: group.membership.id }];

/**
 * What can be done in a group. `route(group)` gives the screen; a step without one acts in place.
 * `urgent` steps hold someone else up, and `online` ones are disabled offline.
 */
export const STEPS = {
  join: { icon: "person-add-outline", route: ofGroup("Agreement"), online: true },
  acceptAgreement: { icon: "document-text-outline", route: ofGroup("Agreement"), urgent: true },
  pay: { icon: "wallet-outline", route: ofMembership("Pay"), urgent: true, online: true },
  fixPayment: { icon: "alert-circle-outline", route: ofMembership("MyPayments"), urgent: true },
  awaitConfirmation: { icon: "time-outline", route: ofMembership("MyPayments") },
  awaitRefund: { icon: "arrow-undo-outline", route: ofMembership("MyPayments") },
  setPreferences: { icon: "restaurant-outline", route: ofMembership("Portions") },
  viewAllocation: { icon: "pie-chart-outline", route: ofGroup("MyAllocation") },
  book: { icon: "calendar-outline", route: ofMembership("Fulfilment"), urgent: true },
  giveAddress: { icon: "bicycle-outline", route: ofMembership("Fulfilment"), urgent: true },
  collect: { icon: "key-outline", route: ofMembership("Fulfilment") },
  invite: { icon: "share-social-outline" },
  extend: { icon: "calendar-outline", urgent: true, online: true },
  reviewPayments: { icon: "cash-outline", route: ofGroup("Payments"), urgent: true },
  recordRefunds: { icon: "arrow-undo-outline", route: ofGroup("Payments"), urgent: true },
  recordPurchase: { icon: "pricetag-outline", route: ofGroup("Progress") },
  recordButchering: { icon: "scale-outline", route: ofGroup("Progress") },
  divideMeat: { icon: "pie-chart-outline", route: ofGroup("Cutting") },
  markReady: { icon: "checkmark-circle-outline", route: ofGroup("Progress") },
  handOver: { icon: "people-outline", route: ofGroup("Slots") },
  matchMessages: { icon: "chatbubble-ellipses-outline", route: ofGroup("MatchMessages") },

  // These are never the next step.
  myPayments: { icon: "receipt-outline", route: ofMembership("MyPayments") },
  myShare: {
    icon: "person-outline",
    route: ({ id, membership }) => ["Member", { groupId: id, membershipId: membership.id }],
  },
  addMembers: { icon: "person-add-outline", route: ofGroup("AddMembers") },
  tell: { icon: "paper-plane-outline" },
  repeat: { icon: "refresh-outline", route: ({ id }) => ["CreateGroup", { repeats: id }] },
  about: { icon: "flag-outline", route: ofGroup("AboutGroup") },
  agreement: { icon: "document-text-outline", route: ofGroup("Agreement") },
  statement: { icon: "list-outline", route: ofGroup("Statement") },
  edit: { icon: "create-outline", route: ofGroup("EditGroup") },
};

const FACTS = {
  join: (group) => ({ count: sharesLeft(group) }),
  invite: (group) => ({ count: sharesLeft(group) }),
  pay: ({ membership }, format) => ({
    amount: format.birr(amountToPay(membership)),
    context: membership.pendingCents > 0 ? "pending" : undefined,
  }),
  awaitConfirmation: ({ membership }, format) => ({ amount: format.birr(membership.pendingCents) }),
  awaitRefund: ({ membership }, format) => ({ amount: format.birr(membership.refundDueCents) }),
  reviewPayments: ({ tasks }) => ({ count: tasks.pendingCount }),
  recordRefunds: ({ tasks }) => ({ count: tasks.refundsDueCount }),
};

/** A step's `label` for a button, and the `reason` that it is next. */
export function stepWords(step, group, t, format) {
  const name = step === "join" && group.membership ? "rejoin" : step;
  return {
    label: t(`groups.step.${name}`),
    reason: t(`groups.why.${step}`, FACTS[step]?.(group, format)),
  };
}

/** A step as a row of ActionRows. */
export const plainRow = (name, act, t) => ({
  icon: STEPS[name].icon,
  title: t(`groups.step.${name}`),
  onPress: () => act(name),
});

/** What the group is waiting for, for a viewer who has no step to take. */
export function waitingText(group, can, now, t) {
  if (group.status === "cancelled" || group.status === "completed") return null;
  if (group.membership?.leftAt) return t("groups.waiting.left");
  if (group.status !== "open") return t(`groups.waiting.${group.status}`);
  if (sharesLeft(group) === 0)
    return t(can("seeInside") ? "groups.waiting.payments" : "errors.group_full");
  return isPastClosing(group, now) ? t("errors.group_closed") : null;
}
