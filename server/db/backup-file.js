import { randomUUID } from "node:crypto";
import { createReadStream, createWriteStream, existsSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { pipeline as connect } from "node:stream";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import { UsageError } from "../settings.js";

// A backup is gzipped JSON, one entry a line. Gzip's checksum reveals a cut or damaged file.

export const damaged = (file) =>
  new UsageError(`${file} is damaged, cut short, or not a Kircha backup. Nothing was changed.`);

function refuseIfPresent(file) {
  if (existsSync(file)) throw new UsageError(`${file} exists. Add --force to replace it.`);
}

async function* asLines(entries) {
  for await (const entry of entries) yield `${JSON.stringify(entry)}\n`;
}

/** The file appears only when it is whole and on disk, so a failure never spoils an older one. */
export async function writeEntries(file, entries, { force }) {
  if (!force) refuseIfPresent(file);
  const partial = `${file}.${randomUUID()}.partial`;
  try {
    const output = createWriteStream(partial, { flags: "wx", mode: 0o600, flush: true });
    await pipeline(asLines(entries), createGzip(), output);
    if (!force) refuseIfPresent(file);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

export async function* readEntries(file) {
  // A failure of either stream surfaces in the loop below.
  const text = connect(createReadStream(file), createGunzip(), () => {}).setEncoding("utf8");
  let line = "";
  try {
    // Not readline: newer versions also split at U+2028, which JSON leaves in users' text.
    for await (const chunk of text) {
      const [rest, ...starts] = chunk.split("\n");
      line += rest;
      for (const start of starts) {
        yield JSON.parse(line);
        line = start;
      }
    }
  } catch (error) {
    throw error.syscall ? error : damaged(file);
  }
}
