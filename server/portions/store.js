import { hasReached } from "#rules";
import { expose, selectRow, updateRow } from "../db/rows.js";
import { activeMembersOf } from "../groups/store.js";
import { memberSummary } from "../groups/views.js";

export const decodeRequest = (row) => ({
  ...expose(row, ["id", "membershipId", "note", "metReason", "updatedAt"]),
  cuts: JSON.parse(row.cuts),
  met: row.met === null ? null : row.met === 1,
  tooLate: JSON.parse(row.tooLate),
});

export const requestRowsOf = (db, groupId) =>
  db.selectFrom("portionRequests").selectAll().where("groupId", "=", groupId).execute();

/** How many changes the group's requests have had since the purchase. */
export const versionOf = (rows) => Math.max(0, ...rows.map((row) => row.version));

/**
 * The active `members` in joining order, each with their `request` (or null) and its `wishes`; and
 * the `version` of those requests.
 */
export async function membersWithRequests(db, groupId) {
  const active = await activeMembersOf(db, groupId);
  const rows = await requestRowsOf(db, groupId);
  const requests = new Map(rows.map((row) => [row.membershipId, decodeRequest(row)]));
  const members = active.map((member) => {
    const request = requests.get(member.id) ?? null;
    return { ...member, request, wishes: request?.cuts ?? [] };
  });
  return { members, version: versionOf(rows) };
}

/** One of those members, as the API lists them and the rules take them. */
export function memberLine(group, member) {
  const { displayName, shares, isOrganizer, isNamed } = memberSummary(group, member);
  const { id: membershipId, request } = member;
  return { membershipId, displayName, shares, isOrganizer, isNamed, request };
}

/** The sheet on record (see rules/portions/layout.js); null before Butchered and once cancelled. */
export async function layoutOf(db, group) {
  if (!hasReached(group.status, "butchered")) return null;
  return JSON.parse((await selectRow(db, "cutSheets", group.id)).layout);
}

export const saveLayout = (tx, { id }, layout) => updateRow(tx.db, "cutSheets", { id }, { layout });
