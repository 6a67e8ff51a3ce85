import fastifyStatic from "@fastify/static";
import helmet from "helmet";

const HASHED_NAME = /[.-][\da-f]{32}\./;

/** Serves the app's web build. Its screens live under /app/, clear of the API's paths. */
export async function serveWebBuild(app, { webDir }) {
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
}
