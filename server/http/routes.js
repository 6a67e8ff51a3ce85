import { hash } from "node:crypto";
import { idField, validate } from "#rules";
import { requireSession } from "../auth/sessions.js";
import { notFound, refuse } from "./refusal.js";

function checked(schema, input) {
  if (!schema) return undefined;
  if (typeof input !== "object" || Array.isArray(input)) refuse(400, "malformed");
  const { value, fields } = validate(schema, input);
  return fields ? refuse(400, "invalid", { fields }) : value;
}

/** Answers a GET with 304 when the client already holds these very bytes. */
function sendUnlessHeld(request, reply, result) {
  const json = Buffer.from(JSON.stringify(result));
  const etag = `W/"${hash("sha1", json, "base64url")}"`;
  reply.header("etag", etag);
  if (request.headers["if-none-match"] === etag) return reply.code(304).send();
  return reply.type("application/json; charset=utf-8").send(json);
}

/**
 * Adds routes given as `{ "POST /groups/:id/join": { summary, body, query, status, run } }`, where
 * `body` and `query` are schemas from the rules. Sign-in is required unless `open` is set.
 * `run(ctx, { id, body, query, request, reply })` gets clean input and returns the response; `ctx`
 * holds `db`, `now`, `userId` and the app's services. A write's session is checked first; where
 * `isCommand` says that `run` begins with a command, it is checked inside that, to save a round trip.
 */
export function addRoutes(app, services, routes) {
  for (const [signature, route] of Object.entries(routes)) {
    const [method, url] = signature.split(" ");
    app.route({
      method,
      url,
      config: { api: route },
      onRequest: async (request) => {
        if (!route.open && !request.userId) refuse(401, "signed_out");
      },
      async handler(request, reply) {
        const { id } = request.params;
        const input = {
          id: id === undefined ? id : (validate(idField, id).value ?? notFound()),
          body: checked(route.body, request.body ?? {}),
          query: checked(route.query, request.query),
          request,
          reply,
        };
        // What was sent can be far larger than what was kept of it.
        request.body = undefined;
        // If that fails the database takes no writes, and so no deadline is acted on either.
        if (!route.unlimited && services.presence.isBehind())
          await services.presence.note().catch(() => {});
        const ctx = { now: services.clock(), userId: request.userId, ...services };
        const admit = (within) => requireSession(within, request.sessionId);
        if (route.isCommand) ctx.admit = admit;
        else if (!route.open && method !== "GET") await admit(ctx);
        const result = await route.run(ctx, input);
        // The app keeps its own copy and clears it at sign-out, which a browser's cache would not.
        reply.code(route.status ?? 200).header("cache-control", "no-store");
        if (route.produces) return reply.type(route.produces).send(result);
        const isJsonRead = method === "GET" && result !== undefined;
        return isJsonRead ? sendUnlessHeld(request, reply, result) : reply.send(result);
      },
    });
  }
}

/** A route's `run` that carries out a command on the resource and answers with the resource. */
export const thenRead =
  (act, read) =>
  async (ctx, { id, body }) => {
    await act(ctx, id, body);
    return read(ctx, id);
  };
