import { i18n } from "../../../locales";
import { formatFor } from "../../../utils/format";
import { openLedger, refundCause, searchPayments } from "../manage/ledger";
import { bulkEffect, describeReversing } from "./effects";
import { reminderText } from "../collect/reminder";
import { BEKELE, CHALTU, claim, confirmed, paymentsReply } from "../manage/samples";

const words = { t: i18n.getFixedT("en"), format: formatFor("en") };

function bookOf(items, options) {
  const { group, members, refunds } = paymentsReply(items, options);
  return openLedger({ group, bills: members, payments: items, refunds });
}

test("claims that only together pay a member count as paying them once", () => {
  const part = { amountCents: 300_000 };
  const ledger = bookOf([claim(1, BEKELE, part), claim(2, BEKELE, part), claim(3, CHALTU)]);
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
  const payment = confirmed(1, BEKELE, 500_000);
  const ledger = bookOf([payment], { group: { status }, members: [{ ...BEKELE, status: "paid" }] });
  const undone = describeReversing(words, ledger.bills[0], payment, ledger.group);
  expect(undone.join(" ")).toMatch(sentences);
});

test("reversing a delivery fee taken on after Funded undoes neither Paid nor Funded", () => {
  const fee = confirmed(2, BEKELE, 5000);
  const ledger = bookOf([confirmed(1, BEKELE, 500_000), fee], {
    group: { status: "funded", deliveryFeeCents: 5000 },
    members: [{ ...BEKELE, status: "paid", collection: "delivery" }],
  });
  expect(describeReversing(words, ledger.bills[0], fee, ledger.group)).toEqual([
    expect.stringMatching(/will owe 50.00 ETB/),
  ]);
});

test.each([
  ["overpaid", 510_000, {}, "open"],
  ["withdrew", 100, { leftAt: 1 }, "cancelled"],
  ["released", 100, { leftAt: 1, releaseReason: "Late" }, "open"],
  ["groupCancelled", 100, {}, "cancelled"],
  ["surplus", 500_000, { settlementCents: -20_000 }, "purchased"],
  ["surplusAndOverpaid", 510_000, { settlementCents: -20_000 }, "purchased"],
])("a refund is put down to %s", (cause, cents, member, status) => {
  const options = { group: { status }, members: [{ ...BEKELE, ...member }] };
  const ledger = bookOf([confirmed(1, BEKELE, cents)], options);
  expect(refundCause(ledger.refundsDue[0], ledger.group)).toBe(cause);
});

test("a search ignores case and spaces", () => {
  const ledger = bookOf([confirmed(1, BEKELE, 100), confirmed(2, CHALTU, 100)]);
  const found = (text) => searchPayments(ledger, text).map(({ id }) => id);
  expect([found(" dl2 qw "), found("BEKELE"), found("nobody")]).toEqual([["c2"], ["c1"], []]);
});

test("a reminder does not ask again for money that is pending", () => {
  const ledger = bookOf([claim(1, BEKELE, { amountCents: 200_000 })]);
  expect(reminderText(words, ledger.group, [ledger.bills[0]])).toMatch(
    /^Selam Sample Bekele\..* 3,000\.00 ETB is left to pay\./,
  );
});
