// One spelling for Ethiopian words, whichever script and habits they were typed in. General
// transliterators write a vowel for every Ethiopic letter and keep letters of one sound apart.

import { plainLine } from "./text.js";

// From U+1200 the script has rows of eight letters: one consonant with each of its vowels. "-" is a
// row of bare vowels, and "+" marks a row spoken with rounded lips.
const ROWS =
  "h l h m s r s sh k k+ k k+ b v t ch h h+ n gn - k k+ k k+ w - z j y d d j g g+ g t ch p s s f p";
const CONSONANTS = ROWS.split(" ");
const VOWELS = ["e", "u", "i", "a", "e", "", "o", "wa"];
const BARE_VOWELS = ["a", "u", "i", "a", "e", "i", "o", "e"];
const ROUNDED_VOWELS = ["o", "", "wi", "wa", "we", "u", "", ""];

const consonantOf = (letter = " ") => CONSONANTS[(letter.charCodeAt(0) - 0x1200) >> 3];

function inLatin(letter, at, text) {
  const [consonant, order] = [consonantOf(letter), letter.charCodeAt(0) % 8];
  if (consonant === "-") return BARE_VOWELS[order];
  if (consonant.endsWith("+")) return consonant[0] + ROUNDED_VOWELS[order];
  // The script never doubles a consonant, so a vowel is spoken between two of a kind.
  if (order === 5 && consonant === consonantOf(text[at + 1])) return `${consonant}i`;
  return consonant === "h" && order === 0 ? "ha" : consonant + VOWELS[order];
}

/** Lower-case Latin letters without accents. Anything else is left as it is. */
export const romanize = (text) =>
  plainLine(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’`]/g, "")
    .toLowerCase()
    .replace(/[\u1200-\u1357]/g, inLatin);

// In order. The capitals stand for "ch" and "sh", so that each consonant is one letter.
const HABITS = [
  [/mich(?=a?el)/, "mik"],
  [/ch(?=r)|ck|kh|q/g, "k"],
  [/c?ch|c(?=aa|oo|uu|[ei])/g, "C"],
  [/c/g, "k"],
  [/s?sh/g, "S"],
  [/t[sz]/g, "s"],
  [/ph/g, "f"],
  [/th/g, "t"],
  [/zh|dj/g, "j"],
  [/^dh|dh(?=aa|ee|ii|oo|uu)/g, "d"],
  [/ou/g, "u"],
  [/y/g, "i"],
  [/(.)\1{1,9}/g, "$1"],
  [/([^aeiou])ie$/, "$1e"],
  [/(..a)h$/, "$1"],
];

/** A romanized word with the choices of spelling that change no sound made one way. */
export const respell = (word) =>
  HABITS.reduce((spelt, [habit, plain]) => spelt.replace(habit, plain), word);
