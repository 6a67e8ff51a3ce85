import assert from "node:assert/strict";
import { e2e } from "./support/index.js";
import { enlargeText, layoutFaults } from "./support/layout.js";
import { tourOf } from "./support/tour.js";
import { buildTown } from "./support/town.js";

const PHONES = [
  { language: "en", width: 360, textScale: 1 },
  { language: "am", width: 320, textScale: 1.3 },
];

for (const { textScale, ...phone } of PHONES) {
  const { language, width } = phone;
  e2e(
    `every screen fits and passes axe-core: ${language}, ${width} pt, text × ${textScale}`,
    async ({ server, open }) => {
      const town = await buildTown(server, 5);
      for (const [role, stops] of Object.entries(tourOf(town))) {
        const app = await open(town.cast[role], phone);
        for (const [index, { name, path }] of stops.entries()) {
          await app.goto(path);
          await app.loaded();
          if (textScale > 1) await app.page.evaluate(enlargeText, textScale);
          await app.shot(`tour-${language}-${role}-${10 + index}-${name.replace(/\W+/g, "-")}`);
          assert.deepEqual([name, await app.page.evaluate(layoutFaults)], [name, []]);
          await app.checkAccess();
        }
      }
    },
  );
}
