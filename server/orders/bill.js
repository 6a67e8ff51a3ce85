import { orderCharges } from "#rules";
import { isOperator, operatorIds } from "../auth/operators.js";
import { notify, others, record } from "../db/command.js";
import { saveOrder, shopSettings } from "./store.js";

/** An order as something to pay towards; see payments/accounts.js. */
export function orderAccount(ctx, order) {
  const keys = { groupId: null, membershipId: null, orderId: order.id, userId: order.userId };
  const tell = (userIds, type, data) =>
    notify(ctx, others(ctx, userIds), keys, type, { name: order.displayName, ...data });
  let confirmer;
  return {
    keys,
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
        record({ ...ctx, userId: null }, keys, "order_updated", { status: order.status });
    },
    tellPayer: (type, data) => tell([order.userId], type, data),
    tellConfirmer: async (type, data) => tell(await operatorIds(ctx.db), type, data),
  };
}
