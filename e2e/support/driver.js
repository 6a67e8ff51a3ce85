import assert from "node:assert/strict";
import path from "node:path";
import axe from "axe-core";
import { eventually } from "./eventually.js";
import { wasToasted } from "./toasts.js";

const CONTROLS = ["button", "tab", "radio", "checkbox", "switch", "link"];
const VISIBLE = { visible: true };

/** A user's hands and eyes on one page. Names are exact strings or patterns; text is a substring. */
export function createDriver(page, server) {
  const context = page.context();
  let offline = false;

  // An open sheet covers the page, so only what is in the topmost one can be used.
  const scope = () =>
    page.locator('#root:not(body:has([role="dialog"]) *), [role="dialog"]').last();
  const role = (kind, name, options) =>
    scope()
      .getByRole(kind, { name, exact: true, ...options })
      .filter(VISIBLE);
  const control = (name, options) =>
    CONTROLS.map((kind) => role(kind, name, options)).reduce((all, one) => all.or(one));
  const field = (label) => role("textbox", label);
  // A hidden tab or a dismissed toast stays in the page, marked aria-hidden. The launch
  // screen is not yet the app.
  const inUse = page.locator(':not([aria-hidden="true"] *, #launch *)');
  const text = (content) => page.getByText(content).and(inUse).filter(VISIBLE);

  const refuseApi = (route) =>
    ["xhr", "fetch"].includes(route.request().resourceType()) && !route.request().serviceWorker()
      ? route.abort("internetdisconnected")
      : route.fallback();

  const isInstalled = () => Boolean(navigator.serviceWorker.controller);

  /** Does what the app would have done while online, with the API kept out of its reach. */
  async function installLate() {
    await context.route("**/*", refuseApi);
    await context.setOffline(false);
    await page.evaluate(() =>
      ServiceWorkerContainer.prototype.register.call(navigator.serviceWorker, "/sw.js"),
    );
    await page.waitForFunction(isInstalled);
    await context.setOffline(true);
    await context.unroute("**/*", refuseApi);
  }

  async function load(navigate) {
    await context.clock.setSystemTime(server.clock.now());
    if (offline && !(await page.evaluate(isInstalled))) await installLate();
    await navigate();
  }

  return {
    page,
    role,
    control,
    field,
    text,
    testId: (id) => scope().getByTestId(id).filter(VISIBLE),

    tap: (name) => control(name).first().click(),
    fill: (label, value) => field(label).fill(value),
    async see(content) {
      try {
        await text(content).first().waitFor();
      } catch (error) {
        if (!(await wasToasted(page, content))) throw error;
      }
    },
    gone: (content) => text(content).first().waitFor({ state: "detached" }),
    holds: (label, value) =>
      eventually(async () => assert.equal(await field(label).inputValue(), value)),
    /** Waits until all the text of `part`, as it is laid out, fits a pattern. */
    reads: (part, pattern) => eventually(async () => assert.match(await part.innerText(), pattern)),
    /** Waits until the open screen shows its data. */
    loaded: () => page.getByTestId("page-content").and(inUse).filter(VISIBLE).waitFor(),
    disabled: (name) => control(name, { disabled: true }).first().waitFor(),
    enabled: (name) => control(name, { disabled: false }).first().waitFor(),

    goto: (address) => load(() => page.goto(address)),
    restart: () => load(() => page.reload()),
    back: () =>
      control(/^(Back|ተመለስ)$/)
        .first()
        .click(),

    /** Waits until the app has saved itself for use offline. */
    installed: () => page.waitForFunction(isInstalled),

    /** Nothing reaches the network, the page and its code included. */
    async goOffline() {
      offline = true;
      await context.setOffline(true);
    },
    async goOnline() {
      offline = false;
      await context.setOffline(false);
    },

    /** The server gets the next such request and acts on it, but its reply never arrives. */
    async loseNextReply(method, pathname) {
      const matches = (url) => url.pathname === pathname;
      let lost = false;
      await page.route(matches, async (route) => {
        if (lost || route.request().method() !== method) return route.fallback();
        lost = true;
        await route.fetch();
        await route.abort("connectionreset");
      });
    },

    async setClipboard(content) {
      await page.bringToFront();
      await page.evaluate((value) => navigator.clipboard.writeText(value), content);
    },
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),

    /** Saves a screenshot when E2E_SHOTS names a folder. */
    async shot(name) {
      if (!process.env.E2E_SHOTS) return;
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(400);
      await page.screenshot({ path: path.join(process.env.E2E_SHOTS, `${name}.png`) });
    },

    /** Fails on any serious or critical finding of axe-core. */
    async checkAccess() {
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(async () => {
        // Text that is still fading in would be judged by its passing colour.
        const ending = document.getAnimations().filter((a) => a.effect.getTiming().iterations < 2);
        await Promise.allSettled(ending.map((animation) => animation.finished));
        return window.axe.run({ resultTypes: ["violations"] });
      });
      const serious = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
      assert.deepEqual(serious, []);
    },
  };
}
