import { allocateMeat, hasReached, toKg } from "#rules";
import { readGroup, readMembership } from "../groups/lock.js";
import { activeMembersOf, requireOrganizer, requireOwner } from "../groups/store.js";
import { groupSummary, memberBalance, memberSummary } from "../groups/views.js";
import { codeOf } from "./handover.js";
import { slotsOf } from "./slots.js";
import { fulfilmentOf, fulfilmentView, selectFulfilments } from "./store.js";

/** The active members in heap order, with their kg once it is known and any balance. */
async function heapsOf(db, group) {
  const members = await activeMembersOf(db, group.id);
  const lines = members.map((member, index) => ({
    ...memberSummary(group, member),
    ...memberBalance(group, member),
    collection: member.collection,
    heap: index + 1,
    kg: null,
  }));
  if (!hasReached(group.status, "butchered")) return lines;
  const { weights } = allocateMeat({
    meat: group.meat,
    shareCount: group.shareCount,
    members: lines,
  });
  return lines.map((line, index) => ({ ...line, kg: toKg(weights[index]) }));
}

/** A member's own booking, code and choice of slots. */
export async function memberFulfilment(ctx, membershipId) {
  const { group, membership } = await readMembership(ctx, membershipId);
  requireOwner(ctx, membership);
  const own = (await heapsOf(ctx.db, group)).find((line) => line.id === membershipId) ?? null;
  return {
    group: groupSummary(group),
    membership: own,
    confirmationCode: await codeOf(ctx.db, membershipId),
    fulfilment: fulfilmentView(await fulfilmentOf(ctx.db, { membershipId })),
    slots: own ? await slotsOf(ctx.db, group.id, ctx.now) : [],
  };
}

/** The organizer's slots and handover list. It never holds a code. */
export async function groupRoster(ctx, groupId) {
  const group = await readGroup(ctx, groupId);
  requireOrganizer(ctx, group);
  const booked = await selectFulfilments(ctx.db)
    .where("fulfilments.groupId", "=", groupId)
    .execute();
  const bookingOf = new Map(booked.map((fulfilment) => [fulfilment.membershipId, fulfilment]));
  const heaps = await heapsOf(ctx.db, group);
  return {
    group: groupSummary(group),
    slots: await slotsOf(ctx.db, groupId),
    members: heaps.map((line) => ({ ...line, fulfilment: fulfilmentView(bookingOf.get(line.id)) })),
  };
}
