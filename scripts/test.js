// Runs every suite, or those named: npm test -- rules sqlite
import { spawn } from "node:child_process";
import { once } from "node:events";
import { statSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { ensureChromium } from "./lib/chromium.js";
import { ROOT, sourceFiles } from "./lib/files.js";
import { ensureKannel } from "./lib/kannel.js";
import { ensurePostgres, startPostgres } from "./lib/postgres.js";

// Suites take turns, and each spreads its files over the cores.
const CORES = os.availableParallelism();

// These start servers and databases of their own, so one run covers both databases.
const OPERATIONS = /\/(backup|cli|processes|senders|serve|settings)\.test\.js$/;

const isTest = (file) => file.endsWith(".test.js");
const testsIn = (folder) => sourceFiles(folder).filter(isTest);
const apiTests = () => testsIn("server").filter((file) => !OPERATIONS.test(file));

let interrupted = false;
let current;

async function run(program, args, env = {}) {
  current = spawn(program, args, { cwd: ROOT, stdio: "inherit", env: { ...process.env, ...env } });
  const [status] = await once(current, "exit");
  return status === 0;
}

function nodeTests(files, env) {
  if (files.length === 0) throw new Error("This suite has no test files.");
  const options = ["--test", "--test-reporter=spec", `--test-concurrency=${CORES}`];
  return run(process.execPath, [...options, ...files], env);
}

async function onPostgres(files) {
  if (process.env.TEST_DATABASE_URL) return nodeTests(files);
  const cluster = await startPostgres();
  return nodeTests(files, { TEST_DATABASE_URL: cluster.url }).finally(cluster.stop);
}

function isStale(webDir) {
  const changedAt = (file) =>
    statSync(path.resolve(ROOT, file), { throwIfNoEntry: false })?.mtimeMs;
  const builtAt = changedAt(path.join(webDir, "index.html")) ?? 0;
  const inputs = [...sourceFiles("mobile"), ...sourceFiles("rules"), "scripts/build.js"];
  return [...inputs, "package-lock.json"].some(
    (file) => !isTest(file) && changedAt(file) > builtAt,
  );
}

async function inChromium(files) {
  const webDir = path.resolve(ROOT, process.env.E2E_WEB_DIR ?? "mobile/dist");
  const built =
    !isStale(webDir) || (await run(process.execPath, ["scripts/build.js", "web", webDir]));
  return built && nodeTests(files, { CHROMIUM_PATH: ensureChromium(), E2E_WEB_DIR: webDir });
}

const SUITES = {
  rules: { start: () => nodeTests(testsIn("rules")) },
  sqlite: { start: () => nodeTests(apiTests(), { TEST_DATABASE_URL: undefined }) },
  postgres: {
    needs: process.env.TEST_DATABASE_URL ? [] : [ensurePostgres],
    start: () => onPostgres(apiTests()),
  },
  operations: {
    needs: [ensurePostgres, ensureKannel],
    start: () =>
      nodeTests([
        ...testsIn("server").filter((file) => OPERATIONS.test(file)),
        ...["scripts", "bench"].flatMap(testsIn),
      ]),
  },
  mobile: { start: () => run("npm", ["test", "-w", "mobile", "--", `--maxWorkers=${CORES}`]) },
  e2e: { needs: [ensureChromium], start: () => inChromium(testsIn("e2e")) },
};

async function runSuite(name) {
  console.log(`\n=== ${name} ===`);
  const startedAt = Date.now();
  let passed = false;
  try {
    for (const ensure of SUITES[name].needs ?? []) ensure();
    passed = await SUITES[name].start();
  } catch (error) {
    console.error(error.message);
  }
  return { name, passed, seconds: Math.round((Date.now() - startedAt) / 1000) };
}

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknown = names.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) {
  console.error(`There is no suite "${unknown}". Choose from: ${Object.keys(SUITES).join(", ")}.`);
  process.exit(1);
}

// Staying alive until the suite has ended lets its PostgreSQL cluster be removed.
for (const signal of ["SIGINT", "SIGTERM"]) {
  process.on(signal, () => {
    interrupted = true;
    current?.kill(signal);
  });
}

const results = [];
for (const name of names) if (!interrupted) results.push(await runSuite(name));

console.log();
for (const { name, passed, seconds } of results) {
  console.log(`${passed ? "passed" : "FAILED"}  ${name.padEnd(12)}${seconds} s`);
}
process.exitCode = !interrupted && results.every(({ passed }) => passed) ? 0 : 1;
