import * as v from "valibot";
import { LIMITS } from "../limits.js";
import { METHODS } from "../methods.js";
import { ANIMALS, MAX_SHARES, MIN_SHARES } from "../shares.js";
import { GROUP_STATUSES } from "../stages.js";
import * as field from "./fields.js";
import { figureFields } from "./progress.js";

const animal = v.picklist(ANIMALS);

/** Where money is sent: the same for a group and for the shop. */
export const payeeFields = {
  acceptedMethods: field.distinctListField(field.methodField, 1, METHODS.length),
  receivingAccountName: field.lineField(2, LIMITS.accountNameLength),
  receivingAccounts: field.mapField(
    v.strictObject(
      Object.fromEntries(
        METHODS.map((method) => [method, v.optional(field.lineField(0, LIMITS.accountLength))]),
      ),
    ),
  ),
};

/** The terms that cannot change once someone has joined. */
export const FROZEN_TERMS = ["animal", "targetPriceCents", "shareCount", "deliveryFeeCents"];

const groupFields = {
  title: field.lineField(3, LIMITS.titleLength),
  animal,
  targetPriceCents: field.centsField,
  shareCount: field.countField(MIN_SHARES, MAX_SHARES),
  city: field.cityField,
  pickupPoint: field.lineField(2, LIMITS.placeLength),
  closesAt: field.instantField,
  deliveryFeeCents: field.centsOrZeroField,
  agreementText: field.textField(1, LIMITS.agreementLength),
  listed: v.optional(v.boolean()),
  slaughterAt: v.nullish(field.instantField),
  contactPhone: v.nullish(field.phoneField),
  ...payeeFields,
};

export const createGroupSchema = v.strictObject({
  id: v.optional(field.idField),
  ...groupFields,
  deliveryFeeCents: v.optional(field.centsOrZeroField, 0),
  receivingAccounts: v.optional(payeeFields.receivingAccounts, {}),
  // An earlier group of the caller's, whose members are told of this one.
  repeats: v.optional(field.idField),
});

/** Terms, the closing date (the extension), and corrections of prices and weights. */
export const editGroupSchema = v.partial(
  v.strictObject({ ...groupFields, ...figureFields, namedMembersHeard: v.boolean() }),
);

export const reasonSchema = v.strictObject({ reason: field.reasonField });

export const groupsQuery = v.object({
  ...field.pageFields,
  city: v.optional(field.lineField(0, LIMITS.cityLength)),
  animal: v.optional(v.picklist(["", ...ANIMALS])),
  sort: v.optional(v.literal("closesAt")),
  mine: v.optional(field.flagField),
  past: v.optional(field.flagField),
  all: v.optional(field.flagField),
  status: v.optional(v.picklist(GROUP_STATUSES)),
});

export const pageQuery = v.object(field.pageFields);
