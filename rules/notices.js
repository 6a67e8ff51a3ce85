/**
 * Every kind of notice, with the fields of its `data`. A notice about a group has `groupId` and
 * `data.title`, and `data.membershipId` when it concerns one member; one about an order has
 * `orderId`. `name` is the member concerned. A notice to a share's new holder about an earlier
 * payment or refund has `data.formerHolder`, and no reason.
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
  payment_rejected: ["amountCents", "reason?"],
  payment_reversed: ["amountCents", "reason?"],
  reference_freed: ["name", "amountCents", "stillCounts", "reason?"],
  // The member's part of the difference between the share money and what was spent, or is
  // `expected` to be, and the balance that it leaves them with.
  shortfall_shared: ["amountCents", "remainingCents?", "refundDueCents?", "expected?"],
  surplus_shared: ["amountCents", "remainingCents?", "refundDueCents?"],
  settlement_cleared: ["remainingCents", "refundDueCents"],
  refund_recorded: ["amountCents"],
  refund_voided: ["amountCents", "reason?"],
  money_moved: ["name", "toName", "amountCents"],
  move_voided: ["name", "toName", "amountCents", "reason"],
  // The same two for the share that the money went to.
  money_received: ["membershipId", "name", "amountCents"],
  received_money_voided: ["membershipId", "name", "amountCents", "reason"],
  portions_reminder: [],
  portions_marked: ["met"],
  request_missed: [],
  lots_drawn: [],
  slot_added: [],
  slots_changed: [],
  slot_booked: ["name", "start", "end"],
  booking_changed: ["name", "start", "end"],
  booking_moved: ["start", "end"],
  booking_lapsed: [],
  handed_over: ["collectedBy?"],
  // Why is "code" for a wrong code, or "passed" for a share that had changed hands.
  handover_doubted: ["name", "why"],
  missed_undone: [],
  pickup_recorded: [],
  handover_missed: [],
  order_placed: ["name"],
  order_cancelled: ["name", "reason"],
  shop_accounts_changed: [],
  shop_pickup_changed: ["place"],
  order_updated: ["status", "reason?"],
};

/**
 * People need no notice of what they did themselves, except these: the first three are not always
 * the actor's aim, a change of accounts may have been made on a lost phone, and a handover is
 * checked long after it was typed.
 */
export const TOLD_TO_THE_ACTOR_TOO = [
  "group_funded",
  "group_completed",
  "group_cancelled",
  "accounts_changed",
  "handover_doubted",
];

/** The notices that also go by SMS or e-mail if they stay unread, with the topic of the message. */
export const MESSAGE_TOPICS = {
  payment_rejected: "rejected",
  payment_reversed: "rejected",
  shortfall_shared: "top_up",
  accounts_changed: "accounts",
  shop_accounts_changed: "accounts",
  day_changed: "day",
  booking_moved: "day",
  place_changed: "place",
  shop_pickup_changed: "place",
  group_cancelled: "cancelled",
  group_ready: "ready",
};
