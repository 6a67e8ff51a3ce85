export { normalizeReference, referenceLooksRight } from "./references.js";
