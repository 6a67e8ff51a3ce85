import { randomUUID } from "node:crypto";
import { deliveryFeeFor, joiningProblem, sharesProblem } from "#rules";
import { command, createOnce, record } from "../db/command.js";
import { conflict, refuseField } from "../http/refusal.js";
import { lockGroup, lockMembership } from "./lock.js";
import { saveMembership } from "./standing.js";
import {
  isActive,
  requireOrganizer,
  requireOwner,
  saveGroup,
  selectMembers,
  tellAboutMember,
} from "./store.js";
import { memberBalance } from "./views.js";

function checkShares(tx, group, shares, held) {
  const closed = joiningProblem(group, tx.now);
  if (closed) conflict(closed);
  const problem = sharesProblem(group, shares, held);
  // The cap is known from the terms; what is left depends on who came first.
  if (problem)
    refuseField(
      "shares",
      problem.code,
      problem.params,
      problem.code === "over_share_cap" ? 400 : 409,
    );
}

const acceptance = (tx, group, agreementVersionHash) =>
  agreementVersionHash === group.agreementVersionHash
    ? { agreementVersionHash, agreementAcceptedAt: tx.now }
    : conflict("agreement_changed");

const findOwn = (tx, group) =>
  selectMembers(tx.db)
    .where("groupId", "=", group.id)
    .where("userId", "=", tx.userId)
    .executeTakeFirst();

/** Joins, or rejoins on the membership that was left. Returns the membership's id. */
export async function joinGroup(ctx, groupId, body) {
  const { shares, collection = null } = body;
  const join = await createOnce(ctx, "joins", { ...body, groupId }, async (tx, insert) => {
    const group = await lockGroup(tx, groupId);
    let membership = await findOwn(tx, group);
    if (membership && isActive(membership)) conflict("already_member");
    checkShares(tx, group, shares, 0);
    if (membership && memberBalance(group, membership).refundDueCents > 0) conflict("refund_first");
    const accepted = acceptance(tx, group, body.agreementVersionHash);

    if (!membership) {
      const blank = { id: body.id ?? randomUUID(), groupId, userId: tx.userId, status: "joined" };
      await tx.db
        .insertInto("memberships")
        .values({ ...blank, ...accepted })
        .onConflict((clash) => clash.doNothing())
        .execute();
      membership = (await findOwn(tx, group)) ?? conflict("id_reused");
    }
    if (!group.firstJoinAt) await saveGroup(tx, group, { firstJoinAt: tx.now });
    record(tx, membership, "member_joined", { shares, agreementVersion: group.agreementVersion });
    await saveMembership(
      tx,
      { group, membership },
      {
        ...accepted,
        shares,
        collection,
        requiredFeeCents: deliveryFeeFor(group, collection),
        // The lock has just raised the version, so it orders the members.
        position: group.version,
        leftAt: null,
        releaseReason: null,
      },
    );
    tellAboutMember(tx, group.organizerId, { group, membership }, "member_joined", { shares });
    return insert({ membershipId: membership.id, createdAt: tx.now });
  });
  return join.membershipId;
}

const ownCommand = (ctx, id, work) =>
  command(ctx, async (tx) => {
    const held = await lockMembership(tx, id);
    requireOwner(tx, held.membership);
    await work(tx, held);
  });

export const acceptAgreement = (ctx, id, { agreementVersionHash }) =>
  ownCommand(ctx, id, async (tx, { group, membership }) => {
    if (!isActive(membership)) conflict("not_a_member");
    const accepted = acceptance(tx, group, agreementVersionHash);
    if (membership.agreementVersionHash === agreementVersionHash) return;
    record(tx, membership, "agreement_accepted", { agreementVersion: group.agreementVersion });
    await saveMembership(tx, { group, membership }, accepted);
  });

/** While Open the fee counts towards Paid. Later, a change is only a charge or a credit. */
export async function changeCollection(tx, { group, membership }, collection) {
  if (collection === membership.collection) return;
  const fee = deliveryFeeFor(group, collection);
  const feeChangeCents = fee - deliveryFeeFor(group, membership.collection);
  if (feeChangeCents !== 0)
    record(tx, membership, "collection_changed", { collection, feeChangeCents });
  const requiredFeeCents =
    group.status === "open" ? fee : Math.min(fee, membership.requiredFeeCents);
  await saveMembership(tx, { group, membership }, { collection, requiredFeeCents });
}

export const editMembership = (ctx, id, { shares, collection }) =>
  ownCommand(ctx, id, async (tx, held) => {
    const { group, membership } = held;
    if (!isActive(membership)) conflict("not_a_member");
    if (shares !== undefined && shares !== membership.shares) {
      if (shares < membership.shares) refuseField("shares", "shares_only_grow", undefined, 409);
      checkShares(tx, group, shares, membership.shares);
      record(tx, membership, "shares_added", { shares, added: shares - membership.shares });
      await saveMembership(tx, held, { shares });
    }
    if (collection !== undefined && collection !== membership.collection) {
      // From Butchered on, the choice is made by booking a slot.
      if (!["open", "funded", "purchased"].includes(group.status)) conflict("wrong_stage");
      await changeCollection(tx, held, collection);
    }
  });

export const withdraw = (ctx, id) =>
  ownCommand(ctx, id, async (tx, held) => {
    const { group, membership } = held;
    if (!isActive(membership)) return;
    if (group.status !== "open") conflict("group_not_open");
    record(tx, membership, "member_withdrew", { shares: membership.shares });
    await saveMembership(tx, held, { leftAt: tx.now });
    tellAboutMember(tx, group.organizerId, held, "member_withdrew");
  });

export const releaseMember = (ctx, id, { reason }) =>
  command(ctx, async (tx) => {
    const held = await lockMembership(tx, id);
    const { group, membership } = held;
    requireOrganizer(tx, group);
    if (!isActive(membership)) return;
    if (group.status !== "open") conflict("group_not_open");
    if (membership.covered || membership.pendingCount > 0) conflict("cannot_release");
    record(tx, membership, "member_released", { shares: membership.shares }, { reason });
    await saveMembership(tx, held, { leftAt: tx.now, releaseReason: reason });
    tellAboutMember(tx, membership.userId, held, "member_released", { reason });
  });
