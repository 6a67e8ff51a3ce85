import { chromium } from "playwright-core";
import { findOrInstall, findProgram } from "./programs.js";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "Google Chrome"];
const MACOS_PLACES = ["/Applications/Google Chrome.app/Contents/MacOS"];

// The address bar's two pop-ups cost each new window a second of processor time. Naming them
// replaces Playwright's own list, so what tests need of that list is here too.
const DISABLED_FEATURES = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "Translate",
];

// The browser talks to the server under test and to nothing else.
const FLAGS = [
  "--disable-gpu",
  "--disable-quic",
  "--no-first-run",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  `--disable-features=${DISABLED_FEATURES.join()}`,
];

/** The path of the browser that the end-to-end tests drive. */
export function ensureChromium() {
  const chosen = process.env.CHROMIUM_PATH;
  if (chosen && !findProgram([chosen])) throw new Error(`CHROMIUM_PATH is no program: ${chosen}`);
  return findOrInstall({
    name: "Chromium",
    find: () => findProgram(chosen ? [chosen] : NAMES, MACOS_PLACES),
    packages: ["chromium"],
    otherwise: "install Chromium or Chrome and set CHROMIUM_PATH",
  });
}

const launchOptions = () => ({ executablePath: ensureChromium(), args: FLAGS });

export const launchChromium = () => chromium.launch(launchOptions());

/** A browser that keeps what it stores in `folder`, for the next one that is launched on it. */
export const launchProfile = (folder, options) =>
  chromium.launchPersistentContext(folder, { ...launchOptions(), ...options });
