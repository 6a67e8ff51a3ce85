// A payment's reference, from whatever a person types or pastes. Links are only read, never opened.

import { plainLine } from "../text.js";

// Room for any receipt link, or a whole message around it.
const LONGEST_TEXT = 2000;

const DASHES = /[\u2010-\u2015\u2212]/g;

// CBE and Abyssinia links append some of the account's digits to the FT number.
const FT_WITH_ACCOUNT = /^([FT]T\d{5}[A-Z0-9]{5})[&-]?\d{4,}$/;
const CBE_TOKEN = /^v2-[\w-]+$/i;
// Mixed case past the first letter, which a phone's keyboard may have raised by itself.
const PLAIN_CBE_TOKEN = /^(?![FT]T\d{5})(?=.+[a-z])(?=.+[A-Z])[\w-]{16,40}$/;
const AWASH_TOKEN = /^-?([0-9A-Z]{10})-[0-9A-Z]{4,10}$/i;

const RECEIPT_LINKS = [
  ["telebirr", /ethiotelecom\.et\/receipt\/([a-z0-9]+)/i],
  ["cbe_birr", /cbe\.com\.et[^\s?]{0,40}\?(?:[\w=+]{1,30}&){0,3}TID=([a-z0-9]+)/i],
  ["cbe", /cbe\.com\.et[^\s]{0,40}?[/=](v2-[\w-]+)/i],
  ["cbe", /cbe\.com\.et[^\s]{0,40}?[/=]([FT]T\d{5}[a-z0-9]{5})/i],
  ["cbe", /mbrec[ei]{2}pt\.cbe\.com\.et\/([\w-]{16,40})/i],
  ["other_bank", /zemenbank\.com\/[rf]t\/\d{8}([a-z0-9]{16})/i],
  ["mpesa", /safaricom\.et[^\s]{0,40}?(?:\/receipt\/|trxNo=)([a-z0-9]+)/i],
  ["awash", /awashbank\.com(?::\d{1,5})?\/(-?[a-z0-9]{10}-[a-z0-9]{4,10})/i],
  ["dashen", /dashen[a-z]{0,12}\.com[^\s]{0,30}?\/receipts?\/([a-z0-9]+)/i],
  ["abyssinia", /bankofabyssinia\.com[^\s]{0,60}?(?:trx|id)=[CD]?([FT]T\d{5}[a-z0-9]{5})/i],
];

// A transfer made at a teller starts with TT instead.
const FT_SHAPE = /^[FT]T\d{5}[A-Z0-9]{5}$/;
const SHAPES = new Map([
  ["telebirr", /^[A-Z0-9]{10}$/],
  ["cbe", /^(?:[FT]T\d{5}[A-Z0-9]{5}|v2-[\w-]{20}|(?!v2-)(?=.*[a-z])[\w-]{16,})$/],
  ["cbe_birr", /^[A-Z0-9]{10,11}$/],
  ["mpesa", /^[A-Z0-9]{10}$/],
  ["awash", /^\d{15}$/],
  ["dashen", /^[A-Z0-9]{16}$/],
  ["abyssinia", FT_SHAPE],
]);

/** The first part of an Awash receipt token is the 15-digit transaction id in base 36. */
function awashId(token) {
  const id = String(parseInt(AWASH_TOKEN.exec(token)?.[1] ?? "", 36));
  return SHAPES.get("awash").test(id) ? id : null;
}

function foldCase(method, reference) {
  // A phone's keyboard capitalises the "v"; the rest of the token is case-sensitive.
  if (CBE_TOKEN.test(reference)) return `v${reference.slice(1)}`;
  const upper = reference.toUpperCase();
  if (FT_WITH_ACCOUNT.test(upper)) return upper.replace(FT_WITH_ACCOUNT, "$1");
  return method === "cbe" && PLAIN_CBE_TOKEN.test(reference) ? reference : upper;
}

/** The provider and reference of the receipt link in `text`, or null when it holds none. */
export function readReceiptLink(text) {
  if (!text.includes(".")) return null;
  for (const [method, pattern] of RECEIPT_LINKS) {
    const token = pattern.exec(text)?.[1];
    if (!token) continue;
    const reference = method === "awash" ? awashId(token) : foldCase(method, token);
    if (reference) return { method, reference };
  }
  return null;
}

export function isFtNumber(reference) {
  return FT_SHAPE.test(reference);
}

export const isCbeToken = (reference) =>
  CBE_TOKEN.test(reference) || PLAIN_CBE_TOKEN.test(reference);

/** CBE names one transfer in both ways, and neither can be turned into the other. */
export const isFtAndToken = (a, b) =>
  (isFtNumber(a) && isCbeToken(b)) || (isCbeToken(a) && isFtNumber(b));

/** The server gives one to cash, and to a transfer recorded from a message that has none. */
export const isMadeUpReference = (reference) => /^(?:CASH|SMS)-[0-9A-F]{12}$/.test(reference);

/** What version 0.1.0 stored for the same reference: it raised a plain token, or its short link. */
export function firstFormsOf(reference) {
  if (CBE_TOKEN.test(reference) || !PLAIN_CBE_TOKEN.test(reference)) return [];
  const links = ["MBRECIEPT", "MBRECEIPT"].map((host) => `${host}.CBE.COM.ET/`);
  return ["", ...links].map((link) => link + reference.toUpperCase());
}

/** Whether two references in their stored form are one, also if 0.1.0 stored either. */
export const isSameReference = (a, b) =>
  a === b || (a.length >= 16 && (firstFormsOf(a).includes(b) || firstFormsOf(b).includes(a)));

function normalizeOnce(method, text) {
  const visible = plainLine(text).replace(DASHES, "-");
  const joined = visible.replace(/\s/g, "");
  // A space usually ends a link, unless the link was wrapped and what precedes it is too short.
  const links = [readReceiptLink(visible), readReceiptLink(joined)].filter(Boolean);
  const link = links.find((each) => referenceLooksRight(each.method, each.reference)) ?? links[0];
  if (link) return link.reference;
  // A selection made in a message often takes the sentence's full stop along.
  const bare = joined.replace(/([a-z0-9])[.,።፡]{1,3}$/i, "$1");
  return (method === "awash" && awashId(bare)) || foldCase(method, bare);
}

/**
 * The one spelling of a reference, so that the same payment cannot be claimed twice in two forms.
 * Normalising the result again changes nothing. Its length is for the caller to judge.
 */
export function normalizeReference(method, text) {
  let reference = String(text ?? "").slice(0, LONGEST_TEXT);
  // One step can uncover another: removing a space may join a letter to its accent.
  for (let previous = null; reference !== previous;) {
    previous = reference;
    reference = normalizeOnce(method, reference);
  }
  return reference;
}

/** Whether a reference has the provider's usual shape. Formats change, so this only earns a hint. */
export function referenceLooksRight(method, reference) {
  return SHAPES.get(method)?.test(reference) ?? true;
}
