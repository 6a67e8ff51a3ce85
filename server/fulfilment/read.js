import { toKg } from "#rules";
import { codeOf } from "../groups/codes.js";
import { readGroup, readMembership } from "../groups/lock.js";
import { permit } from "../groups/permit.js";
import { activeMembersOf } from "../groups/store.js";
import { groupSummary, memberBalance, memberSummary } from "../groups/views.js";
import { heapsOf } from "../portions/heaps.js";
import { slotsOf } from "./slots.js";
import { fulfilmentOf, fulfilmentView, selectFulfilments } from "./store.js";

/** The active members in heap order, with their kg once it is known and any balance. */
async function linesOf(db, group) {
  return heapsOf(group, await activeMembersOf(db, group.id)).heaps.map((member) => ({
    ...memberSummary(group, member),
    ...memberBalance(group, member),
    userId: member.userId,
    collection: member.collection,
    heap: member.heap,
    kg: member.weight === null ? null : toKg(member.weight),
  }));
}

/** A member's own booking, code and choice of slots. */
export async function memberFulfilment(ctx, membershipId) {
  const { group, membership } = await readMembership(ctx, membershipId);
  permit(ctx, "actForShare", { group, membership });
  const own = (await linesOf(ctx.db, group)).find((line) => line.id === membershipId) ?? null;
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
  permit(ctx, "runGroup", { group });
  const booked = await selectFulfilments(ctx.db)
    .where("fulfilments.groupId", "=", groupId)
    .execute();
  const bookingOf = new Map(booked.map((fulfilment) => [fulfilment.membershipId, fulfilment]));
  const heaps = await linesOf(ctx.db, group);
  return {
    group: groupSummary(group),
    slots: await slotsOf(ctx.db, groupId),
    members: heaps.map((line) => ({ ...line, fulfilment: fulfilmentView(bookingOf.get(line.id)) })),
  };
}
