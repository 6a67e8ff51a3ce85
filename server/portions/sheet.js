import { randomUUID } from "node:crypto";
import { correctLayout, drawLots, layOut, moveRemainder, suggestMet, toCutFor } from "#rules";
import { command } from "../db/command.js";
import { encode } from "../db/rows.js";
import { aboutGroup } from "../groups/about.js";
import { lockGroup } from "../groups/lock.js";
import { permit } from "../groups/permit.js";
import { saveGroup } from "../groups/store.js";
import { announce } from "../history/announce.js";
import { conflict, refuseField } from "../http/refusal.js";
import { settleRequests } from "./changes.js";
import { layoutOf, memberLine, membersWithRequests, saveLayout } from "./store.js";

const layoutOrRefusal = ({ layout, problem }) =>
  layout ?? refuseField("cutWeights", problem.code, problem.params);

/**
 * Puts the sheet of a locked, newly butchered group on record. Given the `chance` and the
 * `requestsVersion` that a phone worked from, it is the very sheet that the phone showed.
 */
export async function recordSheet(tx, group, { cutBy, chance = randomUUID(), requestsVersion }) {
  const hadNotes = await settleRequests(tx, group, requestsVersion);
  const { members } = await membersWithRequests(tx.db, group.id);
  const toCut = members.map((member) => ({
    ...toCutFor(memberLine(group, member)),
    ...(hadNotes.has(member.id) && { noted: true }),
  }));
  const layout = layoutOrRefusal(layOut(group, toCut, { cutBy, chance }));
  await tx.db
    .insertInto("cutSheets")
    .values(encode({ id: group.id, layout }))
    .execute();
}

/** Whether the sheet on record came from this `chance`. Another's sheet is refused. */
export async function isOwnSheet(tx, group, chance) {
  const layout = chance && (await layoutOf(tx.db, group));
  if (!layout) return false;
  return layout.chance === chance || conflict("already_butchered");
}

/** Brings the sheet in line with a locked group's corrected weights. */
export async function correctSheet(tx, group) {
  const before = await layoutOf(tx.db, group);
  const layout = layoutOrRefusal(correctLayout(before, group));
  await saveLayout(tx, group, layout);

  // A mark that went against the sheet's suggestion was the organizer's own call, and stays.
  for (const [at, heap] of layout.heaps.entries()) {
    const suggested = suggestMet(before.heaps[at]);
    if (suggestMet(heap) === suggested) continue;
    await tx.db
      .updateTable("portionRequests")
      .set({ met: null, metReason: null })
      .where("membershipId", "=", heap.id)
      .where("met", "=", Number(suggested))
      .execute();
  }
}

/** After a share has changed hands, only the organizer's may hold what rounding left. */
export async function followRemainder(tx, group, membership) {
  const layout = await layoutOf(tx.db, group);
  if (membership.userId === group.organizerId && layout) {
    await saveLayout(tx, group, moveRemainder(layout, membership.id));
  } else if (layout?.remainderTo === membership.id) {
    await saveLayout(tx, group, moveRemainder(layout, null));
  }
}

/** Draws a locked group's lots, unless they are drawn. Gives the chance that had drawn them, if any. */
export async function ensureLots(tx, group, chance = randomUUID()) {
  const layout = await layoutOf(tx.db, group);
  if (layout.lots !== null) return layout.lots;
  await saveLayout(tx, group, drawLots(layout, chance));
  await saveGroup(tx, group, { lotsDrawnAt: tx.now });
  return null;
}

/** Lots are drawn once. A phone that drew others must hear that its numbers do not stand. */
export const drawGroupLots = (ctx, groupId, { chance }) =>
  command(ctx, async (tx) => {
    const group = await lockGroup(tx, groupId);
    permit(tx, "drawLots", { group });
    const earlier = await ensureLots(tx, group, chance);
    if (earlier === null) await announce(tx, aboutGroup(group), "lots_drawn");
    else if (chance && chance !== earlier) conflict("lots_already_drawn");
  });
