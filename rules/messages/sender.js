// Who sent the money, as the receiver's message tells it.

import { NO_NAME, ORGANIZATION, SENDER_AHEAD, SENDER_BEHIND } from "./words.js";

const LONGEST_NAME = 6;

const GREETING =
  /^(?:.{0,40}: )?(?:dear|hello|hi|kabajam\w{2,4}|gacaliye|macmiil\w{0,3}|ውድ|[ዝየ]ተ?[ኸከ]በር[ሀ-ፚ]{1,3})[ ,\n](?:[^\d,፣;\n(]{1,30}(?:[,፣;]|\n(?=[^ \n]{1,20} ))|[^ \n]{1,20})/i;
const PHONE = /(?<![\w*])\+?(?:251|0)([79][\d*x]{8})(?![\w*])/gi;
const OWN_NUMBER = /(?:\byour(?: [a-z-]{2,12}){0,3}|ዎ|[ሂሒ]ሳብ ቁጥር|keessan)[ ':]{0,3}$/i;
// "account 1****3318 (", "251900098561 - " and "telebirr wallet 251900098561, ".
const NUMBER_FIRST = /^(?:[a-z/.-]{2,10} ){0,3}[('+]{0,2}\d[\d*x]{3,18}[)']?(?: ?[-,(:] ?| )/i;
// Some of these are given names too, but a person has two.
const BANK_ALONE = /^(?:awash|dashen|abyssinia|zemen|wegagen|hibret|nib|ahadu|coop|amhara)$/i;
// Past the balance come offers and advice, so there a name needs its label.
const LABELLED = /\b(?:sender|payer|from)(?: name)? ?:.{1,80}/i;
const WORD = /^[a-zሀ-ፚ][a-zሀ-ፚ'/-]{0,30}/i;
const KEEPS_ITS_STOP = /^(?:[a-z]|ato|mrs?|ms|dr|prof|eng|w\/?r[oi]?t?|w\/t)$/i;

/** The name that `text` opens with; null when it opens with a bank's or with other words. */
function nameAtStart(text) {
  const words = [];
  let rest = text.replace(/^["“'(]/, "").replace(/-(?=ETB|\d)/, ",");
  while (words.length < LONGEST_NAME) {
    const word = WORD.exec(rest)?.[0];
    if (!word) break;
    rest = rest.slice(word.length);
    // A word that runs into a colon is the next label.
    if (rest.startsWith(":")) break;
    if (ORGANIZATION.test(word)) return null;
    if (NO_NAME.test(word) || /^\d/.test(rest)) break;
    const stop = KEEPS_ITS_STOP.test(word) && /^\.(?! ?(?:your|avail|ref|th))/i.test(rest);
    words.push(stop ? `${word}.` : word);
    if (!stop && !rest.startsWith(" ")) break;
    rest = rest.slice(1).trimStart();
  }
  const name = words.join(" ").replace(/[ /-]{1,3}$/, "");
  return name === "" || BANK_ALONE.test(name) ? null : name;
}

/** The name that `text` ends with, perhaps followed by a number. */
function nameAtEnd(text) {
  const words = text
    .replace(/ ?\(?\+?\d[\d*x]{3,18}\)?$/, "")
    .split(" ")
    .slice(-LONGEST_NAME);
  const isName = (word) => WORD.exec(word)?.[0] === word && !NO_NAME.test(word);
  const count = [...words].reverse().findIndex((word) => !isName(word));
  return nameAtStart(words.slice(count < 0 ? 0 : words.length - count).join(" "));
}

function findName(text) {
  const behind = text.search(SENDER_BEHIND);
  const subject = behind > 0 && nameAtEnd(text.slice(0, behind).trim());
  if (subject) return subject;
  for (const lead of SENDER_AHEAD) {
    for (const match of text.matchAll(lead)) {
      const rest = text.slice(match.index + match[0].length).slice(0, 160);
      const name = nameAtStart(rest) ?? nameAtStart(rest.replace(NUMBER_FIRST, ""));
      if (name) return name;
    }
  }
  return null;
}

/**
 * `{ name, phone }` from the words of a received transfer, each null when they do not tell. The
 * phone is its last nine digits, with "*" for those that are masked.
 */
export function findSender(lines, afterBalance = "") {
  const labelled = LABELLED.exec(afterBalance)?.[0] ?? "";
  const text = `${lines.replace(GREETING, "")}. ${labelled}`.replace(/[ \n]{1,3}/g, " ");
  const phone = [...text.matchAll(PHONE)].find(
    ({ index }) => !OWN_NUMBER.test(text.slice(Math.max(0, index - 50), index)),
  );
  return { name: findName(text), phone: phone?.[1].replace(/x/gi, "*") ?? null };
}
