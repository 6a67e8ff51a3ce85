import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { freePorts } from "./ports.js";
import { findOrInstall, findProgram } from "./programs.js";
import { waitFor } from "./wait.js";

const PROGRAMS = ["bearerbox", "smsbox", "fakesmsc"];
const DEBIAN_PLACES = ["/usr/sbin", "/usr/lib/kannel/test"];

function findPrograms() {
  const found = PROGRAMS.map((name) => [name, findProgram([name], DEBIAN_PLACES)]);
  return found.every(([, file]) => file) && Object.fromEntries(found);
}

/** The paths of Kannel's programs, by name. */
export function ensureKannel() {
  return findOrInstall({
    name: "Kannel",
    find: findPrograms,
    packages: ["kannel", "kannel-extras"],
    otherwise: `build Kannel and put ${PROGRAMS.join(", ")} on PATH`,
  });
}

const configuration = ([admin, box, centre, sendsms]) => `group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = unused
smsbox-port = ${box}
smsbox-interface = 127.0.0.1
box-deny-ip = "*.*.*.*"
box-allow-ip = 127.0.0.1

group = smsc
smsc = fake
port = ${centre}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = kircha
password = sample-password
`;

// The fake centre prints "sender receiver text MESSAGE", or "ucs-2" and percent-encoded UTF-16BE.
function readMessage([, from, to, coding, body]) {
  if (coding === "text") return { from, to, coding, text: body };
  const latin1 = body
    .replaceAll("+", " ")
    .replace(/%(\w\w)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  return { from, to, coding, text: Buffer.from(latin1, "latin1").swap16().toString("utf16le") };
}

/** Starts Kannel with its fake SMS centre. `messages()` is what has reached the centre. */
export async function startKannel() {
  const programs = ensureKannel();
  const home = await mkdtemp(path.join(os.tmpdir(), "kircha-kannel-"));
  const ports = await freePorts(4);
  const [, , centre, sendsms] = ports;
  await writeFile(path.join(home, "kannel.conf"), configuration(ports));

  const running = [];
  let output = "";
  async function start(name, args, ready) {
    const child = spawn(programs[name], args, { cwd: home, stdio: ["ignore", "ignore", "pipe"] });
    running.push({ child, exited: once(child, "exit") });
    child.stderr.setEncoding("utf8").on("data", (text) => (output += text));
    await waitFor(name, () => ready.test(output), { timeoutMs: 20_000 });
  }
  async function stop() {
    for (const { child } of running) child.kill("SIGKILL");
    await Promise.all(running.map(({ exited }) => exited));
    await rm(home, { recursive: true, force: true });
  }

  try {
    await start("bearerbox", ["kannel.conf"], /Start-up done/);
    const silently = ["-m", "0", "1 2 text unused"];
    await start("fakesmsc", ["-H", "127.0.0.1", "-r", centre, ...silently], /Fakesmsc client conn/);
    await start("smsbox", ["kannel.conf"], /Connected to bearerbox/);
  } catch (cause) {
    await stop();
    throw new Error(`Kannel did not start:\n${output}`, { cause });
  }

  return {
    url: `http://127.0.0.1:${sendsms}/cgi-bin/sendsms?username=kircha&password=sample-password&from=Kircha`,
    messages: () =>
      [...output.matchAll(/Got message \d+: <(\S+) (\S+) (\S+) (.*)>\n/g)].map(readMessage),
    stop,
  };
}
