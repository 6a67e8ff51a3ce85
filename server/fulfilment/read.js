import { codeOf, codeRecordsOf } from "../groups/codes.js";
import { readGroup, readMembership } from "../groups/lock.js";
import { may, permit } from "../groups/permit.js";
import { activeMembersOf } from "../groups/store.js";
import { groupAsSeen, groupSummary, memberBalance, memberSummary } from "../groups/views.js";
import { heapsOf } from "../portions/heaps.js";
import { slotsOf } from "./slots.js";
import { fulfilmentOf, fulfilmentView, fulfilmentsOf } from "./store.js";

/** The active members, with their heap and kg once those are known, and any balance. */
async function linesOf(db, group) {
  return (await heapsOf(db, group, await activeMembersOf(db, group.id))).map((member) => ({
    ...memberSummary(group, member),
    ...memberBalance(group, member),
    userId: member.userId,
    phone: member.phone,
    collection: member.collection,
    heap: member.heap,
    kg: member.kg,
    kgEstimated: member.kgEstimated,
  }));
}

/** A share's booking and choice of slots, and for its own user the code. */
export async function memberFulfilment(ctx, membershipId) {
  const held = await readMembership(ctx, membershipId);
  const { group } = held;
  permit(ctx, "actForShare", held);
  const own = (await linesOf(ctx.db, group)).find((line) => line.id === membershipId) ?? null;
  return {
    group: groupAsSeen(ctx, held),
    membership: own,
    confirmationCode: may(ctx, "seeCode", held) ? await codeOf(ctx.db, membershipId) : null,
    fulfilment: fulfilmentView(await fulfilmentOf(ctx.db, { membershipId })),
    slots: own ? await slotsOf(ctx.db, group.id, ctx.now) : [],
  };
}

const byMembership = (rows) => new Map(rows.map((row) => [row.membershipId, row]));

/** The slots and the handover list of those who run the group. It never holds a code. */
export async function groupRoster(ctx, groupId) {
  const group = await readGroup(ctx, groupId);
  permit(ctx, "runGroup", { group });
  const bookings = byMembership(await fulfilmentsOf(ctx.db, groupId));
  const records = byMembership(await codeRecordsOf(ctx.db, groupId));
  const lines = await linesOf(ctx.db, group);
  return {
    group: groupSummary(group),
    slots: await slotsOf(ctx.db, groupId),
    members: lines.map((line) => ({
      ...line,
      timesPassed: records.get(line.id)?.formerHolderIds.length ?? 0,
      fulfilment: fulfilmentView(bookings.get(line.id)),
    })),
  };
}
