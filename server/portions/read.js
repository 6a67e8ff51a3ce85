import {
  cutsOf,
  forecastDemand,
  isActive,
  isNamed,
  sheetView,
  summariseDemand,
  toKg,
  whyNot,
} from "#rules";
import { codeOf } from "../groups/codes.js";
import { readGroup, readMembership } from "../groups/lock.js";
import { may, ownAmong, permit } from "../groups/permit.js";
import { groupAsSeen, groupSummary } from "../groups/views.js";
import { layoutOf, memberLine, membersWithRequests } from "./store.js";

/** A member's own request, with only counts of everyone else's. */
export async function memberPortions(ctx, membershipId) {
  const { group, membership } = await readMembership(ctx, membershipId);
  permit(ctx, "actForShare", { group, membership });
  // Someone who has left learns nothing more about the group.
  const members = isActive(membership) ? (await membersWithRequests(ctx.db, group.id)).members : [];
  return {
    group: groupAsSeen(ctx, { group, membership }),
    namedMember: isNamed(membership) ? membership.displayName : null,
    shares: membership.shares,
    lockedBy: whyNot("choosePortions", { userId: ctx.userId, group, membership }),
    request: members.find((member) => member.id === membershipId)?.request ?? null,
    demand: summariseDemand(
      cutsOf(group.animal).map((cut) => cut.id),
      members.filter((member) => member.id !== membershipId),
    ),
  };
}

/**
 * For those who run the group: the demand, every request and, from Butchered on, the sheet. With
 * `requestsVersion` and `layout`, it is all that a phone needs to go on with no signal.
 */
export async function groupPortions(ctx, groupId) {
  const group = await readGroup(ctx, groupId);
  permit(ctx, "runGroup", { group });
  const { members, version } = await membersWithRequests(ctx.db, groupId);
  const layout = await layoutOf(ctx.db, group);
  const lines = members.map((member) => memberLine(group, member));
  const demand = forecastDemand({ animal: group.animal, shareCount: group.shareCount, members });
  return {
    group: groupSummary(group),
    demand: demand.map(({ typical, needed, ...cut }) => ({
      ...cut,
      typicalKg: toKg(typical),
      neededKg: toKg(needed),
    })),
    members: lines,
    requestsVersion: version,
    layout,
    sheet: sheetView(layout, lines, { marks: true }),
  };
}

/** Every heap is public within the group, but a request is for its holder and those who run it. */
export async function groupAllocations(ctx, groupId) {
  const group = await readGroup(ctx, groupId);
  const { members } = await membersWithRequests(ctx.db, groupId);
  const membership = ownAmong(ctx, members);
  permit(ctx, "seeInside", { group, membership });
  const lines = members.map((member) => {
    const { request, ...line } = memberLine(group, member);
    return may(ctx, "seeShare", { group, membership: member }) ? { ...line, request } : line;
  });
  const sheet = sheetView(await layoutOf(ctx.db, group), lines, {
    marks: may(ctx, "runGroup", { group }),
  });
  const membershipId = membership?.id ?? null;
  const own = sheet.items.find((item) => item.membershipId === membershipId);
  if (own) own.confirmationCode = await codeOf(ctx.db, membershipId);
  return { ...sheet, nextCursor: null, group: groupSummary(group), membershipId };
}
