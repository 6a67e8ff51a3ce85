import { sql } from "kysely";
import { METHODS, isActive, normalizeReference } from "#rules";
import { requireOperator } from "../auth/operators.js";
import { prepare } from "../db/prepare.js";
import { expose, findRow, readPage } from "../db/rows.js";
import { membershipBill } from "../groups/bill.js";
import { readGroup, readMembership } from "../groups/lock.js";
import { may, permit } from "../groups/permit.js";
import { membersOf } from "../groups/store.js";
import {
  groupAsSeen,
  groupSummary,
  memberBalance,
  membershipView,
  settlementView,
} from "../groups/views.js";
import { isOwnRecord, onBill, readBill, requireConfirmer, requireParty } from "./bills.js";
import { countedElsewhere } from "./counted.js";
import { PAYEE_FIELDS } from "../groups/payee.js";
import { withoutPrivate } from "./holders.js";
import { movesOf } from "./moves.js";
import { contributionView, isBeingRefunded, moveView, refundView } from "./views.js";

// Held and freed references are indexed apart.
const twin = (freed, condition) => sql`exists (select 1 from contributions as twin
  where twin.reference = contributions.reference and twin.id <> contributions.id
  and twin."freedAt" is ${sql.raw(freed ? "not null" : "null")} and ${condition})`;

/** Contributions; for a confirmer, with whether the reference also stands on another payment. */
const selectContributions = (db, forConfirmer) =>
  db
    .selectFrom("contributions")
    .selectAll("contributions")
    .$if(forConfirmer, (query) =>
      query.select([
        twin(false, sql`twin.method <> contributions.method`).as("underOtherMethod"),
        twin(true, sql`twin.method = contributions.method`).as("usedBefore"),
      ]),
    );

const selectFlagged = prepare((db, $) => selectContributions(db, true).where("id", "=", $.id));

/** A contribution as its confirmer reads it. */
export const findFlagged = async (db, id) => (await selectFlagged(db, { id }))[0];

const newestFirst = (query) => query.orderBy("createdAt", "desc").orderBy("id").execute();

/** A bill's contributions and refunds, for its payer or its confirmer. */
export async function recordsOf(ctx, bill) {
  const { db } = ctx;
  const own = onBill(bill);
  const contributions = await newestFirst(
    selectContributions(db, await bill.isConfirmer()).where(own),
  );
  const refunds = await newestFirst(db.selectFrom("refunds").selectAll().where(own));
  const beingRefunded = isBeingRefunded(bill.charges(), bill.totals);
  const seesAll = await bill.isConfirmer();
  const asSeen = (row) => (seesAll || isOwnRecord(ctx, row) ? row : withoutPrivate(row));
  return {
    contributions: contributions.map((payment) => contributionView(asSeen(payment), beingRefunded)),
    refunds: refunds.map((refund) => refundView(asSeen(refund))),
  };
}

/** What the caller paid, got back and moved on a share, for one who has since passed it on. */
export async function earlierRecords(ctx, id) {
  const held = await readMembership(ctx, id);
  const given = (table) =>
    newestFirst(
      ctx.db
        .selectFrom(table)
        .selectAll()
        .where(onBill(membershipBill(ctx, held)))
        .where("userId", "=", ctx.userId)
        .where("formerHolder", "is not", null),
    );
  const wasTheirs = (move) =>
    ctx.userId === (move.fromMembershipId === id ? move.fromUserId : move.toUserId);
  return {
    contributions: (await given("contributions")).map((payment) => contributionView(payment)),
    refunds: (await given("refunds")).map(refundView),
    moves: (await movesOf(ctx.db, held.group.id, id)).filter(wasTheirs).map(moveView),
  };
}

/** The ids of the shares whose meat was handed over before their group was cancelled. */
export async function collectedBeforeCancelling(db, group) {
  if (group.status !== "cancelled" || !group.firstHandoverAt) return new Set();
  const rows = await db
    .selectFrom("fulfilments")
    .select("membershipId")
    .where((eb) => eb.and({ groupId: group.id, status: "handed_over" }))
    .execute();
  return new Set(rows.map((row) => row.membershipId));
}

/** The shares that money due back can be moved to. One who has left learns no more than a stranger. */
async function moveTargets(ctx, held) {
  const { group, membership } = held;
  if (memberBalance(group, membership).refundDueCents === 0) return [];
  const insider = may(ctx, "seeInside", held);
  if (!insider && group.status !== "open") return [];
  return (await membersOf(ctx.db, group.id))
    .filter((to) => isActive(to) && may(ctx, "moveMoneyTo", { ...held, to }))
    .map((to) => ({ ...to, ...memberBalance(group, to) }))
    .filter((to) => (insider ? to.remainingCents > 0 : !to.covered))
    .map((to) => expose(to, ["id", "displayName", ...(insider ? ["remainingCents"] : [])]));
}

