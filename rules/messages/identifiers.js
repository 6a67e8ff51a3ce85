// The references and account numbers in one message.

import { WALLETS } from "../methods.js";
import {
  isCbeToken,
  isFtNumber,
  normalizeReference,
  readReceiptLink,
  referenceLooksRight,
} from "./references.js";
import { REFERENCE_LABEL } from "./words.js";

const LINK = /(?:https?:\/\/|\b[a-z.-]{3,40}\.(?:et|com)[:/])[^ ]{1,200}/gi;
const TOKEN = /(?<![\w*])(?:v2-[\w-]{16,24}|[A-Za-z0-9]{6,30})(?![\w*]|-\w)/g;
const WALLET_REFERENCE = /^[A-Z](?=[A-Z]{0,10}\d)[A-Z0-9]{9,10}$/;
const ACCOUNT = /(?<![\w*])\+?\d(?:\d{7,15}|\d{0,7}[*x]{2,12}\d{2,6}|(?<=-ETB-\d)\d{3})(?![\w*])/gi;
const OWN_ACCOUNT = /(?:\b(?:your|from)(?: [a-z-]{2,12}){0,3}|ዎ|keessan)[ ':]{0,3}$/i;

const textBefore = (text, match) => text.slice(Math.max(0, match.index - 60), match.index);
const hasUsualShape = (method, reference) =>
  method === null || method === "other_bank"
    ? isFtNumber(reference) || reference.length >= 10
    : referenceLooksRight(method, reference);

/** Puts back the spaces that banks drop around a reference: "isDLS7CKG7T3Your balance". */
const unglue = (text) =>
  text
    .replace(/\b(is|number|No|Id|waa)(?=[A-Z0-9]{10})/g, "$1 ")
    .replace(/(?<![\w-])([A-Z0-9]{10,16})(?=Your|your|Th[ae]|and|on|dha)/g, "$1 ");

function writtenReferences(passage, method) {
  const text = unglue(passage.replace(LINK, "link"));
  const labelled = [];
  const bare = [];
  for (const match of text.matchAll(TOKEN)) {
    const [token] = match;
    if (!/\d|^[A-Z]{10,11}$/.test(token)) continue;
    // Mixed case is a reference run into a word, and where one ends is not known.
    if (/[a-z]/.test(token) && /[A-Z]/.test(token) && !token.startsWith("v2-")) continue;
    const reference = normalizeReference(method, token);
    if (isFtNumber(reference)) labelled.push(reference);
    else if (REFERENCE_LABEL.test(textBefore(text, match))) {
      // An odd shape is believed, unless it looks like the front of a reference cut or wrapped.
      const after = text.slice(match.index + token.length, match.index + token.length + 14);
      const isBroken = /^(?:$|\.\.|…| (?:\d|[A-Z]{1,9}[\d.]))/.test(after);
      const isSure = hasUsualShape(method, reference) && (after !== "" || method !== null);
      if (isSure || (!isBroken && /^[A-Z0-9]{8,20}$/.test(token))) labelled.push(reference);
    } else if (WALLET_REFERENCE.test(token)) bare.push(reference);
  }
  // In a wording with no known label, a wallet's message still holds just one such code.
  const isClear = labelled.length === 0 && new Set(bare).size === 1 && WALLETS.includes(method);
  return isClear ? bare : labelled;
}

export const referencesIn = (passage) => writtenReferences(passage, null);

export const receiptLinkIn = (passage) =>
  (passage.match(LINK) ?? []).map(readReceiptLink).find(Boolean);

function linkedReference(message, method) {
  const link = receiptLinkIn(message);
  if (link?.method !== method) return null;
  const isWhole =
    referenceLooksRight(method, link.reference) ||
    (link.reference.startsWith("v2-") && message.includes(`${link.reference} `));
  return isWhole ? link.reference : null;
}

/** `reference` is the writing provider's own; `altReference` is a second one for the same payment. */
export function findReferences(message, body, method) {
  const inBody = writtenReferences(body, method);
  // What follows the footer may be the remains of another message, so its shape must fit.
  const written = inBody.length
    ? inBody
    : writtenReferences(message, method).filter((each) => hasUsualShape(method, each));
  const linked = linkedReference(message, method);
  const reference =
    written.find((each) => each === linked) ??
    written.find((each) => hasUsualShape(method, each)) ??
    linked ??
    written[0] ??
    null;
  const others = linked && isCbeToken(linked) ? [...written, linked] : written;
  const altReference = others.find((each) => !reference.startsWith(each));
  return altReference ? { reference, altReference } : { reference };
}

/** The account and phone numbers, whole or masked, that are not the reader's own. */
export function findOtherAccounts(account) {
  return [...account.matchAll(ACCOUNT)]
    .filter((match) => {
      const before = textBefore(account, match);
      const isOwn = OWN_ACCOUNT.test(before.split(/\bto\b/i).pop());
      return !isOwn && !REFERENCE_LABEL.test(before);
    })
    .map((match) => match[0]);
}
