import { LIMITS } from "./limits.js";
import { hasReached, isOver, joiningProblem } from "./stages.js";

// Who may do what, and when. The server enforces this table and the screens ask it.
//
// A situation is `{ userId, isOperator, now, group, membership }`, with the group and the membership
// as either the database or the API has them. `membership` is the share that is acted on or, for
// an action on the whole group, the user's own if they have one.

/** Whether the share's holder is just a name, added by those who run the group. */
export const isNamed = (membership) => membership.userId === null;

export const isActive = (membership) => !membership.leftAt;

/** The organizer and the co-organizers. */
export const runnersOf = (group) => [group.organizerId, ...group.coOrganizerIds];

const organizer = ({ userId, group }) => group.organizerId === userId;
const runner = ({ userId, group }) => runnersOf(group).includes(userId);
const operator = ({ isOperator }) => Boolean(isOperator);
const anyone = () => true;
const member = ({ userId, membership }) => membership?.userId === userId && isActive(membership);
/** The share's own user; for a named member, those who run the group. */
const holder = (situation) =>
  Boolean(situation.membership) &&
  (isNamed(situation.membership)
    ? runner(situation)
    : situation.membership.userId === situation.userId);

const unless = (holds, code) => (situation) => (holds(situation) ? null : code);
const inStage = (fits, code = "wrong_stage") => unless(({ group }) => fits(group.status), code);
const from = (stage) => inStage((status) => hasReached(status, stage));

const stillIn = unless(({ membership }) => isActive(membership), "not_a_member");
const whileOpen = inStage((status) => status === "open", "group_not_open");
const notCancelled = inStage((status) => status !== "cancelled");
const notOver = inStage((status) => !isOver(status));
const beforeButchering = (code) => inStage((status) => !hasReached(status, "butchered"), code);
const beforeHandover = unless(({ group }) => !group.firstHandoverAt, "handover_started");
const joinable = ({ group, now }) => joiningProblem(group, now);
const sharesLeft = unless(({ group }) => group.sharesTaken < group.shareCount, "group_full");
const notYetIn = unless(({ membership }) => !membership || !isActive(membership), "already_member");
const notBarred = unless(({ membership }) => !membership?.barredAt, "barred");
const noMoneyOpen = unless(
  ({ membership }) => !membership?.paidCents && !membership?.pendingCents,
  "money_open",
);
const notHandedOver = unless(
  ({ membership }) => membership.fulfilmentStatus !== "handed_over",
  "already_handed_over",
);
const notBooked = unless(({ membership }) => !membership.fulfilmentStatus, "change_the_booking");
// A booking outlasts the group's reopening, and can still be changed.
const bookingOpen = unless(
  ({ group, membership }) =>
    hasReached(group.status, membership.fulfilmentStatus ? "open" : "funded"),
  "wrong_stage",
);

// Each action has the roles that may ever do it, and then what must hold, in the order checked.
const ACTIONS = {
  // The group
  runGroup: [[runner]],
  seeGroup: [[runner, member, operator, ({ group }) => group.status === "open"]],
  seeInside: [[runner, member]],
  editTerms: [[organizer]],
  editDetails: [[organizer], notOver],
  repeatGroup: [[organizer]],
  // An animal can die, so the organizer may cancel until it is butchered.
  cancel: [
    [organizer, operator],
    notOver,
    (situation) => (operator(situation) ? null : beforeButchering()(situation)),
  ],

  // Members
  join: [
    [anyone],
    notYetIn,
    notBarred,
    joinable,
    sharesLeft,
    unless(({ membership }) => !membership?.refundDueCents, "refund_first"),
  ],
  addMember: [[runner], joinable, sharesLeft],
  seeShare: [[holder, runner]],
  actForShare: [[holder]],
  editShare: [[holder], stillIn],
  addShares: [[holder], stillIn, joinable, sharesLeft],
  // Once a slot is booked, and from Butchered on, the choice is made by booking.
  changeCollection: [[holder], stillIn, notCancelled, beforeButchering(), notBooked],
  editNamedMember: [[(situation) => runner(situation) && isNamed(situation.membership)], stillIn],
  withdraw: [[holder], stillIn, whileOpen],
  release: [
    [organizer],
    stillIn,
    whileOpen,
    unless(({ membership }) => membership.status !== "paid", "cannot_release"),
  ],
  readmit: [[organizer]],
  passShareOn: [[holder], stillIn, notCancelled, notHandedOver],
  takeShare: [[anyone], notYetIn, notBarred, noMoneyOpen],
  appointCoOrganizer: [
    [organizer],
    stillIn,
    unless(
      ({ group, membership }) => !isNamed(membership) && membership.userId !== group.organizerId,
      "cannot_co_organize",
    ),
    unless(({ group }) => group.coOrganizerIds.length < LIMITS.coOrganizers, "two_co_organizers"),
  ],
  dismissCoOrganizer: [[organizer]],

  // Payments
  decidePayments: [[runner]],
  moveMoney: [[holder, runner], notCancelled],
  // `to` is the share that would get the money of `membership`.
  moveMoneyTo: [
    [holder, runner],
    notCancelled,
    unless(({ membership, to }) => to.id !== membership.id && isActive(to), "cannot_move_there"),
    unless(
      ({ userId, membership, to }) => to.userId !== userId || membership.userId === userId,
      "move_to_own_share",
    ),
  ],

  // Prices and weights
  expectPrice: [[runner], inStage((status) => status === "funded")],
  correctPrices: [[runner], from("purchased")],
  correctLiveWeight: [[runner], from("purchased"), beforeHandover],
  correctButchering: [[runner], from("butchered"), beforeHandover],

  // Portions
  choosePortions: [[holder], stillIn, notCancelled, beforeButchering("portions_locked")],
  markRequests: [[runner], notCancelled],
  drawLots: [[runner], from("butchered")],

  // Collecting
  keepSlots: [[runner], notCancelled],
  book: [[holder], stillIn, bookingOpen, notHandedOver],
  seeCode: [[member]],
  handOver: [[runner], stillIn, from("ready")],
};

/** Why the action is not allowed now, as an error code; or null. A wrong role is "forbidden". */
export function whyNot(action, situation) {
  const [roles, ...conditions] = ACTIONS[action];
  if (!roles.some((fits) => fits(situation))) return "forbidden";
  for (const problemOf of conditions) {
    const code = problemOf(situation);
    if (code) return code;
  }
  return null;
}

export const can = (action, situation) => whyNot(action, situation) === null;
