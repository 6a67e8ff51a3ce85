import { amountToPay, ORDER_STAGES } from "@kircha/rules";

/** The start of the id: short enough to say on the phone. */
export const orderNumber = ({ id }) => id.slice(0, 6).toUpperCase();

/** What is open about an order's money, as `{ kind, cents }`; or null. */
export function openMoney(order) {
  if (order.pendingCents > 0) return { kind: "pending", cents: order.pendingCents };
  if (order.refundDueCents > 0) return { kind: "refund", cents: order.refundDueCents };
  return amountToPay(order) > 0 ? { kind: "unpaid", cents: amountToPay(order) } : null;
}

/** `{ status, state, at }` for each step of the timeline. The history comes newest first. */
export function orderSteps({ status, createdAt, history }) {
  const moves = history.filter((entry) => entry.type === "order_updated");
  const timeOf = (step) =>
    step === "placed" ? createdAt : moves.find(({ data }) => data.status === step)?.createdAt;
  const cancelled = status === "cancelled";
  const last = cancelled
    ? (moves.find(({ data }) => data.status !== "cancelled")?.data.status ?? "placed")
    : status;
  const reached = ORDER_STAGES.indexOf(last);

  const past = ORDER_STAGES.slice(0, reached + 1).map((step) => ({
    status: step,
    state: step === status && status !== "delivered" ? "current" : "done",
    at: timeOf(step),
  }));
  if (cancelled) return [...past, { status, state: "failed", at: timeOf(status) }];
  const coming = ORDER_STAGES.slice(reached + 1).map((step) => ({ status: step, state: "todo" }));
  return [...past, ...coming];
}
