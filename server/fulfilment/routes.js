import { fulfilmentSchema, handoverSchema, slotSchema } from "#rules";
import { findRow } from "../db/rows.js";
import { forbidden } from "../http/refusal.js";
import { bookFulfilment } from "./booking.js";
import { handOver, markMissed } from "./handover.js";
import { groupRoster, memberFulfilment } from "./read.js";
import { addSlot, removeSlot, slotView } from "./slots.js";

export const fulfilmentRoutes = {
  "POST /slots": {
    summary: "Add a pickup or delivery window to a group, or to the shop",
    body: slotSchema,
    status: 201,
    run: async (ctx, { body }) => slotView(await addSlot(ctx, body)),
  },
  "DELETE /slots/:id": {
    summary: "Remove a slot that nobody has booked",
    status: 204,
    run: (ctx, { id }) => removeSlot(ctx, id),
  },
  "POST /fulfilments": {
    summary: "Book a pickup or delivery, or change the booking",
    body: fulfilmentSchema,
    status: 201,
    run: (ctx, { body }) => bookFulfilment(ctx, body),
  },
  "POST /fulfilments/:id/handover": {
    summary: "Hand over a booked share against the member's code",
    body: handoverSchema,
    async run(ctx, { id, body }) {
      const { membershipId } = await findRow(ctx.db, "fulfilments", id);
      // An order has no code: the operator advances it to delivered.
      return handOver(ctx, membershipId ?? forbidden(), body);
    },
  },
  "POST /memberships/:id/handover": {
    summary: "Hand over a share against the member's code, booked or not",
    body: handoverSchema,
    run: (ctx, { id, body }) => handOver(ctx, id, body),
  },
  "POST /memberships/:id/missed": {
    summary: "Mark that a member did not collect",
    run: (ctx, { id }) => markMissed(ctx, id),
  },
  "GET /memberships/:id/fulfilment": {
    summary: "The member's booking, handover code and choice of slots",
    run: (ctx, { id }) => memberFulfilment(ctx, id),
  },
  "GET /groups/:id/roster": {
    summary: "For the organizer, the slots and who collects when",
    run: (ctx, { id }) => groupRoster(ctx, id),
  },
};
