import { LIMITS } from "./limits.js";

export const ORDER_STAGES = ["placed", "paid", "preparing", "ready", "delivered"];
export const ORDER_STATUSES = [...ORDER_STAGES, "cancelled"];

export const isFinishedOrder = ({ status }) => status === "delivered" || status === "cancelled";

/** The unit that each catalogue category is sold in. */
export const UNITS = { livestock: "head", processed: "kg" };

/** Heads or kg on one line. It also stops "1,250", meant as 1.25 kg. */

/** Why `qty` (in hundredths of the unit) cannot be ordered, as an error code; or null. */
export function quantityProblem(unit, qty) {
  if (qty > LIMITS.orderQuantity * 100) return "number_too_large";
  if (unit === "head") return qty >= 100 && qty % 100 === 0 ? null : "whole_heads";
  return qty >= 50 && qty % 25 === 0 ? null : "quantity_step";
}

/** A line's price for `qty` in hundredths of the unit, rounded half up to the santim. */
export function lineTotal(priceCents, qty) {
  const whole = Math.floor(qty / 100);
  return priceCents * whole + Math.floor((priceCents * (qty % 100) + 50) / 100);
}

/** Payment moves an order between Placed and Paid; later stages stay whatever happens to it. */
export function orderStatus(status, { remainingCents }) {
  if (status !== "placed" && status !== "paid") return status;
  return remainingCents === 0 ? "paid" : "placed";
}

/** The stage that the operator can move the order to, or null. Paid comes only from payment. */
export function nextOrderStage(status) {
  const index = ORDER_STAGES.indexOf(status);
  return index >= 1 ? (ORDER_STAGES[index + 1] ?? null) : null;
}
