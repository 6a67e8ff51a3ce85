import * as v from "valibot";
import { LIMITS } from "../limits.js";
import { countField, lineField, listField, pageFields } from "./fields.js";

export const noticesQuery = v.object({
  ...pageFields,
  after: v.optional(lineField(1, LIMITS.keyLength)),
});

export const readNoticesSchema = v.strictObject({
  ids: v.optional(listField(countField(1, Number.MAX_SAFE_INTEGER), 0, LIMITS.noticesPerRequest)),
});
