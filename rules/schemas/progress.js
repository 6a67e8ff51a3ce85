import * as v from "valibot";
import { LIMITS } from "../limits.js";
import { cuttingFields } from "../portions/schemas.js";
import * as field from "./fields.js";

const moneyLines = field.listField(
  v.strictObject({ label: field.lineField(1, LIMITS.labelLength), amountCents: field.centsField }),
  0,
  LIMITS.moneyLines,
);

const purchaseFields = {
  actualPriceCents: field.centsField,
  liveWeightKg: field.kgField,
  costs: moneyLines,
  income: moneyLines,
};

const butcheringFields = {
  meatKg: field.kgField,
  cutWeights: field.mapField(v.record(field.lineField(1, LIMITS.labelLength), field.kgOrZeroField)),
};

/** The prices and weights that can be corrected. */
export const figureFields = {
  expectedPriceCents: v.nullable(field.centsField),
  ...purchaseFields,
  ...butcheringFields,
};

// When a step that waited on a phone was taken.
const happenedAt = v.optional(field.instantField);

export const advanceSchema = v.variant("to", [
  v.strictObject({
    to: v.literal("purchased"),
    ...purchaseFields,
    costs: v.optional(purchaseFields.costs, []),
    income: v.optional(purchaseFields.income),
  }),
  v.strictObject({
    to: v.literal("butchered"),
    ...butcheringFields,
    cutWeights: v.optional(butcheringFields.cutWeights, {}),
    ...cuttingFields,
    happenedAt,
  }),
  v.strictObject({ to: v.literal("ready"), meatKg: v.optional(field.kgField), happenedAt }),
]);
