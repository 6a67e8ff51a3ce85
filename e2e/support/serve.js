import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";
import { ROOT } from "../../scripts/lib/files.js";
import { startTestServer } from "../../server/testing/server.js";

export const WEB_DIR = path.resolve(ROOT, process.env.E2E_WEB_DIR ?? "mobile/dist");

/** A test server that also serves the web build, listening on loopback at its `url`. */
export async function serveApp(options) {
  assert.ok(existsSync(WEB_DIR), `No web build in ${WEB_DIR}. Run: npm run build`);
  const server = await startTestServer({ webDir: WEB_DIR, ...options });
  return Object.assign(server, { url: await server.app.listen({ host: "127.0.0.1", port: 0 }) });
}
