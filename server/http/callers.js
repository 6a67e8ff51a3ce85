import rateLimit from "@fastify/rate-limit";
import { MINUTE } from "#rules";

/** The client's address. A whole IPv6 network counts as one, since one phone can use all of it. */
export const addressOf = (request) => rateLimit.normalizeIP(request.ip ?? "");

/**
 * Sets `request.userId` and `request.sessionId` from a valid bearer token, and limits the rate of
 * each user, or else of each address. A route marked `unlimited` is not counted.
 */
export async function identifyCallers(app, { tokens, requestsPerMinute }) {
  app.decorateRequest("userId", null);
  app.decorateRequest("sessionId", null);
  app.addHook("onRequest", (request, reply, done) => {
    Object.assign(request, tokens.read(request.headers.authorization));
    done();
  });

  await app.register(rateLimit, {
    global: false,
    addHeadersOnExceeding: {
      "x-ratelimit-limit": false,
      "x-ratelimit-remaining": false,
      "x-ratelimit-reset": false,
    },
  });
  const limit = app.rateLimit({
    max: requestsPerMinute,
    timeWindow: MINUTE,
    keyGenerator: (request) => (request.userId ? `user ${request.userId}` : addressOf(request)),
    allowList: (request) => Boolean(request.routeOptions.config.api?.unlimited),
  });
  app.addHook("onRequest", limit);
}
