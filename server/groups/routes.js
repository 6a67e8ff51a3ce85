import { groupsQuery } from "#rules";
import { groupDetail, listGroups } from "./read.js";

export const groupRoutes = {
  "GET /groups": {
    summary: "Open groups by closing date; the caller's with `mine`; for an operator, `all`",
    query: groupsQuery,
    run: (ctx, { query }) => listGroups(ctx, query),
  },
  "GET /groups/:id": {
    summary: "A group, its members and the caller's membership",
    run: (ctx, { id }) => groupDetail(ctx, id),
  },
};
