import * as v from "valibot";
import { MAX_SHARES } from "../shares.js";
import * as field from "./fields.js";

const hash = field.tokenField;
const shares = field.countField(1, MAX_SHARES);
const collection = v.optional(field.collectionField);
const name = field.nameField;
const phone = v.nullish(field.phoneField);
const token = field.tokenField;

export const joinSchema = v.strictObject({
  id: v.optional(field.idField),
  shares,
  agreementVersionHash: hash,
  collection,
});

const named = { name, shares, phone };
const adding = {
  id: v.optional(field.idField),
  collection,
  agreementVersionHash: v.optional(hash),
};

export const namedMemberSchema = v.strictObject(named);
export const addMemberSchema = v.strictObject({ ...adding, ...named });
export const addMembersSchema = v.strictObject({
  ...adding,
  items: field.listField(namedMemberSchema, 1, MAX_SHARES),
});

export const acceptSchema = v.strictObject({ agreementVersionHash: hash });

/** `shares` is the new total, so that a retry adds nothing. `name` and `phone` are a named member's. */
export const editMembershipSchema = v.strictObject({
  shares: v.optional(shares),
  collection,
  name: v.optional(name),
  phone,
});

export const releaseSchema = v.strictObject({
  reason: field.reasonField,
  rejectPending: v.optional(v.boolean()),
});

export const previewSchema = v.strictObject({ token });

export const takeSchema = v.strictObject({
  token,
  agreementVersionHash: hash,
  name: v.optional(name),
  phone,
});
