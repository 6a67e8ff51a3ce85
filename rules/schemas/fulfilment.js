import * as v from "valibot";
import * as field from "./fields.js";
import { onePayerCheck, payerFields } from "./payments.js";

export const slotSchema = v.pipe(
  v.strictObject({
    id: v.optional(field.idField),
    groupId: v.nullish(field.idField),
    kind: field.collectionField,
    start: field.instantField,
    end: field.instantField,
    capacity: field.countField(1, 1000),
  }),
  v.forward(
    v.partialCheck([["start"], ["end"]], ({ start, end }) => start < end, "end_before_start"),
    ["end"],
  ),
);

/** A pickup or a delivery, with any further fields. Only a delivery needs an address and a phone. */
export const bookingSchema = (more = {}) =>
  v.variant("kind", [
    v.strictObject({
      ...more,
      kind: v.literal("pickup"),
      slotId: field.idField,
      address: v.nullish(field.lineField(0, 200)),
      phone: v.nullish(field.lineField(0, 40)),
    }),
    v.strictObject({
      ...more,
      kind: v.literal("delivery"),
      slotId: field.idField,
      address: field.lineField(3, 200),
      phone: field.phoneField,
    }),
  ]);

export const fulfilmentSchema = v.pipe(bookingSchema(payerFields), onePayerCheck);

export const handoverSchema = v.strictObject({ code: field.codeField });
