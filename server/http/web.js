import fastifyStatic from "@fastify/static";

const HASHED_NAME = /[.-][\da-f]{32}\./;

/** Serves the app's web build. Its screens live under /app/, clear of the API's paths. */
export async function serveWebBuild(app, webDir) {
  await app.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const forGood = "public, max-age=31536000, immutable";
      response.setHeader("cache-control", HASHED_NAME.test(file) ? forGood : "no-cache");
    },
  });
  for (const url of ["/app", "/app/*"])
    app.get(url, (request, reply) => reply.sendFile("index.html"));
}
