import { DAY, HOUR, MESSAGE_TOPICS, MINUTE, amountToPay, can, contactKind, isOver } from "#rules";
import { sendText } from "../auth/senders.js";
import { canMessage } from "../auth/users.js";
import { countDown, countUp } from "../db/counters.js";
import { findRow } from "../db/rows.js";
import { fulfilmentOf } from "../fulfilment/store.js";
import { readGroup } from "../groups/lock.js";
import { ownAmong } from "../groups/permit.js";
import { membersOf } from "../groups/store.js";
import { memberBalance } from "../groups/views.js";
import { orderBalance, readOrder } from "../orders/store.js";
import { messageText } from "./messageText.js";

// Sends the notices that matter, and that nobody has read, to their users' sign-in contacts. A
// notice waits to be sent for as long as it has a `sendAt`.

const INTERVAL = 15_000;
const AT_ONCE = 100;

/** Where the notice's user stands now in its group or order. */
async function standingOf(ctx, { userId, groupId, orderId }) {
  if (orderId) {
    const order = await readOrder(ctx, orderId);
    const waits = order.status !== "delivered" && order.status !== "cancelled";
    return { waits, owes: amountToPay(orderBalance(order)) > 0, rejected: order.rejectedCount > 0 };
  }
  const group = await readGroup(ctx, groupId);
  const membership = ownAmong({ userId }, await membersOf(ctx.db, groupId));
  const booking = membership && (await fulfilmentOf(ctx.db, { membershipId: membership.id }));
  const isIn = can("seeInside", { userId, group, membership });
  return {
    title: group.title,
    waits: isIn && !isOver(group.status) && booking?.status !== "handed_over",
    owes: Boolean(membership) && amountToPay(memberBalance(group, membership)) > 0,
    rejected: membership?.rejectedCount > 0,
  };
}

const STILL_MATTERS = {
  rejected: ({ owes, rejected }) => owes && rejected,
  top_up: ({ owes }) => owes,
  accounts: ({ waits, owes }) => waits || owes,
  day: ({ waits }) => waits,
  place: ({ waits }) => waits,
  ready: ({ waits }) => waits,
  cancelled: () => true,
};

/** The user's notices of the same topic in the same group or order. One message covers them all. */
function alike(query, { userId, groupId, orderId, type }) {
  const types = Object.keys(MESSAGE_TOPICS).filter(
    (other) => MESSAGE_TOPICS[other] === MESSAGE_TOPICS[type],
  );
  return query
    .where((eb) => eb.and({ userId, ...(orderId ? { orderId } : { groupId }) }))
    .where("type", "in", types);
}

/**
 * Only the process that moves `sendAt` sends the notice. If it then fails or dies, the new time is
 * that of the next try: ever later, up to an hour.
 */
async function take({ db, now }, notice) {
  const wait = Math.min(HOUR, Math.max(MINUTE, Math.floor((now - notice.createdAt) / 8)));
  return db
    .updateTable("notices")
    .set({ sendAt: now + wait })
    .where("id", "=", notice.id)
    .where("sendAt", "=", notice.sendAt)
    .returning("id")
    .executeTakeFirst();
}

/** Runs `send` if each daily budget has room, and gives the room back if it does not go. */
async function withinBudgets(ctx, budgets, send) {
  const counted = [];
  let sent = false;
  try {
    for (const [name, max] of budgets) {
      const count = await countUp(ctx, name, DAY);
      counted.push(name);
      if (count > max) return false;
    }
    await send();
    return (sent = true);
  } finally {
    if (!sent) for (const name of counted) await countDown(ctx, name);
  }
}

/** Resolves to true once the notice needs nothing more: it was sent, or need not be. */
async function deliver(ctx, notice) {
  const { db, now, limits, senders, smsPerDay } = ctx;
  const user = await findRow(db, "users", notice.userId);
  const reachable = canMessage(ctx, user) && !user.suspendedAt;
  if (!reachable || !user.wantsMessages || now - notice.createdAt > limits.messageLifetime)
    return true;

  const topic = MESSAGE_TOPICS[notice.type];
  const standing = await standingOf(ctx, notice);
  const readSince = await alike(db.selectFrom("notices"), notice)
    .select("id")
    .where("id", ">", notice.id)
    .where("readAt", "is not", null)
    .executeTakeFirst();
  if (readSince || !STILL_MATTERS[topic](standing)) return true;

  const source = notice.groupId ?? notice.orderId;
  const budgets = [
    [`messages:${source}:${user.id}`, limits.messagesADayForAMember],
    [`messages:${source}`, limits.messagesADayForAGroup],
    ...(contactKind(user.authId) === "phone" ? [["messages:sms", smsPerDay]] : []),
  ];
  const words = messageText(topic, standing.title, user.language);
  return withinBudgets(ctx, budgets, () => sendText(senders, { contact: user.authId, ...words }));
}

/** One round. A failure is passed to `onError`, and its notice waits for its next try. */
export async function sendDueMessages({ clock, ...services }, onError, isStopping = () => false) {
  const { db } = services;
  const due = await db
    .selectFrom("notices")
    .selectAll()
    .where("sendAt", "<=", clock())
    .orderBy("sendAt")
    .limit(AT_ONCE)
    .execute();
  for (const notice of due) {
    if (isStopping()) return;
    const ctx = { ...services, now: clock(), userId: null };
    try {
      if (!(await take(ctx, notice)) || !(await deliver(ctx, notice))) continue;
      await alike(db.updateTable("notices"), notice)
        .where("createdAt", "<=", ctx.now)
        .where("sendAt", "is not", null)
        .set({ sendAt: null })
        .execute();
    } catch (error) {
      onError(error);
    }
  }
}

/** Sends on a timer of its own, since a gateway may be slow. Returns what stops it. */
export function startMessages(services, log) {
  const onError = (error) => log.error({ stack: error.stack }, "a message was not sent");
  let running = null;
  let stopping = false;
  const run = () =>
    (running ??= sendDueMessages(services, onError, () => stopping)
      .catch(onError)
      .finally(() => (running = null)));
  run();
  const timer = setInterval(run, INTERVAL).unref();
  return async () => {
    stopping = true;
    clearInterval(timer);
    await running;
  };
}
