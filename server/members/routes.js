import {
  acceptSchema,
  addMemberSchema,
  addMembersSchema,
  editMembershipSchema,
  joinSchema,
  previewSchema,
  releaseSchema,
  takeSchema,
} from "#rules";
import { findRow } from "../db/rows.js";
import { withHandover } from "../fulfilment/store.js";
import { readMembership } from "../groups/lock.js";
import { may } from "../groups/permit.js";
import { groupDetail } from "../groups/read.js";
import { thenRead } from "../http/routes.js";
import { membershipDetail } from "../payments/read.js";
import { acceptAgreement, editMembership } from "./changes.js";
import { addNamedMembers, joinGroup } from "./joining.js";
import { readmit, releaseMember, withdraw } from "./leaving.js";
import { offerExpiry, offerShare, withdrawOffer } from "./offers.js";
import { previewShare, takeShare } from "./passing.js";
import { appointCoOrganizer, dismissCoOrganizer } from "./roles.js";

async function readShare(ctx, id) {
  const detail = await membershipDetail(ctx, id);
  const { membership } = await withHandover(ctx, { membership: detail });
  const { holderPhone } = await findRow(ctx.db, "memberships", id);
  return Object.assign(membership, {
    phone: holderPhone,
    offerExpiresAt: await offerExpiry(ctx, detail),
  });
}

/** A co-organizer who gives their own share to a name has no part in the group afterwards. */
async function readTakenShare(ctx, id) {
  const held = await readMembership(ctx, id);
  return may(ctx, "seeShare", held)
    ? readShare(ctx, id)
    : { id, groupId: held.group.id, restricted: true };
}

export const memberRoutes = {
  "POST /groups/:id/join": {
    summary: "Accept the agreement and take shares",
    body: joinSchema,
    status: 201,
    run: async (ctx, { id, body }) => readShare(ctx, await joinGroup(ctx, id, body)),
  },
  "POST /groups/:id/members": {
    summary: "Add a member by name, for someone who does not use the app",
    body: addMemberSchema,
    status: 201,
    async run(ctx, { id, body: { name, shares, phone, ...rest } }) {
      const items = [{ name, shares, phone }];
      return readShare(ctx, await addNamedMembers(ctx, id, { ...rest, items }));
    },
  },
  "POST /groups/:id/members/many": {
    summary: "Add several members by name, all or none",
    body: addMembersSchema,
    status: 201,
    run: thenRead(addNamedMembers, groupDetail),
  },
  "GET /memberships/:id": {
    summary: "A membership with its balance, where to pay, and its payments and refunds",
    run: (ctx, { id }) => readShare(ctx, id),
  },
  "PATCH /memberships/:id": {
    summary: "Add shares, choose between pickup and delivery, or correct a named member",
    body: editMembershipSchema,
    run: thenRead(editMembership, readShare),
  },
  "POST /memberships/:id/accept": {
    summary: "Accept a new version of the agreement",
    body: acceptSchema,
    run: thenRead(acceptAgreement, readShare),
  },
  "POST /memberships/:id/withdraw": {
    summary: "Leave an open group",
    run: thenRead(withdraw, readShare),
  },
  "POST /memberships/:id/release": {
    summary: "Release a member who does not pay, and bar them from joining again",
    body: releaseSchema,
    run: thenRead(releaseMember, readShare),
  },
  "POST /memberships/:id/readmit": {
    summary: "Let a released person join again",
    run: thenRead(readmit, readShare),
  },
  "PUT /memberships/:id/co-organizer": {
    summary: "Make a member a co-organizer",
    run: thenRead(appointCoOrganizer, readShare),
  },
  "DELETE /memberships/:id/co-organizer": {
    summary: "End a co-organizer's role",
    run: thenRead(dismissCoOrganizer, readShare),
  },
  "POST /memberships/:id/offer": {
    summary: "Make the link that passes a share on. It works once, and ends any earlier one",
    status: 201,
    run: (ctx, { id }) => offerShare(ctx, id),
  },
  "DELETE /memberships/:id/offer": {
    summary: "Withdraw a share's link",
    status: 204,
    run: (ctx, { id }) => withdrawOffer(ctx, id),
  },
  "POST /memberships/:id/preview": {
    summary: "The terms and the balance of a share on offer. Does not use the link up",
    body: previewSchema,
    run: (ctx, { id, body }) => previewShare(ctx, id, body),
  },
  "POST /memberships/:id/take": {
    summary: "Take a share on offer, for oneself or for a named person",
    body: takeSchema,
    run: thenRead(takeShare, readTakenShare),
  },
};
