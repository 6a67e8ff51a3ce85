import { hasReached, isActive, membershipCharges, settlementOf, sum } from "#rules";
import { readGroup } from "../groups/lock.js";
import { may, ownAmong, permit } from "../groups/permit.js";
import { membersOf } from "../groups/store.js";
import { groupSummary, memberBalance, memberSummary, settlementView } from "../groups/views.js";
import { historyPage } from "../history/read.js";
import { collectedBeforeCancelling } from "./read.js";

const isListed = (member) =>
  isActive(member) || member.confirmedCents || member.refundedCents || member.movedCents;

const deliveryFee = (group, member) =>
  membershipCharges(group, member).find(({ kind }) => kind === "delivery")?.amountCents ?? 0;

/** The one statement that every member sees. `items` is the group's history. */
export async function groupStatement(ctx, id, query) {
  const group = await readGroup(ctx, id);
  const members = await membersOf(ctx.db, id);
  permit(ctx, "seeInside", { group, membership: ownAmong(ctx, members) });

  const collected = await collectedBeforeCancelling(ctx.db, group);
  const lines = members.filter(isListed).map((member) => ({
    ...memberSummary(group, member),
    ...memberBalance(group, member),
    isOwn: member.userId === ctx.userId,
    hasLeft: !isActive(member),
    hasCollected: collected.has(member.id),
    movedCents: member.movedCents,
    deliveryFeeCents: deliveryFee(group, member),
    settlementCents: hasReached(group.status, "funded") ? member.settlementCents : 0,
  }));
  // A cancellation voids the settlement, but what was spent stays spent.
  const purchase = group.purchasedAt ? settlementOf(group) : null;
  const confirmedCents = sum(members, (member) => member.confirmedCents);
  const refundedCents = sum(members, (member) => member.refundedCents);
  const spentCents = purchase ? purchase.actualPriceCents + purchase.costsCents : 0;
  const incomeCents = purchase?.incomeCents ?? 0;
  return {
    group: { ...groupSummary(group), expectedPriceCents: group.expectedPriceCents },
    settlement: settlementView(group),
    purchase,
    totals: {
      confirmedCents,
      incomeCents,
      refundedCents,
      spentCents,
      heldCents: confirmedCents + incomeCents - refundedCents - spentCents,
      pendingCents: sum(members, (member) => member.pendingCents),
      remainingCents: sum(lines, (line) => line.remainingCents),
      refundDueCents: sum(lines, (line) => line.refundDueCents),
      deliveryFeesCents: sum(lines, (line) => line.deliveryFeeCents),
    },
    members: lines,
    ...(await historyPage(ctx, { groupId: id }, may(ctx, "runGroup", { group }), query)),
  };
}
