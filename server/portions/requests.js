import { randomUUID } from "node:crypto";
import { findForeignCut } from "#rules";
import { command } from "../db/command.js";
import { encode, updateRow } from "../db/rows.js";
import { lockGroup, lockMembership } from "../groups/lock.js";
import { aboutShare } from "../groups/about.js";
import { permit } from "../groups/permit.js";
import { tell } from "../history/announce.js";
import { conflict, notFound, refuseField } from "../http/refusal.js";
import { countChanges, differs, keepEarlier } from "./changes.js";
import { decodeRequest, membersWithRequests } from "./store.js";

const requestRowOf = (tx, membershipId) =>
  tx.db
    .selectFrom("portionRequests")
    .selectAll()
    .where("membershipId", "=", membershipId)
    .executeTakeFirst();

/** The group's lock orders this against Butchered, so a sheet never changes under its readers. */
export const saveRequest = (ctx, membershipId, wish) =>
  command(ctx, async (tx) => {
    const held = await lockMembership(tx, membershipId);
    const { group } = held;
    permit(tx, "choosePortions", held);
    if (findForeignCut(group.animal, wish.cuts)) refuseField("cuts", "unknown_cut");

    const row = await requestRowOf(tx, membershipId);
    const saved = row && decodeRequest(row);
    // A retry is not an edit, and must not clear the organizer's mark.
    if (saved && !differs(saved, wish)) return saved;
    const max = tx.limits.requestChangesAfterPurchase;
    if ((await countChanges(tx, held)) >= max) conflict("too_many_request_changes", { max });

    const version = await keepEarlier(tx, held, row);
    const unmarked = { met: null, metReason: null, tooLate: null };
    const values = encode({ ...wish, ...unmarked, version, updatedAt: tx.now });
    if (row) return decodeRequest(await updateRow(tx.db, "portionRequests", row, values));
    const created = { id: randomUUID(), groupId: group.id, membershipId, ...values };
    await tx.db.insertInto("portionRequests").values(created).execute();
    return decodeRequest(created);
  });

/** Sets all of the marks or none. A member hears only of a mark that changed. */
export const markRequests = (ctx, groupId, { marks }) =>
  command(ctx, async (tx) => {
    const group = await lockGroup(tx, groupId);
    permit(tx, "markRequests", { group });
    const { members } = await membersWithRequests(tx.db, groupId);

    for (const { membershipId, met, reason } of marks) {
      const membership = members.find((member) => member.id === membershipId);
      const request = membership?.request ?? notFound();
      const metReason = met !== null && reason ? reason : null;
      if (request.met === met && request.metReason === metReason) continue;
      const stored = { met: met === null ? null : Number(met), metReason };
      await updateRow(tx.db, "portionRequests", request, stored);
      if (met === null) continue;
      await tell(tx, aboutShare({ group, membership }), "holder", "portions_marked", { met });
    }
  });

/** A note is its writer's own, and does not go with the share. */
export async function clearNote(tx, held) {
  const row = await requestRowOf(tx, held.membership.id);
  if (!row) return;
  const version = row.note ? await keepEarlier(tx, held, row) : row.version;
  const cleared = { note: "", metReason: null, tooLate: null, version };
  await updateRow(tx.db, "portionRequests", row, cleared);
  await tx.db
    .updateTable("earlierRequests")
    .set({ note: "" })
    .where("groupId", "=", held.group.id)
    .where("membershipId", "=", held.membership.id)
    .execute();
}
