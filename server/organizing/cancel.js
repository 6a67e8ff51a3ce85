import { sum } from "#rules";
import { isOperator } from "../auth/operators.js";
import { command } from "../db/command.js";
import { cancelLockedGroup } from "../groups/cancel.js";
import { lockGroup, readGroup } from "../groups/lock.js";
import { may, permit } from "../groups/permit.js";
import { membersOf } from "../groups/store.js";
import { memberBalance, settlementView } from "../groups/views.js";

export async function previewCancellation(ctx, id) {
  const group = await readGroup(ctx, id);
  permit(ctx, "cancel", { group, isOperator: await isOperator(ctx) });
  const cancelled = { ...group, status: "cancelled" };
  const balances = (await membersOf(ctx.db, id)).map((member) => memberBalance(cancelled, member));
  const settlement = settlementView(group);
  const handedOver = await ctx.db
    .selectFrom("fulfilments")
    .select("id")
    .where("groupId", "=", id)
    .where("status", "=", "handed_over")
    .execute();
  return {
    refundDueCents: sum(balances, (balance) => balance.refundDueCents),
    pendingCents: sum(balances, (balance) => balance.pendingCents),
    spentCents: settlement ? settlement.actualPriceCents + settlement.costsCents : 0,
    handedOverCount: handedOver.length,
  };
}

export const cancelGroup = (ctx, id, { reason }) =>
  command(ctx, async (tx) => {
    const group = await lockGroup(tx, id);
    const held = { group, isOperator: await isOperator(tx) };
    if (!permit(tx, "cancel", held, { done: group.status === "cancelled" })) return;
    const by = may(tx, "cancel", { group }) ? "organizer" : "operator";
    await cancelLockedGroup(tx, group, by, reason);
  });
