import { cutsOf, forecastDemand, isActive, summariseDemand, toKg, whyNot } from "#rules";
import { codeOf } from "../groups/codes.js";
import { readGroup, readMembership } from "../groups/lock.js";
import { ownAmong, permit } from "../groups/permit.js";
import { groupSummary } from "../groups/views.js";
import { sheetView } from "./sheet.js";
import { membersWithRequests } from "./store.js";

/** A member's own request, with only counts of everyone else's. */
export async function memberPortions(ctx, membershipId) {
  const { group, membership } = await readMembership(ctx, membershipId);
  permit(ctx, "actForShare", { group, membership });
  // Someone who has left learns nothing more about the group.
  const members = isActive(membership) ? await membersWithRequests(ctx.db, group.id) : [];
  return {
    group: groupSummary(group),
    shares: membership.shares,
    lockedBy: whyNot("choosePortions", { userId: ctx.userId, group, membership }),
    request: members.find((member) => member.id === membershipId)?.request ?? null,
    demand: summariseDemand(
      cutsOf(group.animal).map((cut) => cut.id),
      members.filter((member) => member.id !== membershipId),
    ),
  };
}

/** For the organizer: the demand, every request and, from Butchered on, the sheet. */
export async function groupPortions(ctx, groupId) {
  const group = await readGroup(ctx, groupId);
  permit(ctx, "runGroup", { group });
  const members = await membersWithRequests(ctx.db, groupId);
  const demand = forecastDemand({ animal: group.animal, shareCount: group.shareCount, members });
  return {
    group: groupSummary(group),
    demand: demand.map(({ typical, needed, ...cut }) => ({
      ...cut,
      typicalKg: toKg(typical),
      neededKg: toKg(needed),
    })),
    members: members.map(({ id, displayName, shares, request }) => ({
      membershipId: id,
      displayName,
      shares,
      request,
    })),
    sheet: sheetView(ctx, group, members),
  };
}

export async function groupAllocations(ctx, groupId) {
  const group = await readGroup(ctx, groupId);
  const members = await membersWithRequests(ctx.db, groupId);
  const membership = ownAmong(ctx, members);
  permit(ctx, "seeInside", { group, membership });
  const sheet = sheetView(ctx, group, members);
  const membershipId = membership?.id ?? null;
  const own = sheet.items.find((item) => item.membershipId === membershipId);
  if (own) own.confirmationCode = await codeOf(ctx.db, membershipId);
  return { ...sheet, nextCursor: null, group: groupSummary(group), membershipId };
}
