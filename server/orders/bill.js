import { orderCharges } from "#rules";
import { isOperator } from "../auth/operators.js";
import { asSystem } from "../db/command.js";
import { announce } from "../history/announce.js";
import { aboutOrder } from "./about.js";
import { saveOrder, shopSettings } from "./store.js";

/** An order as something to pay towards; see payments/bills.js. */
export function orderBill(ctx, order) {
  const keys = { groupId: null, membershipId: null, orderId: order.id, userId: order.userId };
  const about = aboutOrder(order);
  let confirmer;
  return {
    ctx,
    keys,
    about,
    totals: order,
    charges: () => orderCharges(order),
    isConfirmer: () => (confirmer ??= isOperator(ctx)),
    payee: () => shopSettings(ctx.db),
    // An order has no agreement to accept first.
    checkPayable() {},
    async save(totals) {
      const was = order.status;
      await saveOrder(ctx, order, totals);
      if (order.status !== was)
        await announce(asSystem(ctx), about, "order_updated", { status: order.status });
    },
  };
}
