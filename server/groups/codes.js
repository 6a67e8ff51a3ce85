import { randomUUID } from "node:crypto";
import { randomCode } from "../auth/codes.js";
import { activeMembersOf } from "./store.js";

export const codeOf = async (db, membershipId) =>
  (
    await db
      .selectFrom("allocations")
      .select("confirmationCode")
      .where("membershipId", "=", membershipId)
      .executeTakeFirst()
  )?.confirmationCode ?? null;

async function codesOf(db, groupId) {
  const rows = await db
    .selectFrom("allocations")
    .selectAll()
    .where("groupId", "=", groupId)
    .execute();
  return new Map(rows.map((row) => [row.membershipId, row.confirmationCode]));
}

/** A code that is not among `taken`, and now is. */
function freshCode(taken) {
  const code = randomCode();
  if (taken.has(code)) return freshCode(taken);
  taken.add(code);
  return code;
}

/** Gives a handover code to each member of a locked group who has none. */
export async function issueCodes(tx, group) {
  const codes = await codesOf(tx.db, group.id);
  const taken = new Set(codes.values());
  const rows = (await activeMembersOf(tx.db, group.id))
    .filter((member) => !codes.has(member.id))
    .map((member) => ({
      id: randomUUID(),
      groupId: group.id,
      membershipId: member.id,
      confirmationCode: freshCode(taken),
    }));
  if (rows.length > 0) await tx.db.insertInto("allocations").values(rows).execute();
}

/** Changes a share's code, if it has one. */
export async function replaceCode(tx, { id, groupId }) {
  const taken = new Set((await codesOf(tx.db, groupId)).values());
  await tx.db
    .updateTable("allocations")
    .set({ confirmationCode: freshCode(taken) })
    .where("membershipId", "=", id)
    .execute();
}
