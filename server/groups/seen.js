// What a list of groups and a group's detail both read.

import { sql } from "kysely";
import { isActive } from "#rules";
import { expose, iso } from "../db/rows.js";
import { may, ownAmong } from "./permit.js";
import { selectMembers } from "./store.js";
import { groupAsSeen, membershipView, organizerTasks } from "./views.js";

export const PAID = sql`"confirmedCents" + "movedCents" - "refundedCents"`;
const COLLECTED = sql`(select cast(coalesce(sum(${PAID}), 0) as bigint) from memberships
  where "groupId" = groups.id and "leftAt" is null)`;

export const selectGroups = (db) =>
  db
    .selectFrom("groups")
    .innerJoin("users", "users.id", "groups.organizerId")
    .selectAll("groups")
    .select(["users.displayName as organizerName", COLLECTED.as("collectedCents")]);

/** The caller's memberships, with what their next step depends on. */
export const selectOwn = (db, { userId, now }) =>
  selectMembers(db)
    .leftJoin("portionRequests", "portionRequests.membershipId", "memberships.id")
    .leftJoin("fulfilments", "fulfilments.membershipId", "memberships.id")
    .leftJoin("slots", "slots.id", "fulfilments.slotId")
    .select([
      "portionRequests.cuts as requestedCuts",
      "fulfilments.status as fulfilmentStatus",
      "fulfilments.address",
      "slots.kind as slotKind",
      "slots.start as slotStart",
      "slots.end as slotEnd",
      sql`(select 1 from slots
        where slots."groupId" = memberships."groupId" and slots."end" > ${now} limit 1)`.as(
        "slotsOffered",
      ),
    ])
    .where("memberships.userId", "=", userId);

const ownView = (group, own) =>
  Object.assign(membershipView(group, own), {
    requestedCuts: JSON.parse(own.requestedCuts),
    slotsOffered: isActive(own) && Boolean(own.slotsOffered),
    fulfilmentStatus: own.fulfilmentStatus,
    booking: own.slotKind && {
      kind: own.slotKind,
      start: iso(own.slotStart),
      end: iso(own.slotEnd),
      needsAddress: own.slotKind === "delivery" && own.address === null,
    },
  });

/** The caller's own part in a group: their membership and, if they run it, what waits. */
export function ownPart(ctx, group, { held, members }) {
  const own = ownAmong(ctx, held);
  return {
    membership: own ? ownView(group, own) : null,
    tasks: may(ctx, "runGroup", { group }) ? organizerTasks(group, members) : null,
  };
}

/** A group that its viewer has left and that is no longer open: their own money, and who has it. */
export const leftBehind = (ctx, group, own) => ({
  ...groupAsSeen(ctx, { group, membership: own.membership }),
  ...expose(group, ["organizerName", "completedAt", "cancelledAt"]),
  members: [],
  ...own,
});
