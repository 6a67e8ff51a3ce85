import { groupsQuery } from "#rules";
import { sharesPassedOn } from "./passed.js";
import { listGroups } from "./list.js";
import { groupDetail } from "./read.js";

export const groupRoutes = {
  "GET /groups": {
    summary: "Open groups by closing date; the caller's with `mine`; for an operator, `all`",
    query: groupsQuery,
    async run(ctx, { query }) {
      const page = await listGroups(ctx, query);
      if (query.past === "true" && !query.cursor) page.passedOn = await sharesPassedOn(ctx);
      return page;
    },
  },
  "GET /groups/:id": {
    summary: "A group, its members and the caller's membership",
    run: (ctx, { id }) => groupDetail(ctx, id),
  },
};
