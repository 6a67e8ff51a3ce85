import { stringify } from "csv-stringify/sync";
import { addisClock, addisDay, hasReached, isActive, sum, toDecimal } from "#rules";
import { readGroup } from "../groups/lock.js";
import { may, ownAmong, permit } from "../groups/permit.js";
import { membersOf } from "../groups/store.js";
import { groupSummary, memberBalance, memberSummary, settlementView } from "../groups/views.js";
import { historyPage } from "../history/read.js";

/** The one statement that every member sees. `items` is the group's history. */
export async function groupStatement(ctx, id, query) {
  const group = await readGroup(ctx, id);
  const members = await membersOf(ctx.db, id);
  permit(ctx, "seeInside", { group, membership: ownAmong(ctx, members) });

  const settlement = settlementView(group);
  const lines = members
    .filter((member) => isActive(member) || member.confirmedCents > 0 || member.refundedCents > 0)
    .map((member) => ({
      ...memberSummary(group, member),
      ...memberBalance(group, member),
      isOwn: member.userId === ctx.userId,
      settlementCents: hasReached(group.status, "purchased") ? member.settlementCents : 0,
    }));
  const confirmedCents = sum(members, (member) => member.confirmedCents);
  const refundedCents = sum(members, (member) => member.refundedCents);
  const spentCents = settlement ? settlement.actualPriceCents + settlement.costsCents : 0;
  return {
    group: groupSummary(group),
    settlement,
    totals: {
      confirmedCents,
      refundedCents,
      spentCents,
      heldCents: confirmedCents - refundedCents - spentCents,
      pendingCents: sum(members, (member) => member.pendingCents),
      remainingCents: sum(lines, (line) => line.remainingCents),
      refundDueCents: sum(lines, (line) => line.refundDueCents),
    },
    members: lines,
    ...(await historyPage(ctx, { groupId: id }, may(ctx, "runGroup", { group }), query)),
  };
}

function addisTime(time) {
  const { hour, minute } = addisClock(time);
  return `${addisDay(time)} ${[hour, minute].map((part) => String(part).padStart(2, "0")).join(":")}`;
}

// A spreadsheet would show a reference of digits as 2.6E+14 and drop its leading zeros.
const asText = (reference) => (/^\d+(E\d+)?$/.test(reference) ? `'${reference}` : reference);

function statusOf(row) {
  if (row.kind === "refund") return row.voidedAt ? "voided" : "refunded";
  return row.status;
}

/** The organizer's export: a row for each payment and refund, oldest first. */
export async function ledgerCsv(ctx, id) {
  const group = await readGroup(ctx, id);
  permit(ctx, "runGroup", { group });
  const names = new Map(
    (await membersOf(ctx.db, id)).map((member) => [member.id, member.displayName]),
  );
  const rowsOf = async (table, kind) =>
    (await ctx.db.selectFrom(table).selectAll().where("groupId", "=", id).execute()).map((row) => ({
      ...row,
      kind,
    }));
  const rows = [
    ...(await rowsOf("contributions", "payment")),
    ...(await rowsOf("refunds", "refund")),
  ];

  const lines = rows
    .sort((a, b) => a.createdAt - b.createdAt)
    .map((row) => [
      addisTime(row.createdAt),
      names.get(row.membershipId),
      row.kind,
      row.method,
      asText(row.reference),
      toDecimal(row.receivedCents ?? row.amountCents),
      statusOf(row),
      row.kind === "payment" ? toDecimal(row.amountCents) : "",
      row.rejectReason ?? row.voidReason ?? row.note,
      group.title,
    ]);
  return stringify(lines, {
    header: true,
    columns: [
      "date",
      "member",
      "kind",
      "method",
      "reference",
      "amount",
      "status",
      "claimed",
      "note",
      "group",
    ],
    bom: true,
    escape_formulas: true,
    record_delimiter: "windows",
    // Spreadsheets set to a comma for decimals split on semicolons.
    quoted_match: /[;\t]/,
  });
}
