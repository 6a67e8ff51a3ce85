import { plainLine } from "./text.js";

const withoutSeparators = (text) => plainLine(text).replace(/[\s\-‐-―−.()/]/g, "");

/** An Ethiopian mobile number, however it was typed, as `+251…`; or null. */
export function parsePhone(text) {
  const match = /^(?:(?:\+|00)?251)?0?([789]\d{8})$/.exec(withoutSeparators(text));
  return match ? `+251${match[1]}` : null;
}

/** A number that a driver can ring: a mobile in `+251…` form, any other 9 to 13 digits, or null. */
export function parseCallablePhone(text) {
  const digits = withoutSeparators(text);
  return parsePhone(text) ?? (/^\+?\d{9,13}$/.test(digits) ? digits : null);
}

function parseEmail(text) {
  const address = plainLine(text)
    .toLowerCase()
    .replace(/^mailto:|^<|>$/g, "");
  const wellFormed = address.length <= 254 && /^[\w.%+'-]+@[a-z\d-]+(\.[a-z\d-]+)+$/.test(address);
  return wellFormed ? address : null;
}

/** A sign-in identity in its one stored form, or null. */
export const parseContact = (text) => parsePhone(text) ?? parseEmail(text);

export const contactKind = (contact) => (contact.includes("@") ? "email" : "phone");

/** A six-digit code, typed or pasted with spaces or dashes; or null. */
export function parseCode(text) {
  const digits = withoutSeparators(text);
  return /^\d{6}$/.test(digits) ? digits : null;
}
