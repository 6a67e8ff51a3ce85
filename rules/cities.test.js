import assert from "node:assert/strict";
import { test } from "node:test";
import { CITIES, canonicalCity, cityKey, searchCities } from "./index.js";

test("a city is one city however it is spelt", () => {
  const spellings = {
    "Addis Ababa": ["አዲስ አበባ", "addis  abeba", "Finfinne", "ADDISABABA", "ዓዲስ አበባ"],
    "Bahir Dar": ["Bahirdar", "ባሕር ዳር", "ባህርዳር", "Bahir-Dar"],
    Mekelle: ["Mekele", "መቐለ"],
    Hawassa: ["Awassa", "ሐዋሳ", "ሃዋሳ"],
    Bishoftu: ["Debre Zeit"],
  };
  for (const [name, typed] of Object.entries(spellings)) {
    for (const spelling of typed) assert.equal(canonicalCity(spelling), name, spelling);
  }
});

test("no two known cities fold together", () => {
  for (const { name, spellings } of CITIES) {
    for (const spelling of spellings) assert.equal(canonicalCity(spelling), name);
  }
});

test("another town keeps its spelling and is found in any case", () => {
  assert.equal(canonicalCity(" Debre  Markos "), "Debre Markos");
  assert.equal(cityKey("debremarkos"), cityKey("Debre Markos"));
});

test("another town is one town in either script", () => {
  const towns = [
    ["Sebeta", "ሰበታ"],
    ["Debre Markos", "ደብረ ማርቆስ"],
    ["Butajira", "ቡታጅራ"],
    ["Woldia", "ወልዲያ"],
    ["Dilla", "ዲላ"],
    ["Goba", "ጎባ"],
    ["Guba", "ጉባ"],
    ["Jama", "ጃማ"],
  ];
  for (const [latin, ethiopic] of towns) {
    assert.equal(cityKey(ethiopic), cityKey(latin), latin);
    assert.equal(canonicalCity(latin), latin);
  }
  assert.equal(new Set(towns.map(([latin]) => cityKey(latin))).size, towns.length);
});

test("the start of a city's name finds it, with whichever letter of a sound", () => {
  const found = (search) => searchCities(search).map(({ name }) => name);
  assert.deepEqual(found("ባህር"), ["Bahir Dar"]);
  assert.deepEqual(found("ሃዋ"), ["Hawassa"]);
  assert.deepEqual(found("naz"), ["Adama"]);
  assert.deepEqual(found("debre"), ["Bishoftu", "Debre Birhan"]);
  assert.deepEqual(found("Sebeta"), []);
  assert.equal(found("").length, CITIES.length);
});
