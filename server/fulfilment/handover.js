import { asSystem, command } from "../db/command.js";
import { updateRow } from "../db/rows.js";
import { aboutGroup, aboutShare } from "../groups/about.js";
import { timeOf } from "../groups/happened.js";
import { lockMembership } from "../groups/lock.js";
import { permit } from "../groups/permit.js";
import { changeCollection } from "../groups/standing.js";
import { activeMembersOf, saveGroup } from "../groups/store.js";
import { announce } from "../history/announce.js";
import { conflict } from "../http/refusal.js";
import { SCHEDULED, releaseBooking } from "./booking.js";
import { leavePlace } from "./places.js";
import { checkProof, requireSameHolder } from "./proof.js";
import { fulfilmentOf, fulfilmentView, fulfilmentsOf, saveFulfilment, shareKeys } from "./store.js";

/** A command at the handover. `work(tx, held, existing)` gets the share's fulfilment, if it has one. */
const handoverCommand = (ctx, membershipId, work) =>
  command(ctx, async (tx) => {
    const held = await lockMembership(tx, membershipId);
    permit(tx, "handOver", held);
    return work(tx, held, await fulfilmentOf(tx.db, { membershipId }));
  });

const currentView = async (tx, held) => fulfilmentView(await fulfilmentOf(tx.db, shareKeys(held)));

async function completeIfSettled(tx, group) {
  if (group.status === "completed") return;
  const members = await activeMembersOf(tx.db, group.id);
  const fulfilments = await fulfilmentsOf(tx.db, group.id);
  if (fulfilments.filter(({ status }) => status !== "scheduled").length < members.length) return;
  await saveGroup(tx, group, { status: "completed", completedAt: tx.now });
  await announce(asSystem(tx), aboutGroup(group), "group_completed");
}

/** A member who never booked gets a fulfilment with no slot. */
function settle(tx, held, existing, status, step) {
  return saveFulfilment(tx, shareKeys(held), existing, {
    kind: existing?.kind ?? held.membership.collection ?? "pickup",
    status,
    collectedBy: step.collectedBy ?? null,
    settledAt: timeOf(tx, held.group, step),
    settledBy: tx.userId,
  });
}

async function turnIntoPickup(tx, held) {
  const booking = await fulfilmentOf(tx.db, shareKeys(held));
  if (booking?.kind === "delivery") {
    await leavePlace(tx, booking.slotId);
    const pickup = { kind: "pickup", slotId: null, address: null, phone: null };
    await updateRow(tx.db, "fulfilments", booking, pickup);
  }
  await changeCollection(tx, held, "pickup", "pickup_recorded");
}

/** Whether a step tells of another handover than the one on record, and is no mere retry. */
const isSecondHandover = (tx, existing, { collectedBy, happenedAt }) =>
  (collectedBy && collectedBy !== existing.collectedBy) ||
  (happenedAt && existing.settledBy !== tx.userId);

export async function handOver(ctx, membershipId, step) {
  const outcome = await handoverCommand(ctx, membershipId, async (tx, held, existing) => {
    const { group } = held;
    const done = existing?.status === "handed_over";
    if (done && isSecondHandover(tx, existing, step)) conflict("already_handed_over");
    const refusal = await checkProof(tx, held, step);
    if (refusal) return { refusal };

    if (!done) {
      await settle(tx, held, existing, "handed_over", step);
      if (!group.firstHandoverAt) await saveGroup(tx, group, { firstHandoverAt: tx.now });
      await announce(tx, aboutShare(held), "handed_over", { collectedBy: step.collectedBy });
    }
    if (step.asPickup) await turnIntoPickup(tx, held);
    await completeIfSettled(tx, group);
    return { fulfilment: await currentView(tx, held) };
  });
  return outcome.fulfilment ?? outcome.refusal();
}

export const recordPickup = (ctx, membershipId) =>
  handoverCommand(ctx, membershipId, (tx, held) => turnIntoPickup(tx, held));

export const markMissed = (ctx, membershipId, step) =>
  handoverCommand(ctx, membershipId, async (tx, held, existing) => {
    if (existing?.status === "handed_over") conflict("already_handed_over");
    if (existing?.status === "missed") return fulfilmentView(existing);
    await requireSameHolder(tx, held, step);
    await settle(tx, held, existing, "missed", step);
    await announce(tx, aboutShare(held), "handover_missed");
    await completeIfSettled(tx, held.group);
    return currentView(tx, held);
  });

export const undoMissed = (ctx, membershipId) =>
  handoverCommand(ctx, membershipId, async (tx, held, existing) => {
    if (existing?.status === "handed_over") conflict("already_handed_over");
    if (existing?.status !== "missed") return;
    if (existing.slotId) await updateRow(tx.db, "fulfilments", existing, SCHEDULED);
    else await releaseBooking(tx, { membershipId });
    if (held.group.status === "completed")
      await saveGroup(tx, held.group, { status: "ready", completedAt: null });
    await announce(tx, aboutShare(held), "missed_undone");
  });
