import * as v from "valibot";
import { describeError } from "../errors.js";

const CONFIG = { abortPipeEarly: true, message: () => "invalid_value" };

function describeIssue(issue) {
  if (issue.expected === "never") return describeError("unknown_field");
  if (issue.message === "invalid_value" && issue.input === undefined)
    return describeError("required");
  const [code, params] = issue.message.split("?");
  return describeError(code, params && JSON.parse(params));
}

/**
 * Checks and cleans `input`. Gives `{ value }`, or `{ fields }` with the first problem of each
 * field as `{ code, message, params? }` under its dotted path. A value can be validated again.
 */
export function validate(schema, input) {
  const result = v.safeParse(schema, input, CONFIG);
  if (result.success) return { value: result.output };
  const fields = new Map();
  for (const issue of result.issues.slice(0, 50)) {
    const path = (v.getDotPath(issue) ?? "body").slice(0, 80);
    if (!fields.has(path)) fields.set(path, describeIssue(issue));
  }
  return { fields: Object.fromEntries(fields) };
}
