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
  "toFixCount",
  "reportedCount",
  "movedCents",
  "agreementAcceptedAt",
  "agreementVersionHash",
  "leftAt",
  "releaseReason",
  "barredAt",
].map((column) => `memberships.${column}`);

/** Memberships with their holders' names and phones. */
export const selectMembers = (db) =>
  db
    .selectFrom("memberships")
    .leftJoin("users", "users.id", "memberships.userId")
    .select(MEMBER_COLUMNS)
    .select((eb) => [
      eb.fn.coalesce("users.displayName", "memberships.holderName").as("displayName"),
      eb.fn.coalesce("users.phone", "memberships.holderPhone").as("phone"),
    ]);

const selectMembersOf = prepare((db, $) =>
  selectMembers(db).where("groupId", "=", $.groupId).orderBy("position"),
);

/** Everyone who ever joined, in joining order. */
export const membersOf = (db, groupId) => selectMembersOf(db, { groupId });

export const activeMembersOf = async (db, groupId) =>
  (await membersOf(db, groupId)).filter(isActive);
