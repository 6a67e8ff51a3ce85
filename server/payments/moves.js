import { formatBirr } from "#rules";
import { command, createOnce } from "../db/command.js";
import { findRow, updateRow } from "../db/rows.js";
import { aboutShare } from "../groups/about.js";
import { membershipBill } from "../groups/bill.js";
import { lockMembership } from "../groups/lock.js";
import { permit } from "../groups/permit.js";
import { membersOf } from "../groups/store.js";
import { memberBalance } from "../groups/views.js";
import { announce, tell } from "../history/announce.js";
import { conflict, refuseField } from "../http/refusal.js";
import { saveTotals } from "./bills.js";

/** A group's moves, newest first; with `membershipId`, those from or to that share. */
export const movesOf = (db, groupId, membershipId) =>
  db
    .selectFrom("moves")
    .selectAll()
    .where("groupId", "=", groupId)
    .$if(Boolean(membershipId), (moves) =>
      moves.where((eb) => eb.or({ fromMembershipId: membershipId, toMembershipId: membershipId })),
    )
    .orderBy("createdAt", "desc")
    .orderBy("id")
    .execute();

const findMember = async (tx, group, id) =>
  (await membersOf(tx.db, group.id)).find((member) => member.id === id);

function announceMove(tx, { group, membership, to }, type, move, reason) {
  const { id: moveId, amountCents, fromName: name, toName } = move;
  const about = { ...aboutShare({ group, membership }), subjectName: name };
  about.audiences.receiver = () => [to.userId];
  const told = { secret: { reason }, notice: { name, membershipId: to.id } };
  return announce(tx, about, type, { moveId, amountCents, toName }, told);
}

/** Whoever gave or got the money and has since passed their share on may have to settle anew. */
async function tellEarlierHolders(tx, { group, membership, to }, move, reason) {
  const facts = { ...move, name: move.fromName, reason };
  for (const [share, userId] of [
    [membership, move.fromUserId],
    [to, move.toUserId],
  ]) {
    if (userId === share.userId) continue;
    const about = aboutShare({ group, membership: share });
    about.audiences.holder = () => [userId];
    await tell(tx, about, "holder", "move_voided", facts);
  }
}

/** The share that loses comes first, so that the group is never funded by money counted twice. */
async function shift(tx, group, from, to, cents) {
  const save = (membership, change, options) =>
    saveTotals(
      membershipBill(tx, { group, membership }),
      { movedCents: membership.movedCents + change },
      options,
    );
  await save(from, -cents, { justRefunded: from.refundedCents > 0 });
  await save(to, cents);
}

/** Pays what another share owes with money that is due back to this one. */
export const moveMoney = (ctx, id, body) =>
  createOnce(ctx, "moves", { ...body, fromMembershipId: id }, async (tx, insert) => {
    const { toMembershipId, amountCents } = body;
    const held = await lockMembership(tx, id);
    const { group, membership } = held;
    permit(tx, "moveMoney", held);
    const to = (await findMember(tx, group, toMembershipId)) ?? conflict("cannot_move_there");
    permit(tx, "moveMoneyTo", { ...held, to });
    const { refundDueCents } = memberBalance(group, membership);
    if (amountCents > refundDueCents)
      refuseField("amountCents", "refund_too_large", { amount: formatBirr(refundDueCents) }, 409);
    if (amountCents > memberBalance(group, to).remainingCents)
      refuseField("amountCents", "move_too_large", undefined, 409);
    const max = tx.limits.movesPerBill;
    const made = (await movesOf(tx.db, group.id, id)).filter((old) => old.fromMembershipId === id);
    if (made.length >= max) conflict("limit_reached", { max });

    const move = await insert({
      groupId: group.id,
      fromMembershipId: id,
      toMembershipId,
      fromUserId: membership.userId,
      toUserId: to.userId,
      fromName: membership.displayName,
      toName: to.displayName,
      amountCents,
      createdBy: tx.userId,
      createdAt: tx.now,
    });
    await announceMove(tx, { ...held, to }, "money_moved", move);
    await shift(tx, group, membership, to, amountCents);
    return move;
  });

export const voidMove = (ctx, id, { reason }) =>
  command(ctx, async (tx) => {
    const held = await lockMembership(tx, (await findRow(tx.db, "moves", id)).fromMembershipId);
    permit(tx, "decidePayments", held);
    const move = await findRow(tx.db, "moves", id);
    if (move.voidedAt) return move;
    const to = await findMember(tx, held.group, move.toMembershipId);
    await announceMove(tx, { ...held, to }, "move_voided", move, reason);
    await tellEarlierHolders(tx, { ...held, to }, move, reason);
    await shift(tx, held.group, to, held.membership, move.amountCents);
    return updateRow(tx.db, "moves", move, { voidedAt: tx.now, voidReason: reason });
  });
