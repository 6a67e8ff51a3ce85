import { post, url } from "./client";
import { primeResource } from "./resources";

export const myOrdersUrl = () => "/orders";
/** `queue` is "open" for the orders that need the operator, or "all". */
export const orderQueueUrl = (queue) => url("/orders", { queue });
export const orderUrl = (id) => url("/orders/:id", { id });

// Each of these answers with the whole order, so the next screen draws at once.
function keep(order) {
  primeResource(orderUrl(order.id), order);
  return order;
}

export const placeOrder = (input) => post("/orders", input).then(keep);
export const advanceOrder = (id, to) => post(url("/orders/:id/advance", { id }), { to }).then(keep);
export const cancelOrder = (id, input) => post(url("/orders/:id/cancel", { id }), input).then(keep);
