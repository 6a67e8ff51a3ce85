import { expiryOf, isActive } from "#rules";
import { prepare } from "../db/prepare.js";
import { updateRow } from "../db/rows.js";

const JSON_COLUMNS = [
  "acceptedMethods",
  "formerMethods",
  "receivingAccounts",
  "costs",
  "income",
  "cutWeights",
  "coOrganizerIds",
];

export function decodeGroup(row) {
  for (const column of JSON_COLUMNS) row[column] = JSON.parse(row[column]);
  return row;
}

/** Changes a locked group, and keeps its deadline in step. */
export const saveGroup = (tx, group, changes) =>
  updateRow(tx.db, "groups", group, { ...changes, expiresAt: expiryOf({ ...group, ...changes }) });

// JSON cannot be built from "*". These give a member's line in the group, with their balance.
const LINE_COLUMNS = [
  "id",
  "userId",
  "shares",
  "status",
  "collection",
  "settlementCents",
  "confirmedCents",
  "pendingCents",
  "refundedCents",
  "movedCents",
  "pendingCount",
  "leftAt",
  "barredAt",
];
const OTHER_COLUMNS = [
  "groupId",
  "position",
  "covered",
  "requiredFeeCents",
  "rejectedCount",
  "toFixCount",
  "reportedCount",
  "agreementAcceptedAt",
  "agreementVersionHash",
  "releaseReason",
];
const ofMemberships = (columns) => columns.map((column) => `memberships.${column}`);

/** What a list of a group's members needs of each, with their holders' names and phones. */
export const selectMemberLines = (db) =>
  db
    .selectFrom("memberships")
    .leftJoin("users", "users.id", "memberships.userId")
    .select(ofMemberships(LINE_COLUMNS))
    .select((eb) => [
      eb.fn.coalesce("users.displayName", "memberships.holderName").as("displayName"),
      eb.fn.coalesce("users.phone", "memberships.holderPhone").as("phone"),
    ]);

/** Whole memberships. */
export const selectMembers = (db) => selectMemberLines(db).select(ofMemberships(OTHER_COLUMNS));

const selectMembersOf = prepare((db, $) =>
  selectMembers(db).where("groupId", "=", $.groupId).orderBy("position"),
);

/** Everyone who ever joined, in joining order. */
export const membersOf = (db, groupId) => selectMembersOf(db, { groupId });

export const activeMembersOf = async (db, groupId) =>
  (await membersOf(db, groupId)).filter(isActive);
