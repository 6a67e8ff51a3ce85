import { sql } from "kysely";
import { cutWeights, hasReached, settlementCharges, toHundredths } from "#rules";
import { changedFrom } from "../db/rows.js";
import { aboutGroup, aboutShare } from "../groups/about.js";
import { activeMembersOf, saveGroup } from "../groups/store.js";
import { figuresView } from "../groups/views.js";
import { announce, tell } from "../history/announce.js";
import { conflict, refuseField } from "../http/refusal.js";

export const PURCHASE = ["actualPriceCents", "liveWeight", "costs"];
const BUTCHERING = ["meat", "cutWeights"];

const weightOf = (kg) => (kg === undefined ? undefined : toHundredths(kg));

/** The prices and weights of a request that differ from the group's, as they are stored. */
export function changedFigures(group, body) {
  const cuts =
    body.cutWeights && Object.entries(body.cutWeights).map(([id, kg]) => [id, toHundredths(kg)]);
  return changedFrom(group, {
    actualPriceCents: body.actualPriceCents,
    liveWeight: weightOf(body.liveWeightKg),
    costs: body.costs,
    meat: weightOf(body.meatKg),
    cutWeights: cuts && Object.fromEntries(cuts.sort()),
  });
}

export const touches = (changes, names) => names.some((name) => name in changes);

async function settle(tx, group) {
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
}

/** Tells each member of their top-up or credit. */
export async function announceSettlement(tx, group) {
  for (const membership of await activeMembersOf(tx.db, group.id)) {
    const cents = membership.settlementCents;
    if (cents === 0) continue;
    const type = cents > 0 ? "shortfall_shared" : "surplus_shared";
    await tell(tx, aboutShare({ group, membership }), "holder", type, {
      amountCents: Math.abs(cents),
    });
  }
}

export async function saveFigures(tx, group, changes) {
  await saveGroup(tx, group, changes);
  if (touches(changes, PURCHASE)) await settle(tx, group);
  if (touches(changes, BUTCHERING)) {
    const { problem } = cutWeights(group.animal, group.meat, group.cutWeights);
    if (problem) refuseField("cutWeights", problem.code, problem.params);
  }
}

/** Corrects the prices and weights of a locked group, until the first handover. */
export async function correctFigures(tx, group, body) {
  const changes = changedFigures(group, body);
  if (Object.keys(changes).length === 0) return;
  if (!hasReached(group.status, touches(changes, BUTCHERING) ? "butchered" : "purchased")) {
    conflict("wrong_stage");
  }
  if (group.firstHandoverAt) conflict("handover_started");
  const from = figuresView(group);
  await saveFigures(tx, group, changes);
  await announce(tx, aboutGroup(group), "group_corrected", { from, to: figuresView(group) });
  if (touches(changes, ["actualPriceCents", "costs"])) await announceSettlement(tx, group);
}
