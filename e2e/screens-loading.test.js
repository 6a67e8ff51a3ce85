import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT, sourceFiles } from "../scripts/lib/files.js";
import { ROOMY_LIMITS } from "../server/testing/server.js";
import { eventually } from "./support/eventually.js";
import { e2e } from "./support/index.js";
import { saved } from "./support/saved.js";
import { tourOf } from "./support/tour.js";
import { buildTown } from "./support/town.js";

e2e("the tour visits every screen that has a route", async ({ server }) => {
  const stops = Object.values(tourOf(await buildTown(server, 3))).flat();
  const routes = sourceFiles("mobile/screens")
    .filter((file) => file.endsWith("/routes.js"))
    .flatMap((file) => readFileSync(join(ROOT, file), "utf8").match(/(?<=path: ")[^"]+/g));
  const isVisited = (route) =>
    stops.some(({ path }) =>
      new RegExp(`^/app/${route.replace(/:\w+/g, "[^/]+")}($|\\?)`).test(path),
    );
  assert.ok(routes.length > 25);
  assert.deepEqual(
    routes.filter((route) => !isVisited(route)),
    [],
  );
});

e2e(
  "a screen draws its saved data, then refreshes in one request that gets a 304",
  async ({ server, open }) => {
    const { group, organizer } = await server.groupAt("funded");
    const app = await open(organizer, { path: `/app/group/${group.id}` });
    await app.tap(/^Statement/);
    await app.see("The organizer holds");
    await app.back();

    const held = [];
    await app.page.route(/\/(groups|memberships|users)\b/, (route) => held.push(route));
    await app.tap(/^Statement/);
    await app.see("The organizer holds");
    await eventually(() => assert.ok(held.length > 0));
    await held[0].continue();
    assert.equal((await held[0].request().response()).status(), 304);
    assert.equal(held.length, 1);
  },
);

e2e("the notices that the bell counted are not fetched again", async ({ server, open }) => {
  const { members } = await server.groupAt("funded");
  const app = await open(members[1]);
  await saved(app, ":/notices");
  const answer = app.page.waitForResponse(/\/notices$/);
  await app.tap("Notices");
  assert.equal((await answer).status(), 304);
});

e2e(
  "a long list draws only the rows near the screen, wherever it is scrolled to",
  async ({ server, open }) => {
    const { group, organizer, members, memberships } = await server.groupAt("open");
    for (let row = 0; row < 200; row += 1)
      await server.pay(members[1], memberships[1], { amountCents: 100 });
    const app = await open(organizer, { path: `/app/group/${group.id}/payments` });
    await app.control("Confirm").first().hover();
    // In steps finer than the space between two rows.
    for (let step = 0; step < 25; step += 1) {
      await app.page.mouse.wheel(0, 10);
      await app.page.waitForTimeout(150);
      assert.ok((await app.control("Confirm").count()) < 10);
    }
  },
  { limits: ROOMY_LIMITS },
);
