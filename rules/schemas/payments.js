import * as v from "valibot";
import { LIMITS } from "../limits.js";
import { normalizeReference } from "../messages/index.js";
import { countLetters } from "../text.js";
import * as field from "./fields.js";

/**
 * A typed or pasted reference as `{ value }` in its stored form, or `{ error, params? }`. Cash
 * and a transfer `fromMessage` need none, and give a null value without one.
 */
export function readReference(method, text = "", { fromMessage } = {}) {
  const value = normalizeReference(method, text);
  if (value === "")
    return method === "cash" || fromMessage ? { value: null } : { error: "required" };
  if (countLetters(value) < 4) return { error: "too_short", params: { min: 4 } };
  const max = LIMITS.referenceLength;
  if (countLetters(value) > max) return { error: "too_long", params: { max } };
  return { value };
}

// Long enough for a pasted receipt link; the real limit applies once it is normalised.
const reference = v.optional(field.lineField(0, LIMITS.pastedReferenceLength));
// Names the confirmer's own bank message, so that it counts for one payment only.
const messageKey = field.lineField(1, LIMITS.keyLength);
const version = v.optional(field.countField(1, 1_000_000));

export const payerFields = {
  id: v.optional(field.idField),
  membershipId: v.optional(field.idField),
  orderId: v.optional(field.idField),
};

export const onePayerCheck = v.forward(
  v.partialCheck(
    [["membershipId"], ["orderId"]],
    ({ membershipId, orderId }) => Boolean(membershipId) !== Boolean(orderId),
    "one_payer",
  ),
  ["membershipId"],
);

const referenceCheck = v.rawCheck(({ dataset: { value, issues = [] }, addIssue }) => {
  const blocks = ({ path }) => !path || ["method", "reference"].includes(path[0].key);
  if (issues.some(blocks)) return;
  const { error, params } = readReference(value.method, value.reference, {
    fromMessage: Boolean(value.messageKey),
  });
  const path = [{ type: "object", origin: "value", input: value, key: "reference" }];
  if (error) addIssue({ message: field.problem(error, params), path });
});

const transferWith = (fields) =>
  v.pipe(
    v.strictObject({
      ...payerFields,
      amountCents: field.centsField,
      method: field.methodField,
      reference,
      ...fields,
    }),
    onePayerCheck,
    referenceCheck,
  );

/** A payer's report, or a refund. */
export const transferSchema = transferWith({});

export const contributionSchema = transferWith({ messageKey: v.optional(messageKey) });

export const recordManySchema = v.strictObject({
  items: field.listField(
    transferWith({ id: field.idField, messageKey }),
    1,
    LIMITS.paymentsPerRequest,
  ),
});

export const moveSchema = v.strictObject({
  id: v.optional(field.idField),
  toMembershipId: field.idField,
  amountCents: field.centsField,
});

export const resubmitSchema = v.strictObject({
  amountCents: v.optional(field.centsField),
  method: v.optional(field.methodField),
  reference,
});

export const confirmSchema = v.strictObject({
  receivedCents: v.optional(field.centsField),
  note: v.optional(field.lineField(0, LIMITS.noteLength)),
  messageKey: v.optional(messageKey),
  version,
});

export const confirmManySchema = v.strictObject({
  items: field.listField(
    v.strictObject({ id: field.idField, ...confirmSchema.entries }),
    1,
    LIMITS.paymentsPerRequest,
  ),
});

/** Rejecting or reversing. */
export const rejectSchema = v.strictObject({ reason: field.reasonField, version });

export const referenceQuery = v.object({
  reference: field.lineField(1, LIMITS.pastedReferenceLength),
});
