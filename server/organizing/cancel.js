import { isOperator } from "../auth/operators.js";
import { command } from "../db/command.js";
import { cancelLockedGroup } from "../groups/cancel.js";
import { lockGroup } from "../groups/lock.js";
import { may, permit } from "../groups/permit.js";

export const cancelGroup = (ctx, id, { reason }) =>
  command(ctx, async (tx) => {
    const group = await lockGroup(tx, id);
    const held = { group, isOperator: await isOperator(tx) };
    if (!permit(tx, "cancel", held, { done: group.status === "cancelled" })) return;
    const by = may(tx, "cancel", { group }) ? "organizer" : "operator";
    await cancelLockedGroup(tx, group, by, reason);
  });
