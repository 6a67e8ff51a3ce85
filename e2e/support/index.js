import assert from "node:assert/strict";
import { after, test } from "node:test";
import { launchChromium } from "../../scripts/lib/chromium.js";
import { createDriver } from "./driver.js";
import { createPhone } from "./phone.js";
import { serveApp } from "./serve.js";
import { recordToasts } from "./toasts.js";

// One Chromium for the whole test file.
let launching;
after(async () => (await launching)?.close());

// The browser logs every refused or failed request, and tests cause those on purpose.
const isPageError = (message) =>
  message.type() === "error" && !message.text().startsWith("Failed to load resource");

/**
 * A test of the built app against a fresh, real server. `body` gets `server` (see server/testing)
 * and `open(client or null, {path, language, timezoneId, width, height, notices, unread, installs})`, which gives a
 * driver on that user's own phone. Any error in a page fails the test.
 */
export function e2e(name, body, serverOptions) {
  test(name, { timeout: 240_000 }, async (t) => {
    const server = await serveApp(serverOptions);
    const drivers = [];
    const pageErrors = [];

    async function open(client, options = {}) {
      // Setting a scene leaves notices, whose toast would cover the first screen.
      if (!options.unread) await client?.post("/notices/read");
      const browser = await (launching ??= launchChromium());
      const phone = await createPhone(browser, server, client, options);
      await phone.clock.setSystemTime(server.clock.now());
      await phone.addInitScript(recordToasts);
      const page = await phone.newPage();
      page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
      page.on("console", (message) => isPageError(message) && pageErrors.push(message.text()));
      const driver = createDriver(page, server);
      drivers.push(driver);
      await page.goto(options.path ?? "/");
      return driver;
    }

    try {
      await body({ server, open, t });
      assert.deepEqual(pageErrors, []);
    } catch (error) {
      for (const pageError of pageErrors) t.diagnostic(`Page error: ${pageError}`);
      const label = name.replace(/\W+/g, "-").slice(0, 60);
      await Promise.allSettled(drivers.map((driver, n) => driver.shot(`failed-${label}-${n}`)));
      throw error;
    } finally {
      await Promise.all(drivers.map(({ page }) => page.context().close()));
      await server.close();
    }
  });
}
