// Exports the app: `node scripts/build.js web|android|ios [outDir]`.
import { spawnSync } from "node:child_process";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { finishPage, writeServiceWorker } from "./lib/web-app.js";

const MOBILE = fileURLToPath(new URL("../mobile", import.meta.url));
const DEFAULT_OUTPUT = { web: "dist", android: ".expo/android", ios: ".expo/ios" };
const EXPORTED = ["_expo", "metadata.json"];
const COMPRESSIBLE = /\.(js|css|html|json|ttf|ico)$/;

function exportApp(platform, outDir) {
  const cli = createRequire(path.join(MOBILE, "package.json")).resolve("expo/bin/cli");
  const args = [cli, "export", "--platform", platform, "--output-dir", outDir];
  // As in a release build, this moves Hermes' debugging data out of the bundle.
  if (platform !== "web") args.push("--source-maps");
  // Hermes' compiler has no build for Arm Linux.
  if (process.platform === "linux" && process.arch !== "x64") args.push("--no-bytecode");
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  return spawnSync(process.execPath, args, { cwd: MOBILE, env, stdio: "inherit" }).status ?? 1;
}

/** Writes the .br and .gz siblings that the server sends in place of a file. */
async function compress(file) {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(content, { level: 9 }));
}

const [platform, output] = process.argv.slice(2);
if (!Object.hasOwn(DEFAULT_OUTPUT, platform)) {
  console.error("Usage: node scripts/build.js web|android|ios [outDir]");
  process.exit(2);
}

const outDir = output ? path.resolve(output) : path.join(MOBILE, DEFAULT_OUTPUT[platform]);
// Expo empties the folder first, so it must hold nothing but an earlier export.
const present = await readdir(outDir).catch(() => []);
if (present.length > 0 && !present.some((name) => EXPORTED.includes(name))) {
  console.error(`${outDir} holds other files. Name an empty or new folder.`);
  process.exit(2);
}

process.exitCode = exportApp(platform, outDir);
if (platform === "web" && process.exitCode === 0) {
  await finishPage(outDir);
  await writeServiceWorker(outDir);
  const files = (await readdir(outDir, { recursive: true })).filter((f) => COMPRESSIBLE.test(f));
  await Promise.all(files.map((file) => compress(path.join(outDir, file))));
}
