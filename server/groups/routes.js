import {
  acceptSchema,
  advanceSchema,
  createGroupSchema,
  editGroupSchema,
  editMembershipSchema,
  groupsQuery,
  joinSchema,
  reasonSchema,
} from "#rules";
import { command } from "../db/command.js";
import { membershipDetail } from "../payments/read.js";
import { lockGroup } from "./lock.js";
import {
  acceptAgreement,
  editMembership,
  joinGroup,
  releaseMember,
  withdraw,
} from "./memberships.js";
import { advanceGroup, cancelGroup, correctFigures } from "./progress.js";
import { groupDetail, listGroups } from "./read.js";
import { requireOrganizer } from "./store.js";
import { createGroup, editTerms } from "./terms.js";
import { thenRead } from "../http/routes.js";

const editGroup = (ctx, id, body) =>
  command(ctx, async (tx) => {
    const group = await lockGroup(tx, id);
    requireOrganizer(tx, group);
    await editTerms(tx, group, body);
    await correctFigures(tx, group, body);
  });

export const groupRoutes = {
  "GET /groups": {
    summary: "Open groups by closing date; the caller's with `mine`; for an operator, `all`",
    query: groupsQuery,
    run: (ctx, { query }) => listGroups(ctx, query),
  },
  "POST /groups": {
    summary: "Create a group",
    body: createGroupSchema,
    status: 201,
    run: async (ctx, { body }) => groupDetail(ctx, (await createGroup(ctx, body)).id),
  },
  "GET /groups/:id": {
    summary: "A group, its members and the caller's membership",
    run: (ctx, { id }) => groupDetail(ctx, id),
  },
  "PATCH /groups/:id": {
    summary: "Edit the terms, extend the closing date, or correct prices and weights",
    body: editGroupSchema,
    run: thenRead(editGroup, groupDetail),
  },
  "POST /groups/:id/advance": {
    summary: "Record the purchase, the butchering, or that the meat is ready",
    body: advanceSchema,
    run: thenRead(advanceGroup, groupDetail),
  },
  "POST /groups/:id/cancel": {
    summary: "Cancel a group",
    body: reasonSchema,
    run: thenRead(cancelGroup, groupDetail),
  },
  "POST /groups/:id/join": {
    summary: "Accept the agreement and take shares",
    body: joinSchema,
    status: 201,
    run: async (ctx, { id, body }) => membershipDetail(ctx, await joinGroup(ctx, id, body)),
  },
  "GET /memberships/:id": {
    summary: "A membership with its balance, where to pay, and its payments and refunds",
    run: (ctx, { id }) => membershipDetail(ctx, id),
  },
  "PATCH /memberships/:id": {
    summary: "Add shares, or choose between pickup and delivery",
    body: editMembershipSchema,
    run: thenRead(editMembership, membershipDetail),
  },
  "POST /memberships/:id/accept": {
    summary: "Accept a new version of the agreement",
    body: acceptSchema,
    run: thenRead(acceptAgreement, membershipDetail),
  },
  "POST /memberships/:id/withdraw": {
    summary: "Leave an open group",
    run: thenRead(withdraw, membershipDetail),
  },
  "POST /memberships/:id/release": {
    summary: "Release a member who does not pay",
    body: reasonSchema,
    run: thenRead(releaseMember, membershipDetail),
  },
};
