import { randomUUID } from "node:crypto";
import { findForeignCut } from "#rules";
import { command } from "../db/command.js";
import { changedFrom, encode, updateRow } from "../db/rows.js";
import { lockGroup, lockMembership } from "../groups/lock.js";
import { aboutShare } from "../groups/about.js";
import { permit } from "../groups/permit.js";
import { tell } from "../history/announce.js";
import { notFound, refuseField } from "../http/refusal.js";
import { decodeRequest, membersWithRequests } from "./store.js";

/** The group's lock orders this against Butchered, so a sheet never changes under its readers. */
export const saveRequest = (ctx, membershipId, wish) =>
  command(ctx, async (tx) => {
    const { group, membership } = await lockMembership(tx, membershipId);
    permit(tx, "choosePortions", { group, membership });
    if (findForeignCut(group.animal, wish.cuts)) refuseField("cuts", "unknown_cut");

    const row = await tx.db
      .selectFrom("portionRequests")
      .selectAll()
      .where("membershipId", "=", membershipId)
      .executeTakeFirst();
    const saved = row && decodeRequest(row);
    // A retry is not an edit, and must not clear the organizer's mark.
    if (saved && Object.keys(changedFrom(saved, wish)).length === 0) return saved;

    const values = encode({ ...wish, met: null, metReason: null, updatedAt: tx.now });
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
    const members = await membersWithRequests(tx.db, groupId);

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
export const clearNote = (tx, membership) =>
  tx.db
    .updateTable("portionRequests")
    .set({ note: "", metReason: null })
    .where("membershipId", "=", membership.id)
    .execute();
