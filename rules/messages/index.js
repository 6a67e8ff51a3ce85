export { likelyDouble } from "./doubles.js";
export { PASTE_PROBLEMS, paymentFromMessage } from "./fill.js";
export { readPaste } from "./inbox.js";
export { isAlertKey, isShortenedKey, keyDigest } from "./keys.js";
export { matchInbox, matchPastes } from "./match.js";
export { readPaymentMessages } from "./read.js";
export {
  firstFormsOf,
  isMadeUpReference,
  normalizeReference,
  referenceLooksRight,
} from "./references.js";
