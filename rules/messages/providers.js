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
  ["other_bank", "(?!(?:your|other|the|and|via|from|our) )[a-z]{3,15} bank|bank of [a-z]{3,15}"],
];

const perProvider = (phrase) =>
  NAMES.map(([method, name]) => [method, new RegExp(phrase(`(?:${name})(?![a-z])`), "i")]);

const OWN_WORDING = [
  ["telebirr", /e-money|ethio ?telecom|itiyoo telekoom|ኢትዮ ቴሌኮም/i],
  ["telebirr", /sochii maallaqaa|hawu?lgalka|ዝተንቀሳቀሰ|[ሂሒ]ሳብ እንቅስቃሴ ቁጥር/i],
  ["cbe", /debited from .{1,120}-ETB-\d{4}\b/i],
  ["awash", /awashbank\.com|(?:call|center|centre) 8980\b/i],
  ["abyssinia", /bankofabyssinia\.com|call 8397\b/i],
];

// From the surest sign to the weakest.
const SIGNS = [
  ...perProvider((name) => `(?:(?:banking with|using|choosing) (?:the )?${name}|${name}ን? ስለ)`),
  ...perProvider((name) => `${name} (?:account |wallet )?(?:balance|ቀሪ)`),
  ...OWN_WORDING,
  ...perProvider((name) => `(?:your ${name} |${name} (?:[ሂሒ]ሳብ|አካውንት|ቁጥር)ዎ)`),
  ...perProvider((name) => `(?:^${name}:|${name} will never)`),
];
const SIGNATURES = perProvider(
  (name) =>
    `(?:[.!።]|thank(?:s| you),?|://[^ \\n]{1,80})[ \\n]{1,2}(?:- )?${name}(?: s\\.?c)?(?:[.!\\n]|$| -)`,
);

const MENTIONS = perProvider((name) => `(?<![a-z])${name}`);

/** The method id of the provider that wrote `message`, or null. */
export function findProvider(message) {
  const line = message.replace(/\n{1,2}/g, " ");
  const sign =
    SIGNS.find(([, phrase]) => phrase.test(line)) ??
    SIGNATURES.find(([, signature]) => signature.test(message));
  return readReceiptLink(line)?.method ?? sign?.[0] ?? null;
}

/** The other provider that the account of a transfer names, or null. */
export function findOtherProvider(account, own) {
  const rest = MENTIONS.reduce(
    (text, [method, name]) => (method === own ? text.replace(new RegExp(name, "gi"), "") : text),
    account,
  );
  const named = MENTIONS.find(([, name]) => name.test(rest))?.[0];
  // CBE Birr names no bank when it pays into an account at CBE.
  return named ?? (own === "cbe_birr" && /\b1000\d{9}\b/.test(rest) ? "cbe" : null);
}
