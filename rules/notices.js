/**
 * Every kind of notice, with the fields of its `data`. A notice about a group has `groupId` and
 * `data.title`, and `data.membershipId` when it concerns one member; one about an order has
 * `orderId`. `name` is the member concerned.
 */
export const NOTICE_TYPES = {
  group_funded: [],
  group_reopened: [],
  group_purchased: [],
  group_butchered: [],
  group_ready: [],
  group_completed: [],
  // No reason means that the closing date passed.
  group_cancelled: ["reason?"],
  // Sent to an earlier group's members, about the new one.
  group_repeated: ["earlierTitle"],
  place_changed: ["city", "pickupPoint"],
  // Absent when the day was taken away.
  day_changed: ["slaughterAt?"],
  closing_passed: ["expiresAt"],
  group_extended: ["closesAt"],
  group_corrected: [],
  agreement_changed: [],
  accounts_changed: [],
  member_joined: ["name", "shares"],
  member_withdrew: ["name"],
  member_released: ["reason"],
  member_readmitted: [],
  shares_added: ["name", "shares"],
  share_passed: ["name", "newName"],
  co_organizer_appointed: ["name"],
  co_organizer_ended: ["name"],
  payment_submitted: ["name", "amountCents"],
  // With what was claimed, if another amount arrived.
  payment_confirmed: ["amountCents", "claimedCents?", "reason?"],
  payment_rejected: ["amountCents", "reason"],
  payment_reversed: ["amountCents", "reason"],
  // The member's part of the difference between the share money and what was spent.
  shortfall_shared: ["amountCents"],
  surplus_shared: ["amountCents"],
  refund_recorded: ["amountCents"],
  refund_voided: ["amountCents", "reason"],
  portions_reminder: [],
  portions_marked: ["met"],
  handed_over: [],
  handover_missed: [],
  order_placed: ["name"],
  order_updated: ["status", "reason?"],
};

/**
 * People need no notice of what they did themselves, except these: the first three are not always
 * the actor's aim, and a change of accounts may have been made on a lost phone.
 */
export const TOLD_TO_THE_ACTOR_TOO = [
  "group_funded",
  "group_completed",
  "group_cancelled",
  "accounts_changed",
];
