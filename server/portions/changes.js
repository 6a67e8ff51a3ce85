import { randomUUID } from "node:crypto";
import { asSystem } from "../db/command.js";
import { changedFrom, encode, updateRow } from "../db/rows.js";
import { aboutShare } from "../groups/about.js";
import { activeMembersOf } from "../groups/store.js";
import { tell } from "../history/announce.js";
import { refuseField } from "../http/refusal.js";
import { decodeRequest, requestRowsOf, versionOf } from "./store.js";

// From the purchase on, a phone with no signal may be cutting by requests that have changed since.
// So until the butchering each change gets a version, and what it replaced is kept.

const NOTHING_ASKED = { cuts: "[]", note: "" };

export const differs = (request, wish) => Object.keys(changedFrom(request, wish)).length > 0;

const earlierOf = (db, groupId) =>
  db.selectFrom("earlierRequests").selectAll().where("groupId", "=", groupId);

export const countChanges = async (tx, { group, membership }) =>
  (await earlierOf(tx.db, group.id).where("membershipId", "=", membership.id).execute()).length;

/** Keeps a share's request (its `row`, if any) before a change. Gives the version of that change. */
export async function keepEarlier(tx, { group, membership }, row) {
  if (group.status !== "purchased") return row?.version ?? 0;
  const replacedBy = versionOf(await requestRowsOf(tx.db, group.id)) + 1;
  const { cuts, note } = row ?? NOTHING_ASKED;
  await tx.db
    .insertInto("earlierRequests")
    .values({
      id: randomUUID(),
      groupId: group.id,
      membershipId: membership.id,
      replacedBy,
      cuts,
      note,
      noted: Number(note !== ""),
    })
    .execute();
  return replacedBy;
}

/**
 * At the butchering, sets every request back to what it was at `version`, by default the latest.
 * A change that missed the cutting stays beside it as `tooLate`, and its member is told.
 * Gives the ids of the shares that were set back and had a note then, even one since cleared.
 */
export async function settleRequests(tx, group, version) {
  const rows = await requestRowsOf(tx.db, group.id);
  if (version > versionOf(rows)) refuseField("requestsVersion", "unknown_requests");
  const earlier = await earlierOf(tx.db, group.id)
    .where("replacedBy", ">", version ?? versionOf(rows))
    .orderBy("replacedBy")
    .execute();
  await tx.db.deleteFrom("earlierRequests").where("groupId", "=", group.id).execute();

  const hadNotes = new Set();
  for (const membership of await activeMembersOf(tx.db, group.id)) {
    const used = earlier.find(({ membershipId }) => membershipId === membership.id);
    if (!used) continue;
    if (used.noted) hadNotes.add(membership.id);
    const row = rows.find(({ membershipId }) => membershipId === membership.id);
    const { cuts, note } = decodeRequest(row);
    const wish = { cuts: JSON.parse(used.cuts), note: used.note };
    if (!differs({ cuts, note }, wish)) continue;
    const setBack = encode({ ...wish, tooLate: { cuts, note }, met: null, metReason: null });
    await updateRow(tx.db, "portionRequests", row, setBack);
    await tell(asSystem(tx), aboutShare({ group, membership }), "holder", "request_missed");
  }
  return hadNotes;
}
