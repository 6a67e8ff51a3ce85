import { readdirSync, statSync } from "node:fs";
import path from "node:path";
import glyphs from "../../assets/icons.json";
import { usedIcons } from "../../assets/usedIcons.cjs";

test("the icon font has every name in use (if not, run: node scripts/assets.js icons)", () => {
  const used = Object.keys(usedIcons());
  expect(used).toContain("chevron-forward");
  expect(used.filter((name) => !(name in glyphs))).toEqual([]);
});

test("all fonts together are at most 600 KB", () => {
  const dir = path.join(__dirname, "../../assets/fonts");
  const sizes = readdirSync(dir).map((file) => statSync(path.join(dir, file)).size);
  expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(600_000);
});
