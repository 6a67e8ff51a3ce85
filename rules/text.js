// Direction marks, zero-width characters and soft hyphens ride along when text is pasted from
// Contacts, Telegram or a bank's app. The zero-width joiner stays, since emoji are built with it.
const INVISIBLE = /[\u00ad\u061c\u180e\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

// Normalising takes time that grows with the square of a run of accents. No writing stacks more
// than 30, which is Unicode's own bound. The two half-width sound marks normalise to accents.
const STACK = /([\p{M}\uff9e\uff9f]{30})[\p{M}\uff9e\uff9f]+/gu;
const unstacked = (text) => text.replace(INVISIBLE, "").replace(STACK, "$1");

/** Text as it should be stored: composed, trimmed, with plain line ends and no invisible marks. */
export function cleanText(text) {
  return unstacked(text).normalize("NFC").replace(/\r\n?/g, "\n").trim();
}

/** The same for a one-line field, where any run of white space is one space. */
export function cleanLine(text) {
  return cleanText(text).replace(/\s+/g, " ");
}

/** One line with full-width digits and signs made plain, for readers of numbers and contacts. */
export function plainLine(text) {
  return cleanLine(
    unstacked(String(text ?? ""))
      .normalize("NFKC")
      .replace(/\u200d/g, ""),
  );
}

/** Length in letters as people count them, so that an emoji is not two. */
export function countLetters(text) {
  return [...text].length;
}
