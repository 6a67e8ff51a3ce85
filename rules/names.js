// People's names: one's own, then the father's, then the grandfather's. There is no surname, so
// the order matters.

import { respell, romanize } from "./spelling.js";

const LONGEST_NAME = 120;

const TITLE =
  /^(?:ato|w[eo]? ?[/.]? ?(?:ro|ri?t|t)|w[eo][iy]zer(?:o|i?t)|do? ?\/ ?r|dr|dokte?r|doctor|mrs?|ms|miss|prof(?:ess?e?o?r)?|engr?|ing|[ei]ng?j?ine?e?r|(?:i|me?) ?\/ ?r|memh[ei]?r|obbo|aa?dde)(?![a-z/])[. ]{0,2}/;
// These are given names too, so they are titles only before two more names.
const TITLE_OR_NAME =
  /^(?:haj{1,2}i|she[iy]?k?h|[kq]es|gashe?|et[iy]{1,2}e|ityee?|abba|pasto?e?r|ustaz|d[iy]{1,2}akon)[. ]{1,2}(?=\S{1,30} \S)/;
const SHORTENED = { g: "gebre", w: "wolde", h: "haile", t: "tekle", k: "kidane" };

/** The romanized words of a name, without titles or a remark in brackets, and with "G/" in full. */
function wordsOf(name) {
  const bare = romanize(String(name ?? "").slice(0, LONGEST_NAME))
    .replace(/\([^)]{0,60}\)/g, " ")
    .trim()
    .replace(TITLE, "")
    .replace(TITLE, "")
    .replace(TITLE_OR_NAME, "")
    .replace(/\b([gwhtk])[ea]?(?: ?[/\\] ?|\.)(?=[a-z]{3})/g, (_, letter) => SHORTENED[letter]);
  return bare.match(/[\p{L}\d]+/gu) ?? [];
}

/** A word as its consonants, and the vowels before, between and after them. */
function soundsOf(word) {
  const spelt = respell(word);
  return { consonants: spelt.replace(/[aeiou]/g, ""), vowels: spelt.split(/[^aeiou]/) };
}

// Tigist is Tigest and Solomon is Selemon, but Hassen is not Hussen, nor Selam Selim.
const ALIKE_INSIDE = ["ei", "ae", "eo", "ou"];
const ALIKE_IN_FRONT = ["ei", "ou"];

const glided = (run) => [run, run.replace("ei", "i"), run.replace(/ei|ie/, "e")];

function runsAgree(a, b, alike) {
  if (glided(a).some((form) => glided(b).includes(form))) return true;
  const isAlike = (vowel, at) => vowel === b[at] || alike.includes([vowel, b[at]].sort().join(""));
  return a.length === b.length && [...a].every(isAlike);
}

/** Inside a word a vowel may also go unwritten, as in Birhanu and Brhanu. */
const vowelsAgree = (a, b, at) =>
  at === 0 ? runsAgree(a, b, ALIKE_IN_FRONT) : (a + b).length < 2 || runsAgree(a, b, ALIKE_INSIDE);

const agreeUpTo = (a, b, count) =>
  a.vowels.slice(0, count).every((run, at) => vowelsAgree(run, b.vowels[at], at));

/** The last vowel must be the same, since it makes another name: Haile and Hailu. */
const isSameWord = (a, b) =>
  a.consonants === b.consonants &&
  a.vowels.at(-1) === b.vowels.at(-1) &&
  agreeUpTo(a, b, a.consonants.length);

function opensWith(word, start) {
  const count = start.consonants.length;
  if (!word.consonants.startsWith(start.consonants) || !agreeUpTo(start, word, count)) return false;
  const [typed, next] = [start.vowels[count], word.vowels[count]];
  return next.startsWith(typed) || vowelsAgree(typed, next, count);
}

/** A name, ready for `compareNames`. `joined` is the word with the next: "Gebre Mariam" is one. */
export const readName = (name) =>
  wordsOf(name).map((word, at, words) => ({
    ...soundsOf(word),
    letters: word.length,
    joined: words[at + 1]?.length > 1 ? soundsOf(word + words[at + 1]) : null,
  }));

function compareFrom(a, b, agreed) {
  const x = a[0];
  const y = b[0];
  if (!x || !y) return agreed >= 2 ? "same" : agreed === 1 ? "partial" : null;
  if (x.joined && isSameWord(x.joined, y)) return compareFrom(a.slice(2), b.slice(1), agreed + 1);
  if (y.joined && isSameWord(x, y.joined)) return compareFrom(a.slice(1), b.slice(2), agreed + 1);
  if (isSameWord(x, y)) return compareFrom(a.slice(1), b.slice(1), agreed + 1);
  // Banks cut a long name off, and people give a father's name by its initial.
  const [short, long] = x.letters < y.letters ? [x, y] : [y, x];
  if (agreed === 0 || !opensWith(long, short)) return null;
  return agreed >= 2 ? "same" : short.letters === 1 ? "partial" : null;
}

/**
 * Whether two read names are one person's: `same` when the own and the father's name agree and no
 * later one differs, `partial` when one of them stops after the own name, and otherwise null.
 */
export const compareNames = (a, b) => compareFrom(a, b, 0);

/** Whether a search finds a name: each typed word opens one of its words, in either script. */
export function matchesSearch(name, search) {
  const typed = romanize(search.slice(0, LONGEST_NAME));
  if (romanize(name).includes(typed)) return true;
  const words = readName(name);
  const starts = readName(search);
  const isFound = (start) => words.some((word) => opensWith(word.joined ?? word, start));
  return starts.length > 0 && starts.every(isFound);
}
