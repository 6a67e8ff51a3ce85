import { operatorIds } from "../auth/operators.js";

/** What an event concerns; see history/announce.js. */
export const aboutOrder = (order) => ({
  orderId: order.id,
  subjectId: order.userId,
  context: { name: order.displayName },
  audiences: { holder: () => [order.userId], confirmers: operatorIds },
});
