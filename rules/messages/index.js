export { PASTE_PROBLEMS, paymentFromMessage } from "./fill.js";
export { matchClaims } from "./match.js";
export { readPaymentMessages } from "./read.js";
export { normalizeReference, referenceLooksRight } from "./references.js";
