import * as v from "valibot";
import { parseContact } from "../contacts.js";
import {
  cityField,
  codeField,
  idField,
  nameField,
  parsedField,
  phoneField,
  tokenField,
} from "./fields.js";

const contact = parsedField(parseContact, "bad_contact");
const language = v.optional(v.picklist(["en", "am"]));

export const requestCodeSchema = v.strictObject({
  contact,
  language,
});

export const verifySchema = v.strictObject({ id: v.optional(idField), contact, code: codeField });

export const refreshSchema = v.strictObject({ refreshToken: v.optional(tokenField) });

export const signOutSchema = v.strictObject({
  ...refreshSchema.entries,
  everywhere: v.optional(v.boolean()),
});

export const profileSchema = v.strictObject({
  displayName: v.optional(nameField),
  city: v.optional(cityField),
  phone: v.nullish(phoneField),
  pushToken: v.nullish(tokenField),
  language,
  wantsMessages: v.optional(v.boolean()),
});
