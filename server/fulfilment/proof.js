import { countOf, countUp } from "../db/counters.js";
import { updateRow } from "../db/rows.js";
import { aboutShare } from "../groups/about.js";
import { codeRecordOf } from "../groups/codes.js";
import { announce } from "../history/announce.js";
import { conflict, refuseField } from "../http/refusal.js";

/** Those who have given the share up since the roster that a step was made from. */
const holdersSince = ({ formerHolderIds }, { timesPassed = formerHolderIds.length }) =>
  formerHolderIds.slice(timesPassed);

export async function requireSameHolder(tx, { membership }, step) {
  if (holdersSince(await codeRecordOf(tx.db, membership.id), step).length > 0)
    conflict("share_changed_hands");
}

/** Counts a wrong code, and gives the tries that are then left; or null for the right one. */
async function triesLeftAfter(tx, record, { code, happenedAt }) {
  const max = tx.limits.wrongHandoverCodesPerHour;
  const guesses = `guesses:${record.membershipId}:${record.formerHolderIds.length}`;
  // A 429 would keep a step that waited, and all those behind it, waiting for another hour.
  if ((await countOf(tx, guesses)) >= max)
    refuseField("code", "too_many_guesses", undefined, happenedAt ? 409 : 429);
  return code === record.confirmationCode ? null : max - (await countUp(tx, guesses));
}

/** The meat of a step that is sent afterwards has already gone, so everyone concerned must hear. */
async function announceDoubt(tx, held, record, step, why) {
  const doubtedAt = step.happenedAt && Date.parse(step.happenedAt);
  if (!doubtedAt || doubtedAt === record.doubtedAt) return;
  await updateRow(tx.db, "allocations", record, { doubtedAt });
  const about = aboutShare(held);
  about.audiences.formerHolders = () => holdersSince(record, step);
  await announce(tx, about, "handover_doubted", { why, collectedBy: step.collectedBy });
}

/**
 * Checks that a handover is to the share's present holder, and any code. A wrong guess and its
 * notices have to commit, so this returns the refusal, to be called after the transaction; or null.
 */
export async function checkProof(tx, held, step) {
  const record = await codeRecordOf(tx.db, held.membership.id);
  if (holdersSince(record, step).length > 0) {
    await announceDoubt(tx, held, record, step, "passed");
    return () => conflict("share_changed_hands");
  }
  const left = step.code ? await triesLeftAfter(tx, record, step) : null;
  if (left === null) return null;
  await announceDoubt(tx, held, record, step, "code");
  return () => refuseField("code", "wrong_handover_code", { left });
}
