import { whoIsTold } from "#rules";
import { updateRow } from "../db/rows.js";
import { announce, tell } from "../history/announce.js";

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
  await updateRow(tx.db, "memberships", membership, { toFixCount: 0 });
}

/** An earlier holder's payment or refund, as the share's new holder sees it. */
export const withoutPrivate = (row) => ({
  ...row,
  reference: null,
  receiptAt: null,
  note: null,
  rejectReason: null,
  freedReason: null,
  voidReason: null,
});

/**
 * Announces what happened to a payment or refund. One from before its share was passed on stays its
 * earlier holder's: the entry names them, and the present holder is told without its private words.
 */
export async function announceRecord(tx, bill, record, type, data, { secret, notice }) {
  const { about } = bill;
  const { formerHolder, userId } = record;
  if (!formerHolder) return announce(tx, about, type, data, { secret, notice });

  const aboutEarlier = {
    ...about,
    subjectId: userId,
    subjectName: formerHolder,
    context: { ...about.context, name: formerHolder },
    audiences: { ...about.audiences, holder: () => [userId] },
  };
  const told = tx.notices.length;
  await announce(tx, aboutEarlier, type, data, { secret, notice });

  const noticeType = whoIsTold(type, data).holder;
  const knows = tx.notices.slice(told).some((sent) => sent.userId === bill.keys.userId);
  if (!noticeType || knows) return;
  const context = { ...aboutEarlier.context, formerHolder };
  await tell(tx, { ...about, context }, "holder", noticeType, { ...data, ...notice, reason: null });
}
