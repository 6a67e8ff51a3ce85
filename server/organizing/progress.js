import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import {
  STAGES,
  cutWeights,
  hasReached,
  organizerCanCancel,
  settlementCharges,
  toHundredths,
} from "#rules";
import { randomCode } from "../auth/codes.js";
import { requireOperator, isOperator } from "../auth/operators.js";
import { command, record } from "../db/command.js";
import { changedFrom } from "../db/rows.js";
import { conflict, refuseField } from "../http/refusal.js";
import { cancelLockedGroup } from "./cancel.js";
import { lockGroup } from "./lock.js";
import {
  activeMembersOf,
  isOrganizer,
  requireOrganizer,
  saveGroup,
  tellAboutMember,
  tellGroup,
} from "./store.js";
import { figuresView } from "./views.js";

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
    tellAboutMember(tx, membership.userId, { group, membership }, type, {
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
  const system = { ...tx, userId: null };
  for (const membership of await activeMembersOf(tx.db, group.id)) {
    if (chosen.has(membership.id)) continue;
    tellAboutMember(system, membership.userId, { group, membership }, "portions_reminder");
  }
}

async function issueHandoverCodes(tx, group) {
  const members = await activeMembersOf(tx.db, group.id);
  const codes = new Set();
  while (codes.size < members.length) codes.add(randomCode());
  const rows = [...codes].map((confirmationCode, index) => ({
    id: randomUUID(),
    groupId: group.id,
    membershipId: members[index].id,
    confirmationCode,
  }));
  await tx.db.insertInto("allocations").values(rows).execute();
}

const ON_REACHING = { purchased: remindAboutPortions, butchered: issueHandoverCodes };

export const advanceGroup = (ctx, id, body) =>
  command(ctx, async (tx) => {
    const group = await lockGroup(tx, id);
    requireOrganizer(tx, group);
    const { to } = body;
    const figures = changedFigures(group, body);
    if (hasReached(group.status, to) && Object.keys(figures).length === 0) return;
    if (group.status !== STAGES[STAGES.indexOf(to) - 1]) conflict("wrong_stage");

    await saveFigures(tx, group, { ...figures, status: to, [`${to}At`]: tx.now });
    record(tx, { groupId: id }, `group_${to}`, figuresView(group));
    await tellGroup(tx, group, `group_${to}`);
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
  record(tx, { groupId: group.id }, "group_corrected", { from, to: figuresView(group) });
  await tellGroup(tx, group, "group_corrected");
  if (touches(changes, ["actualPriceCents", "costs"])) await announceSettlement(tx, group);
}

export const cancelGroup = (ctx, id, { reason }) =>
  command(ctx, async (tx) => {
    const group = await lockGroup(tx, id);
    if (!isOrganizer(tx, group)) await requireOperator(tx);
    if (group.status === "cancelled") return;
    const asOrganizer = isOrganizer(tx, group) && organizerCanCancel(group.status);
    if (group.status === "completed" || !(asOrganizer || (await isOperator(tx))))
      conflict("wrong_stage");
    await cancelLockedGroup(tx, group, asOrganizer ? "organizer" : "operator", reason);
  });
