import { sql } from "kysely";
import { STAGES, cutWeights, hasReached, settlementCharges, toHundredths } from "#rules";
import { isOperator } from "../auth/operators.js";
import { asSystem, command } from "../db/command.js";
import { changedFrom } from "../db/rows.js";
import { aboutGroup, aboutShare } from "../groups/about.js";
import { cancelLockedGroup } from "../groups/cancel.js";
import { issueCodes } from "../groups/codes.js";
import { lockGroup } from "../groups/lock.js";
import { may, permit } from "../groups/permit.js";
import { activeMembersOf, saveGroup } from "../groups/store.js";
import { figuresView } from "../groups/views.js";
import { announce, tell } from "../history/announce.js";
import { conflict, refuseField } from "../http/refusal.js";

const PURCHASE = ["actualPriceCents", "liveWeight", "costs"];
const BUTCHERING = ["meat", "cutWeights"];

const weightOf = (kg) => (kg === undefined ? undefined : toHundredths(kg));

/** The prices and weights of a request that differ from the group's, as they are stored. */
function changedFigures(group, body) {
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

const touches = (changes, names) => names.some((name) => name in changes);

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
async function announceSettlement(tx, group) {
  for (const membership of await activeMembersOf(tx.db, group.id)) {
    const cents = membership.settlementCents;
    if (cents === 0) continue;
    const type = cents > 0 ? "shortfall_shared" : "surplus_shared";
    await tell(tx, aboutShare({ group, membership }), "holder", type, {
      amountCents: Math.abs(cents),
    });
  }
}

async function saveFigures(tx, group, changes) {
  await saveGroup(tx, group, changes);
  if (touches(changes, PURCHASE)) await settle(tx, group);
  if (touches(changes, BUTCHERING)) {
    const { problem } = cutWeights(group.animal, group.meat, group.cutWeights);
    if (problem) refuseField("cutWeights", problem.code, problem.params);
  }
}

async function remindAboutPortions(tx, group) {
  const requests = await tx.db
    .selectFrom("portionRequests")
    .select("membershipId")
    .where("groupId", "=", group.id)
    .execute();
  const chosen = new Set(requests.map((request) => request.membershipId));
  // Sent as the system, since an organizer who holds a share needs reminding too.
  const system = asSystem(tx);
  for (const membership of await activeMembersOf(tx.db, group.id)) {
    if (chosen.has(membership.id)) continue;
    await tell(system, aboutShare({ group, membership }), "holder", "portions_reminder");
  }
}

const ON_REACHING = { purchased: remindAboutPortions, butchered: issueCodes };

export const advanceGroup = (ctx, id, body) =>
  command(ctx, async (tx) => {
    const group = await lockGroup(tx, id);
    permit(tx, "runGroup", { group });
    const { to } = body;
    const figures = changedFigures(group, body);
    if (hasReached(group.status, to) && Object.keys(figures).length === 0) return;
    if (group.status !== STAGES[STAGES.indexOf(to) - 1]) conflict("wrong_stage");

    await saveFigures(tx, group, { ...figures, status: to, [`${to}At`]: tx.now });
    await announce(tx, aboutGroup(group), `group_${to}`, figuresView(group));
    await ON_REACHING[to]?.(tx, group);
    if (touches(figures, PURCHASE)) await announceSettlement(tx, group);
  });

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

export const cancelGroup = (ctx, id, { reason }) =>
  command(ctx, async (tx) => {
    const group = await lockGroup(tx, id);
    const held = { group, isOperator: await isOperator(tx) };
    if (!permit(tx, "cancel", held, { done: group.status === "cancelled" })) return;
    const by = may(tx, "cancel", { group }) ? "organizer" : "operator";
    await cancelLockedGroup(tx, group, by, reason);
  });
