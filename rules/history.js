// Every kind of history entry, and who is told of it. The server writes no other kind, and the app
// has a sentence for each. A row, or a function from the entry's data to a row, maps audiences to
// the kind of notice that they get:
//   group       the organizer and the current members
//   owed        those who have left and are still owed money
//   holder      whoever holds the share, or placed the order
//   receiver    whoever holds the share that money is moved to
//   confirmers  those who run the group; for an order, the operators
//   booked      the members who have booked the slot concerned
//   waiting     the other members who do not have their meat yet
//   formerHolders   those who passed the share on while its handover waited to be sent

const NOBODY = {};

// Of several slots added, moved or removed in one sitting, only the first is news.
const slotNews =
  (type) =>
  ({ again }) =>
    again ? NOBODY : { waiting: type };

const WHO_IS_TOLD = {
  // The group's terms
  group_created: NOBODY,
  terms_changed: NOBODY,
  place_changed: { group: "place_changed" },
  day_changed: { group: "day_changed" },
  accounts_changed: { group: "accounts_changed" },
  agreement_changed: { group: "agreement_changed" },
  closing_changed: NOBODY,
  closing_passed: { group: "closing_passed" },
  group_extended: { group: "group_extended" },

  // Its stages
  group_funded: { group: "group_funded" },
  group_reopened: { group: "group_reopened" },
  // Each member is told of their own part.
  price_expected: NOBODY,
  group_purchased: { group: "group_purchased" },
  group_butchered: { group: "group_butchered" },
  lots_drawn: { group: "lots_drawn" },
  group_corrected: { group: "group_corrected" },
  group_ready: { group: "group_ready" },
  group_completed: { group: "group_completed" },
  group_cancelled: { group: "group_cancelled", owed: "group_cancelled" },

  // Members
  member_joined: { confirmers: "member_joined" },
  member_added: { confirmers: "member_joined" },
  member_renamed: NOBODY,
  shares_added: { confirmers: "shares_added" },
  agreement_accepted: NOBODY,
  collection_changed: NOBODY,
  member_withdrew: { confirmers: "member_withdrew" },
  member_released: { holder: "member_released" },
  member_readmitted: { holder: "member_readmitted" },
  share_passed: { holder: "share_passed", confirmers: "share_passed" },
  co_organizer_appointed: { group: "co_organizer_appointed" },
  co_organizer_ended: { group: "co_organizer_ended" },

  // Payments
  payment_submitted: { confirmers: "payment_submitted" },
  payment_resubmitted: { confirmers: "payment_submitted" },
  payment_retracted: NOBODY,
  receipt_attached: NOBODY,
  payment_confirmed: { holder: "payment_confirmed" },
  cash_recorded: { holder: "payment_confirmed" },
  payment_recorded: { holder: "payment_confirmed" },
  payment_rejected: { holder: "payment_rejected" },
  payment_reversed: { holder: "payment_reversed" },
  reference_freed: { holder: "reference_freed", confirmers: "reference_freed" },
  refund_recorded: { holder: "refund_recorded" },
  refund_voided: { holder: "refund_voided" },
  money_moved: { holder: "money_moved", receiver: "money_received", confirmers: "money_moved" },
  move_voided: { holder: "move_voided", receiver: "received_money_voided" },

  // Collecting
  slot_added: slotNews("slot_added"),
  slot_moved: (data) => ({ booked: "booking_moved", ...slotNews("slots_changed")(data) }),
  slot_removed: slotNews("slots_changed"),
  slot_booked: { confirmers: "slot_booked" },
  booking_changed: { confirmers: "booking_changed" },
  pickup_recorded: { holder: "pickup_recorded" },
  missed_undone: { holder: "missed_undone" },
  handover_doubted: {
    holder: "handover_doubted",
    formerHolders: "handover_doubted",
    confirmers: "handover_doubted",
  },
  handed_over: { holder: "handed_over" },
  handover_missed: { holder: "handover_missed" },

  // The Shop
  order_placed: { confirmers: "order_placed" },
  // Placed and Paid follow from a payment, which has its own notice.
  order_updated: ({ status, byBuyer }) => {
    if (status === "cancelled" && byBuyer) return { confirmers: "order_cancelled" };
    return status === "placed" || status === "paid" ? NOBODY : { holder: "order_updated" };
  },
  booking_moved: { holder: "booking_moved" },
  booking_lapsed: { holder: "booking_lapsed" },
  shop_accounts_changed: { holder: "shop_accounts_changed" },
  shop_pickup_changed: { holder: "shop_pickup_changed" },
};

export const HISTORY_TYPES = Object.keys(WHO_IS_TOLD);

export function whoIsTold(type, data) {
  const row = WHO_IS_TOLD[type];
  if (!row) throw new Error(`Unlisted history type: ${type}`);
  return typeof row === "function" ? row(data) : row;
}
