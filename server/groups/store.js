import { expiryOf } from "#rules";
import { notify, others } from "../db/command.js";
import { prepare } from "../db/prepare.js";
import { updateRow } from "../db/rows.js";
import { forbidden } from "../http/refusal.js";

const JSON_COLUMNS = [
  "acceptedMethods",
  "formerMethods",
  "receivingAccounts",
  "costs",
  "cutWeights",
];

export function decodeGroup(row) {
  for (const column of JSON_COLUMNS) row[column] = JSON.parse(row[column]);
  return row;
}

/** Changes a locked group, and keeps its deadline in step. */
export const saveGroup = (tx, group, changes) =>
  updateRow(tx.db, "groups", group, { ...changes, expiresAt: expiryOf({ ...group, ...changes }) });

// JSON cannot be built from "*".
const MEMBER_COLUMNS = [
  "id",
  "groupId",
  "userId",
  "position",
  "shares",
  "covered",
  "status",
  "collection",
  "requiredFeeCents",
  "settlementCents",
  "confirmedCents",
  "pendingCents",
  "refundedCents",
  "pendingCount",
  "rejectedCount",
  "agreementAcceptedAt",
  "agreementVersionHash",
  "leftAt",
  "releaseReason",
].map((column) => `memberships.${column}`);

/** Memberships with their holders' names. */
export const selectMembers = (db) =>
  db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .select([...MEMBER_COLUMNS, "users.displayName"]);

const selectMembersOf = prepare((db, $) =>
  selectMembers(db).where("groupId", "=", $.groupId).orderBy("position"),
);

/** Everyone who ever joined, in joining order. */
export const membersOf = (db, groupId) => selectMembersOf(db, { groupId });

export const isActive = (membership) => membership.leftAt === null;

export const activeMembersOf = async (db, groupId) =>
  (await membersOf(db, groupId)).filter(isActive);

export const isOrganizer = ({ userId }, group) => group.organizerId === userId;

export const requireOrganizer = (ctx, group) => isOrganizer(ctx, group) || forbidden();

export const requireOwner = ({ userId }, membership) => membership.userId === userId || forbidden();

/** Whether the caller is the organizer or one of the active `members`. */
export const isInsider = (ctx, group, members) =>
  isOrganizer(ctx, group) ||
  members.some((member) => member.userId === ctx.userId && isActive(member));

// Their cause is not always the actor's aim, so the actor hears of them too.
const FOR_THE_ACTOR_TOO = ["group_funded", "group_completed", "group_cancelled"];

/** Sends a notice to the active members and the organizer. */
export async function tellGroup(tx, group, type, data = {}) {
  const members = await activeMembersOf(tx.db, group.id);
  const everyone = [group.organizerId, ...members.map((member) => member.userId)];
  const audience = FOR_THE_ACTOR_TOO.includes(type) ? everyone : others(tx, everyone);
  notify(tx, audience, { groupId: group.id }, type, { title: group.title, ...data });
}

/** Sends `userId` a notice about one membership, unless they caused it. */
export function tellAboutMember(tx, userId, { group, membership }, type, data = {}) {
  const about = { title: group.title, membershipId: membership.id, name: membership.displayName };
  notify(tx, others(tx, [userId]), { groupId: group.id }, type, Object.assign(about, data));
}
