import {
  balanceOf,
  hasReached,
  isActive,
  isNamed,
  membershipCharges,
  settlementOf,
  sum,
  toKg,
} from "#rules";
import { expose, iso } from "../db/rows.js";
import { may } from "./permit.js";

// The views that every reading of a group makes are written out. Built key by key, as `expose`
// does, an object this wide takes several times as long to make and to turn into JSON.

/** What any signed-in user may see of an open group, in a list or beside another resource. */
export const groupSummary = (group) => ({
  id: group.id,
  organizerId: group.organizerId,
  coOrganizerIds: group.coOrganizerIds,
  title: group.title,
  animal: group.animal,
  status: group.status,
  targetPriceCents: group.targetPriceCents,
  shareCount: group.shareCount,
  sharePriceCents: group.sharePriceCents,
  sharesTaken: group.sharesTaken,
  sharesPaid: group.sharesPaid,
  deliveryFeeCents: group.deliveryFeeCents,
  city: group.city,
  pickupPoint: group.pickupPoint,
  closesAt: iso(group.closesAt),
  expiresAt: iso(group.expiresAt),
  slaughterAt: iso(group.slaughterAt),
  lotsDrawnAt: iso(group.lotsDrawnAt),
  listed: Boolean(group.listed),
});

/** All that is left to someone outside a group that is no longer open: which one it is. */
const groupLabel = (group) => ({
  ...expose(group, ["id", "organizerId", "title", "animal", "status", "sharePriceCents", "city"]),
  coOrganizerIds: [],
  restricted: true,
});

/** The group beside a share, for a caller who may have left it. */
export function groupAsSeen(ctx, held) {
  const { group } = held;
  if (may(ctx, "seeInside", held))
    return Object.assign(groupSummary(group), { contactPhone: group.contactPhone });
  return may(ctx, "seeGroup", held) ? groupSummary(group) : groupLabel(group);
}

const kgOrNull = (weight) => (weight === null ? null : toKg(weight));

export const figuresView = (group) => ({
  expectedPriceCents: group.expectedPriceCents,
  actualPriceCents: group.actualPriceCents,
  liveWeightKg: kgOrNull(group.liveWeight),
  costs: group.costs,
  income: group.income,
  meatKg: kgOrNull(group.meat),
  meatEstimated: group.meatEstimated === 1,
  cutWeights: Object.fromEntries(
    Object.entries(group.cutWeights).map(([id, weight]) => [id, toKg(weight)]),
  ),
});

/** Null before the purchase, and once a cancellation has voided it. */
export const settlementView = (group) =>
  hasReached(group.status, "purchased") ? settlementOf(group) : null;

export const memberBalance = (group, membership) =>
  balanceOf(membershipCharges(group, membership), membership);

/** What any signed-in user may see of a member. */
export const memberSummary = (group, membership) => ({
  id: membership.id,
  displayName: membership.displayName,
  shares: membership.shares,
  status: membership.status,
  isOrganizer: membership.userId === group.organizerId,
  isCoOrganizer: isActive(membership) && group.coOrganizerIds.includes(membership.userId),
  isNamed: isNamed(membership),
});

export const mustAcceptAgreement = (group, membership) =>
  isActive(membership) &&
  group.status !== "cancelled" &&
  membership.agreementVersionHash !== group.agreementVersionHash;

/** A membership as its holder and those who run the group see it. */
export const membershipView = (group, membership) => ({
  groupId: membership.groupId,
  userId: membership.userId,
  collection: membership.collection,
  requiredFeeCents: membership.requiredFeeCents,
  agreementAcceptedAt: iso(membership.agreementAcceptedAt),
  agreementVersionHash: membership.agreementVersionHash,
  pendingCount: membership.pendingCount,
  rejectedCount: membership.rejectedCount,
  toFixCount: membership.toFixCount,
  movedCents: membership.movedCents,
  leftAt: iso(membership.leftAt),
  releaseReason: membership.releaseReason,
  barredAt: iso(membership.barredAt),
  charges: membershipCharges(group, membership),
  mustAcceptAgreement: mustAcceptAgreement(group, membership),
  ...memberSummary(group, membership),
  ...memberBalance(group, membership),
});

/** What waits for those who run the group. */
export const organizerTasks = (group, members) => ({
  pendingCount: sum(members, (member) => member.pendingCount),
  refundsDueCount: members.filter((member) => memberBalance(group, member).refundDueCents > 0)
    .length,
});
