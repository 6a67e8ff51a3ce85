import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { NOTICE_TYPES } from "@kircha/rules";

import { ROUTES } from "../navigation/routes";
import am from "./am";
import en from "./en";

const MOBILE = path.join(__dirname, "..");
const SOURCE_FOLDERS = ["api", "components", "hooks", "navigation", "screens", "store", "utils"];

const flatten = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const english = new Map(flatten(en));
const amharic = new Map(flatten(am));
const exists = (key) =>
  english.has(key) ||
  english.has(`${key}_other`) ||
  [...english.keys()].some((known) => known.startsWith(`${key}.`));

test("both languages have the same keys", () => {
  expect([...english.keys()].filter((key) => !amharic.has(key))).toEqual([]);
  expect([...amharic.keys()].filter((key) => !english.has(key))).toEqual([]);
});

test("both languages use the same placeholders", () => {
  // A singular may spell out its count.
  const placeholders = (key, text = "") =>
    [...new Set(text.match(/{{.*?}}/g))]
      .filter((name) => !(key.endsWith("_one") && name === "{{count}}"))
      .sort()
      .join();
  const differing = [...english].filter(
    ([key, text]) => placeholders(key, text) !== placeholders(key, amharic.get(key)),
  );
  expect(differing).toEqual([]);
});

const sources = SOURCE_FOLDERS.flatMap((folder) =>
  readdirSync(path.join(MOBILE, folder), { recursive: true })
    .filter((file) => file.endsWith(".js") && !file.endsWith(".test.js"))
    .map((file) => ({ file, source: readFileSync(path.join(MOBILE, folder, file), "utf8") })),
);

// A browser would get such words with the screens' shared code, too late for the first screen.
test("no code imports a language's own files", () => {
  const importers = sources.filter(({ source }) => /from ".*locales\/(en|am)\b/.test(source));
  expect(importers.map(({ file }) => file)).toEqual([]);
});

test("every key written in the code exists", () => {
  const used = sources.flatMap(({ file, source }) =>
    [...source.matchAll(/\bt\(\s*"([^"]+)"/g)].map(([, key]) => ({ file, key })),
  );
  expect(used.length).toBeGreaterThan(50);
  expect(used.filter(({ key }) => !exists(key))).toEqual([]);
});

test("every screen has a title, and every kind of notice a sentence", () => {
  const keys = [
    ...ROUTES.map(({ title }) => title),
    ...Object.keys(NOTICE_TYPES).map((type) =>
      type === "order_updated" ? "notices.order" : `notices.type.${type}`,
    ),
  ];
  expect(keys.filter((key) => !exists(key))).toEqual([]);
});
