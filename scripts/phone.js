// The server and Expo's dev server, for a phone on the same network. Arguments go to `expo start`.
import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import os from "node:os";
import path from "node:path";
import { serve, withDatabase } from "../server/serve.js";
import { UsageError } from "../server/settings.js";
import { ROOT } from "./lib/files.js";

const MOBILE = path.join(ROOT, "mobile");
const VIRTUAL_NETWORK = /^(docker|br-|veth|virbr|vmnet|vEthernet|utun|tun)/;

/** The address at which a phone reaches this computer. */
function reachableAddress() {
  const chosen = process.env.HOST?.trim();
  if (chosen && !["0.0.0.0", "::"].includes(chosen)) return chosen;
  const found = Object.entries(os.networkInterfaces())
    .filter(([name]) => !VIRTUAL_NETWORK.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!found) throw new UsageError("Join the phone's network, or set HOST to your address on it.");
  return found.address;
}

function startExpo(address) {
  const { hostname } = new URL(address);
  const cli = createRequire(path.join(MOBILE, "package.json")).resolve("expo/bin/cli");
  const network = hostname.startsWith("127.") ? "--localhost" : "--lan";
  const expo = spawn(process.execPath, [cli, "start", "--go", network, ...process.argv.slice(2)], {
    cwd: MOBILE,
    stdio: "inherit",
    env: {
      // Not offline: Expo Go on an iPhone opens only a project whose `expo login` it can check.
      EXPO_NO_TELEMETRY: "1",
      ...process.env,
      EXPO_PUBLIC_API_URL: address,
      REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
    },
  });
  // Expo reads the keyboard, so Ctrl-C reaches it alone. The server follows it out.
  expo.on("exit", (status) => {
    process.exitCode = status ?? 0;
    process.kill(process.pid, "SIGTERM");
  });
  return expo;
}

let expo;
try {
  process.env.HOST = reachableAddress();
  await withDatabase((db, settings) =>
    serve(db, settings, { onListening: (address) => (expo = startExpo(address)) }),
  );
} catch (error) {
  console.error(error instanceof UsageError ? error.message : error);
  process.exitCode = 1;
} finally {
  expo?.kill();
}
