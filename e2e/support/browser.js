import { after } from "node:test";
import { chromium } from "playwright-core";
import { ensureChromium } from "../../scripts/lib/chromium.js";

// The browser talks to the server under test and to nothing else.
const FLAGS = [
  "--disable-gpu",
  "--disable-quic",
  "--no-first-run",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
];

let launched;

/** One Chromium for the whole test file. */
export function sharedBrowser() {
  launched ??= Promise.resolve(ensureChromium()).then((executablePath) =>
    chromium.launch({ executablePath, args: FLAGS }),
  );
  return launched;
}

after(async () => (await launched)?.close());
