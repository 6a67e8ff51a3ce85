import { notFound } from "../http/refusal.js";
import { findInvitation } from "./read.js";

export const invitationRoutes = {
  "GET /groups/:id/invitation": {
    summary: "What a group's link shows before sign-in",
    open: true,
    run: async (ctx, { id }) => (await findInvitation(ctx, id)) ?? notFound(),
  },
};
