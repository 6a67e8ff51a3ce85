import { isActive, isNamed } from "#rules";
import { isOperator } from "../auth/operators.js";
import { prepare } from "../db/prepare.js";
import { expose, iso } from "../db/rows.js";
import { forbidden, notFound } from "../http/refusal.js";
import { PAYEE_FIELDS } from "./payee.js";
import { currentGroup } from "./lock.js";
import { may } from "./permit.js";
import { leftBehind, ownPart, selectGroups, selectOwn } from "./seen.js";
import { selectMemberLines } from "./store.js";
import {
  figuresView,
  groupSummary,
  memberBalance,
  memberSummary,
  settlementView,
} from "./views.js";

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
