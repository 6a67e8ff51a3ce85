import { LIMITS } from "#rules";
import { asSystem, command } from "../db/command.js";
import { countOf, countUp } from "../db/counters.js";
import { aboutGroup, aboutShare } from "../groups/about.js";
import { codeOf } from "../groups/codes.js";
import { lockMembership } from "../groups/lock.js";
import { permit } from "../groups/permit.js";
import { activeMembersOf, saveGroup } from "../groups/store.js";
import { announce } from "../history/announce.js";
import { conflict, refuseField } from "../http/refusal.js";
import { fulfilmentOf, fulfilmentView, saveFulfilment } from "./store.js";

async function lockForHandover(tx, membershipId) {
  const held = await lockMembership(tx, membershipId);
  permit(tx, "handOver", held);
  return held;
}

async function completeIfSettled(tx, group) {
  if (group.status === "completed") return;
  const members = await activeMembersOf(tx.db, group.id);
  const settled = await tx.db
    .selectFrom("fulfilments")
    .select("id")
    .where("groupId", "=", group.id)
    .where("status", "<>", "scheduled")
    .execute();
  if (settled.length < members.length) return;
  await saveGroup(tx, group, { status: "completed", completedAt: tx.now });
  await announce(asSystem(tx), aboutGroup(group), "group_completed");
}

/** A member who never booked gets a fulfilment with no slot. */
async function settle(tx, held, status, event) {
  const { group, membership } = held;
  const keys = { groupId: group.id, membershipId: membership.id };
  const existing = await fulfilmentOf(tx.db, keys);
  if (existing?.status === status) return fulfilmentView(existing);
  if (existing?.status === "handed_over") conflict("already_handed_over");

  const kind = existing?.kind ?? membership.collection ?? "pickup";
  await saveFulfilment(tx, keys, existing, { kind, status, settledAt: tx.now });
  if (status === "handed_over" && !group.firstHandoverAt)
    await saveGroup(tx, group, { firstHandoverAt: tx.now });
  await announce(tx, aboutShare(held), event);
  await completeIfSettled(tx, group);
  return fulfilmentView(await fulfilmentOf(tx.db, keys));
}

export async function handOver(ctx, membershipId, { code }) {
  const fulfilment = await command(ctx, async (tx) => {
    const held = await lockForHandover(tx, membershipId);
    const guesses = `guesses:${membershipId}`;
    if ((await countOf(tx, guesses)) >= LIMITS.wrongHandoverCodesPerHour)
      refuseField("code", "too_many_guesses", undefined, 429);
    if (code === (await codeOf(tx.db, membershipId)))
      return settle(tx, held, "handed_over", "handed_over");
    // The guess has to commit, so it is refused outside the transaction.
    await countUp(tx, guesses);
    return null;
  });
  return fulfilment ?? refuseField("code", "wrong_handover_code");
}

export const markMissed = (ctx, membershipId) =>
  command(ctx, async (tx) =>
    settle(tx, await lockForHandover(tx, membershipId), "missed", "handover_missed"),
  );
