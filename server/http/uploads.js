import { randomUUID } from "node:crypto";
import { open, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { refuse, refuseField } from "./refusal.js";
import { createTurns } from "./turns.js";

async function saveField(request, field, maxBytes, handle) {
  // The parser would wait for ever on a request that has already gone.
  if (request.socket.destroyed) refuse(400, "malformed");
  const limits = { fileSize: maxBytes, files: 1, fields: 5, fieldSize: 1024 };
  let part;
  try {
    part = await request.file({ limits });
    if (part?.fieldname === field) await handle.writeFile(part.file);
  } catch (error) {
    // The multipart parser's own errors carry no status.
    if (error.statusCode === 413 || error.syscall === "write") throw error;
    refuse(400, "malformed");
  }
  if (part?.fieldname !== field) refuseField(field, "required");
  if (part.file.truncated) refuse(413, "too_large");
}

/**
 * Gives `receive(request, field, use)`, which resolves to `use(file)` of an upload. It waits in a
 * temporary file, so that a slow sender holds no memory. A user's uploads are used one at a time.
 */
export function createUploads(limits) {
  const inFlight = new Set();
  const inTurn = createTurns();

  return async function receive(request, field, use) {
    const own = [...inFlight].filter(({ userId }) => userId === request.userId);
    if (own.length >= limits.uploadsAtOncePerUser) refuse(429, "too_many_uploads");
    if (inFlight.size >= limits.uploadsAtOnce) refuse(503, "busy");
    inFlight.add(request);
    const file = path.join(os.tmpdir(), `kircha-upload-${randomUUID()}`);
    try {
      const handle = await open(file, "wx", 0o600);
      await saveField(request, field, limits.receiptBytes, handle).finally(() => handle.close());
      return await inTurn(request.userId, () => use(file));
    } finally {
      inFlight.delete(request);
      await rm(file, { force: true });
    }
  };
}
