import { isFinishedOrder } from "#rules";
import { requireOperator } from "../auth/operators.js";
import { command } from "../db/command.js";
import { changedFrom } from "../db/rows.js";
import { checkedPayee, formerMethodsAfter } from "../groups/payee.js";
import { announce } from "../history/announce.js";
import { aboutOrder } from "../orders/about.js";
import {
  lockShop,
  orderBalance,
  saveShopSettings,
  selectOrders,
  shopSettings,
} from "../orders/store.js";

/** Sets where the shop is paid and where orders are picked up, and tells those with open orders. */
export const editShop = (ctx, { pickupPoint, ...body }) =>
  command(ctx, async (tx) => {
    await requireOperator(tx);
    await lockShop(tx);
    const before = await shopSettings(tx.db);
    const acceptedMethods = [...body.acceptedMethods.filter((method) => method !== "cash"), "cash"];
    const payee = checkedPayee({ ...body, acceptedMethods });
    const formerMethods = formerMethodsAfter(before, payee);
    await saveShopSettings(tx, { ...payee, formerMethods, pickupPoint });

    const newAccounts = Object.keys(changedFrom(before, payee)).length > 0;
    for (const order of await selectOrders(tx.db).where("needsOperator", "=", 1).execute()) {
      const isOpen = !isFinishedOrder(order);
      if (newAccounts && (isOpen || orderBalance(order).remainingCents > 0))
        await announce(tx, aboutOrder(order), "shop_accounts_changed");
      if (isOpen && pickupPoint !== before.pickupPoint)
        await announce(tx, aboutOrder(order), "shop_pickup_changed", { place: pickupPoint });
    }
  });
