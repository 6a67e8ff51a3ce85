import { i18n } from "../../../locales";
import { sampleReplies } from "../../../testing/samples";
import { formatFor } from "../../../utils/format";
import { reminderText } from "../collect/reminder";
import { bulkEffect, describeReversing } from "../decide/effects";
import { openLedger, refundCause, searchPayments } from "./ledger";

const words = { t: i18n.getFixedT("en"), format: formatFor("en") };
const { ledgers } = sampleReplies("ledgers");

function ledgerOf(name) {
  const { members, items, ...rest } = ledgers[name];
  return openLedger({ ...rest, bills: members, payments: items });
}

/** What reversing Bekele's payment of `cents` would undo. */
function reversing(name, cents) {
  const ledger = ledgerOf(name);
  const [bill] = ledger.bills;
  const payment = ledger.decided.find(
    (each) => ledger.billOf(each) === bill && each.receivedCents === cents,
  );
  return describeReversing(words, bill, payment, ledger.group);
}

test("payments that only together pay a member count as paying them once", () => {
  const ledger = ledgerOf("parts");
  const effectOf = (count) => bulkEffect(ledger, ledger.pending.slice(0, count));
  expect(effectOf(1)).toEqual({ paidCount: 0, refundDueCents: 0, fundsGroup: false });
  expect(effectOf(2)).toEqual({ paidCount: 1, refundDueCents: 100_000, fundsGroup: false });
  expect(effectOf(3)).toEqual({ paidCount: 2, refundDueCents: 100_000, fundsGroup: true });
});

test.each([
  ["open", /will owe 5,000.00 ETB\. They will no longer count as Paid\.$/],
  ["funded", /goes back from Funded to Open\.$/],
  ["purchased", /will owe 5,000.00 ETB\. The animal is bought, so they keep their share\.$/],
  ["cancelled", /^No refund will be due\.$/],
])("reversing in a group that is %s says what it undoes", (status, sentences) => {
  expect(reversing(status, 500_000).join(" ")).toMatch(sentences);
});

test("reversing a delivery fee taken on after Funded undoes neither Paid nor Funded", () => {
  expect(reversing("laterFee", 5000)).toEqual([expect.stringMatching(/will owe 50.00 ETB/)]);
});

test.each(
  [
    ["overpaid"],
    ["withdrew"],
    ["released"],
    ["groupCancelled", "cancelled"],
    ["surplus"],
    ["surplusAndOverpaid"],
  ].map(([cause, name = cause]) => [cause, name]),
)("a refund is put down to %s", (cause, name) => {
  const ledger = ledgerOf(name);
  expect(refundCause(ledger.refundsDue[0], ledger.group)).toBe(cause);
});

test("a search ignores case, spaces and script", () => {
  const ledger = ledgerOf("funded");
  const found = (text) => searchPayments(ledger, text).map(ledger.nameOn);
  const [payment] = ledger.decided;
  expect(found(` tst ${payment.reference.slice(3)} `)).toEqual([ledger.nameOn(payment)]);
  expect([found("BEKELE"), found("በቀለ"), found("nobody")]).toEqual([
    ["Sample Bekele"],
    ["Sample Bekele"],
    [],
  ]);
});

test("a reminder does not ask again for money that is pending", () => {
  const ledger = ledgerOf("edited");
  expect(reminderText(words, ledger.group, [ledger.bills[0]])).toMatch(
    /^Selam Sample Bekele\..* 3,000\.00 ETB is left to pay\./,
  );
});
