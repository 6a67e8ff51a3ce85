import { advanceSchema, createGroupSchema, editGroupSchema, reasonSchema } from "#rules";
import { command } from "../db/command.js";
import { lockGroup } from "../groups/lock.js";
import { permit } from "../groups/permit.js";
import { groupDetail } from "../groups/read.js";
import { thenRead } from "../http/routes.js";
import { cancelGroup, previewCancellation } from "./cancel.js";
import { createGroup } from "./create.js";
import { correctFigures } from "./figures.js";
import { advanceGroup } from "./progress.js";
import { editTerms } from "./terms.js";

const editGroup = (ctx, id, body) =>
  command(ctx, async (tx) => {
    const group = await lockGroup(tx, id);
    permit(tx, "runGroup", { group });
    await editTerms(tx, group, body);
    await correctFigures(tx, group, body);
  });

export const organizingRoutes = {
  "POST /groups": {
    summary: "Create a group",
    body: createGroupSchema,
    status: 201,
    run: async (ctx, { body }) => groupDetail(ctx, (await createGroup(ctx, body)).id),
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
  "GET /groups/:id/cancel": {
    summary: "What cancelling would make due back, and what is already spent or handed over",
    run: (ctx, { id }) => previewCancellation(ctx, id),
  },
  "POST /groups/:id/cancel": {
    summary: "Cancel a group",
    body: reasonSchema,
    run: thenRead(cancelGroup, groupDetail),
  },
};
