import { stringify } from "csv-stringify/sync";
import { addisClock, addisDay, isNamed, paymentState, toDecimal } from "#rules";
import { readGroup } from "../groups/lock.js";
import { permit } from "../groups/permit.js";
import { membersOf } from "../groups/store.js";

const COLUMNS = [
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
];
const STATE_WORDS = { retracted: "taken back", freed: "freed by staff" };

function addisTime(time) {
  const { hour, minute } = addisClock(time);
  return `${addisDay(time)} ${[hour, minute].map((part) => String(part).padStart(2, "0")).join(":")}`;
}

// A spreadsheet would show a reference of digits as 2.6E+14 and drop its leading zeros.
const asText = (reference) => (/^\d+(E\d+)?$/.test(reference) ? `'${reference}` : reference);

/** What a payment and a refund have in common. Each stays under the name of whoever gave or got it. */
const transferRow = (record, member) => ({
  time: record.createdAt,
  member: record.formerHolder ?? member.displayName,
  method: record.method,
  reference: asText(record.reference),
  labels: [
    record.userId === null && "added by the organizer",
    record.formerHolder && `share now held by ${member.displayName}`,
  ],
});

function paymentRow(payment, member) {
  const row = transferRow(payment, member);
  const state = paymentState(payment);
  const recorded = payment.createdBy !== payment.userId && "recorded";
  const freed = payment.freedReason && state !== "freed" && "reference freed by staff";
  return {
    ...row,
    kind: "payment",
    amount: toDecimal(payment.receivedCents ?? payment.amountCents),
    status: STATE_WORDS[state] ?? state,
    claimed: toDecimal(payment.amountCents),
    words: payment.rejectReason ?? payment.note,
    labels: [...row.labels, recorded, freed],
  };
}

const refundRow = (refund, member) => ({
  ...transferRow(refund, member),
  kind: "refund",
  amount: toDecimal(refund.amountCents),
  status: refund.voidedAt ? "voided" : "refunded",
  words: refund.voidReason,
});

function moveRows(move, members) {
  const side = (kind, id, member, label) => ({
    time: move.createdAt,
    member,
    kind,
    amount: toDecimal(move.amountCents),
    status: move.voidedAt ? "voided" : "moved",
    words: move.voidReason,
    labels: [label, isNamed(members.get(id)) && "added by the organizer"],
  });
  return [
    side("move out", move.fromMembershipId, move.fromName, `to ${move.toName}`),
    side("move in", move.toMembershipId, move.toName, `from ${move.fromName}`),
  ];
}

/** The organizer's export, oldest first: a row for each payment and refund, and two for a move. */
export async function ledgerCsv(ctx, id) {
  const group = await readGroup(ctx, id);
  permit(ctx, "runGroup", { group });
  const read = (table) => ctx.db.selectFrom(table).selectAll().where("groupId", "=", id).execute();
  const [payments, refunds, moves] = await Promise.all(
    ["contributions", "refunds", "moves"].map(read),
  );
  // Read last, so that every record's share is among them.
  const members = new Map((await membersOf(ctx.db, id)).map((member) => [member.id, member]));

  const rows = [
    ...payments.map((payment) => paymentRow(payment, members.get(payment.membershipId))),
    ...refunds.map((refund) => refundRow(refund, members.get(refund.membershipId))),
    ...moves.flatMap((move) => moveRows(move, members)),
  ]
    .sort((a, b) => a.time - b.time)
    .map((row) => ({
      ...row,
      date: addisTime(row.time),
      note: [row.words, ...row.labels].filter(Boolean).join(" | "),
      group: group.title,
    }));
  return stringify(rows, {
    header: true,
    columns: COLUMNS,
    bom: true,
    escape_formulas: true,
    record_delimiter: "windows",
    // Spreadsheets set to a comma for decimals split on semicolons.
    quoted_match: /[;\t]/,
  });
}
