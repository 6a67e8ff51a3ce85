import { GRACE, graceAfterOutages } from "#rules";
import { command } from "../db/command.js";
import { lockGroupRow } from "./lock.js";
import { saveGroup } from "./store.js";

/**
 * Gives groups back the part of their 48 hours that the `outages` took. It is worked out afresh,
 * so what a wrong clock gave is taken away again. Returns how many groups changed.
 */
export async function makeUpForOutages(ctx, outages) {
  const groups = await ctx.db
    .selectFrom("groups")
    .select(["id", "closesAt", "lastFullAt", "graceUntil"])
    .where("status", "in", ["open", "funded"])
    .where((eb) =>
      eb.or([eb("expiresAt", "<=", ctx.now + GRACE), eb("graceUntil", "is not", null)]),
    )
    .orderBy("id")
    .execute();
  const changed = groups.filter((group) => graceAfterOutages(group, outages) !== group.graceUntil);
  await command(ctx, async (tx) => {
    for (const { id } of changed) {
      const group = await lockGroupRow(tx, id);
      // A wrong clock also told of the closing too early. It is told again when it comes.
      const toldClosesAt = group.closesAt > tx.now ? 0 : group.toldClosesAt;
      await saveGroup(tx, group, { graceUntil: graceAfterOutages(group, outages), toldClosesAt });
    }
  });
  return changed.length;
}
