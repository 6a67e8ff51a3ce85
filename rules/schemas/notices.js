import * as v from "valibot";
import { countField, lineField, listField, pageFields } from "./fields.js";

export const noticesQuery = v.object({ ...pageFields, after: v.optional(lineField(1, 60)) });

export const readNoticesSchema = v.strictObject({
  ids: v.optional(listField(countField(1, Number.MAX_SAFE_INTEGER), 0, 1000)),
});
