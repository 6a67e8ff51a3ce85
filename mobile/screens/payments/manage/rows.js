import { recordsOf } from "./ledger";

/** A list's rows for `items` of one `kind`, under their heading; nothing when there are none. */
export const section = (kind, items, heading) =>
  items.length === 0 ? [] : [{ key: kind, kind: "heading", ...heading }, ...rowsOf(kind, items)];

const rowsOf = (kind, items) =>
  items.map((item, index) => ({ key: `${kind} ${item.id ?? index}`, kind, item }));

/** All that stands on one bill, with what needs a decision first. */
export const billRows = (t, ledger, bill) => [
  ...section("pending", recordsOf(bill, ledger.pending), { title: t("ledger.section.pending") }),
  ...section("refundDue", bill.refundDueCents > 0 ? [bill] : [], {
    title: t("ledger.section.refundDue"),
  }),
  ...section("decided", recordsOf(bill, ledger.decided), { title: t("ledger.title") }),
  ...section("refund", recordsOf(bill, ledger.refunds), {
    title: t("ledger.section.refundsMade"),
  }),
  ...section(
    "move",
    ledger.moves.filter((move) => [move.fromMembershipId, move.toMembershipId].includes(bill.id)),
    { title: t("ledger.section.moves") },
  ),
];
