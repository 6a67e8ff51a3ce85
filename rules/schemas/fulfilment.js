import * as v from "valibot";
import { LIMITS } from "../limits.js";
import * as field from "./fields.js";
import { onePayerCheck, payerFields } from "./payments.js";

const slotFields = {
  kind: field.collectionField,
  start: field.instantField,
  end: field.instantField,
  capacity: field.countField(1, LIMITS.slotPlaces),
};

export const slotSchema = v.pipe(
  v.strictObject({
    id: v.optional(field.idField),
    groupId: v.nullish(field.idField),
    ...slotFields,
  }),
  v.forward(
    v.partialCheck([["start"], ["end"]], ({ start, end }) => start < end, "end_before_start"),
    ["end"],
  ),
);

export const editSlotSchema = v.partial(v.strictObject(slotFields));

/** A pickup or a delivery, with any further fields. Only a delivery needs an address and a phone. */
export const bookingSchema = (more = {}) =>
  v.variant("kind", [
    v.strictObject({
      ...more,
      kind: v.literal("pickup"),
      slotId: field.idField,
      address: v.nullish(field.lineField(0, LIMITS.noteLength)),
      phone: v.nullish(field.lineField(0, LIMITS.labelLength)),
    }),
    v.strictObject({
      ...more,
      kind: v.literal("delivery"),
      slotId: field.idField,
      address: field.lineField(3, LIMITS.noteLength),
      phone: field.phoneField,
    }),
  ]);

export const fulfilmentSchema = v.pipe(bookingSchema(payerFields), onePayerCheck);

const stepFields = {
  // As the roster gave it. The step is refused if the share has changed hands since.
  timesPassed: v.optional(field.countField(0, 100_000)),
  // When it took place, for a step that is sent afterwards.
  happenedAt: v.optional(field.instantField),
};

export const missedSchema = v.strictObject(stepFields);

export const handoverSchema = v.pipe(
  v.strictObject({
    code: v.optional(field.codeField),
    collectedBy: v.optional(field.nameField),
    asPickup: v.optional(v.boolean()),
    ...stepFields,
  }),
  v.forward(
    v.check(({ code, collectedBy }) => (code ?? collectedBy) !== undefined, "required"),
    ["code"],
  ),
  v.forward(
    v.check(({ code, collectedBy }) => !code || !collectedBy, "code_or_collector"),
    ["collectedBy"],
  ),
);
