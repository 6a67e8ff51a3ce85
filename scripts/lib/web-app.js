// What turns Expo's web export into an app that starts quickly and opens offline.
import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { generateSW } from "workbox-build";

const FONTS = "assets/assets/fonts";
const SHARED_SCRIPT = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;

/**
 * Expo gathers whatever two screens share into one script, and puts it before the first screen,
 * which uses none of it. The page only names it, and mobile/utils/loadCode.web.js fetches it.
 */
function deferSharedCode(page) {
  const [script, address] = SHARED_SCRIPT.exec(page);
  const named = `<meta name="shared-code" content="${address}">`;
  return page.replace(script, "").replace("</head>", `${named}</head>`);
}

/** The launch screen borrows the app's font, for a phone that has no Ethiopic letters of its own. */
async function linkFont(page, webDir) {
  const fonts = await readdir(path.join(webDir, FONTS));
  const hashed = fonts.find((name) => /^Ethiopic-Regular\..*\.ttf$/.test(name));
  return page.replace("Ethiopic-Regular.ttf", `/${FONTS}/${hashed}`);
}

export async function finishPage(webDir) {
  const file = path.join(webDir, "index.html");
  await writeFile(file, await linkFont(deferSharedCode(await readFile(file, "utf8")), webDir));
}

/** The worker keeps the build's own files and nothing else: no API reply, and no link's address. */
export const writeServiceWorker = (webDir) =>
  generateSW({
    swDest: path.join(webDir, "sw.js"),
    globDirectory: webDir,
    globPatterns: ["**/*.{html,js,ttf,png,ico}", "manifest.json"],
    globIgnores: ["icon-{512,maskable}.png", "sw.js"],
    // The browser already holds most of these, and need not download them again.
    dontCacheBustURLsMatching: /[.-][\da-f]{32}\./,
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: "index.html",
    navigateFallbackAllowlist: [/^\/(app(\/.*)?)?(\?.*)?$/],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  });
