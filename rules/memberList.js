import { LIMITS } from "./limits.js";
import { namedMemberSchema } from "./schemas/members.js";
import { validate } from "./schemas/validate.js";
import { cleanLine } from "./text.js";

const LIST_MARK = /^(?:\d{1,2} ?[.)፡:/-]|[-–—*•·]) ?/;
// An Ethiopian number in any of its forms, or a foreign one after its plus sign.
const PHONE =
  /(?:\+?251[ -]?0?|\b00251[ -]?|\b0|\b(?=[79]\d\d))\d(?:[ -]?\d){8}(?!\d)|\+\d(?:[ -]?\d){8,12}/;
const SHARES = /[ ,;፣(:=–-]+[x×]? ?(\d{1,2}) ?(?:x|×|shares?|ድርሻ|መደብ)?\)?$/i;
const SEPARATORS = /^[ ,;፣:–-]+|[ ,;፣:–(-]+$/g;

const trimmed = (text) => text.replace(/\( *\)/g, "").replace(SEPARATORS, "");

function readLine(line) {
  const text = line.replace(LIST_MARK, "");
  const phone = PHONE.exec(text)?.[0];
  const rest = trimmed(phone ? text.replace(phone, " ") : text);
  const shares = SHARES.exec(rest);
  const name = trimmed(shares ? rest.slice(0, shares.index) : rest);
  if (/\d/.test(name)) return { code: "line_has_number" };
  if (/[,;፣]/.test(name)) return { code: "line_has_several" };
  const { value, fields } = validate(namedMemberSchema, {
    name,
    shares: Number(shares?.[1] ?? 1),
    ...(phone && { phone }),
  });
  return fields ? Object.values(fields)[0] : { member: value };
}

/**
 * Reads a typed or pasted list with one person on each line: a name, and then perhaps their shares
 * and their phone. Gives `{ members }`, or `{ problem: { line, code, params } }` for the first line
 * that could be misread.
 */
export function readMemberList(text) {
  const members = [];
  for (const raw of text.split(/[\r\n]+/)) {
    const line = cleanLine(raw.slice(0, LIMITS.noteLength));
    if (line === "") continue;
    const { member, code, params } = readLine(line);
    if (!member) return { problem: { line, code, params } };
    members.push(member);
  }
  return { members };
}
