import { sql } from "kysely";
import { cityKey, isActive, isNamed } from "#rules";
import { isOperator, requireOperator } from "../auth/operators.js";
import { prepare } from "../db/prepare.js";
import { expose, iso, readPage } from "../db/rows.js";
import { forbidden, notFound } from "../http/refusal.js";
import { PAYEE_FIELDS } from "./payee.js";
import { currentGroup } from "./lock.js";
import { may, ownAmong } from "./permit.js";
import { selectMemberLines, selectMembers } from "./store.js";
import {
  figuresView,
  groupAsSeen,
  groupSummary,
  memberBalance,
  memberSummary,
  membershipView,
  organizerTasks,
  settlementView,
} from "./views.js";

const LISTED = ["organizerName", "collectedCents", "completedAt", "cancelledAt"];

const detailView = (group) => ({
  organizerName: group.organizerName,
  collectedCents: group.collectedCents,
  contactPhone: group.contactPhone,
  receivingAccountName: group.receivingAccountName,
  agreementText: group.agreementText,
  agreementVersion: group.agreementVersion,
  agreementVersionHash: group.agreementVersionHash,
  acceptedMethods: group.acceptedMethods,
  cancelReason: group.cancelReason,
  cancelledBy: group.cancelledBy,
  createdAt: iso(group.createdAt),
  extendedAt: iso(group.extendedAt),
  firstJoinAt: iso(group.firstJoinAt),
  fundedAt: iso(group.fundedAt),
  purchasedAt: iso(group.purchasedAt),
  butcheredAt: iso(group.butcheredAt),
  readyAt: iso(group.readyAt),
  firstHandoverAt: iso(group.firstHandoverAt),
  completedAt: iso(group.completedAt),
  cancelledAt: iso(group.cancelledAt),
});

const insideView = (group) => ({
  settlement: settlementView(group),
  ...expose(group, PAYEE_FIELDS),
  ...figuresView(group),
});

/** The caller's memberships, with what their next step depends on. */
const selectOwn = (db, { userId, now }) =>
  selectMembers(db)
    .leftJoin("portionRequests", "portionRequests.membershipId", "memberships.id")
    .leftJoin("fulfilments", "fulfilments.membershipId", "memberships.id")
    .leftJoin("slots", "slots.id", "fulfilments.slotId")
    .select([
      "portionRequests.cuts as requestedCuts",
      "fulfilments.status as fulfilmentStatus",
      "fulfilments.address",
      "slots.kind as slotKind",
      "slots.start as slotStart",
      "slots.end as slotEnd",
      sql`(select 1 from slots
        where slots."groupId" = memberships."groupId" and slots."end" > ${now} limit 1)`.as(
        "slotsOffered",
      ),
    ])
    .where("memberships.userId", "=", userId);

const ownView = (group, own) =>
  Object.assign(membershipView(group, own), {
    requestedCuts: JSON.parse(own.requestedCuts),
    slotsOffered: isActive(own) && Boolean(own.slotsOffered),
    fulfilmentStatus: own.fulfilmentStatus,
    booking: own.slotKind && {
      kind: own.slotKind,
      start: iso(own.slotStart),
      end: iso(own.slotEnd),
      needsAddress: own.slotKind === "delivery" && own.address === null,
    },
  });

/** The caller's own part in a group: their membership and, if they run it, what waits. */
function ownPart(ctx, group, { held, members }) {
  const own = ownAmong(ctx, held);
  return {
    membership: own ? ownView(group, own) : null,
    tasks: may(ctx, "runGroup", { group }) ? organizerTasks(group, members) : null,
  };
}

const PAID = sql`"confirmedCents" + "movedCents" - "refundedCents"`;
const COLLECTED = sql`(select cast(coalesce(sum(${PAID}), 0) as bigint) from memberships
  where "groupId" = groups.id and "leftAt" is null)`;

const selectGroups = (db) =>
  db
    .selectFrom("groups")
    .innerJoin("users", "users.id", "groups.organizerId")
    .selectAll("groups")
    .select(["users.displayName as organizerName", COLLECTED.as("collectedCents")]);

// One query, so that the group and its members are of the same moment.
const selectDetail = prepare(
  (db, $, { jsonArrayFrom }) => {
    const members = selectMemberLines(db).where("groupId", "=", $.id).orderBy("position");
    const held = selectOwn(db, $).where("memberships.groupId", "=", $.id);
    return selectGroups(db)
      .innerJoin("agreements", (join) =>
        join
          .onRef("agreements.groupId", "=", "groups.id")
          .onRef("agreements.version", "=", "groups.agreementVersion"),
      )
      .select("agreements.text as agreementText")
      .select([jsonArrayFrom(members).as("members"), jsonArrayFrom(held).as("held")])
      .where("groups.id", "=", $.id);
  },
  { nested: ["members", "held"] },
);

export const agreementText = async (db, groupId, hash) =>
  (
    await db
      .selectFrom("agreements")
      .select("text")
      .where("groupId", "=", groupId)
      .where("hash", "=", hash)
      .executeTakeFirstOrThrow()
  ).text;

/** A group that its viewer has left and that is no longer open: their own money, and who has it. */
const leftBehind = (ctx, group, own) => ({
  ...groupAsSeen(ctx, { group, membership: own.membership }),
  ...expose(group, ["organizerName", "completedAt", "cancelledAt"]),
  members: [],
  ...own,
});

function memberLine(group, member, { insider, runner }) {
  const line = memberSummary(group, member);
  if (!insider) return line;
  const { paidCents, remainingCents } = memberBalance(group, member);
  Object.assign(line, { paidCents, remainingCents });
  if (runner && isNamed(member)) line.phone = member.phone;
  return line;
}

export async function groupDetail(ctx, id) {
  const [row] = await selectDetail(ctx.db, { id, userId: ctx.userId, now: ctx.now });
  const group = await currentGroup(ctx, row ?? notFound());
  const { members } = row;

  const own = ownPart(ctx, group, row);
  const held = { group, membership: own.membership };
  if (!may(ctx, "seeGroup", held) && !(await isOperator(ctx)))
    return own.membership ? leftBehind(ctx, group, own) : forbidden();
  if (own.membership?.mustAcceptAgreement)
    own.membership.acceptedText = await agreementText(
      ctx.db,
      id,
      own.membership.agreementVersionHash,
    );

  const viewer = { insider: may(ctx, "seeInside", held), runner: may(ctx, "runGroup", held) };
  const line = (member) => memberLine(group, member, viewer);
  const barred = (member) => ({ ...memberSummary(group, member), barredAt: iso(member.barredAt) });
  return {
    members: members.filter(isActive).map(line),
    released: may(ctx, "readmit", held)
      ? members.filter((member) => member.barredAt).map(barred)
      : undefined,
    ...groupSummary(group),
    ...detailView(group),
    ...own,
    ...(viewer.insider && insideView(group)),
  };
}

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
