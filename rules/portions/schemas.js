import * as v from "valibot";
import { LIMITS } from "../limits.js";
import * as field from "../schemas/fields.js";
import { MAX_SHARES } from "../shares.js";
import { CUT_BY, CUT_IDS, MAX_REQUESTED_CUTS } from "./cuts.js";

/** Cuts in order of preference. Whether this animal has them is for the command to say. */
export const portionRequestSchema = v.strictObject({
  cuts: v.pipe(
    field.distinctListField(v.string(), 0, MAX_REQUESTED_CUTS),
    v.description(`Best first, from: ${CUT_IDS.join(", ")}`),
    v.check((cuts) => cuts.every((cut) => CUT_IDS.includes(cut)), "unknown_cut"),
  ),
  note: v.nullish(field.textField(0, LIMITS.noteLength), ""),
});

const chanceField = v.pipe(
  field.idField,
  v.description("A random UUID that decides what is left to chance. The server's own if absent"),
);

/** How the meat is cut. A phone that has worked out the sheet says what it worked from. */
export const cuttingFields = {
  cutBy: v.optional(v.picklist(CUT_BY), "weight"),
  meatEstimated: v.optional(v.boolean(), false),
  chance: v.optional(chanceField),
  requestsVersion: v.optional(field.countField(0, 1_000_000)),
};

export const lotsSchema = v.strictObject({ chance: v.optional(chanceField) });

/** `met: null` takes a mark back. */
export const portionMarkSchema = v.strictObject({
  membershipId: field.idField,
  met: v.nullable(v.boolean()),
  reason: v.nullish(field.lineField(0, LIMITS.noteLength), ""),
});

export const portionMarksSchema = v.strictObject({
  marks: v.pipe(
    field.listField(portionMarkSchema, 1, MAX_SHARES),
    v.check(
      (marks) => new Set(marks.map((mark) => mark.membershipId)).size === marks.length,
      "repeated",
    ),
  ),
});
