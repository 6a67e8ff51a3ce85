import assert from "node:assert/strict";
import { test } from "node:test";
import { CITIES, canonicalCity, cityKey } from "./index.js";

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
