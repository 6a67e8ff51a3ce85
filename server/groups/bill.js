import { membershipCharges } from "#rules";
import { conflict } from "../http/refusal.js";
import { saveMembership } from "./standing.js";
import { isOrganizer, tellAboutMember } from "./store.js";
import { mustAcceptAgreement } from "./views.js";

/** A membership as something to pay towards; see payments/accounts.js. */
export function membershipAccount(ctx, held) {
  const { group, membership } = held;
  return {
    keys: {
      groupId: group.id,
      membershipId: membership.id,
      orderId: null,
      userId: membership.userId,
    },
    totals: membership,
    charges: () => membershipCharges(group, membership),
    isConfirmer: () => isOrganizer(ctx, group),
    payee: () => group,
    checkPayable: () => mustAcceptAgreement(group, membership) && conflict("agreement_changed"),
    save: (totals, options) => saveMembership(ctx, held, totals, options),
    tellPayer: (type, data) => tellAboutMember(ctx, membership.userId, held, type, data),
    tellConfirmer: (type, data) => tellAboutMember(ctx, group.organizerId, held, type, data),
  };
}
