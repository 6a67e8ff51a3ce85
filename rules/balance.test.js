import assert from "node:assert/strict";
import { test } from "node:test";
import { amountToPay, balanceOf, confirmationEffect, totalsOf } from "./index.js";

const owing = (...amounts) => amounts.map((amountCents) => ({ amountCents }));

test("only confirmed money and standing refunds count as paid", () => {
  const contributions = [
    { status: "confirmed", amountCents: 5000, receivedCents: 4985 },
    { status: "pending", amountCents: 700 },
    { status: "rejected", amountCents: 900, receivedCents: 900 },
  ];
  const refunds = [{ amountCents: 85 }, { amountCents: 1000, voidedAt: 1 }];
  const balance = balanceOf(owing(6000, 300, -100), totalsOf(contributions, refunds));
  assert.deepEqual(balance, {
    owedCents: 6200,
    paidCents: 4900,
    pendingCents: 700,
    remainingCents: 1300,
    refundDueCents: 0,
  });
  assert.equal(amountToPay(balance), 600);
});

test("the confirmer is told what a confirmation will do", () => {
  const member = { owedCents: 1000, paidCents: 400, status: "joined", shares: 1 };
  const group = { status: "open", shareCount: 3, sharesPaid: 2 };
  assert.deepEqual(confirmationEffect(member, 599, group), {
    remainingCents: 1,
    refundDueCents: 0,
    paidInFull: false,
    fundsGroup: false,
  });
  assert.deepEqual(confirmationEffect(member, 650, group), {
    remainingCents: 0,
    refundDueCents: 50,
    paidInFull: true,
    fundsGroup: true,
  });
  assert.equal(
    confirmationEffect({ ...member, owedCents: 0, status: "withdrawn" }, 600, group).fundsGroup,
    false,
  );
});
