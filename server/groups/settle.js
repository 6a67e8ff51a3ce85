import { sql } from "kysely";
import { settlementCharges } from "#rules";
import { tell } from "../history/announce.js";
import { aboutShare } from "./about.js";
import { activeMembersOf } from "./store.js";
import { memberBalance } from "./views.js";

const NOTICES = ["surplus_shared", "settlement_cleared", "shortfall_shared"];

/**
 * Gives each member of a locked group the top-up or credit that follows from its prices, and tells
 * those whose part has changed of their new balance.
 */
export async function settle(tx, group) {
  const members = await activeMembersOf(tx.db, group.id);
  const charges = settlementCharges(
    group,
    members.map((member) => member.shares),
  );
  const cases = members.map(
    ({ id }, index) => sql`when ${id} then cast(${charges[index]} as bigint)`,
  );
  await tx.db
    .updateTable("memberships")
    .set({ settlementCents: sql`case id ${sql.join(cases, sql` `)} else 0 end` })
    .where("groupId", "=", group.id)
    .execute();

  for (const [index, member] of members.entries()) {
    const settlementCents = charges[index];
    if (settlementCents === member.settlementCents) continue;
    const about = aboutShare({ group, membership: member });
    await tell(tx, about, "holder", NOTICES[Math.sign(settlementCents) + 1], {
      ...memberBalance(group, { ...member, settlementCents }),
      amountCents: Math.abs(settlementCents),
      expected: group.status === "funded" || undefined,
    });
  }
}
