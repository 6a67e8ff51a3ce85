import { asSystem, command } from "../db/command.js";
import { updateRow } from "../db/rows.js";
import { announce } from "../history/announce.js";
import { aboutOrder } from "../orders/about.js";
import { lockOrder } from "../orders/store.js";
import { releaseBooking } from "./booking.js";

async function lapse(tx, id) {
  const order = await lockOrder(tx, id);
  // It may have been paid since it was listed.
  if (order.slotHeldUntil === null || order.slotHeldUntil > tx.now) return;
  await updateRow(tx.db, "orders", order, { slotHeldUntil: null });
  if (await releaseBooking(tx, { orderId: id }))
    await announce(asSystem(tx), aboutOrder(order), "booking_lapsed");
}

/** Frees the places of the orders that have had nothing paid or pending for a day. */
export async function releaseUnpaidSlots(ctx) {
  const overdue = await ctx.db
    .selectFrom("orders")
    .select("id")
    .where("slotHeldUntil", "<=", ctx.now)
    .execute();
  for (const { id } of overdue) await command(ctx, (tx) => lapse(tx, id));
}

/** A route's `run` that shows or takes the shop's places, and so must not wait for housekeeping. */
export const afterLapses = (run) => async (ctx, input) => {
  await releaseUnpaidSlots(ctx);
  return run(ctx, input);
};
