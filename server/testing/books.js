import assert from "node:assert/strict";

// An auditor's sums, on purpose worked out without the rules that they check.
const total = (rows, pick) => rows.reduce((sum, row) => sum + pick(row), 0);

function auditBill(bill, contributions, refunds) {
  const withStatus = (status) => contributions.filter((payment) => payment.status === status);
  assert.deepEqual(
    [bill.confirmedCents, bill.pendingCents, bill.pendingCount, bill.refundedCents],
    [
      total(withStatus("confirmed"), (payment) => payment.receivedCents),
      total(withStatus("pending"), (payment) => payment.amountCents),
      withStatus("pending").length,
      total(refunds, (refund) => (refund.voidedAt ? 0 : refund.amountCents)),
    ],
    `the sums of ${bill.id} differ from its records`,
  );
  const closers = ["retractedAt", "supersededAt", "freedReason", "formerHolder"];
  const toFix = withStatus("rejected").filter((payment) => !closers.some((name) => payment[name]));
  const reported = contributions.filter((payment) => payment.createdBy === payment.userId);
  assert.deepEqual(
    [bill.toFixCount, bill.reportedCount],
    [toFix.length, reported.length],
    "counts",
  );
}

function auditMoves(members, moves) {
  const live = moves.filter((move) => !move.voidedAt);
  for (const { id, movedCents } of members) {
    const moved = (side) => total(live, (move) => (move[side] === id ? move.amountCents : 0));
    assert.equal(movedCents, moved("toMembershipId") - moved("fromMembershipId"), "moves");
  }
}

function auditGroup(group, members) {
  const active = members.filter((member) => !member.leftAt);
  const paid = active.filter((member) => member.covered);
  const shares = (some) => total(some, (member) => member.shares);
  assert.deepEqual(
    [group.sharesTaken, group.sharesPaid],
    [shares(active), shares(paid)],
    "share totals",
  );
  assert.ok(
    active.every((member) => member.shares * 2 <= group.shareCount),
    "the share cap",
  );
  if (group.status === "cancelled") return;

  assert.equal(group.status !== "open", shares(paid) === group.shareCount, "Funded");
  if (group.actualPriceCents !== null) {
    const lines = (json) => total(JSON.parse(json), (line) => line.amountCents);
    const spent = group.actualPriceCents + lines(group.costs) - lines(group.income);
    const charged = total(
      active,
      (member) => member.shares * group.sharePriceCents + member.settlementCents,
    );
    return assert.equal(charged, spent, "members are charged what was spent");
  }
  const asked = group.status === "funded" ? group.expectedPriceCents : 0;
  assert.equal(
    total(members, (member) => member.settlementCents),
    Math.max(0, asked - group.shareCount * group.sharePriceCents),
    "members are asked for what is expected",
  );
  for (const member of active) {
    const needed = member.shares * group.sharePriceCents + member.requiredFeeCents;
    assert.equal(
      member.status === "paid",
      member.confirmedCents + member.movedCents - member.refundedCents >= needed,
      "Paid",
    );
  }
}

function indexBy(rows, keyOf) {
  const index = new Map();
  for (const row of rows) index.set(keyOf(row), [...(index.get(keyOf(row)) ?? []), row]);
  return (key) => index.get(key) ?? [];
}

/** Asserts that every stored sum and status agrees with the records, in one group or everywhere. */
export async function assertBooksBalance(db, groupId) {
  const read = (table, column = "groupId") =>
    db
      .selectFrom(table)
      .selectAll()
      .$if(Boolean(groupId), (query) => query.where(column, "=", groupId))
      .execute();
  const payer = (row) => row.membershipId ?? row.orderId;
  const contributionsOf = indexBy(await read("contributions"), payer);
  const refundsOf = indexBy(await read("refunds"), payer);
  const memberships = await read("memberships");
  for (const bill of [...memberships, ...(groupId ? [] : await read("orders"))]) {
    auditBill(bill, contributionsOf(bill.id), refundsOf(bill.id));
  }

  const membersOf = indexBy(memberships, (member) => member.groupId);
  const movesOf = indexBy(await read("moves"), (move) => move.groupId);
  for (const group of await read("groups", "id")) {
    auditMoves(membersOf(group.id), movesOf(group.id));
    auditGroup(group, membersOf(group.id));
  }

  if (groupId) return;
  const bookingsOf = indexBy(await read("fulfilments"), (fulfilment) => fulfilment.slotId);
  for (const slot of await read("slots"))
    assert.equal(slot.booked, bookingsOf(slot.id).length, "places");
}
