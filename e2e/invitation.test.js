import assert from "node:assert/strict";
import { cpSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { launchProfile } from "../scripts/lib/chromium.js";
import { scratchFolder } from "../scripts/lib/files.js";
import { writeServiceWorker } from "../scripts/lib/web-app.js";
import { createDriver } from "./support/driver.js";
import { e2e } from "./support/index.js";
import { serveApp, WEB_DIR } from "./support/serve.js";

const AMHARIC_PHONE = { locale: "am-ET", viewport: { width: 360, height: 740 } };

const SHOW_CODE = /^የርክክብ ኮዴን አሳይ/;

const cachedPaths = (app) =>
  app.page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

const setHidden = (app, hidden) =>
  app.page.evaluate((value) => {
    Object.defineProperty(document, "hidden", { value, configurable: true });
    const state = value ? "hidden" : "visible";
    Object.defineProperty(document, "visibilityState", { value: state, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, hidden);

test(
  "an Amharic phone opens an invitation, joins, and later shows its code with no network",
  { timeout: 240_000 },
  async (t) => {
    const server = await serveApp();
    const profile = scratchFolder();
    let browser;
    let serving = true;
    t.after(() => Promise.all([browser?.close(), serving && server.close()]));

    async function launch(options) {
      await browser?.close();
      browser = await launchProfile(profile, { ...AMHARIC_PHONE, baseURL: server.url, ...options });
      await browser.clock.setSystemTime(server.clock.now());
      return createDriver(browser.pages()[0], server);
    }

    const organizer = await server.signIn("Sample Dawit");
    const group = await server.createGroup(organizer, { title: "የገና ቅርጫ (ናሙና)", shareCount: 2 });
    const own = await server.join(organizer, group);

    // The group can be read while the script is still on its way.
    let app = await launch();
    const script = new Promise((held) => app.page.route("**/index-*.js", held, { times: 1 }));
    await app.page.goto(`/app/group/${group.id}`, { waitUntil: "commit" });
    await app.page.getByRole("heading", { name: group.title }).waitFor();
    await app.page.getByText("15,000.00 ብር").waitFor();
    await (await script).continue();

    await app.fill("ስልክ ቁጥር", "0911 76 54 32");
    await app.see(group.title);
    await app.shot("invitation-am");
    await app.checkAccess();
    await app.tap("ኮድ ላክ");
    await app.field("ባለ 6 አሃዝ ኮድ").waitFor();
    await app.fill("ባለ 6 አሃዝ ኮድ", server.codes.get("+251911765432"));
    await app.fill("ስምዎ", "ናሙና ሰላም");
    await app.tap(/^ከተማ/);
    await app.tap(/^አዳማ/);
    await app.tap("ቀጥል");
    await app.tap(/^ተቀላቀል/);
    await app.tap("እቀበላለሁ");
    await app.tap("ተቀላቀል");
    await app.page.waitForURL(/\/app\/pay/);

    // The rest happens while she is on the group's screen. She never opens her code online.
    await app.back();
    const her = await server.signIn("ናሙና ሰላም", { contact: "+251911765432" });
    const { membership } = await her.get(`/groups/${group.id}`);
    await server.confirm(organizer, await server.pay(organizer, own));
    await server.confirm(organizer, await server.pay(her, membership));
    const slot = await server.addSlot(organizer, group);
    await her.post("/fulfilments", {
      membershipId: membership.id,
      kind: "pickup",
      slotId: slot.id,
    });
    for (const step of [
      { to: "purchased", actualPriceCents: 3_000_000, liveWeightKg: 300 },
      { to: "butchered", meatKg: 100 },
      { to: "ready" },
    ])
      await organizer.post(`/groups/${group.id}/advance`, step);
    const { confirmationCode } = await her.get(`/memberships/${membership.id}/fulfilment`);
    await app.control(SHOW_CODE).waitFor();
    await app.page.waitForFunction(
      (code) => Object.values(localStorage).some((saved) => saved.includes(`"${code}"`)),
      confirmationCode,
    );
    await app.installed();
    const devtools = await browser.newCDPSession(app.page);
    assert.deepEqual(
      (await devtools.send("Page.getInstallabilityErrors")).installabilityErrors,
      [],
    );
    const isOwnFile = (name) =>
      /^\/(_expo\/|assets\/|index.html|favicon|icon-|manifest)/.test(name);
    assert.deepEqual(
      (await cachedPaths(app)).filter((name) => !isOwnFile(name)),
      [],
    );

    await browser.close();
    serving = false;
    await server.close();

    app = await launch({ offline: true });
    await app.page.goto("/app?from=home-screen");
    await app.see("ከመስመር ውጭ");
    await app.page.goto(`/app/group/${group.id}`);
    await app.tap(SHOW_CODE);
    await app.page.getByLabel(`የርክክብ ኮድ ${[...confirmationCode].join(" ")}`).waitFor();
    await app.shot("code-offline-am");
  },
);

e2e("a share's link survives sign-in, and is stored nowhere", async ({ server, open }) => {
  const { members, memberships } = await server.groupAt("funded");
  const { token } = await members[1].post(`/memberships/${memberships[1].id}/offer`);
  const { contact } = await server.signIn("Sample Hana");
  const app = await open(null, {
    path: `/app/share/${memberships[1].id}/${token}`,
    installs: true,
  });
  await app.see("A share is being passed to you");
  await app.shot("share-sign-in");
  await app.fill("Phone number", contact);
  await app.tap("Send code");
  await app.see("We sent a 6-digit code");
  await app.restart();
  await app.fill("6-digit code", server.codes.get(contact));
  await app.tap("I accept");
  await app.installed();
  await app.restart();
  await app.see("Sample Genna ox");
  await setHidden(app, true);
  const stored = await app.page.evaluate(() => JSON.stringify(localStorage));
  assert.ok(![stored, ...(await cachedPaths(app))].some((text) => text.includes(token)));
});

const webDir = path.join(scratchFolder(), "web");
cpSync(WEB_DIR, webDir, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });

e2e(
  "the installed app returns to its screen, and updates itself without losing a draft",
  async ({ server, open }) => {
    const app = await open(await server.signIn(), { path: "/app/profile/edit", installs: true });
    await app.fill("Your name", "Sample Half-typed");
    await app.installed();
    await setHidden(app, true);
    await app.goto("/app?from=home-screen");
    await app.holds("Your name", "Sample Half-typed");

    const page = path.join(webDir, "index.html");
    writeFileSync(page, readFileSync(page, "utf8").replace("<head>", '<head><meta name="next">'));
    await writeServiceWorker(webDir);
    const isNext = () => Boolean(document.querySelector('meta[name="next"]'));
    await app.page.evaluate(() => {
      window.replaced = new Promise((done) => (navigator.serviceWorker.oncontrollerchange = done));
    });
    await setHidden(app, false);
    await app.page.evaluate(() => window.replaced.then(() => {}));

    // Not while a screen is open.
    await setHidden(app, true);
    await setHidden(app, false);
    await app.back();
    await app.role("tab", "Profile").waitFor();
    assert.equal(await app.page.evaluate(isNext), false);

    await setHidden(app, true);
    await app.page.waitForFunction(isNext);
    await app.tap("Profile");
    await app.tap("Edit profile");
    await app.holds("Your name", "Sample Half-typed");
  },
  { webDir },
);

e2e("a phone's browser hands an invitation to its share sheet", async ({ server, open }) => {
  const organizer = await server.signIn();
  const group = await server.createGroup(organizer);
  const app = await open(organizer, { path: `/app/group/${group.id}` });
  const devtools = await app.page.context().newCDPSession(app.page);
  await devtools.send("Emulation.setTouchEmulationEnabled", { enabled: true });
  // Chromium on Linux has no share sheet of its own.
  await app.page.evaluate(() => void (navigator.share = async ({ text }) => (window.sent = text)));
  await app.tap("Invite people");
  const sent = await (await app.page.waitForFunction(() => window.sent)).jsonValue();
  assert.ok(sent.includes(`${server.url}/app/group/${group.id}`));
});
