/** When a step that waited on a phone took place. Its clock is believed only within what is possible. */
export function timeOf(tx, group, { happenedAt }) {
  const time = Date.parse(happenedAt);
  return time >= group.purchasedAt && time < tx.now ? time : tx.now;
}
