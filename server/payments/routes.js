import {
  confirmManySchema,
  confirmSchema,
  contributionSchema,
  moveSchema,
  pageQuery,
  reasonSchema,
  recordManySchema,
  referenceQuery,
  rejectSchema,
  resubmitSchema,
  transferSchema,
} from "#rules";
import { thenRead } from "../http/routes.js";
import { freeReference, resubmitContribution, retractContribution } from "./reports.js";
import {
  confirmContribution,
  confirmMany,
  rejectContribution,
  reverseContribution,
} from "./decisions.js";
import {
  contributionDetail,
  earlierRecords,
  findReference,
  groupPayments,
  referenceDetail,
} from "./read.js";
import { recordMany, submitContribution } from "./recording.js";
import { moveMoney, voidMove } from "./moves.js";
import { attachReceipt, readReceipt } from "./receipts.js";
import { recordRefund, voidRefund } from "./refunds.js";
import { ledgerCsv } from "./export.js";
import { groupStatement } from "./statement.js";
import { contributionView, moveView, refundView } from "./views.js";

export const paymentRoutes = {
  "POST /contributions": {
    summary: "Report a payment; from a confirmer, record one that has arrived",
    body: contributionSchema,
    status: 201,
    isCommand: true,
    run: async (ctx, { body }) => contributionView(await submitContribution(ctx, body)),
  },
  "GET /contributions/:id": {
    summary: "A contribution",
    run: (ctx, { id }) => contributionDetail(ctx, id),
  },
  "POST /contributions/:id/confirm": {
    summary: "Confirm a payment, or the amount that really arrived",
    body: confirmSchema,
    isCommand: true,
    run: (ctx, { id, body }) => confirmContribution(ctx, id, body),
  },
  "POST /contributions/confirm": {
    summary: "Confirm several payments, each with its own result",
    body: confirmManySchema,
    run: (ctx, { body }) => confirmMany(ctx, body.items),
  },
  "POST /contributions/record": {
    summary: "Record several transfers from bank messages, each with its own result",
    body: recordManySchema,
    run: (ctx, { body }) => recordMany(ctx, body.items),
  },
  "POST /contributions/:id/reject": {
    summary: "Reject a payment",
    body: rejectSchema,
    isCommand: true,
    run: (ctx, { id, body }) => rejectContribution(ctx, id, body),
  },
  "POST /contributions/:id/reverse": {
    summary: "Undo a wrong confirmation",
    body: rejectSchema,
    run: (ctx, { id, body }) => reverseContribution(ctx, id, body),
  },
  "POST /contributions/:id/resubmit": {
    summary: "Correct a rejected or pending payment",
    body: resubmitSchema,
    isCommand: true,
    run: thenRead(resubmitContribution, contributionDetail),
  },
  "POST /contributions/:id/retract": {
    summary: "Take back a payment, which frees its reference",
    run: thenRead(retractContribution, contributionDetail),
  },
  "POST /contributions/:id/receipt": {
    summary: "Attach a receipt photo",
    upload: "receipt",
    async run(ctx, { id, request }) {
      await attachReceipt(ctx, id, request);
      return contributionDetail(ctx, id);
    },
  },
  "GET /contributions/:id/receipt": {
    summary: "The receipt photo",
    produces: "image/jpeg",
    run: (ctx, { id }) => readReceipt(ctx, id),
  },
  "GET /references": {
    summary: "For an operator, the payments that hold a reference",
    query: referenceQuery,
    run: (ctx, { query }) => findReference(ctx, query),
  },
  "POST /contributions/:id/free": {
    summary: "For an operator, free a wrongly claimed reference",
    body: reasonSchema,
    run: thenRead(freeReference, referenceDetail),
  },
  "POST /refunds": {
    summary: "Record a refund that was paid",
    body: transferSchema,
    status: 201,
    run: async (ctx, { body }) => refundView(await recordRefund(ctx, body)),
  },
  "POST /refunds/:id/void": {
    summary: "Void a refund that was recorded wrongly",
    body: reasonSchema,
    run: async (ctx, { id, body }) => refundView(await voidRefund(ctx, id, body)),
  },
  "POST /memberships/:id/move": {
    summary: "Move money that is due back to another share of the group",
    body: moveSchema,
    status: 201,
    run: async (ctx, { id, body }) => moveView(await moveMoney(ctx, id, body)),
  },
  "POST /moves/:id/void": {
    summary: "Void a move that was made wrongly",
    body: reasonSchema,
    run: async (ctx, { id, body }) => moveView(await voidMove(ctx, id, body)),
  },
  "GET /memberships/:id/earlier-payments": {
    summary: "The caller's payments and refunds on a share that they have passed on",
    run: (ctx, { id }) => earlierRecords(ctx, id),
  },
  "GET /groups/:id/payments": {
    summary: "For the organizer, every balance, contribution and refund",
    query: pageQuery,
    run: (ctx, { id, query }) => groupPayments(ctx, id, query),
  },
  "GET /groups/:id/statement": {
    summary: "The group's statement, with its history as `items`",
    query: pageQuery,
    run: (ctx, { id, query }) => groupStatement(ctx, id, query),
  },
  "GET /groups/:id/ledger.csv": {
    summary: "The organizer's export of payments and refunds",
    produces: "text/csv; charset=utf-8",
    async run(ctx, { id, reply }) {
      const csv = await ledgerCsv(ctx, id);
      reply.header("content-disposition", 'attachment; filename="kircha-ledger.csv"');
      return csv;
    },
  },
};
