import { randomUUID } from "node:crypto";
import { deliveryFeeFor, sharesProblem, whyNot } from "#rules";
import { createOnce } from "../db/command.js";
import { countUp } from "../db/counters.js";
import { aboutShare } from "../groups/about.js";
import { lockGroup } from "../groups/lock.js";
import { ownAmong } from "../groups/permit.js";
import { saveMembership } from "../groups/standing.js";
import { membersOf, saveGroup, selectMembers } from "../groups/store.js";
import { memberBalance } from "../groups/views.js";
import { announce } from "../history/announce.js";
import { conflict, forbidden, refuse, refuseField } from "../http/refusal.js";
import { acceptance } from "./store.js";

/** Refuses an action that would leave someone who holds `held` shares with `shares`. */
export function permitShares(tx, action, situation, shares, held = 0) {
  const code = whyNot(action, { userId: tx.userId, now: tx.now, ...situation });
  if (code === "forbidden") forbidden();
  // A full group is told beside the field, as any other lack of shares is.
  if (code && code !== "group_full") conflict(code);
  const problem = sharesProblem(situation.group, shares, held);
  // The cap is known from the terms; what is left depends on who came first.
  const status = problem?.code === "over_share_cap" ? 400 : 409;
  if (problem) refuseField("shares", problem.code, problem.params, status);
}

/** The caller's membership in a group, if they ever had one, with its balance. */
export async function findOwn(tx, group) {
  const membership = ownAmong(tx, await membersOf(tx.db, group.id));
  return {
    membership,
    standing: membership && { ...membership, ...memberBalance(group, membership) },
  };
}

async function newMembership(tx, group, id, values) {
  const made = await tx.db
    .insertInto("memberships")
    .values({ id, groupId: group.id, status: "joined", ...values })
    .onConflict((clash) => clash.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!made) conflict("id_reused");
  return selectMembers(tx.db).where("memberships.id", "=", id).executeTakeFirstOrThrow();
}

async function takeShares(tx, held, type, { shares, collection = null }, accepted) {
  const { group } = held;
  if (!group.firstJoinAt) await saveGroup(tx, group, { firstJoinAt: tx.now });
  await announce(tx, aboutShare(held), type, { shares, agreementVersion: group.agreementVersion });
  await saveMembership(tx, held, {
    ...accepted,
    shares,
    collection,
    requiredFeeCents: deliveryFeeFor(group, collection),
    // The lock has just raised the version, so it orders the members.
    position: group.version,
    leftAt: null,
    releaseReason: null,
  });
}

/** Keeps one person from holding shares that they never pay for, or reading accounts by the hundred. */
export async function checkJoiningLimits(tx) {
  // The counter's row stays locked, so one user's joins take turns and the count below is true.
  if ((await countUp(tx, `joins:${tx.userId}`)) > tx.limits.joinsPerHour)
    refuse(429, "too_many_joins", { params: { max: tx.limits.joinsPerHour } });
  const unpaid = await tx.db
    .selectFrom("memberships")
    .innerJoin("groups", "groups.id", "memberships.groupId")
    .select("memberships.id")
    .where("userId", "=", tx.userId)
    .where("leftAt", "is", null)
    .where("covered", "=", 0)
    .where("groups.status", "=", "open")
    .execute();
  const max = tx.limits.unpaidMembershipsPerUser;
  if (unpaid.length >= max) conflict("too_many_unpaid_groups", { max });
}

/** A join under the client's id. `work` gives the membership, and this returns its id. */
async function joinOnce(ctx, groupId, body, work) {
  const join = await createOnce(ctx, "joins", { ...body, groupId }, async (tx, insert) => {
    const membership = await work(tx, await lockGroup(tx, groupId), body.id ?? randomUUID());
    return insert({ membershipId: membership.id, createdAt: tx.now });
  });
  return join.membershipId;
}

/** Joins, or rejoins on the membership that was left. */
export const joinGroup = (ctx, groupId, body) =>
  joinOnce(ctx, groupId, body, async (tx, group, id) => {
    const own = await findOwn(tx, group);
    permitShares(tx, "join", { group, membership: own.standing }, body.shares);
    const accepted = acceptance(tx, group, body.agreementVersionHash);
    await checkJoiningLimits(tx);
    const membership =
      own.membership ?? (await newMembership(tx, group, id, { userId: tx.userId, ...accepted }));
    await takeShares(tx, { group, membership }, "member_joined", body, accepted);
    return membership;
  });

/**
 * Adds people who have no user, all or none, and returns the first one's membership id. Whoever
 * adds them says that they have heard the agreement.
 */
export const addNamedMembers = (ctx, groupId, body) =>
  joinOnce(ctx, groupId, body, async (tx, group, firstId) => {
    const { items, collection, agreementVersionHash = group.agreementVersionHash } = body;
    let first;
    for (const { name, shares, phone = null } of items) {
      permitShares(tx, "addMember", { group }, shares);
      const accepted = acceptance(tx, group, agreementVersionHash);
      const values = { userId: null, holderName: name, holderPhone: phone, ...accepted };
      const membership = await newMembership(tx, group, first ? randomUUID() : firstId, values);
      // Each needs a position of their own.
      if (first) await saveGroup(tx, group, { version: group.version + 1 });
      await takeShares(tx, { group, membership }, "member_added", { shares, collection }, accepted);
      first ??= membership;
    }
    return first;
  });
