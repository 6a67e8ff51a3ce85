import { sql } from "kysely";
import { cityKey } from "#rules";
import { requireOperator } from "../auth/operators.js";
import { expose, readPage } from "../db/rows.js";
import { currentGroup } from "./lock.js";
import { may } from "./permit.js";
import { PAID, leftBehind, ownPart, selectGroups, selectOwn } from "./seen.js";
import { selectMemberLines } from "./store.js";
import { groupAsSeen, groupSummary } from "./views.js";

const LISTED = ["organizerName", "collectedCents", "completedAt", "cancelledAt"];

// Running groups come before finished ones, and newer before older.
const RUNNING_FIRST = sql`groups."createdAt" +
  case when groups.status in ('completed', 'cancelled') then 0 else 100000000000000 end`;

async function chooseGroups(ctx, groups, { mine, past, all, status }) {
  if (mine === "true") {
    const joined = ctx.db
      .selectFrom("memberships")
      .select("groupId")
      .where("userId", "=", ctx.userId)
      .where((eb) =>
        eb.or([eb("leftAt", "is", null), eb("pendingCents", ">", 0), eb(PAID, "<>", 0)]),
      );
    const organized = ctx.db
      .selectFrom("groups")
      .select("id as groupId")
      .where("organizerId", "=", ctx.userId);
    const own = groups
      .where("groups.id", "in", joined.union(organized))
      .$if(past === "true", (query) => query.where("status", "in", ["completed", "cancelled"]));
    return [own, { by: RUNNING_FIRST }];
  }
  if (all === "true") {
    await requireOperator(ctx);
    return status
      ? [groups.where("status", "=", status), { by: "closesAt" }]
      : [groups, { by: "groups.createdAt" }];
  }
  const joinable = groups
    .where("status", "=", "open")
    .where("closesAt", ">=", ctx.now)
    .where("listed", "=", 1);
  return [joinable, { by: "closesAt", direction: "asc" }];
}

export async function listGroups(ctx, query) {
  const filtered = selectGroups(ctx.db)
    .$if(Boolean(query.city), (groups) => groups.where("cityKey", "=", cityKey(query.city)))
    .$if(Boolean(query.animal), (groups) => groups.where("animal", "=", query.animal));
  const [chosen, order] = await chooseGroups(ctx, filtered, query);
  const { rows, nextCursor } = await readPage(chosen, { ...order, id: "groups.id" }, query);
  if (rows.length === 0) return { items: [], nextCursor };

  const groups = await Promise.all(rows.map((row) => currentGroup(ctx, row)));
  const ids = groups.map((group) => group.id);
  const organized = groups
    .filter((group) => may(ctx, "runGroup", { group }))
    .map((group) => group.id);
  const ownRows = await selectOwn(ctx.db, ctx).where("memberships.groupId", "in", ids).execute();
  const lines =
    organized.length > 0
      ? await selectMemberLines(ctx.db)
          .select("groupId")
          .where("groupId", "in", organized)
          .execute()
      : [];
  const items = groups.map((group) => {
    const inGroup = (rows) => rows.filter((row) => row.groupId === group.id);
    const own = ownPart(ctx, group, { held: inGroup(ownRows), members: inGroup(lines) });
    const held = { group, membership: own.membership };
    if (query.mine === "true" && !may(ctx, "seeGroup", held)) return leftBehind(ctx, group, own);
    const summary = may(ctx, "seeInside", held) ? groupAsSeen(ctx, held) : groupSummary(group);
    return { ...summary, ...expose(group, LISTED), ...own };
  });
  return { items, nextCursor };
}
