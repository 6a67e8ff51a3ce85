import {
  confirmManySchema,
  confirmSchema,
  pageQuery,
  reasonSchema,
  referenceQuery,
  rejectSchema,
  resubmitSchema,
  transferSchema,
} from "#rules";
import { thenRead } from "../http/routes.js";
import {
  freeReference,
  resubmitContribution,
  retractContribution,
  submitContribution,
} from "./reports.js";
import {
  confirmContribution,
  confirmMany,
  rejectContribution,
  reverseContribution,
} from "./decisions.js";
import { claimDetail, contributionDetail, findClaims, groupPayments } from "./read.js";
import { attachReceipt, readReceipt } from "./receipts.js";
import { recordRefund, voidRefund } from "./refunds.js";
import { groupStatement, ledgerCsv } from "./statement.js";
import { contributionView, refundView } from "./views.js";

export const paymentRoutes = {
  "POST /contributions": {
    summary: "Report a payment; from the organizer or operator, record cash received",
    body: transferSchema,
    status: 201,
    run: async (ctx, { body }) => contributionView(await submitContribution(ctx, body)),
  },
  "GET /contributions/:id": {
    summary: "A contribution",
    run: (ctx, { id }) => contributionDetail(ctx, id),
  },
  "POST /contributions/:id/confirm": {
    summary: "Confirm a claim, or the amount that really arrived",
    body: confirmSchema,
    run: thenRead(confirmContribution, contributionDetail),
  },
  "POST /contributions/confirm": {
    summary: "Confirm several claims in full, each with its own result",
    body: confirmManySchema,
    run: (ctx, { body }) => confirmMany(ctx, body.items),
  },
  "POST /contributions/:id/reject": {
    summary: "Reject a claim",
    body: rejectSchema,
    run: thenRead(rejectContribution, contributionDetail),
  },
  "POST /contributions/:id/reverse": {
    summary: "Undo a wrong confirmation",
    body: rejectSchema,
    run: thenRead(reverseContribution, contributionDetail),
  },
  "POST /contributions/:id/resubmit": {
    summary: "Correct a rejected or pending claim",
    body: resubmitSchema,
    run: thenRead(resubmitContribution, contributionDetail),
  },
  "POST /contributions/:id/retract": {
    summary: "Take back a claim, which frees its reference",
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
    summary: "For an operator, the claims that hold a reference",
    query: referenceQuery,
    run: (ctx, { query }) => findClaims(ctx, query),
  },
  "POST /contributions/:id/free": {
    summary: "For an operator, free a wrongly claimed reference",
    body: reasonSchema,
    run: thenRead(freeReference, claimDetail),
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
