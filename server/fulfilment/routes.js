import { editSlotSchema, fulfilmentSchema, handoverSchema, missedSchema, slotSchema } from "#rules";
import { findRow } from "../db/rows.js";
import { forbidden } from "../http/refusal.js";
import { bookFulfilment } from "./booking.js";
import { handOver, markMissed, recordPickup, undoMissed } from "./handover.js";
import { releaseUnpaidSlots } from "./lapses.js";
import { groupRoster, memberFulfilment } from "./read.js";
import { addSlot, editSlot, removeSlot, slotView } from "./slots.js";

export const fulfilmentRoutes = {
  "POST /slots": {
    summary: "Add a pickup or delivery window to a group, or to the shop",
    body: slotSchema,
    status: 201,
    run: async (ctx, { body }) => slotView(await addSlot(ctx, body)),
  },
  "PATCH /slots/:id": {
    summary: "Correct a slot. Its bookings move with it",
    body: editSlotSchema,
    run: async (ctx, { id, body }) => slotView(await editSlot(ctx, id, body)),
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
    async run(ctx, { body }) {
      if (body.orderId) await releaseUnpaidSlots(ctx);
      return bookFulfilment(ctx, body);
    },
  },
  "POST /fulfilments/:id/handover": {
    summary: "Hand over a booked share, against its code or by the collector's name",
    body: handoverSchema,
    async run(ctx, { id, body }) {
      const { membershipId } = await findRow(ctx.db, "fulfilments", id);
      // An order has no code: the operator advances it to delivered.
      return handOver(ctx, membershipId ?? forbidden(), body);
    },
  },
  "POST /memberships/:id/handover": {
    summary: "Hand over a share, booked or not, against its code or by the collector's name",
    body: handoverSchema,
    run: (ctx, { id, body }) => handOver(ctx, id, body),
  },
  "POST /memberships/:id/missed": {
    summary: "Mark that a member did not collect",
    body: missedSchema,
    run: (ctx, { id, body }) => markMissed(ctx, id, body),
  },
  "DELETE /memberships/:id/missed": {
    summary: "Undo marking a member missed. A Completed group is Ready again",
    status: 204,
    run: (ctx, { id }) => undoMissed(ctx, id),
  },
  "POST /memberships/:id/pickup": {
    summary: "Record that a share was collected in person, which makes its delivery fee due back",
    status: 204,
    run: (ctx, { id }) => recordPickup(ctx, id),
  },
  "GET /memberships/:id/fulfilment": {
    summary: "The member's booking, handover code and choice of slots",
    run: (ctx, { id }) => memberFulfilment(ctx, id),
  },
  "GET /groups/:id/roster": {
    summary: "For those who run the group, the slots and who collects when",
    run: (ctx, { id }) => groupRoster(ctx, id),
  },
};
