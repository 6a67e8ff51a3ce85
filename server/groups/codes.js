import { randomUUID } from "node:crypto";
import { randomCode } from "../auth/codes.js";
import { updateRow } from "../db/rows.js";
import { activeMembersOf } from "./store.js";

// A share's handover code is kept in `allocations`, with the users who held the share before.

const decode = (row) => ({ ...row, formerHolderIds: JSON.parse(row.formerHolderIds) });

async function selectCodes(db, keys) {
  const rows = await db
    .selectFrom("allocations")
    .selectAll()
    .where((eb) => eb.and(keys))
    .execute();
  return rows.map(decode);
}

/** The record of a share's code, if it has one yet. */
export const codeRecordOf = async (db, membershipId) =>
  (await selectCodes(db, { membershipId }))[0];

export const codeRecordsOf = (db, groupId) => selectCodes(db, { groupId });

export const codeOf = async (db, membershipId) =>
  (await codeRecordOf(db, membershipId))?.confirmationCode ?? null;

const takenAmong = (records) => new Set(records.map((record) => record.confirmationCode));

/** A code that is not among `taken`, and now is. */
function freshCode(taken) {
  const code = randomCode();
  if (taken.has(code)) return freshCode(taken);
  taken.add(code);
  return code;
}

/** Gives a handover code to each member of a locked group who has none. */
export async function issueCodes(tx, group) {
  const records = await codeRecordsOf(tx.db, group.id);
  const taken = takenAmong(records);
  const rows = (await activeMembersOf(tx.db, group.id))
    .filter((member) => !records.some((record) => record.membershipId === member.id))
    .map((member) => ({
      id: randomUUID(),
      groupId: group.id,
      membershipId: member.id,
      confirmationCode: freshCode(taken),
    }));
  if (rows.length > 0) await tx.db.insertInto("allocations").values(rows).execute();
}

/** Changes the code, if there is one, of a share that its holder is giving up. */
export async function replaceCode(tx, { id, groupId, userId }) {
  const records = await codeRecordsOf(tx.db, groupId);
  const record = records.find(({ membershipId }) => membershipId === id);
  if (!record) return;
  await updateRow(tx.db, "allocations", record, {
    confirmationCode: freshCode(takenAmong(records)),
    formerHolderIds: [...record.formerHolderIds, userId],
  });
}
