import { describeError } from "#rules";
import { isUnavailable } from "../db/failures.js";
import { Refusal } from "./refusal.js";

const CODES = { 403: "forbidden", 404: "not_found", 413: "too_large", 429: "too_often" };

/** Gives every failure the one error shape. */
export function handleError(error, request, reply) {
  if (error instanceof Refusal) return reply.code(error.statusCode).send(error.body);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = CODES[error.statusCode];
    return reply.code(code ? error.statusCode : 400).send(describeError(code ?? "malformed"));
  }
  // Not the whole error: a database error carries the row's values.
  request.log.error({ code: error.code, stack: error.stack }, "request failed");
  if (isUnavailable(error)) return reply.code(503).send(describeError("busy"));
  return reply.code(500).send(describeError("server_error"));
}
