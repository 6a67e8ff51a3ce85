/**
 * Marks a locked share's payments and refunds as its present holder's, before it changes hands.
 * The money stays with the share.
 */
export async function leavePaymentsBehind(tx, { membership }) {
  for (const table of ["contributions", "refunds"]) {
    await tx.db
      .updateTable(table)
      .set({ formerHolder: membership.displayName })
      .where("groupId", "=", membership.groupId)
      .where("membershipId", "=", membership.id)
      .where("formerHolder", "is", null)
      .execute();
  }
}

/** An earlier holder's payment or refund, as the share's new holder sees it. */
export const withoutPrivate = (row) => ({
  ...row,
  reference: null,
  receiptAt: null,
  note: null,
  rejectReason: null,
  voidReason: null,
});
