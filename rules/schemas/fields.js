import * as v from "valibot";
import { canonicalCity } from "../cities.js";
import { parseCallablePhone, parseCode } from "../contacts.js";
import { LIMITS } from "../limits.js";
import { METHODS } from "../methods.js";
import { MAX_CENTS, MAX_WEIGHT, toHundredths, toKg } from "../money.js";
import { cleanLine, cleanText, countLetters } from "../text.js";

// A check's message is an error code, with its parameters after a question mark.
export const problem = (code, params) => (params ? `${code}?${JSON.stringify(params)}` : code);

// Control characters, and halves of a surrogate pair, which no database stores as they are.
// eslint-disable-next-line no-control-regex
const UNREADABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;

// Cleaning only shortens text by so much, and what is far too long is refused before that work.
const rawLength = (max) => 4 * max + 1000;

const cleaned = (clean, min, max) =>
  v.pipe(
    v.string(),
    v.description(`${min} to ${max} characters`),
    v.check((text) => text.length <= rawLength(max), problem("too_long", { max })),
    v.check((text) => !UNREADABLE.test(text), "bad_characters"),
    v.transform(clean),
    v.check((text) => min === 0 || text !== "", "required"),
    v.check((text) => countLetters(text) >= min, problem("too_short", { min })),
    v.check((text) => countLetters(text) <= max, problem("too_long", { max })),
  );

export const lineField = (min, max) => cleaned(cleanLine, min, max);
export const textField = (min, max) => cleaned(cleanText, min, max);

/** Text that `parse` turns into its one stored form, or refuses with null. */
export const parsedField = (parse, code) =>
  v.pipe(
    lineField(1, LIMITS.contactLength),
    v.transform(parse),
    v.check((value) => value !== null, code),
  );

export const countField = (min, max) =>
  v.pipe(
    v.number(),
    v.integer("not_whole"),
    v.minValue(min, problem("too_small", { min })),
    v.maxValue(max, problem("too_big", { max })),
  );

const cents = (min, code) =>
  v.pipe(
    v.number(),
    v.integer("not_whole"),
    v.minValue(min, code),
    v.maxValue(MAX_CENTS, "number_too_large"),
  );
export const centsField = cents(1, "not_positive");
export const centsOrZeroField = cents(0, "negative");

const kg = (min, code) =>
  v.pipe(
    v.number(),
    v.minValue(min, code),
    v.maxValue(toKg(MAX_WEIGHT), "number_too_large"),
    v.check((value) => toKg(toHundredths(value)) === value, "too_many_decimals"),
  );
export const kgField = kg(0.01, "not_positive");
export const kgOrZeroField = kg(0, "negative");

/** The length is checked first, so that a huge list is not gone through. */
export const listField = (item, min, max) =>
  v.pipe(
    v.unknown(),
    v.check((items) => !Array.isArray(items) || items.length <= max, problem("too_many", { max })),
    v.array(item),
    v.minLength(min, problem("too_few", { min })),
    v.maxLength(max),
  );

export const distinctListField = (item, min, max) =>
  v.pipe(
    listField(item, min, max),
    v.check((items) => new Set(items).size === items.length, "repeated"),
  );

/** An object that may be empty. Left to itself, valibot would take a list for one. */
export const mapField = (schema) =>
  v.pipe(
    v.unknown(),
    v.check((value) => !Array.isArray(value)),
    v.check(
      (value) => typeof value !== "object" || Object.keys(value ?? {}).length <= LIMITS.namedValues,
    ),
    schema,
  );

const ISO_INSTANT = /^(2\d{3}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

function isInstant(text) {
  const day = ISO_INSTANT.exec(text)?.[1];
  // Date.parse would roll 30 February over into March.
  return (
    Boolean(day) && !Number.isNaN(Date.parse(text)) && new Date(day).toISOString().startsWith(day)
  );
}

/** An ISO 8601 time with its zone, given back in UTC. */
export const instantField = v.pipe(
  v.string(),
  v.description("ISO 8601, with a zone"),
  v.check(isInstant, "bad_time"),
  v.transform((text) => new Date(text).toISOString()),
);

export const idField = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const nameField = lineField(2, LIMITS.nameLength);
export const tokenField = lineField(1, LIMITS.tokenLength);
export const reasonField = lineField(1, LIMITS.noteLength);
export const methodField = v.picklist(METHODS);
export const collectionField = v.picklist(["pickup", "delivery"]);
export const cityField = v.pipe(lineField(2, LIMITS.cityLength), v.transform(canonicalCity));
export const phoneField = parsedField(parseCallablePhone, "bad_phone");
export const codeField = parsedField(parseCode, "bad_code");
export const flagField = v.picklist(["true", "false"]);
const cursorField = v.pipe(v.string(), v.regex(/^\d{1,15}(_[\da-f-]{36})?$/));

/** The query of a paged list. */
export const pageFields = {
  cursor: v.optional(cursorField),
  limit: v.optional(v.pipe(v.string(), v.transform(Number), countField(1, LIMITS.pageSize))),
};
