// What turns Expo's web export into an app that starts quickly and opens offline.
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { generateSW } from "workbox-build";

const SHARED_SCRIPT = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;

/**
 * Expo gathers whatever two screens share into one script, and puts it before the first screen,
 * which uses none of it. The page only names it, and mobile/utils/loadCode.web.js fetches it.
 */
export async function deferSharedCode(webDir) {
  const file = path.join(webDir, "index.html");
  const page = await readFile(file, "utf8");
  const [script, address] = SHARED_SCRIPT.exec(page);
  const named = `<meta name="shared-code" content="${address}">`;
  await writeFile(file, page.replace(script, "").replace("</head>", `${named}</head>`));
}

/** The worker keeps the build's own files and nothing else: no API reply, and no link's address. */
export const writeServiceWorker = (webDir) =>
  generateSW({
    swDest: path.join(webDir, "sw.js"),
    globDirectory: webDir,
    globPatterns: ["**/*.{html,js,ttf,png,ico}", "manifest.json"],
    globIgnores: ["icon-*.png", "sw.js"],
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
