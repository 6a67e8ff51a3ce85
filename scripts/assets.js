// Regenerates mobile/assets from the font packages and our own drawings.
// Usage: node scripts/assets.js [icons|fonts|logo]...   (no argument: all three)
import { readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import subsetFont from "subset-font";

const require = createRequire(import.meta.url);
const { IONICONS_FONT, usedIcons } = require("../mobile/assets/usedIcons.cjs");

const asset = (name) => fileURLToPath(new URL(`../mobile/assets/${name}`, import.meta.url));
const packageDir = (name) => path.dirname(require.resolve(`${name}/package.json`));

const range = (from, to) =>
  String.fromCodePoint(...Array.from({ length: to - from + 1 }, (_, index) => from + index));

const LATIN = `${range(0x20, 0x7e)}${range(0xa0, 0xff)}–—‘’“”•…‹›−≈≤≥→←✓ʼ`;
const ETHIOPIC = range(0x1200, 0x139f);
// Name record 0 is the copyright, which is always kept; 13 and 14 are the licence.
const SUBSET = { noHinting: true, preserveNameIds: [13, 14] };

const FAMILIES = [
  {
    name: "Inter",
    source: "@expo-google-fonts/inter",
    weights: ["400Regular", "600SemiBold", "700Bold"],
    letters: LATIN,
    keepFeatures: ["kern", "tnum"],
  },
  {
    name: "Ethiopic",
    source: "@expo-google-fonts/noto-sans-ethiopic",
    weights: ["400Regular", "600SemiBold"],
    letters: LATIN + ETHIOPIC,
    keepFeatures: ["ccmp", "mark", "tnum"],
  },
];

async function fonts() {
  for (const { name, source, weights, letters, keepFeatures } of FAMILIES) {
    const dir = packageDir(source);
    for (const weight of weights) {
      const file = (await readdir(path.join(dir, weight))).find((entry) => entry.endsWith(".ttf"));
      const font = await readFile(path.join(dir, weight, file));
      const subset = await subsetFont(font, letters, { ...SUBSET, keepFeatures });
      await writeFile(asset(`fonts/${name}-${weight.slice(3)}.ttf`), subset);
    }
    await writeFile(asset(`fonts/${name}-OFL.txt`), await readFile(path.join(dir, "LICENSE_FONT")));
  }
}

async function icons() {
  const glyphs = usedIcons();
  const letters = String.fromCodePoint(...Object.values(glyphs));
  const subset = await subsetFont(await readFile(IONICONS_FONT), letters, SUBSET);
  await writeFile(asset("fonts/Icons.ttf"), subset);
  const licence = await readFile(path.join(packageDir("@expo/vector-icons"), "LICENSE"));
  await writeFile(asset("fonts/Icons-MIT.txt"), licence);
  await writeFile(asset("icons.json"), `${JSON.stringify(glyphs, null, 2)}\n`);
}

async function logo() {
  const full = await readFile(asset("logo.svg"), "utf8");
  // Android supplies the background itself and may crop to the middle two thirds.
  const foreground = full
    .replace(/<rect id="background"[^>]*>/, "")
    .replace('viewBox="0 0 120 120"', 'viewBox="-30 -30 180 180"');
  const rounded = full.replace('id="background"', 'rx="26"');
  // A browser may crop an installed icon to a circle of four fifths.
  const maskable = foreground.replace('viewBox="-30 -30 180 180"', 'viewBox="-15 -15 150 150"');
  const [, green] = /<rect id="background"[^>]*fill="([^"]+)"/.exec(full);
  await sharp(Buffer.from(maskable))
    .resize(512)
    .flatten({ background: green })
    .png({ palette: true })
    .toFile(asset("../public/icon-maskable.png"));
  const pictures = [
    ["../public/icon-192.png", full, 192],
    ["../public/icon-512.png", full, 512],
    ["splash.png", rounded, 512],
    ["icon.png", full, 1024],
    ["adaptive-icon.png", foreground, 1024],
    ["logo.png", rounded, 240],
    ["favicon.png", rounded, 48],
  ];
  for (const [name, svg, size] of pictures) {
    await sharp(Buffer.from(svg)).resize(size).png({ palette: true }).toFile(asset(name));
  }
}

const STEPS = { fonts, icons, logo };
const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : Object.keys(STEPS)) {
  if (!Object.hasOwn(STEPS, name)) throw new Error(`No step "${name}". Use fonts, icons or logo.`);
  await STEPS[name]();
}
