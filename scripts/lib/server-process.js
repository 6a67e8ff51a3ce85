import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { SETTINGS } from "../../server/settings.js";
import { ROOT } from "./files.js";
import { waitFor } from "./wait.js";

const CHECKOUT_CLI = path.join(ROOT, "server/cli.js");

function launch(args, settings, { cli = CHECKOUT_CLI, cwd } = {}) {
  // The caller's own settings could name a real database or SMS gateway.
  const inherited = Object.entries(process.env).filter(([name]) => !(name in SETTINGS));
  const env = { ...Object.fromEntries(inherited), ...settings };
  const child = spawn(process.execPath, [cli, ...args], { env, cwd });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => (output += text));
  }
  const exited = once(child, "close").then(([status]) => ({ status, output }));
  return { child, exited, output: () => output };
}

/** Runs one `kircha` command to its end. Resolves to its exit `status` and its `output`. */
export const runCommand = (args, settings, options) => launch(args, settings, options).exited;

/**
 * Starts `kircha serve` as a process of its own, on a free loopback port. `takeCode(contact)` gives
 * the code last printed for a normalised contact, and `stop(signal)` resolves like `runCommand`.
 */
export async function startServerProcess(settings, options) {
  const { child, exited, output } = launch(["serve"], { PORT: "0", ...settings }, options);
  const codes = new Map();
  const url = await new Promise((resolve, reject) => {
    exited.then(() => reject(new Error(`The server did not start:\n${output()}`)), reject);
    createInterface(child.stdout).on("line", (line) => {
      const [, address] = /running at (\S+)/.exec(line) ?? [];
      const [, contact, code] = /^Sign-in code for (\S+): (\d+)$/.exec(line) ?? [];
      if (address) resolve(address);
      if (contact) codes.set(contact, code);
    });
  });

  return {
    url,
    pid: child.pid,
    output,
    async takeCode(contact) {
      const code = await waitFor("a printed code", () => codes.get(contact), { everyMs: 2 });
      codes.delete(contact);
      return code;
    },
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
  };
}
