import { lotsSchema, portionMarksSchema, portionRequestSchema } from "#rules";
import { thenRead } from "../http/routes.js";
import { groupAllocations, groupPortions, memberPortions } from "./read.js";
import { markRequests, saveRequest } from "./requests.js";
import { drawGroupLots } from "./sheet.js";

export const portionRoutes = {
  "GET /memberships/:id/portions": {
    summary: "The member's request, and how many others want each cut",
    run: (ctx, { id }) => memberPortions(ctx, id),
  },
  "PUT /memberships/:id/portions": {
    summary: "Ask for up to three cuts, best first, until the animal is butchered",
    body: portionRequestSchema,
    run: (ctx, { id, body }) => saveRequest(ctx, id, body),
  },
  "GET /groups/:id/portions": {
    summary: "For the organizer, the demand for each cut, every request and the cut sheet",
    run: (ctx, { id }) => groupPortions(ctx, id),
  },
  "POST /groups/:id/portions/marks": {
    summary: "Mark one or many requests as met or not",
    body: portionMarksSchema,
    run: thenRead(markRequests, groupPortions),
  },
  "POST /groups/:id/lots": {
    summary: "Deal the heaps that are alike among their owners, once, and show every heap's number",
    body: lotsSchema,
    run: thenRead(drawGroupLots, groupPortions),
  },
  "GET /groups/:id/allocations": {
    summary: "Every heap's kg and cuts; empty until the animal is butchered",
    run: (ctx, { id }) => groupAllocations(ctx, id),
  },
};
