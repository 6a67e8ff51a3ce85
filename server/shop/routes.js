import {
  advanceOrderSchema,
  catalogItemSchema,
  catalogQuery,
  editCatalogItemSchema,
  orderSchema,
  ordersQuery,
  reasonSchema,
  shopSchema,
} from "#rules";
import { afterLapses } from "../fulfilment/lapses.js";
import { thenRead } from "../http/routes.js";
import { addItem, editItem, listItems, readItem } from "./catalog.js";
import { advanceOrder, cancelOrder, placeOrder } from "./orders.js";
import { listOrders, orderDetail, shopDetail } from "./read.js";
import { editShop } from "./settings.js";

export const shopRoutes = {
  "GET /catalog-items": {
    summary: "What the shop sells; for an operator, what is `archived`",
    query: catalogQuery,
    run: (ctx, { query }) => listItems(ctx, query),
  },
  "POST /catalog-items": {
    summary: "Add an item",
    body: catalogItemSchema,
    status: 201,
    run: (ctx, { body }) => addItem(ctx, body),
  },
  "GET /catalog-items/:id": {
    summary: "An item, with the shop's slots and ways to pay",
    run: afterLapses(async (ctx, { id }) => ({
      ...(await readItem(ctx, id)),
      shop: await shopDetail(ctx),
    })),
  },
  "PATCH /catalog-items/:id": {
    summary: "Edit, archive or restore an item",
    body: editCatalogItemSchema,
    run: thenRead(editItem, readItem),
  },
  "GET /shop": {
    summary: "The shop's receiving accounts, pickup point and coming slots",
    run: afterLapses(shopDetail),
  },
  "PUT /shop": {
    summary: "Set the shop's receiving accounts and pickup point. Cash is always accepted",
    body: shopSchema,
    async run(ctx, { body }) {
      await editShop(ctx, body);
      return shopDetail(ctx);
    },
  },
  "GET /orders": {
    summary: "The caller's orders; for an operator, the `queue`",
    query: ordersQuery,
    run: afterLapses((ctx, { query }) => listOrders(ctx, query)),
  },
  "POST /orders": {
    summary: "Place an order and book its pickup or delivery",
    body: orderSchema,
    status: 201,
    run: afterLapses(async (ctx, { body }) => orderDetail(ctx, (await placeOrder(ctx, body)).id)),
  },
  "GET /orders/:id": {
    summary: "An order with its balance, payments, refunds and fulfilment",
    run: afterLapses((ctx, { id }) => orderDetail(ctx, id)),
  },
  "POST /orders/:id/advance": {
    summary: "Move a paid order to preparing, ready or delivered",
    body: advanceOrderSchema,
    run: thenRead(advanceOrder, orderDetail),
  },
  "POST /orders/:id/cancel": {
    summary: "Cancel an order",
    body: reasonSchema,
    run: thenRead(cancelOrder, orderDetail),
  },
};
