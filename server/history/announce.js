import { LIMITS, MESSAGE_TOPICS, NOTICE_TYPES, TOLD_TO_THE_ACTOR_TOO, whoIsTold } from "#rules";
import { encode } from "../db/rows.js";

// `about` says what an event concerns. groups/about.js and orders/about.js make it:
//   groupId, orderId
//   subjectId, subjectName   the one person concerned, if any: a user, or else a name
//   context                  what each of its notices carries
//   audiences                for each audience in rules/history.js, `(db) => userIds`

/** Sends one notice to each user in `audiences`. It carries only the fields that its kind lists. */
export async function tell(tx, about, audiences, type, facts = {}) {
  const data = { ...about.context };
  for (const field of NOTICE_TYPES[type]) {
    const name = field.replace("?", "");
    data[name] = facts[name] ?? data[name];
  }
  const { groupId = null, orderId = null } = about;
  const sendAt = type in MESSAGE_TOPICS ? tx.now + LIMITS.messageDelay : null;
  const userIds = [];
  for (const name of [audiences].flat()) userIds.push(...(await about.audiences[name](tx.db)));
  for (const userId of new Set(userIds)) {
    if (userId === null || (userId === tx.userId && !TOLD_TO_THE_ACTOR_TOO.includes(type)))
      continue;
    tx.notices.push(encode({ userId, groupId, orderId, type, data, sendAt, createdAt: tx.now }));
  }
}

/**
 * Adds an entry to the history, and tells whoever rules/history.js names for its kind. Only the
 * subject and those who handle the money read `secret`. `notice` adds to what the notices say.
 */
export async function announce(tx, about, type, data = {}, { secret = null, notice } = {}) {
  const { groupId = null, orderId = null, subjectId = null, subjectName = null } = about;
  tx.history.push(
    encode({
      groupId,
      orderId,
      actorId: tx.userId,
      subjectId,
      subjectName,
      type,
      data,
      privateData: secret,
      createdAt: tx.now,
    }),
  );
  const told = whoIsTold(type, data);
  for (const noticeType of new Set(Object.values(told))) {
    const audiences = Object.keys(told).filter((name) => told[name] === noticeType);
    await tell(tx, about, audiences, noticeType, { ...data, ...secret, ...notice });
  }
}
