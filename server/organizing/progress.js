import { STAGES, hasReached } from "#rules";
import { asSystem, command } from "../db/command.js";
import { aboutGroup, aboutShare } from "../groups/about.js";
import { timeOf } from "../groups/happened.js";
import { lockGroup } from "../groups/lock.js";
import { permit } from "../groups/permit.js";
import { activeMembersOf } from "../groups/store.js";
import { figuresView } from "../groups/views.js";
import { announce, tell } from "../history/announce.js";
import { conflict } from "../http/refusal.js";
import { ensureLots, isOwnSheet, recordSheet } from "../portions/sheet.js";
import { changedFigures, saveFigures, shareOutPrices } from "./figures.js";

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

const ON_REACHING = {
  purchased: remindAboutPortions,
  butchered: recordSheet,
  ready: (tx, group) => ensureLots(tx, group),
};

export const advanceGroup = (ctx, id, body) =>
  command(ctx, async (tx) => {
    const group = await lockGroup(tx, id);
    permit(tx, "runGroup", { group });
    const { to } = body;
    if (await isOwnSheet(tx, group, body.chance)) return;
    const figures = changedFigures(group, body);
    if (hasReached(group.status, to) && Object.keys(figures).length === 0) return;
    if (group.status !== STAGES[STAGES.indexOf(to) - 1]) conflict("wrong_stage");

    await saveFigures(tx, group, { ...figures, status: to, [`${to}At`]: timeOf(tx, group, body) });
    await announce(tx, aboutGroup(group), `group_${to}`, figuresView(group));
    await ON_REACHING[to](tx, group, body);
    await shareOutPrices(tx, group, figures);
  });
