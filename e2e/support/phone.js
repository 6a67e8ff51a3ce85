import { WAIT_MS } from "./eventually.js";

const saved = (name, record) => ({ name, value: JSON.stringify({ version: 1, ...record }) });

/** What a browser holds once `client` has signed in and answered the question about notices. */
function storageFor(origin, client, { language, notices }) {
  const cookies = [];
  const localStorage = [saved("kircha:settings", { state: { language } })];
  if (client) {
    const { user, refreshToken } = client;
    cookies.push({
      name: "kircha_session",
      value: refreshToken,
      domain: new URL(origin).hostname,
      path: "/auth",
      expires: -1,
      httpOnly: true,
      secure: false,
      sameSite: "Strict",
    });
    localStorage.push(saved("kircha:session", { state: { user } }));
    if (notices !== null)
      localStorage.push(saved(`kircha:choice:${user.id}:notices`, { savedAt: 0, value: notices }));
  }
  return { cookies, origins: [{ origin, localStorage }] };
}

// Saving the whole app takes a second, which only a test that restarts it offline needs to spend.
function holdInstallation() {
  if (navigator.serviceWorker) navigator.serviceWorker.register = () => new Promise(() => {});
}

/** A browser context the size of a small phone. With `installs`, the app saves itself as it would. */
export async function createPhone(browser, server, client, options = {}) {
  const { language = "en", notices = true, width = 360, height = 740 } = options;
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: { width, height },
    deviceScaleFactor: process.env.E2E_SHOTS ? 2 : 1,
    timezoneId: options.timezoneId ?? "Africa/Addis_Ababa",
    reducedMotion: options.motion ? "no-preference" : "reduce",
    permissions: ["clipboard-read", "clipboard-write"],
    storageState: storageFor(server.url, client, { language, notices }),
  });
  context.setDefaultTimeout(WAIT_MS);
  if (!options.installs) await context.addInitScript(holdInstallation);
  return context;
}
