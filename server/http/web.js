import { readFile } from "node:fs/promises";
import path from "node:path";
import fastifyStatic from "@fastify/static";
import helmet from "helmet";
import { withInvitation } from "../invitations/page.js";

const HASHED_NAME = /[.-][\da-f]{32}\./;

/** Serves the app's web build. Its screens live under /app/, clear of the API's paths. */
export async function serveWebBuild(app, { webDir, db, clock }) {
  const setSafetyHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        // Picked and downloaded receipts are blobs, and a server on a home network has no TLS.
        "img-src": ["'self'", "blob:", "data:"],
        "connect-src": ["'self'", "blob:", "data:"],
        "upgrade-insecure-requests": null,
      },
    },
  });
  app.addHook("onRequest", (request, reply, done) =>
    setSafetyHeaders(request.raw, reply.raw, done),
  );
  await app.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      const forGood = "public, max-age=31536000, immutable";
      reply.header("cache-control", HASHED_NAME.test(file) ? forGood : "no-cache");
    },
  });
  for (const url of ["/app", "/app/*"])
    app.get(url, (request, reply) => reply.sendFile("index.html"));

  // Whoever knows one of these addresses can use it, so no cache or search engine may keep them.
  const sendUnlisted = (reply, page) =>
    reply
      .headers({ "cache-control": "no-store", "x-robots-tag": "noindex" })
      .type("text/html; charset=utf-8")
      .send(page);
  const readPage = () => readFile(path.join(webDir, "index.html"), "utf8");

  app.get("/app/share/*", async (request, reply) => sendUnlisted(reply, await readPage()));
  app.get("/app/group/:id", async (request, reply) => {
    const page = await readPage();
    // The app can open without the database, and then explains what is wrong.
    const filled = await withInvitation({ db, now: clock() }, request, page).catch((error) => {
      request.log.error({ err: error }, "invitation not read");
      return page;
    });
    return sendUnlisted(reply, filled);
  });
}
