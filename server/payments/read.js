import { sql } from "kysely";
import { METHODS, normalizeReference } from "#rules";
import { requireOperator } from "../auth/operators.js";
import { expose, findRow, readPage } from "../db/rows.js";
import { membershipBill } from "../groups/bill.js";
import { readGroup, readMembership } from "../groups/lock.js";
import { may, permit } from "../groups/permit.js";
import { membersOf } from "../groups/store.js";
import { groupSummary, membershipView, settlementView } from "../groups/views.js";
import { readBill, requireParty } from "./bills.js";
import { PAYEE_FIELDS } from "../groups/payee.js";
import { withoutPrivate } from "./holders.js";
import { contributionView, isBeingRefunded, refundView } from "./views.js";

// Held and freed references are indexed apart.
const twin = (freed, condition) => sql`exists (select 1 from contributions as twin
  where twin.reference = contributions.reference and twin.id <> contributions.id
  and twin."freedAt" is ${sql.raw(freed ? "not null" : "null")} and ${condition})`;

/** Contributions; for a confirmer, with whether the reference also stands on another claim. */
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

const newestFirst = (query) => query.orderBy("createdAt", "desc").orderBy("id").execute();

/** A bill's contributions and refunds, for its payer or its confirmer. */
export async function recordsOf({ db, userId }, bill) {
  const { groupId, membershipId, orderId } = bill.keys;
  const own = (eb) => eb.and(orderId ? { orderId } : { groupId, membershipId });
  const contributions = await newestFirst(
    selectContributions(db, await bill.isConfirmer()).where(own),
  );
  const refunds = await newestFirst(db.selectFrom("refunds").selectAll().where(own));
  const beingRefunded = isBeingRefunded(bill.charges(), bill.totals);
  const seesAll = await bill.isConfirmer();
  const asSeen = (row) => (seesAll || row.userId === userId ? row : withoutPrivate(row));
  return {
    contributions: contributions.map((payment) => contributionView(asSeen(payment), beingRefunded)),
    refunds: refunds.map((refund) => refundView(asSeen(refund))),
  };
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
    group: groupSummary(group),
    payee: { ...payee, formerMethods: group.formerMethods },
    ...(await recordsOf(ctx, bill)),
  };
}

/** The contribution and its bill, for the payer or the confirmer alone. */
export async function readContribution(ctx, id) {
  const payment = await findRow(ctx.db, "contributions", id);
  const bill = await readBill(ctx, payment);
  await requireParty(ctx, bill);
  return { payment, bill };
}

export async function contributionDetail(ctx, id) {
  const { payment, bill } = await readContribution(ctx, id);
  const shown = (await bill.isConfirmer())
    ? await selectContributions(ctx.db, true).where("id", "=", id).executeTakeFirst()
    : payment;
  return contributionView(shown, isBeingRefunded(bill.charges(), bill.totals));
}

const PENDING_FIRST = sql`"createdAt" + case when status = 'pending' then 100000000000000 else 0 end`;
const PAYMENTS_PAGE = 1000;

/** All that the organizer's money screens show. `items` are the contributions, pending first. */
export async function groupPayments(ctx, id, { cursor, limit = PAYMENTS_PAGE }) {
  const group = await readGroup(ctx, id);
  permit(ctx, "runGroup", { group });
  const members = await membersOf(ctx.db, id);
  const payments = selectContributions(ctx.db, true).where("groupId", "=", id);
  const { rows, nextCursor } = await readPage(
    payments,
    { by: PENDING_FIRST, id: "id" },
    { cursor, limit },
  );
  const refunds = await newestFirst(
    ctx.db.selectFrom("refunds").selectAll().where("groupId", "=", id),
  );

  const views = members.map((member) => ({
    ...membershipView(group, member),
    phone: member.phone,
  }));
  const beingRefunded = new Set(
    members
      .filter((member, index) => isBeingRefunded(views[index].charges, member))
      .map((member) => member.id),
  );
  return {
    group: {
      ...groupSummary(group),
      ...expose(group, PAYEE_FIELDS),
      settlement: settlementView(group),
    },
    members: views,
    refunds: refunds.map(refundView),
    items: rows.map((payment) =>
      contributionView(payment, beingRefunded.has(payment.membershipId)),
    ),
    nextCursor,
  };
}

/** What an operator needs to judge who holds a reference: no receipt, note or reason. */
const claimView = (claim) =>
  expose(claim, [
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

const selectClaims = (db) =>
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

export const claimDetail = async (ctx, id) =>
  claimView(
    await selectClaims(ctx.db).where("contributions.id", "=", id).executeTakeFirstOrThrow(),
  );

export async function findClaims(ctx, { reference }) {
  await requireOperator(ctx);
  const forms = new Set(METHODS.map((method) => normalizeReference(method, reference)));
  const claims = await selectClaims(ctx.db)
    .where("reference", "in", [...forms])
    .where("freedAt", "is", null)
    .execute();
  return { items: claims.map(claimView), nextCursor: null };
}