export async function membershipDetail(ctx, id) {
  const { group, membership } = await readMembership(ctx, id);
  const bill = membershipBill(ctx, { group, membership });
  await requireParty(ctx, bill);
  // Someone who has left can still report a transfer, but is no longer shown where to pay.
  const payee = may(ctx, "seeInside", { group, membership })
    ? expose(group, PAYEE_FIELDS)
    : { acceptedMethods: group.acceptedMethods, receivingAccountName: null, receivingAccounts: {} };
  return {
    ...membershipView(group, membership),
    group: groupAsSeen(ctx, { group, membership }),
    payee: { ...payee, formerMethods: group.formerMethods },
    ...(await recordsOf(ctx, bill)),
    moves: (await movesOf(ctx.db, group.id, id)).map(moveView),
    moveTargets: await moveTargets(ctx, { group, membership }),
    hasCollected: (await collectedBeforeCancelling(ctx.db, group)).has(id),
  };
}

/** The contribution and its bill, for whoever gave it or the confirmer alone. */
export async function readContribution(ctx, id) {
  const payment = await findRow(ctx.db, "contributions", id);
  const bill = await readBill(ctx, payment);
  if (!isOwnRecord(ctx, payment)) await requireConfirmer(bill);
  return { payment, bill };
}

export async function contributionDetail(ctx, id) {
  const { payment, bill } = await readContribution(ctx, id);
  const shown = (await bill.isConfirmer()) ? await findFlagged(ctx.db, id) : payment;
  return contributionView(shown, isBeingRefunded(bill.charges(), bill.totals));
}

/**
 * What waits comes first, the current members' before the rest. What anyone can make by the hundred
 * comes last: reports taken back, those of people who have left, and those over the quota.
 */
const byUrgency = (limits) => sql`"createdAt" + 100000000000000 * (select case
    when contributions.status = 'pending' and "pendingCount" <= ${sql.lit(limits.pendingPaymentsPerBill)}
      then case when "leftAt" is null then 3 else 2 end
    when contributions.status <> 'pending' and "leftAt" is null and "retractedAt" is null then 1
    else 0 end
  from memberships where memberships.id = contributions."membershipId")`;
const PAYMENTS_PAGE = 1000;

/** All that the organizer's money screens show. `items` are the contributions, pending first. */
export async function groupPayments(ctx, id, { cursor, limit = PAYMENTS_PAGE }) {
  const group = await readGroup(ctx, id);
  permit(ctx, "runGroup", { group });
  const members = await membersOf(ctx.db, id);
  const payments = selectContributions(ctx.db, true).where("groupId", "=", id);
  const { rows, nextCursor } = await readPage(
    payments,
    { by: byUrgency(ctx.limits), id: "id" },
    { cursor, limit },
  );
  const refunds = await newestFirst(
    ctx.db.selectFrom("refunds").selectAll().where("groupId", "=", id),
  );

  const collected = await collectedBeforeCancelling(ctx.db, group);
  const views = members.map((member) => ({
    ...membershipView(group, member),
    phone: member.phone,
    hasCollected: collected.has(member.id),
  }));
  const beingRefunded = new Set(
    members
      .filter((member, index) => isBeingRefunded(views[index].charges, member))
      .map((member) => member.id),
  );
  return {
    group: {
      ...groupSummary(group),
      ...expose(group, ["createdAt", ...PAYEE_FIELDS]),
      expectedPriceCents: group.expectedPriceCents,
      settlement: settlementView(group),
    },
    members: views,
    refunds: refunds.map(refundView),
    moves: (await movesOf(ctx.db, id)).map(moveView),
    ...(!cursor && { countedElsewhere: await countedElsewhere(ctx.db, group) }),
    items: rows.map((payment) =>
      contributionView(payment, beingRefunded.has(payment.membershipId)),
    ),
    nextCursor,
  };
}

/** What an operator needs to judge who holds a reference: no receipt, note or reason. */
const referenceView = (payment) =>
  expose(payment, [
    "id",
    "method",
    "reference",
    "amountCents",
    "status",
    "displayName",
    "groupTitle",
    "orderId",
    "createdAt",
    "freedAt",
  ]);

const selectReferences = (db) =>
  db
    .selectFrom("contributions")
    .leftJoin("users", "users.id", "contributions.userId")
    .leftJoin("memberships", "memberships.id", "contributions.membershipId")
    .leftJoin("groups", "groups.id", "contributions.groupId")
    .selectAll("contributions")
    .select((eb) => [
      eb.fn.coalesce("users.displayName", "formerHolder", "holderName").as("displayName"),
      "groups.title as groupTitle",
    ]);

export const referenceDetail = async (ctx, id) =>
  referenceView(
    await selectReferences(ctx.db).where("contributions.id", "=", id).executeTakeFirstOrThrow(),
  );

export async function findReference(ctx, { reference }) {
  await requireOperator(ctx);
  const forms = new Set(METHODS.map((method) => normalizeReference(method, reference)));
  const payments = await selectReferences(ctx.db)
    .where("reference", "in", [...forms])
    .where("freedAt", "is", null)
    .execute();
  return { items: payments.map(referenceView), nextCursor: null };
}
