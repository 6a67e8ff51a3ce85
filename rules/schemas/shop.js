import * as v from "valibot";
import { LIMITS } from "../limits.js";
import { ORDER_STATUSES, UNITS } from "../orders.js";
import { ANIMALS } from "../shares.js";
import * as field from "./fields.js";
import { bookingSchema } from "./fulfilment.js";
import { payeeFields } from "./groups.js";

const category = v.picklist(Object.keys(UNITS));

const itemFields = {
  animal: v.nullish(v.picklist(ANIMALS)),
  name: field.lineField(2, LIMITS.titleLength),
  priceCents: field.centsField,
  weightRange: v.nullish(field.lineField(0, LIMITS.labelLength)),
};

export const catalogItemSchema = v.pipe(
  v.strictObject({
    id: v.optional(field.idField),
    category,
    unit: v.picklist(Object.values(UNITS)),
    ...itemFields,
  }),
  v.forward(
    v.check((item) => UNITS[item.category] === item.unit, "unit_mismatch"),
    ["unit"],
  ),
);

export const editCatalogItemSchema = v.partial(
  v.strictObject({ ...itemFields, active: v.boolean() }),
);

export const catalogQuery = v.object({
  ...field.pageFields,
  category: v.optional(category),
  archived: v.optional(field.flagField),
});

export const shopSchema = v.strictObject({
  ...payeeFields,
  pickupPoint: v.optional(field.lineField(0, LIMITS.placeLength), ""),
});

export const orderSchema = v.strictObject({
  id: v.optional(field.idField),
  items: field.listField(
    v.strictObject({ itemId: field.idField, qty: field.kgField }),
    1,
    LIMITS.orderLines,
  ),
  fulfilment: v.optional(bookingSchema()),
  // The total that the buyer saw. The order is refused if prices have moved since.
  expectedTotalCents: v.optional(field.centsField),
});

export const advanceOrderSchema = v.strictObject({
  to: v.picklist(["preparing", "ready", "delivered"]),
});

export const ordersQuery = v.object({
  ...field.pageFields,
  queue: v.optional(v.picklist(["open", "all"])),
  status: v.optional(v.picklist(ORDER_STATUSES)),
});
