import * as v from "valibot";
import * as field from "./fields.js";

const purchaseFields = {
  actualPriceCents: field.centsField,
  liveWeightKg: field.kgField,
  costs: field.listField(
    v.strictObject({ label: field.lineField(1, 40), amountCents: field.centsField }),
    0,
    20,
  ),
};

const butcheringFields = {
  meatKg: field.kgField,
  cutWeights: field.mapField(v.record(field.lineField(1, 20), field.kgOrZeroField)),
};

/** The prices and weights that can be corrected. */
export const figureFields = { ...purchaseFields, ...butcheringFields };

export const advanceSchema = v.variant("to", [
  v.strictObject({
    to: v.literal("purchased"),
    ...purchaseFields,
    costs: v.optional(purchaseFields.costs, []),
  }),
  v.strictObject({
    to: v.literal("butchered"),
    ...butcheringFields,
    cutWeights: v.optional(butcheringFields.cutWeights, {}),
  }),
  v.strictObject({ to: v.literal("ready"), meatKg: v.optional(field.kgField) }),
]);
