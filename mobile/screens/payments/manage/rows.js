import { recordsOf } from "./ledger";

/** A list's rows for `items` of one `kind`, under their heading; nothing when there are none. */
export const section = (kind, items, heading) =>
  items.length === 0 ? [] : [{ key: kind, kind: "heading", ...heading }, ...rowsOf(kind, items)];

const rowsOf = (kind, items) =>
  items.map((item, index) => ({ key: `${kind} ${item.id ?? index}`, kind, item }));

/** All that stands on one account, with what needs a decision first. */
export const accountRows = (t, book, account) => [
  ...section("claim", recordsOf(account, book.pending), { title: t("ledger.section.pending") }),
  ...section("refundDue", account.refundDueCents > 0 ? [account] : [], {
    title: t("ledger.section.refundDue"),
  }),
  ...section("decided", recordsOf(account, book.decided), { title: t("ledger.title") }),
  ...section("refund", recordsOf(account, book.refunds), {
    title: t("ledger.section.refundsMade"),
  }),
];
