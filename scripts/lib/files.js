import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

const GENERATED = new Set(["node_modules", "dist", ".expo", ".cache"]);

/** The source files under a folder of the checkout, as paths from its root. */
export function sourceFiles(folder) {
  return readdirSync(path.join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !GENERATED.has(name))
    .flatMap((entry) => {
      const file = `${folder}/${entry.name}`;
      return entry.isDirectory() ? sourceFiles(file) : [file];
    });
}

let scratch;
process.on("exit", () => scratch && rmSync(scratch, { recursive: true, force: true }));

/** A new temporary folder, removed when the process ends. */
export function scratchFolder() {
  scratch ??= mkdtempSync(path.join(os.tmpdir(), "kircha-"));
  return mkdtempSync(path.join(scratch, "folder-"));
}
