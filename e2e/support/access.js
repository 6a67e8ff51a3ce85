import assert from "node:assert/strict";
import { e2e } from "./index.js";
import { enlargeText, layoutFaults } from "./layout.js";
import { tourOf } from "./tour.js";
import { buildTown } from "./town.js";

/** Tests that every screen fits this phone and passes axe-core. It is slow, so each phone has a file. */
export function checkEveryScreen({ textScale, ...phone }) {
  const { language, width } = phone;
  for (const role of ["member", "organizer", "operator"]) {
    const name = `the ${role}'s screens fit and pass axe-core: ${language}, ${width} pt, text × ${textScale}`;
    e2e(name, async ({ server, open }) => {
      const town = await buildTown(server, 5);
      const app = await open(town.cast[role], phone);
      for (const [index, { name, path }] of tourOf(town)[role].entries()) {
        await app.goto(path);
        await app.loaded();
        if (textScale > 1) await app.page.evaluate(enlargeText, textScale);
        await app.shot(`tour-${language}-${role}-${10 + index}-${name.replace(/\W+/g, "-")}`);
        assert.deepEqual([name, await app.page.evaluate(layoutFaults)], [name, []]);
        await app.checkAccess();
      }
    });
  }
}
