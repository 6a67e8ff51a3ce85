import compress from "@fastify/compress";
import cookie from "@fastify/cookie";
import cors from "@fastify/cors";
import multipart from "@fastify/multipart";
import Fastify from "fastify";
import { LIMITS } from "#rules";
import { authRoutes } from "./auth/routes.js";
import { createTokens } from "./auth/tokens.js";
import { rememberRequests } from "./catchup/requests.js";
import { catchupRoutes } from "./catchup/routes.js";
import { fulfilmentRoutes } from "./fulfilment/routes.js";
import { organizingRoutes } from "./organizing/routes.js";
import { memberRoutes } from "./members/routes.js";
import { groupRoutes } from "./groups/routes.js";
import { createWriteProbe, healthRoutes } from "./health.js";
import { startHousekeeping } from "./housekeeping.js";
import { identifyCallers } from "./http/callers.js";
import { serveAppLinks } from "./http/app-links.js";
import { handleError } from "./http/errors.js";
import { registerOpenApi } from "./http/openapi.js";
import { Refusal, notFound } from "./http/refusal.js";
import { addRoutes } from "./http/routes.js";
import { boundBytesInTransit } from "./http/transit.js";
import { createUploads } from "./http/uploads.js";
import { serveWebBuild } from "./http/web.js";
import { invitationRoutes } from "./invitations/routes.js";
import { startMessages } from "./notices/messages.js";
import { noticeRoutes } from "./notices/routes.js";
import { createNoticeWatcher } from "./notices/watcher.js";
import { paymentRoutes } from "./payments/routes.js";
import { portionRoutes } from "./portions/routes.js";
import { createPresence } from "./presence.js";
import { shopRoutes } from "./shop/routes.js";

export const ROUTES = {
  ...healthRoutes,
  "GET /openapi.json": {
    summary: "This document",
    open: true,
    run: (ctx, { request }) => request.server.swagger(),
  },
  ...authRoutes,
  ...groupRoutes,
  ...invitationRoutes,
  ...organizingRoutes,
  ...memberRoutes,
  ...paymentRoutes,
  ...portionRoutes,
  ...fulfilmentRoutes,
  ...shopRoutes,
  ...noticeRoutes,
  ...catchupRoutes,
};

async function registerPlugins(app, { tokens, rateLimitPerMinute, corsOrigins }) {
  // Data is never a page, so it needs few headers, and they outweigh most replies on a metered link.
  app.addHook("onRequest", (request, reply, done) => {
    reply.header("x-content-type-options", "nosniff");
    done();
  });
  if (corsOrigins.length > 0) {
    await app.register(cors, {
      origin: corsOrigins,
      credentials: true,
      methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"],
      exposedHeaders: ["etag"],
    });
  }
  await identifyCallers(app, { tokens, requestsPerMinute: rateLimitPerMinute });
  // Replies are small, and a compression stream costs more to set up than to run. Level 3 takes
  // two thirds of the usual time, for a group that is 5% larger.
  await app.register(compress, {
    globalDecompression: false,
    encodings: ["gzip"],
    syncThreshold: 65_536,
    zlibOptions: { level: 3, chunkSize: 4000 },
  });
  await app.register(cookie);
  await app.register(multipart);
  await registerOpenApi(app);

  // Clients often label a POST as JSON even when it has no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, text, done) => {
    if (text === "") return done(null, {});
    // A megabyte of tiny values takes many times as long to parse as one of text.
    const most = LIMITS.jsonValues;
    if (text.length > most && text.split(/[[{,]/, most + 1).length > most)
      return done(new Refusal(400, "malformed"));
    parseJson(request, text, done);
  });
}

/** The whole server, not yet listening. `now` is its clock, in epoch milliseconds. */
export async function buildApp({
  db,
  senders,
  rateLimitPerMinute = LIMITS.requestsPerMinute,
  codesPerHour = LIMITS.codesInAllPerHour,
  smsPerDay = 0,
  limits = LIMITS,
  trustProxy = "loopback",
  corsOrigins = [],
  webDir,
  phoneApp = {},
  logger = false,
  now: clock = Date.now,
}) {
  const app = Fastify({
    logger,
    trustProxy,
    bodyLimit: limits.jsonBytes,
    requestTimeout: limits.requestTime,
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(notFound);
  const tokens = await createTokens(db, clock);
  await registerPlugins(app, { tokens, rateLimitPerMinute, corsOrigins });
  boundBytesInTransit(app, limits.bytesInTransit);

  const presence = createPresence({ db, clock, log: app.log });
  const noticeWatcher = createNoticeWatcher(db);
  const services = {
    db,
    clock,
    limits,
    tokens,
    senders,
    codesPerHour,
    smsPerDay,
    noticeWatcher,
    presence,
  };
  const helpers = { probeWrite: createWriteProbe(db), receiveUpload: createUploads(limits) };
  rememberRequests(app, { db, clock });
  addRoutes(app, { ...services, ...helpers }, ROUTES);
  if (webDir) await app.register(serveWebBuild, { webDir, db, clock });
  serveAppLinks(app, phoneApp);

  const stopHousekeeping = await startHousekeeping({ db, clock, presence, log: app.log });
  const stopMessages = startMessages({ db, clock, limits, senders, smsPerDay }, app.log);
  app.addHook("preClose", async () => {
    await noticeWatcher.close();
    await stopHousekeeping();
    await stopMessages();
  });
  return app;
}
