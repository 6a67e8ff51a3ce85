// Which provider wrote a message, and which one is on the other side. A message often names both,
// so a name alone proves nothing: only a receipt link or the provider speaking of itself does.

import { readReceiptLink } from "./references.js";

const NAMES = [
  ["cbe_birr", "cbe[ -]?birr|ሲቢኢ ብር"],
  ["cbe", "cbe(?![ -]?birr)|commercial bank of ethiopia|(?:የኢትዮጵያ )?ንግድ ባንክ"],
  ["telebirr", "te{1,2}le ?birr|ቴሌ ?ብር"],
  ["mpesa", "m-? ?pesa|ኤም-?ፔሳ"],
  ["awash", "awash(?: international)? bank|awash ?birr|አዋሽ ባንክ"],
  ["dashen", "dashen (?:bank|super ?app)|ዳሽን ባንክ"],
  ["abyssinia", "(?:bank of )?abyssinia(?: bank)?|boa|አቢሲ[ንኒ]ያ(?: ባንክ)?"],
  ["other_bank", "(?!(?:your|other|the|a|to|from|our) )[a-z]{3,15} bank|bank of [a-z]{3,15}"],
];

const perProvider = (phrase) =>
  NAMES.map(([method, name]) => [method, new RegExp(phrase(`(?:${name})(?![a-z])`), "i")]);

const OWN_WORDING = [
  ["telebirr", /e-money|ethio ?telecom|itiyoo telekoom|ኢትዮ ቴሌኮም/i],
  ["telebirr", /sochii maallaqaa|hawu?lgalka|ዝተንቀሳቀሰ|[ሂሒ]ሳብ እንቅስቃሴ ቁጥር/i],
  ["awash", /awashbank\.com|(?:call|center|centre) 8980\b/i],
  ["abyssinia", /bankofabyssinia\.com|call 8397\b/i],
];

// From the surest sign to the weakest.
const SIGNS = [
  ...perProvider((name) => `(?:(?:banking with|using|choosing) (?:the )?${name}|${name}ን? ስለ)`),
  ...perProvider((name) => `${name} (?:account |wallet )?(?:balance|ቀሪ)`),
  ...OWN_WORDING,
  ...perProvider((name) => `(?:your ${name} |${name} (?:[ሂሒ]ሳብ|አካውንት|ቁጥር)ዎ)`),
  ...perProvider((name) => `(?:[.!።]|thank you,?) (?:- )?${name}(?: s\\.?c)?(?:[.!]|$| -)`),
  ...perProvider((name) => `^${name}:`),
];

const MENTIONS = perProvider((name) => `(?<![a-z])${name}`);

/** The method id of the provider that wrote `message`, or null. */
export function findProvider(message) {
  const link = readReceiptLink(message);
  return link?.method ?? SIGNS.find(([, sign]) => sign.test(message))?.[0] ?? null;
}

/** The other provider that the account of a transfer names, or null. */
export function findOtherProvider(account, own) {
  const rest = MENTIONS.reduce(
    (text, [method, name]) => (method === own ? text.replace(new RegExp(name, "gi"), "") : text),
    account,
  );
  return MENTIONS.find(([, name]) => name.test(rest))?.[0] ?? null;
}
