const group = (name) => (notice) => [name, { groupId: notice.groupId }];
const membership = (name) => (notice) =>
  notice.data.membershipId
    ? [name, { membershipId: notice.data.membershipId }]
    : group("GroupDetail")(notice);

const PAYMENTS = membership("MyPayments");

/** Type → its icon, its tone, and the screen that it opens if not the group's own. */
const KINDS = {
  group_funded: ["checkmark-circle-outline", "success"],
  group_reopened: ["refresh-outline", "warning"],
  group_purchased: ["pricetag-outline", "info"],
  group_butchered: ["restaurant-outline", "info"],
  group_ready: ["bag-check-outline", "success"],
  group_completed: ["checkmark-done-outline", "success"],
  group_cancelled: ["close-circle-outline", "error"],
  group_repeated: ["refresh-outline", "success"],
  place_changed: ["location-outline", "warning"],
  day_changed: ["calendar-outline", "warning"],
  closing_passed: ["time-outline", "warning"],
  group_extended: ["calendar-outline", "info"],
  group_corrected: ["create-outline", "info"],
  agreement_changed: ["document-text-outline", "warning"],
  accounts_changed: ["wallet-outline", "warning"],
  member_joined: ["person-add-outline", "neutral"],
  member_withdrew: ["person-remove-outline", "neutral"],
  member_readmitted: ["person-add-outline", "success"],
  shares_added: ["person-add-outline", "neutral"],
  share_passed: ["person-outline", "info", PAYMENTS],
  co_organizer_appointed: ["person-outline", "info"],
  co_organizer_ended: ["person-outline", "neutral"],
  member_released: ["person-remove-outline", "warning"],
  payment_submitted: ["cash-outline", "warning", group("Payments")],
  payment_confirmed: ["cash-outline", "success", PAYMENTS],
  payment_rejected: ["alert-circle-outline", "error", PAYMENTS],
  payment_reversed: ["alert-circle-outline", "error", PAYMENTS],
  shortfall_shared: ["wallet-outline", "warning", PAYMENTS],
  surplus_shared: ["wallet-outline", "success", PAYMENTS],
  refund_recorded: ["arrow-undo-outline", "success", PAYMENTS],
  refund_voided: ["arrow-undo-outline", "warning", PAYMENTS],
  reference_freed: ["alert-circle-outline", "warning", PAYMENTS],
  settlement_cleared: ["wallet-outline", "success", PAYMENTS],
  money_moved: ["cash-outline", "info", PAYMENTS],
  money_received: ["cash-outline", "success", PAYMENTS],
  move_voided: ["arrow-undo-outline", "warning", PAYMENTS],
  received_money_voided: ["arrow-undo-outline", "warning", PAYMENTS],
  portions_reminder: ["restaurant-outline", "warning", membership("Portions")],
  portions_marked: ["restaurant-outline", "info", group("MyAllocation")],
  request_missed: ["restaurant-outline", "warning", group("MyAllocation")],
  lots_drawn: ["restaurant-outline", "info", group("MyAllocation")],
  handed_over: ["bag-check-outline", "success"],
  handover_missed: ["time-outline", "warning", membership("Fulfilment")],
  handover_doubted: ["alert-circle-outline", "error"],
  missed_undone: ["time-outline", "info", membership("Fulfilment")],
  pickup_recorded: ["walk-outline", "success", PAYMENTS],
  slot_added: ["calendar-outline", "info"],
  slots_changed: ["calendar-outline", "info"],
  slot_booked: ["calendar-outline", "neutral", group("Slots")],
  booking_changed: ["calendar-outline", "neutral", group("Slots")],
  booking_moved: ["calendar-outline", "warning"],
  booking_lapsed: ["time-outline", "warning"],
  order_cancelled: ["close-circle-outline", "warning"],
  shop_accounts_changed: ["wallet-outline", "warning"],
  shop_pickup_changed: ["location-outline", "warning"],
  order_placed: ["receipt-outline", "info"],
  order_updated: ["receipt-outline", "info"],
};

function headlineKey({ type, data }) {
  if (type === "order_updated") return `notices.order.${data.status}`;
  if (type === "day_changed" && !data.slaughterAt) return "notices.dayRemoved";
  if (data.collectedBy) return "notices.type.handed_over_collector";
  if (data.why === "passed") return "notices.type.handover_doubted_passed";
  if (data.formerHolder && type !== "reference_freed") return `notices.type.${type}_earlier`;
  if (data.expected) return `notices.type.${type}_expected`;
  if (data.claimedCents) return "notices.otherAmount";
  if (type === "portions_marked" && typeof data.met === "boolean")
    return data.met ? "notices.portions.met" : "notices.portions.unmet";
  return `notices.type.${type}`;
}

function newBalance({ remainingCents, refundDueCents }, t, format) {
  const amount = format.birr(remainingCents + refundDueCents);
  if (remainingCents > 0) return t("notices.balance.remaining", { amount });
  return t(`notices.balance.${refundDueCents > 0 ? "refundDue" : "settled"}`, { amount });
}

function explanation({ type, data }, t, format) {
  if (type === "shop_pickup_changed") return data.place;
  const reason = data.reason && t("notices.reason", { reason: data.reason });
  if (type === "reference_freed")
    return [t(`notices.freed.${data.stillCounts ? "counts" : "void"}`), reason].join(" ").trim();
  if (reason) return reason;
  if (data.remainingCents !== undefined) return newBalance(data, t, format);
  return type === "group_cancelled" ? t("notices.closingPassed") : null;
}

/** A notice in words, with the `[route, params]` that it opens. */
export function describeNotice(notice, t, format) {
  const { type, data, orderId } = notice;
  const when = data.slaughterAt ?? data.expiresAt;
  // A newer server may send kinds that this app does not know.
  const [icon = "notifications-outline", tone = "neutral", open = group("GroupDetail")] =
    KINDS[type] ?? [];
  return {
    icon,
    tone: data.claimedCents ? "warning" : tone,
    headline: t([headlineKey(notice), "notices.other"], {
      name: data.name,
      newName: data.newName,
      toName: data.toName,
      earlierTitle: data.earlierTitle,
      place: data.city && `${data.pickupPoint}, ${format.city(data.city)}`,
      when: data.start ? format.window(data.start, data.end) : when && format.dateTime(when),
      collector: data.collectedBy,
      shares: data.shares,
      amount: data.amountCents === undefined ? undefined : format.birr(data.amountCents),
      claimed: data.claimedCents && format.birr(data.claimedCents),
      date: data.closesAt && format.date(data.closesAt),
    }),
    subject: orderId ? t("notices.shopOrder") : data.title,
    explanation: explanation(notice, t, format),
    target: orderId ? ["OrderDetail", { orderId }] : open(notice),
  };
}
