import { expose } from "../db/rows.js";
import { activeMembersOf } from "../groups/store.js";

export const decodeRequest = (row) => ({
  ...expose(row, ["id", "membershipId", "note", "metReason", "updatedAt"]),
  cuts: JSON.parse(row.cuts),
  met: row.met === null ? null : row.met === 1,
});

/** The active members in heap order, each with their `request` (or null) and its `wishes`. */
export async function membersWithRequests(db, groupId) {
  const members = await activeMembersOf(db, groupId);
  const rows = await db
    .selectFrom("portionRequests")
    .selectAll()
    .where("groupId", "=", groupId)
    .execute();
  const requests = new Map(rows.map((row) => [row.membershipId, decodeRequest(row)]));
  return members.map((member) => {
    const request = requests.get(member.id) ?? null;
    return { ...member, request, wishes: request?.cuts ?? [] };
  });
}
