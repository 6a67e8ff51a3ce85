import { sql } from "kysely";
import { cityKey, isActive } from "#rules";
import { requireOperator } from "../auth/operators.js";
import { prepare } from "../db/prepare.js";
import { expose, readPage } from "../db/rows.js";
import { notFound } from "../http/refusal.js";
import { PAYEE_FIELDS } from "./payee.js";
import { currentGroup } from "./lock.js";
import { may, ownAmong } from "./permit.js";
import { selectMembers } from "./store.js";
import {
  figuresView,
  groupSummary,
  memberBalance,
  memberSummary,
  membershipView,
  organizerTasks,
  settlementView,
} from "./views.js";

const DETAIL = [
  "organizerName",
  "agreementText",
  "agreementVersion",
  "agreementVersionHash",
  "acceptedMethods",
  "cancelReason",
  "cancelledBy",
  "createdAt",
  "extendedAt",
  "firstJoinAt",
  "fundedAt",
  "purchasedAt",
  "butcheredAt",
  "readyAt",
  "firstHandoverAt",
  "completedAt",
  "cancelledAt",
];

/** For the caller's own membership alone, what its next step depends on. */
function nextStepColumns(userId) {
  const own = (table, column) =>
    sql`case when memberships."userId" = ${userId} then
      (select ${sql.ref(column)} from ${sql.table(table)} where "membershipId" = memberships.id) end`;
  return [
    own("portionRequests", "cuts").as("requestedCuts"),
    own("fulfilments", "status").as("fulfilmentStatus"),
  ];
}

/** The caller's own part in a group: their membership and, if they run it, what waits. */
function ownPart(ctx, group, members) {
  const own = ownAmong(ctx, members);
  return {
    membership: own
      ? Object.assign(membershipView(group, own), {
          requestedCuts: JSON.parse(own.requestedCuts),
          fulfilmentStatus: own.fulfilmentStatus,
        })
      : null,
    tasks: may(ctx, "runGroup", { group }) ? organizerTasks(group, members) : null,
  };
}

const selectGroups = (db) =>
  db
    .selectFrom("groups")
    .innerJoin("users", "users.id", "groups.organizerId")
    .selectAll("groups")
    .select("users.displayName as organizerName");

// One query, so that the group and its members are of the same moment.
const selectDetail = prepare(
  (db, $, { jsonArrayFrom }) => {
    const members = selectMembers(db)
      .select(nextStepColumns($.userId))
      .where("groupId", "=", $.id)
      .orderBy("position");
    return selectGroups(db)
      .innerJoin("agreements", (join) =>
        join
          .onRef("agreements.groupId", "=", "groups.id")
          .onRef("agreements.version", "=", "groups.agreementVersion"),
      )
      .select(["agreements.text as agreementText", jsonArrayFrom(members).as("members")])
      .where("groups.id", "=", $.id);
  },
  { nested: ["members"] },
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

export async function groupDetail(ctx, id) {
  const [row] = await selectDetail(ctx.db, { id, userId: ctx.userId });
  const group = await currentGroup(ctx, row ?? notFound());
  const { members } = row;

  const own = ownPart(ctx, group, members);
  if (own.membership?.mustAcceptAgreement)
    own.membership.acceptedText = await agreementText(
      ctx.db,
      id,
      own.membership.agreementVersionHash,
    );
  const insider = may(ctx, "seeInside", { group, membership: own.membership });
  if (!insider && !own.membership && group.status !== "open") await requireOperator(ctx);
  const listed = members.filter(isActive).map((member) => {
    const shown = memberSummary(group, member);
    if (insider) shown.paidCents = memberBalance(group, member).paidCents;
    return shown;
  });
  // Spreading objects this wide was a tenth of the route's time.
  const detail = Object.assign(groupSummary(group), expose(group, DETAIL), own, {
    members: listed,
  });
  if (!insider) return detail;
  return Object.assign(detail, expose(group, PAYEE_FIELDS), figuresView(group), {
    settlement: settlementView(group),
  });
}

// Running groups come before finished ones, and newer before older.
const RUNNING_FIRST = sql`groups."createdAt" +
  case when groups.status in ('completed', 'cancelled') then 0 else 100000000000000 end`;

async function chooseGroups(ctx, groups, { mine, past, all, status }) {
  if (mine === "true") {
    const joined = ctx.db
      .selectFrom("memberships")
      .select("groupId")
      .where("userId", "=", ctx.userId);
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
  const joinable = groups.where("status", "=", "open").where("closesAt", ">=", ctx.now);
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
  const members = await selectMembers(ctx.db)
    .select(nextStepColumns(ctx.userId))
    .where((eb) =>
      eb.or([
        eb.and([eb("userId", "=", ctx.userId), eb("groupId", "in", ids)]),
        ...(organized.length > 0 ? [eb("groupId", "in", organized)] : []),
      ]),
    )
    .execute();
  const items = groups.map((group) => ({
    ...groupSummary(group),
    ...expose(group, ["organizerName", "completedAt", "cancelledAt"]),
    ...ownPart(
      ctx,
      group,
      members.filter((member) => member.groupId === group.id),
    ),
  }));
  return { items, nextCursor };
}
