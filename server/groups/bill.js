import { membershipCharges } from "#rules";
import { conflict } from "../http/refusal.js";
import { aboutShare } from "./about.js";
import { may } from "./permit.js";
import { saveMembership } from "./standing.js";
import { mustAcceptAgreement } from "./views.js";

/** A membership as something to pay towards; see payments/bills.js. */
export function membershipBill(ctx, held) {
  const { group, membership } = held;
  return {
    ctx,
    keys: {
      groupId: group.id,
      membershipId: membership.id,
      orderId: null,
      userId: membership.userId,
    },
    about: aboutShare(held),
    totals: membership,
    charges: () => membershipCharges(group, membership),
    isConfirmer: () => may(ctx, "decidePayments", held),
    payee: () => group,
    checkPayable: () => mustAcceptAgreement(group, membership) && conflict("agreement_changed"),
    save: (totals, options) => saveMembership(ctx, held, totals, options),
  };
}
