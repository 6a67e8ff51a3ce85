import { execFile, execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { existsSync, readdirSync, realpathSync } from "node:fs";
import { appendFile, chown, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { freePorts } from "./ports.js";
import { findOrInstall, findProgram, isRoot } from "./programs.js";

const DEBIAN_HOME = "/usr/lib/postgresql";

function findBinaries() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  const newestFirst = versions.sort((a, b) => b - a).map((v) => path.join(DEBIAN_HOME, v, "bin"));
  const initdb = findProgram(["initdb"], newestFirst);
  return initdb && path.dirname(realpathSync(initdb));
}

/** The directory that holds PostgreSQL's server programs. */
export function ensurePostgres() {
  return findOrInstall({
    name: "PostgreSQL",
    find: findBinaries,
    packages: ["postgresql"],
    otherwise: "install PostgreSQL and put its initdb on PATH",
  });
}

// PostgreSQL refuses to run as root.
function unprivilegedUser() {
  const id = (flag) => Number(execFileSync("id", [flag, "nobody"], { encoding: "utf8" }));
  return { uid: id("-u"), gid: id("-g") };
}

/**
 * Starts a throwaway cluster on loopback. Anything that is measured or crashed wants `durable`;
 * tests are quicker without it. `halt("immediate")` ends it as a crash would, `resume()` starts it
 * again on the same port, and `stop()` deletes it.
 */
export async function startPostgres({ durable = false } = {}) {
  const binaries = ensurePostgres();
  const home = await mkdtemp(path.join(os.tmpdir(), "kircha-postgres-"));
  const [data, log, passwordFile] = ["data", "log", "password"].map((n) => path.join(home, n));
  const user = isRoot ? unprivilegedUser() : {};
  if (isRoot) await chown(home, user.uid, user.gid);
  const env = { ...process.env, LC_ALL: "C" };
  const run = (program, ...args) =>
    promisify(execFile)(path.join(binaries, program), args, { cwd: home, env, ...user });

  const password = randomBytes(12).toString("hex");
  await writeFile(passwordFile, password);
  const access = ["--username=kircha", "--auth=scram-sha-256", `--pwfile=${passwordFile}`];
  await run("initdb", `--pgdata=${data}`, "--encoding=UTF8", "--no-sync", ...access);
  const [port] = await freePorts(1);
  await appendFile(
    path.join(data, "postgresql.conf"),
    `listen_addresses = '127.0.0.1'
     port = ${port}
     unix_socket_directories = ''
     max_connections = 300
     fsync = ${durable}
    `,
  );

  let running = false;
  async function resume() {
    await run("pg_ctl", "start", "--wait", `--pgdata=${data}`, `--log=${log}`).catch(async (e) => {
      throw new Error(`PostgreSQL did not start:\n${await readFile(log, "utf8")}`, { cause: e });
    });
    running = true;
  }
  async function halt(mode = "fast") {
    if (running) await run("pg_ctl", "stop", "--wait", `--pgdata=${data}`, `--mode=${mode}`);
    running = false;
  }

  await resume();
  const url = `postgres://kircha:${password}@127.0.0.1:${port}/postgres`;
  return {
    url,
    halt,
    resume,
    async createDatabase() {
      const { createPostgresDatabase } = await import("../../server/testing/server.js");
      return (await createPostgresDatabase(url)).url;
    },
    restart: (mode) => halt(mode).then(resume),
    stop: () => halt("immediate").then(() => rm(home, { recursive: true, force: true })),
  };
}
