import { randomUUID } from "node:crypto";
import { open, unlink } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { refuse, refuseField } from "./refusal.js";

/** A file with no name, so that it is gone once closed, even if the process is killed. */
async function openSpool() {
  const name = path.join(os.tmpdir(), `kircha-upload-${randomUUID()}`);
  const spool = await open(name, "wx+", 0o600);
  await unlink(name);
  return spool;
}

async function saveField(request, field, maxBytes, spool) {
  const limits = { fileSize: maxBytes, files: 1, fields: 5, fieldSize: 1024 };
  let part;
  try {
    part = await request.file({ limits });
    if (part?.fieldname === field) await spool.writeFile(part.file);
  } catch (error) {
    // The multipart parser's own errors carry no status.
    if (error.statusCode === 413 || error.syscall === "write") throw error;
    refuse(400, "malformed");
  }
  if (part?.fieldname !== field) refuseField(field, "required");
  if (part.file.truncated) refuse(413, "too_large");
}

async function readWhole(spool) {
  const bytes = Buffer.allocUnsafe((await spool.stat()).size);
  await spool.read(bytes, { position: 0 });
  return bytes;
}

/**
 * Gives `receive(request, field, use)`, which resolves to `use(bytes)` of an uploaded file. Uploads
 * wait on disk and are used one at a time, so that only one is ever in memory.
 */
export function createUploads(limits) {
  const inFlight = new Set();
  let lastTurn = Promise.resolve();

  function inTurn(work) {
    const turn = lastTurn.then(work);
    lastTurn = turn.then(
      () => {},
      () => {},
    );
    return turn;
  }

  return async function receive(request, field, use) {
    const own = [...inFlight].filter(({ userId }) => userId === request.userId);
    if (own.length >= limits.uploadsAtOncePerUser) refuse(429, "too_many_uploads");
    if (inFlight.size >= limits.uploadsAtOnce) refuse(503, "busy");
    inFlight.add(request);
    let spool;
    try {
      spool = await openSpool();
      // The parser would wait for ever on a request that has already gone.
      if (request.socket.destroyed) refuse(400, "malformed");
      await saveField(request, field, limits.receiptBytes, spool);
      return await inTurn(async () => use(await readWhole(spool)));
    } finally {
      inFlight.delete(request);
      await spool?.close();
    }
  };
}
