import assert from "node:assert/strict";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { test } from "node:test";
import { buildApp } from "../app.js";
import { openDatabase } from "../db/connect.js";

test("pages carry a content security policy, and no reply may be sniffed", async (t) => {
  const webDir = mkdtempSync(path.join(os.tmpdir(), "kircha-"));
  writeFileSync(path.join(webDir, "index.html"), "<p>Sample</p>");
  const db = await openDatabase();
  const app = await buildApp({ db, webDir });
  t.after(async () => {
    await app.close();
    await db.destroy();
    rmSync(webDir, { recursive: true });
  });

  const pages = ["/", "/index.html", "/app/groups"];
  for (const url of pages) {
    const { statusCode, headers } = await app.inject(url);
    assert.equal(statusCode, 200);
    assert.match(headers["content-security-policy"], /script-src 'self'/);
  }
  for (const url of [...pages, "/health", "/groups", "/nowhere"])
    assert.equal((await app.inject(url)).headers["x-content-type-options"], "nosniff", url);
  assert.equal((await app.inject("/nowhere")).json().code, "not_found");
});
